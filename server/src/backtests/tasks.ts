import { z } from 'zod';
import type { TaskDefinition } from '../jobs/taskDefinition.js';
import {
  failOverdueBacktests,
  restartStalledBacktests,
  RUN_BACKTEST_TASK,
  runBacktest,
} from './lifecycle.js';

const payloadSchema = z.object({ backtestId: z.uuid() });

export const backtestTasks: TaskDefinition[] = [
  {
    name: RUN_BACKTEST_TASK,
    isLongRunning: true,
    run: (services, payload) => runBacktest(services, payloadSchema.parse(payload).backtestId),
  },
  { name: 'restart_stalled_backtests', schedule: '* * * * *', run: restartStalledBacktests },
  { name: 'fail_overdue_backtests', schedule: '* * * * *', run: failOverdueBacktests },
];
