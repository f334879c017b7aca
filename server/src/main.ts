import { buildApp } from './app.js';
import { runCommand } from './commands/runCommand.js';
import { parseConfig, serverConfigSchema } from './config.js';
import { registerShutdown } from './processes.js';
import { createServices } from './services.js';

await runCommand(async () => {
  const config = parseConfig(serverConfigSchema, process.env);
  const services = createServices(config);
  const app = await buildApp(services);
  registerShutdown(services, () => app.close());
  await app.listen({ host: config.HOST, port: config.PORT });
});
