import closeWithGrace from 'close-with-grace';
import { startWorker } from './jobs/startWorker.js';
import type { Services } from './services.js';

const SHUTDOWN_TIMEOUT_MS = 60_000;

/** On a signal or an uncaught error, waits for `finishWork`, closes the database and exits. */
export function registerShutdown({ database, logger }: Services, finishWork: () => Promise<unknown>): void {
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err, signal }) => {
    if (err) logger.error({ err }, 'Uncaught error');
    logger.info({ signal }, 'Shutting down');
    await finishWork();
    await database.end();
  });
}

export async function runWorkerProcess(services: Services): Promise<void> {
  const worker = await startWorker(services);
  registerShutdown(services, () => worker.stop());
  services.logger.info('Worker started');
}
