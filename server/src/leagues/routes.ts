import { z } from 'zod';
import type { RegisterRoutes } from '../http/api.js';
import { createTextSchema, errorResponses, feedIdSchema } from '../http/schemas.js';
import { leagueSchema } from '../matches/schemas.js';
import { getLeagueTable } from './leagueTable.js';
import { listLeagues } from './queries.js';
import { leagueTableSchema } from './schemas.js';

const listLeaguesSchema = {
  operationId: 'listLeagues',
  response: { 200: z.object({ leagues: z.array(leagueSchema) }), ...errorResponses },
};

const getStandingsSchema = {
  operationId: 'getStandings',
  querystring: z.object({ league: feedIdSchema, season: createTextSchema(20).optional() }),
  response: { 200: leagueTableSchema, ...errorResponses },
};

export const registerLeagueRoutes: RegisterRoutes = (api, { database, clock }) => {
  api.get('/leagues', { schema: listLeaguesSchema }, async () => ({ leagues: await listLeagues(database) }));

  api.get('/standings', { schema: getStandingsSchema }, ({ query }) =>
    getLeagueTable(database, { leagueId: query.league, season: query.season }, clock.now()),
  );
};
