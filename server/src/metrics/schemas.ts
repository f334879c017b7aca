import { z } from 'zod';

const ageSchema = z.number().nullable();

export const metricsSchema = z.object({
  feedAgeSeconds: ageSchema.describe('Since the feed last changed a current match; null without one.'),
  liveMatchCount: z.int(),
  queueDepth: z.int().describe('Jobs that are due and wait for a worker.'),
  queueAgeSeconds: ageSchema.describe('The wait of the oldest such job.'),
  pendingPushCount: z.int(),
  pendingPushAgeSeconds: ageSchema.describe('The age of the oldest unsent push.'),
});

export type Metrics = z.output<typeof metricsSchema>;
