import { createStaticTokenHook } from '../auth/tokens.js';
import type { RegisterRoutes } from '../http/api.js';
import { NotFoundError } from '../http/errors.js';
import { errorResponses } from '../http/schemas.js';
import { getMetrics } from './queries.js';
import { metricsSchema } from './schemas.js';

function refuseUnconfiguredRequest(): never {
  throw new NotFoundError('METRICS_TOKEN is not configured');
}

export const registerMetricsRoutes: RegisterRoutes = (api, { database, clock, metricsToken }) => {
  api.get(
    '/metrics',
    {
      onRequest: metricsToken
        ? createStaticTokenHook('METRICS_TOKEN', metricsToken)
        : refuseUnconfiguredRequest,
      schema: { operationId: 'getMetrics', response: { 200: metricsSchema, ...errorResponses } },
    },
    () => getMetrics(database, clock.now()),
  );
};
