import type { FastifyInstance } from 'fastify';

// Other web pages in the developer's browser must not be able to use the dev routes.
const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

/**
 * Lets the browser preview call the API. This is an onSend hook because @fastify/cors, registered after the
 * routes, would run after authentication and leave a 401 unreadable.
 */
export function allowPreviewOrigins(app: FastifyInstance): void {
  app.options('*', (_request, reply) => reply.code(204).send());
  app.addHook('onSend', async ({ headers }, reply) => {
    if (!LOOPBACK_ORIGIN.test(headers.origin ?? '')) return;
    reply.headers({
      'access-control-allow-origin': headers.origin,
      'access-control-allow-methods': 'GET, POST, PUT, PATCH, DELETE',
      'access-control-allow-headers': headers['access-control-request-headers'] ?? '',
      vary: 'origin, accept-encoding',
    });
  });
}
