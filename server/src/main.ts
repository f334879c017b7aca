import { runCommand } from './commands/runCommand.js';
import { parseConfig, serverConfigSchema } from './config.js';
import { runApiProcess } from './processes.js';
import { createServices } from './services.js';

await runCommand(async () => {
  const config = parseConfig(serverConfigSchema, process.env);
  await runApiProcess(createServices(config), { host: config.HOST, port: config.PORT });
});
