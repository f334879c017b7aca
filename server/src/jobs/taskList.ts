import { revokeAppleTokenTask } from '../auth/tasks.js';
import { backtestTasks } from '../backtests/tasks.js';
import { checkSubscriptionsTask, sendDowngradeMailsTask } from '../billing/tasks.js';
import { refreshPredictionsTask } from '../predictions/tasks.js';
import { pushTasks } from '../push/tasks.js';
import { deleteExpiredDataTask } from '../retention/tasks.js';
import type { TaskDefinition } from './taskDefinition.js';

export const taskDefinitions: TaskDefinition[] = [
  deleteExpiredDataTask,
  revokeAppleTokenTask,
  checkSubscriptionsTask,
  sendDowngradeMailsTask,
  ...pushTasks,
  refreshPredictionsTask,
  ...backtestTasks,
];
