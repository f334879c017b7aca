import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { run, type Runner, type RunnerOptions } from 'graphile-worker';
import type { Logger } from '../logger.js';

const RESTART_DELAY_MS = 1000;

// When PostgreSQL is down as a job ends, the unbatched default is an unhandled rejection. Batched, the runner stops.
const preset = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };

export interface Worker {
  /** Resolves once the jobs in flight have finished. */
  stop(): Promise<void>;
}

/** Starts a runner, and a new one whenever it stops by itself. Rejects when the first start fails. */
export async function superviseRunner(options: RunnerOptions, logger: Logger): Promise<Worker> {
  const stopRequest = new AbortController();
  const stopRequested = once(stopRequest.signal, 'abort');
  const startRunner = () => run({ ...options, preset });

  function runUntilStopped(runner: Runner): Promise<void> {
    // `stop` rejects for a runner that has already stopped.
    stopRequested.then(() => runner.stop()).catch(() => undefined);
    return runner.promise;
  }

  async function keepRunning(firstRunner: Runner): Promise<void> {
    const logFailure = (err: unknown) => logger.error({ err }, 'A job runner failed');
    await runUntilStopped(firstRunner).catch(logFailure);
    while (!stopRequest.signal.aborted) {
      logger.warn('Restarting a job runner');
      await setTimeout(RESTART_DELAY_MS);
      await startRunner().then(runUntilStopped).catch(logFailure);
    }
  }

  const completion = keepRunning(await startRunner());
  return {
    stop() {
      stopRequest.abort();
      return completion;
    },
  };
}
