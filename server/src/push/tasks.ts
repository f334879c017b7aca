import { z } from 'zod';
import type { TaskDefinition } from '../jobs/taskDefinition.js';
import { deliverPushes } from './deliverPushes.js';
import { enqueuePushJob, listUpcomingDeliveries, SEND_PUSHES_TASK } from './pushQueue.js';

const payloadSchema = z.object({ matchId: z.string() });

export const pushTasks: TaskDefinition[] = [
  {
    name: SEND_PUSHES_TASK,
    run: (services, payload) => deliverPushes(services, payloadSchema.parse(payload).matchId),
  },
  {
    // A killed worker's job stays locked for hours, so unsent pushes get a new one.
    name: 'recover_pushes',
    schedule: '* * * * *',
    async run({ database, clock }) {
      for (const { matchId, delaySeconds } of await listUpcomingDeliveries(database, clock.now())) {
        await enqueuePushJob(database, matchId, delaySeconds);
      }
    },
  },
];
