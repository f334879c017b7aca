import { randomUUID } from 'node:crypto';
import compress from '@fastify/compress';
import etag from '@fastify/etag';
import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import {
  jsonSchemaTransform,
  jsonSchemaTransformObject,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import { registerBacktestRoutes } from './backtests/routes.js';
import { registerAccountRoutes } from './account/routes.js';
import { registerAlertRoutes } from './alerts/routes.js';
import { registerAssistantRoutes } from './assistant/routes.js';
import { registerSignInRoutes, registerSignOutRoutes } from './auth/routes.js';
import { authenticateRequest } from './auth/sessions.js';
import { registerBillingRoutes, registerStoreNotificationRoutes } from './billing/routes.js';
import { registerDraftRoutes } from './drafts/routes.js';
import { registerFeedRoutes } from './feed/routes.js';
import { registerHeadToHeadRoutes } from './headToHead/routes.js';
import { registerHealthRoutes } from './health/routes.js';
import type { RegisterRoutes } from './http/api.js';
import { handleError } from './http/errorHandler.js';
import { NotFoundError } from './http/errors.js';
import { MAX_ID_LENGTH } from './http/schemas.js';
import { registerLeagueRoutes } from './leagues/routes.js';
import { registerMatchRoutes } from './matches/routes.js';
import { registerPageRoutes } from './pages/routes.js';
import { registerPredictionRoutes } from './predictions/routes.js';
import type { Services } from './services.js';
import { registerSummaryRoutes } from './summary/routes.js';
import { registerTriggerRoutes } from './triggers/routes.js';

const BODY_LIMIT_BYTES = 64 * 1024;
const REQUEST_TIMEOUT_MS = 60_000;

/** Routes that are open, or that check a credential of their own. */
const publicRoutes: RegisterRoutes[] = [
  registerSignInRoutes,
  registerPageRoutes,
  registerStoreNotificationRoutes,
  registerHealthRoutes,
  registerFeedRoutes,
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
  const loggerInstance: FastifyBaseLogger = services.logger;
  const app = Fastify({
    loggerInstance,
    genReqId: () => randomUUID(),
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    routerOptions: { maxParamLength: MAX_ID_LENGTH },
    frameworkErrors: handleError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(request => {
    throw new NotFoundError(`No route for ${request.method} at this path`);
  });

  await app.register(helmet);
  await app.register(etag, { weak: true });
  await app.register(compress, { encodings: ['gzip'] });
  await app.register(swagger, {
    openapi: { openapi: '3.1.0', info: { title: 'Pitchwire API', version: '1.0.0' } },
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  });

  app.register((api, _options, done) => {
    for (const registerRoutes of publicRoutes) registerRoutes(api, services);
    done();
  });
  app.register((api, _options, done) => {
    api.decorateRequest('userId', '');
    api.decorateRequest('sessionId', '');
    api.addHook('onRequest', request => authenticateRequest(services.database, request));
    for (const registerRoutes of sessionRoutes) registerRoutes(api, services);
    done();
  });
  return app;
}
