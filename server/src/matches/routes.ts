import { z } from 'zod';
import type { RegisterRoutes } from '../http/api.js';
import {
  createTextSchema,
  daySchema,
  errorResponses,
  matchParamsSchema,
  timeZoneSchema,
} from '../http/schemas.js';
import { findTimeline } from '../timeline/queries.js';
import { getLocalDay } from './days.js';
import { sendEncodedBody } from './matchListCache.js';
import { buildMatchStats } from './matchStats.js';
import { getMatchRecord, listDayMatches } from './queries.js';
import { matchSchema, matchStatsSchema, matchStatusSchema, type Match } from './schemas.js';

const matchListQuerySchema = z.object({
  date: daySchema.optional().describe('Defaults to today in timeZone.'),
  timeZone: timeZoneSchema.default('UTC'),
  league: createTextSchema(2000).optional().describe('One league id, or several separated by commas.'),
  status: z
    .enum([...matchStatusSchema.options, 'upcoming'])
    .optional()
    .describe('live and upcoming select those groups; any other value selects that status.'),
});

function filterMatches(matches: Match[], { league, status }: z.output<typeof matchListQuerySchema>): Match[] {
  const leagueIds = league?.split(',');
  const statusField = status === 'live' || status === 'upcoming' ? 'group' : 'status';
  return matches.filter(
    match => (!leagueIds || leagueIds.includes(match.leagueId)) && (!status || match[statusField] === status),
  );
}

export const registerMatchRoutes: RegisterRoutes = (api, { database, clock, matchListCache }) => {
  api.get(
    '/matches',
    {
      schema: {
        operationId: 'listMatches',
        querystring: matchListQuerySchema,
        response: { 200: z.object({ matches: z.array(matchSchema) }), ...errorResponses },
      },
    },
    async ({ query }, reply) => {
      const now = clock.now();
      const body = await matchListCache.getBody(JSON.stringify(query), now, async () => {
        const day = query.date ?? getLocalDay(now, query.timeZone);
        return { matches: filterMatches(await listDayMatches(database, day, query.timeZone, now), query) };
      });
      return sendEncodedBody(reply, body);
    },
  );

  api.get(
    '/matches/:id/stats',
    {
      schema: {
        operationId: 'getMatchStats',
        params: matchParamsSchema,
        response: { 200: matchStatsSchema, ...errorResponses },
      },
    },
    async ({ params }) => {
      const record = await getMatchRecord(database, params.id, clock.now());
      return buildMatchStats(record, await findTimeline(database, params.id));
    },
  );
};
