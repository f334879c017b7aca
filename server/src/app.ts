import type { FastifyInstance } from 'fastify';
import { registerAccountRoutes } from './account/routes.js';
import { registerAlertRoutes } from './alerts/routes.js';
import { registerAssistantRoutes } from './assistant/routes.js';
import { registerSignInRoutes, registerSignOutRoutes } from './auth/routes.js';
import { authenticateRequest } from './auth/sessions.js';
import { registerBacktestRoutes } from './backtests/routes.js';
import { registerBillingRoutes, registerStoreNotificationRoutes } from './billing/routes.js';
import { registerDraftRoutes } from './drafts/routes.js';
import { registerFeedRoutes } from './feed/routes.js';
import { registerHeadToHeadRoutes } from './headToHead/routes.js';
import { registerHealthRoutes } from './health/routes.js';
import type { RegisterRoutes } from './http/api.js';
import { createServer } from './http/createServer.js';
import { declareSecurityScheme, registerOpenApi } from './http/openApi.js';
import { createRequestLimitHook } from './http/requestLimit.js';
import { registerLeagueRoutes } from './leagues/routes.js';
import { registerMatchRoutes } from './matches/routes.js';
import { registerMetricsRoutes } from './metrics/routes.js';
import { registerPageRoutes } from './pages/routes.js';
import { registerPredictionRoutes } from './predictions/routes.js';
import type { Services } from './services.js';
import { registerSummaryRoutes } from './summary/routes.js';
import { registerTriggerRoutes } from './triggers/routes.js';

/** Routes that are open, or that check a credential of their own. */
const publicRoutes: RegisterRoutes[] = [
  registerSignInRoutes,
  registerPageRoutes,
  registerStoreNotificationRoutes,
];

/** Routes that need a session; `request.userId` is set in their handlers. */
const sessionRoutes: RegisterRoutes[] = [
  registerSignOutRoutes,
  registerAccountRoutes,
  registerBillingRoutes,
  registerMatchRoutes,
  registerPredictionRoutes,
  registerLeagueRoutes,
  registerHeadToHeadRoutes,
  registerAlertRoutes,
  registerTriggerRoutes,
  registerAssistantRoutes,
  registerSummaryRoutes,
  registerDraftRoutes,
  registerBacktestRoutes,
];

/** Builds the API without starting it, so that the caller can add routes and hooks. */
export async function buildApp(services: Services): Promise<FastifyInstance> {
  const app = await createServer(services.logger, services.httpSettings);
  await registerOpenApi(app);
  const enforceRequestLimit = await createRequestLimitHook(app, services.httpSettings.requestsPerMinute);
  app.decorateRequest('userId', '');
  app.decorateRequest('sessionId', '');

  function registerScope(routes: RegisterRoutes[], addHooks?: (scope: FastifyInstance) => void): void {
    app.register((scope, _options, done) => {
      addHooks?.(scope);
      for (const registerRoutes of routes) registerRoutes(scope, services);
      done();
    });
  }

  // The operator's own systems call these three, so they have no request limit.
  registerScope([registerHealthRoutes]);
  registerScope([registerFeedRoutes], scope => declareSecurityScheme(scope, 'ingestToken'));
  registerScope([registerMetricsRoutes], scope => declareSecurityScheme(scope, 'metricsToken'));

  registerScope(publicRoutes, scope => scope.addHook('onRequest', enforceRequestLimit));
  registerScope(sessionRoutes, scope => {
    declareSecurityScheme(scope, 'sessionToken');
    // A request that fails authentication counts too, against its address.
    scope.addHook('onRequest', request =>
      authenticateRequest(services.database, request).finally(() => enforceRequestLimit(request)),
    );
  });
  return app;
}
