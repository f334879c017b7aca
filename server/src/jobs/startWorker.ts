import { parseCronItems, run, type RunnerOptions, type Task } from 'graphile-worker';
import type { Services } from '../services.js';
import { createJobLogger } from './jobLogger.js';
import { taskDefinitions } from './taskList.js';

const SHORT_JOB_CONCURRENCY = 8;
const LONG_JOB_CONCURRENCY = 1;

export interface Worker {
  /** Resolves once the jobs in flight have finished. */
  stop(): Promise<void>;
}

export function createRunnerOptions(services: Services, definitions = taskDefinitions): RunnerOptions {
  const tasks = definitions.map((task): [string, Task] => [
    task.name,
    payload => task.run(services, payload),
  ]);
  const cronItems = definitions.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule, options: { backfillPeriod: 0, maxAttempts: 1 } }] : [],
  );
  return {
    pgPool: services.database,
    taskList: Object.fromEntries(tasks),
    parsedCronItems: parseCronItems(cronItems),
    logger: createJobLogger(services.logger),
    noHandleSignals: true,
  };
}

/** Long jobs have a runner of their own, so that they never occupy the slots that pushes need. */
export async function startWorker(services: Services): Promise<Worker> {
  const shortTasks = taskDefinitions.filter(task => !task.isLongRunning);
  const longTasks = taskDefinitions.filter(task => task.isLongRunning);
  const runners = [
    await run({ ...createRunnerOptions(services, shortTasks), concurrency: SHORT_JOB_CONCURRENCY }),
    await run({ ...createRunnerOptions(services, longTasks), concurrency: LONG_JOB_CONCURRENCY }),
  ];
  return {
    async stop() {
      await Promise.all(runners.map(runner => runner.stop()));
    },
  };
}
