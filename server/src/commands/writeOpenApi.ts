import { writeFile } from 'node:fs/promises';
import { buildApp } from '../app.js';
import { generateToken } from '../auth/tokens.js';
import { parseConfig, serverConfigSchema } from '../config.js';
import { createServices } from '../services.js';
import { runCommand } from './runCommand.js';

const OUTPUT_URL = new URL('../../openapi.json', import.meta.url);

await runCommand(async () => {
  // Registering routes opens no connection, so these settings only have to pass validation.
  const config = parseConfig(serverConfigSchema, {
    DATABASE_URL: 'postgres://unused.invalid',
    PUBLIC_URL: 'https://unused.invalid',
    SMTP_URL: 'smtp://unused.invalid',
    MAIL_FROM: 'unused@unused.invalid',
    OPERATOR_NAME: 'Unused',
    AUTH_SECRET: generateToken(),
    INGEST_TOKEN: generateToken(),
  });
  const app = await buildApp(createServices(config));
  await app.ready();
  await writeFile(OUTPUT_URL, `${JSON.stringify(app.swagger(), null, 2)}\n`);
  await app.close();
});
