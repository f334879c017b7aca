import { parseCronItems, type RunnerOptions, type Task } from 'graphile-worker';
import { POOL_SIZE } from '../database/database.js';
import { pushTasks } from '../push/tasks.js';
import type { Services } from '../services.js';
import { createJobLogger } from './jobLogger.js';
import { superviseRunner, type Worker } from './superviseRunner.js';
import { taskDefinitions } from './taskList.js';

const shortTasks = taskDefinitions.filter(task => !task.isLongRunning && !pushTasks.includes(task));

/** Each group has its own job slots, so that a slow gateway, store or backtest delays no other group. */
const TASK_GROUPS = [
  { tasks: pushTasks, concurrency: POOL_SIZE },
  { tasks: shortTasks, concurrency: 6 },
  { tasks: taskDefinitions.filter(task => task.isLongRunning), concurrency: 1 },
];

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
  const runners: Worker[] = [];
  for (const { tasks, concurrency } of TASK_GROUPS) {
    runners.push(
      await superviseRunner({ ...createRunnerOptions(services, tasks), concurrency }, services.logger),
    );
  }
  return {
    async stop() {
      await Promise.all(runners.map(runner => runner.stop()));
    },
  };
}
