import { z } from 'zod';
import { createSession } from '../src/auth/sessions.js';
import type { Api } from '../src/http/api.js';
import type { Services } from '../src/services.js';
import { tierSchema } from '../src/usage/tiers.js';
import type { RecordingPushSender } from './standIns/pushSender.js';
import { saveTestUser } from './testLogins.js';

const sessionRequestSchema = z.object({ email: z.email().toLowerCase(), tier: tierSchema.default('free') });

export function registerDevRoutes(api: Api, services: Services & { pushSender: RecordingPushSender }): void {
  api.post('/dev/sessions', { schema: { body: sessionRequestSchema } }, async ({ body }) => {
    const userId = await saveTestUser(services, body.email, body.tier);
    return { token: await createSession(services.database, userId, services.clock.now()) };
  });

  api.get('/dev/pushes', () => ({ pushes: services.pushSender.pushes }));
}
