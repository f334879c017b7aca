import { runApiProcess } from './apiProcess.js';
import { runCommand } from './commands/runCommand.js';
import { parseConfig, serverConfigSchema } from './config.js';
import { createServices } from './services.js';

await runCommand(() => {
  const config = parseConfig(serverConfigSchema, process.env);
  return runApiProcess(createServices(config), { host: config.HOST, port: config.PORT });
});
