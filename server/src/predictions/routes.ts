import type { RegisterRoutes } from '../http/api.js';
import { errorResponses, matchParamsSchema } from '../http/schemas.js';
import type { Services } from '../services.js';
import { getUserTier } from '../usage/tiers.js';
import { buildHistory } from './history.js';
import { listRecordTallies } from './leagueModels.js';
import { loadMatchOutlook } from './matchOutlook.js';
import { summarizeRecord } from './record.js';
import { getRegeneration, regeneratePrediction } from './regeneration.js';
import {
  guruRecordSchema,
  matchPredictionsSchema,
  recordQuerySchema,
  type MatchPredictions,
} from './schemas.js';

async function getMatchPredictions(
  { database, clock }: Services,
  matchId: string,
  userId: string,
): Promise<MatchPredictions> {
  const now = clock.now();
  const outlook = await loadMatchOutlook(database, matchId, userId, now);
  return {
    pre: outlook.preMatch?.prediction ?? null,
    live: outlook.livePredictions[0]?.prediction ?? null,
    history: buildHistory(outlook),
    marketComparison: outlook.match.marketComparison,
    regeneration: getRegeneration(outlook, await getUserTier(database, userId), now),
  };
}

export const registerPredictionRoutes: RegisterRoutes = (api, services) => {
  const matchSchema = {
    params: matchParamsSchema,
    response: { 200: matchPredictionsSchema, ...errorResponses },
  };

  api.get(
    '/matches/:id/predictions',
    { schema: { operationId: 'getMatchPredictions', ...matchSchema } },
    request => getMatchPredictions(services, request.params.id, request.userId),
  );

  api.post(
    '/matches/:id/regenerate',
    { schema: { operationId: 'regeneratePrediction', ...matchSchema } },
    async request => {
      await regeneratePrediction(services, request.params.id, request.userId);
      return getMatchPredictions(services, request.params.id, request.userId);
    },
  );

  api.get(
    '/predictions/record',
    {
      schema: {
        operationId: 'getGuruRecord',
        querystring: recordQuerySchema,
        response: { 200: guruRecordSchema, ...errorResponses },
      },
    },
    async ({ query }) => summarizeRecord(await listRecordTallies(services.database, query.league)),
  );
};
