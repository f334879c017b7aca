import { z } from 'zod';
import type { RegisterRoutes } from '../http/api.js';
import { errorResponses, matchParamsSchema } from '../http/schemas.js';
import { getMatchRecord } from '../matches/queries.js';
import { getHeadToHead } from './headToHead.js';
import { headToHeadSchema, venueSchema } from './schemas.js';

export const registerHeadToHeadRoutes: RegisterRoutes = (api, { database, clock }) => {
  const schema = {
    operationId: 'getHeadToHead',
    params: matchParamsSchema,
    querystring: z.object({ venue: venueSchema.default('all') }),
    response: { 200: headToHeadSchema, ...errorResponses },
  };
  api.get('/matches/:id/h2h', { schema }, async ({ params, query }) =>
    getHeadToHead(database, await getMatchRecord(database, params.id, clock.now()), query.venue),
  );
};
