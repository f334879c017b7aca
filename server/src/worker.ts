import closeWithGrace from 'close-with-grace';
import { runCommand } from './commands/runCommand.js';
import { parseConfig, serverConfigSchema } from './config.js';
import { startWorker } from './jobs/startWorker.js';
import { createServices } from './services.js';

const SHUTDOWN_TIMEOUT_MS = 60_000;

await runCommand(async () => {
  const services = createServices(parseConfig(serverConfigSchema, process.env));
  const runner = await startWorker(services);
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: services.logger }, async ({ err }) => {
    if (err) services.logger.error({ err }, 'Uncaught error');
    await runner.stop();
    await services.database.end();
  });
  services.logger.info('Worker started');
});
