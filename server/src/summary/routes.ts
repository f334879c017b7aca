import { z } from 'zod';
import type { Queryable } from '../database/database.js';
import type { RegisterRoutes } from '../http/api.js';
import { errorResponses, timeZoneSchema } from '../http/schemas.js';
import { composeSummary } from './composeSummary.js';
import { createDaySnapshotCache } from './daySnapshots.js';
import { summarySchema } from './schemas.js';

async function getFollowedLeagueIds(database: Queryable, userId: string): Promise<Set<string>> {
  const { rows } = await database.query<{ leagueId: string }>(
    'select unnest(followed_league_ids) as "leagueId" from users where id = $1',
    [userId],
  );
  return new Set(rows.map(({ leagueId }) => leagueId));
}

export const registerSummaryRoutes: RegisterRoutes = (api, { database, clock }) => {
  const getDaySnapshot = createDaySnapshotCache(database);

  api.get(
    '/summary',
    {
      schema: {
        operationId: 'getSummary',
        querystring: z.object({ timeZone: timeZoneSchema.default('UTC') }),
        response: { 200: summarySchema, ...errorResponses },
      },
    },
    async ({ query, userId }) => {
      const [snapshot, followedLeagueIds] = await Promise.all([
        getDaySnapshot(query.timeZone, clock.now()),
        getFollowedLeagueIds(database, userId),
      ]);
      return composeSummary(snapshot, followedLeagueIds);
    },
  );
};
