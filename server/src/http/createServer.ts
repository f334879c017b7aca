import { randomUUID } from 'node:crypto';
import compress from '@fastify/compress';
import etag from '@fastify/etag';
import helmet from '@fastify/helmet';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { HttpSettings } from './config.js';
import { handleError } from './errorHandler.js';
import { NotFoundError } from './errors.js';
import { RequestLogController } from './requestLog.js';
import { MAX_ID_LENGTH } from './schemas.js';

const BODY_LIMIT_BYTES = 64 * 1024;
const REQUEST_TIMEOUT_MS = 60_000;
const IDLE_CONNECTION_CHECK_MS = 100;
/** Much faster than the default, 6, for slightly larger bodies. */
const GZIP_LEVEL = 3;

/** Checks a response with the compiled schema. The type provider's serializer encodes, which zod cannot compile. */
function createSerializer({ schema }: { schema: z.ZodType }): (body: unknown) => string {
  let compiledSchema: z.ZodType | undefined;
  return body => JSON.stringify((compiledSchema ??= z.compile(schema)).parse(body));
}

/** Many clients send a JSON content type on every POST, also on one without a body. */
function acceptEmptyJsonBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );
}

/** `?league=` means the same as leaving the parameter out. */
function ignoreEmptyQueryValues(app: FastifyInstance): void {
  app.addHook<{ Querystring: Record<string, unknown> }>('preValidation', (request, _reply, done) => {
    request.query = Object.fromEntries(Object.entries(request.query).filter(([, value]) => value !== ''));
    done();
  });
}

/** Node closes only the connections that are idle when shutdown starts; the others would last until their timeout. */
function closeConnectionsAfterLastResponse(app: FastifyInstance): void {
  app.addHook('preClose', done => {
    const timer = setInterval(() => app.server.closeIdleConnections(), IDLE_CONNECTION_CHECK_MS).unref();
    app.server.once('close', () => clearInterval(timer));
    done();
  });
}

/** A Fastify instance with the behaviour that every route shares, and no route. */
export async function createServer(
  loggerInstance: FastifyBaseLogger,
  { trustedProxies }: HttpSettings,
): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance,
    logController: new RequestLogController({ requestIdLogLabel: 'requestId' }),
    genReqId: () => randomUUID(),
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    return503OnClosing: false,
    routerOptions: { maxParamLength: MAX_ID_LENGTH },
    frameworkErrors: handleError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(createSerializer);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(request => {
    throw new NotFoundError(`No route for ${request.method} at this path`);
  });
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('x-request-id', request.id);
    done();
  });
  acceptEmptyJsonBodies(app);
  ignoreEmptyQueryValues(app);
  closeConnectionsAfterLastResponse(app);

  await app.register(helmet);
  await app.register(etag, { weak: true });
  await app.register(compress, { encodings: ['gzip'], zlibOptions: { level: GZIP_LEVEL } });
  return app;
}
