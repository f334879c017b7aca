import { parseCronItems, run, type Runner, type RunnerOptions, type Task } from 'graphile-worker';
import { pushTasks } from '../push/tasks.js';
import type { Services } from '../services.js';
import { createJobLogger } from './jobLogger.js';
import { taskDefinitions } from './taskList.js';

const shortTasks = taskDefinitions.filter(task => !task.isLongRunning && !pushTasks.includes(task));

/** Each group has its own job slots, so that a slow gateway, store or backtest delays no other group. */
const TASK_GROUPS = [
  { tasks: pushTasks, concurrency: 24 },
  { tasks: shortTasks, concurrency: 6 },
  { tasks: taskDefinitions.filter(task => task.isLongRunning), concurrency: 1 },
];

// Only the batched form retries recording a job's result; the default one crashes the process when PostgreSQL is down.
const preset = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };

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

export async function startWorker(services: Services): Promise<Worker> {
  const runners: Runner[] = [];
  for (const { tasks, concurrency } of TASK_GROUPS) {
    runners.push(await run({ ...createRunnerOptions(services, tasks), concurrency, preset }));
  }
  return {
    async stop() {
      await Promise.all(runners.map(runner => runner.stop()));
    },
  };
}
