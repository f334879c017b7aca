import { z } from 'zod';
import { createStaticTokenHook } from '../auth/tokens.js';
import type { RegisterRoutes } from '../http/api.js';
import { describeFields, getIssueFields } from '../http/errors.js';
import { errorResponses } from '../http/schemas.js';
import { toMarket } from '../matches/market.js';
import { ingestMatches } from './ingestMatch.js';
import { feedMatchSchema, type FeedMatch } from './schemas.js';

const MAX_BATCH_SIZE = 1000;
const MAX_CLOCK_LEAD_MS = 24 * 3_600_000;
const BODY_LIMIT_BYTES = 32 * 1024 * 1024;

const problemsSchema = z.array(z.object({ index: z.int(), message: z.string() }));
type Problems = z.output<typeof problemsSchema>;

const ingestResultSchema = z.object({
  acceptedCount: z.int().describe('Valid updates, those that changed nothing included.'),
  rejectedMatches: problemsSchema,
  warnings: problemsSchema,
});

export const registerFeedRoutes: RegisterRoutes = (api, services) => {
  // Loading every active alert takes seconds, which the first update should not wait for.
  api.addHook('onListen', () => services.activeAlertCache.refresh(services.database));

  api.post(
    '/ingest/matches',
    {
      bodyLimit: BODY_LIMIT_BYTES,
      onRequest: createStaticTokenHook('INGEST_TOKEN', services.ingestToken),
      schema: {
        operationId: 'ingestMatches',
        // The handler validates each match, so that an invalid one does not block the others.
        body: z.object({ matches: z.array(z.unknown()).max(MAX_BATCH_SIZE) }),
        response: { 200: ingestResultSchema, ...errorResponses },
      },
    },
    async ({ body }) => {
      const validMatches: FeedMatch[] = [];
      const rejectedMatches: Problems = [];
      const warnings: Problems = [];
      for (const [index, input] of body.matches.entries()) {
        const { data: match, error } = feedMatchSchema.safeParse(input);
        if (error) {
          rejectedMatches.push({ index, message: describeFields(getIssueFields(error)) });
          continue;
        }
        if (match.market && !toMarket(match.market)) {
          warnings.push({
            index,
            message: 'market was ignored: home, draw and away must all be above 1',
          });
        }
        if (Date.parse(match.updatedAt) > services.clock.now().getTime() + MAX_CLOCK_LEAD_MS) {
          warnings.push({
            index,
            message: `updatedAt=${match.updatedAt} is over a day ahead: updates with an earlier updatedAt will change nothing`,
          });
        }
        validMatches.push(match);
      }
      await ingestMatches(services, validMatches);
      return { acceptedCount: validMatches.length, rejectedMatches, warnings };
    },
  );
};
