import { z } from 'zod';
import type { RegisterRoutes } from '../http/api.js';
import { errorResponses, uuidParamsSchema as params } from '../http/schemas.js';
import { listMatchesById } from '../matches/queries.js';
import { matchSchema } from '../matches/schemas.js';
import { getUserTier, TIER_LIMITS, tierSchema } from '../usage/tiers.js';
import { findMatchingLiveMatchIds } from './preview.js';
import { deleteAlert, getAlert, listAlerts } from './queries.js';
import { changeAlert, copyAlert, createAlert } from './saveAlert.js';
import { alertChangesSchema, alertSchema, newAlertSchema, ruleInputSchema } from './schemas.js';
import { getSummary, getSummaryParts, summaryPartSchema } from './summary.js';

const MAX_PREVIEW_MATCH_COUNT = 30;

const alertListSchema = z
  .object({ alerts: z.array(alertSchema), tier: tierSchema, activeLimit: z.int() })
  .meta({ id: 'AlertList' });

const previewSchema = z
  .object({
    summary: z.string(),
    summaryParts: z.array(summaryPartSchema),
    liveMatchCount: z.int().describe('The live matches that meet the rule now.'),
    matches: z.array(matchSchema).describe(`Up to ${MAX_PREVIEW_MATCH_COUNT} of them.`),
  })
  .meta({ id: 'AlertPreview' });

const foundResponse = { 200: alertSchema, ...errorResponses };
const createdResponse = { 201: alertSchema, ...errorResponses };

export const registerAlertRoutes: RegisterRoutes = (api, { database, clock }) => {
  api.get(
    '/alerts',
    { schema: { operationId: 'listAlerts', response: { 200: alertListSchema, ...errorResponses } } },
    async ({ userId }) => {
      const tier = await getUserTier(database, userId);
      const alerts = await listAlerts(database, userId, clock.now());
      return { alerts, tier, activeLimit: TIER_LIMITS[tier].activeAlerts };
    },
  );

  api.post(
    '/alerts',
    { schema: { operationId: 'createAlert', body: newAlertSchema, response: createdResponse } },
    async ({ userId, body: { name, active, ...rule } }, reply) => {
      reply.status(201);
      return createAlert(database, userId, { name, rule, active }, clock.now());
    },
  );

  api.post(
    '/alerts/preview',
    {
      schema: {
        operationId: 'previewAlert',
        body: ruleInputSchema,
        response: { 200: previewSchema, ...errorResponses },
      },
    },
    async ({ body: rule }) => {
      const matchIds = await findMatchingLiveMatchIds(database, rule, clock.now());
      return {
        summary: getSummary(rule),
        summaryParts: getSummaryParts(rule),
        liveMatchCount: matchIds.length,
        matches: await listMatchesById(database, matchIds.slice(0, MAX_PREVIEW_MATCH_COUNT), clock.now()),
      };
    },
  );

  api.get('/alerts/:id', { schema: { operationId: 'getAlert', params, response: foundResponse } }, request =>
    getAlert(database, { alertId: request.params.id, userId: request.userId }, clock.now()),
  );

  api.patch(
    '/alerts/:id',
    { schema: { operationId: 'updateAlert', params, body: alertChangesSchema, response: foundResponse } },
    request =>
      changeAlert(
        database,
        { alertId: request.params.id, userId: request.userId },
        request.body,
        clock.now(),
      ),
  );

  api.post(
    '/alerts/:id/copy',
    { schema: { operationId: 'copyAlert', params, response: createdResponse } },
    async (request, reply) => {
      reply.status(201);
      return copyAlert(database, { alertId: request.params.id, userId: request.userId }, clock.now());
    },
  );

  api.delete(
    '/alerts/:id',
    { schema: { operationId: 'deleteAlert', params, response: { 204: z.undefined(), ...errorResponses } } },
    async (request, reply) => {
      await deleteAlert(database, { alertId: request.params.id, userId: request.userId });
      return reply.status(204).send();
    },
  );
};
