import { z } from 'zod';
import type { RegisterRoutes } from '../http/api.js';
import { NotFoundError } from '../http/errors.js';
import { errorResponses, feedIdSchema, uuidParamsSchema } from '../http/schemas.js';
import { listPushTriggers, listTriggers } from './queries.js';
import { triggerSchema } from './schemas.js';

const triggerQuerySchema = z.object({
  alertId: z.uuid().optional(),
  matchId: feedIdSchema.optional(),
  limit: z.coerce.number().int().min(1).max(500).default(50),
  cursor: z
    .string()
    .regex(/^\d{1,18}$/, 'Expected the nextCursor of the previous page')
    .optional(),
});

const triggerListSchema = z.object({ triggers: z.array(triggerSchema) });
const triggerPageSchema = triggerListSchema
  .extend({ nextCursor: z.string().nullable() })
  .meta({ id: 'TriggerPage' });

export const registerTriggerRoutes: RegisterRoutes = (api, { database }) => {
  api.get(
    '/triggers',
    {
      schema: {
        operationId: 'listTriggers',
        querystring: triggerQuerySchema,
        response: { 200: triggerPageSchema, ...errorResponses },
      },
    },
    ({ userId, query }) => listTriggers(database, userId, query),
  );

  api.get(
    '/triggers/:id/group',
    {
      schema: {
        operationId: 'getTriggerGroup',
        description: 'The trigger and the others that share its push.',
        params: uuidParamsSchema,
        response: { 200: triggerListSchema, ...errorResponses },
      },
    },
    async ({ userId, params }) => {
      const triggers = await listPushTriggers(database, userId, params.id);
      if (triggers.length === 0) throw new NotFoundError(`No trigger with id=${params.id}`);
      return { triggers };
    },
  );
};
