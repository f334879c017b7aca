import closeWithGrace from 'close-with-grace';
import { buildApp } from './app.js';
import { runCommand } from './commands/runCommand.js';
import { parseConfig, serverConfigSchema } from './config.js';
import { createServices } from './services.js';

const SHUTDOWN_TIMEOUT_MS = 30_000;

await runCommand(async () => {
  const config = parseConfig(serverConfigSchema, process.env);
  const services = createServices(config);
  const app = await buildApp(services);
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: services.logger }, async ({ err }) => {
    if (err) services.logger.error({ err }, 'Uncaught error');
    await app.close();
    await services.database.end();
  });
  await app.listen({ host: config.HOST, port: config.PORT });
});
