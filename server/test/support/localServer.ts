import Fastify, { type FastifyInstance } from 'fastify';
import { onTestFinished } from 'vitest';

/** Starts a loopback HTTP server for one test. Set `fault.current` to make it hang or answer with that status. */
export async function startLocalServer(addRoutes: (server: FastifyInstance) => void) {
  const server = Fastify({ forceCloseConnections: true });
  const fault: { current?: number | 'hang' } = {};
  server.addHook('onRequest', (_request, reply, done) => {
    if (typeof fault.current === 'number') void reply.code(fault.current).send({});
    else if (fault.current !== 'hang') done();
  });
  addRoutes(server);
  const origin = await server.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => server.close());
  return { origin, fault };
}
