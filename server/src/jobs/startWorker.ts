import { parseCronItems, run, type Runner, type RunnerOptions, type Task } from 'graphile-worker';
import type { Services } from '../services.js';
import { createJobLogger } from './jobLogger.js';
import { taskDefinitions } from './taskList.js';

const JOB_CONCURRENCY = 8;

export function createRunnerOptions(services: Services): RunnerOptions {
  const tasks = taskDefinitions.map((task): [string, Task] => [
    task.name,
    payload => task.run(services, payload),
  ]);
  return {
    pgPool: services.database,
    taskList: Object.fromEntries(tasks),
    logger: createJobLogger(services.logger),
    noHandleSignals: true,
  };
}

export function startWorker(services: Services): Promise<Runner> {
  const cronItems = taskDefinitions.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule, options: { backfillPeriod: 0, maxAttempts: 1 } }] : [],
  );
  return run({
    ...createRunnerOptions(services),
    concurrency: JOB_CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
  });
}
