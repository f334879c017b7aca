import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import { createServer as createTcpServer } from 'node:net';
import { text } from 'node:stream/consumers';

export const FAULT_MODES = ['silent', 'down', 'rateLimited'] as const;

async function listenOnLoopback(server, protocol: string) {
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return `${protocol}://127.0.0.1:${server.address().port}`;
}

/** A push gateway or a store. `mode` is `healthy` or one of FAULT_MODES. */
export async function startHttpStandIn() {
  const heldResponses = [];
  const standIn = {
    mode: 'healthy',
    requestBodies: [] as string[],
    acceptedBodies: [] as string[],
    /** Answers the requests that arrived in mode `silent`. */
    sendHeldResponses: () => heldResponses.splice(0).forEach(response => response.end('{}')),
  };
  const server = createHttpServer(async (request, response) => {
    const body = await text(request).catch(() => '');
    standIn.requestBodies.push(body);
    if (standIn.mode === 'silent') return heldResponses.push(response);
    if (standIn.mode === 'down') return request.socket.resetAndDestroy();
    if (standIn.mode === 'rateLimited') return response.writeHead(429, { 'retry-after': 1 }).end();
    standIn.acceptedBodies.push(body);
    response.end('{}');
  });
  return Object.assign(standIn, { url: await listenOnLoopback(server, 'http') });
}

/** An SMTP server that never takes a message. `mode` is one of FAULT_MODES. */
export async function startSmtpStandIn() {
  const standIn = { mode: 'down', connectionCount: 0 };
  const server = createTcpServer(socket => {
    standIn.connectionCount++;
    socket.on('error', () => socket.destroy());
    if (standIn.mode === 'down') socket.resetAndDestroy();
    if (standIn.mode === 'rateLimited') socket.end('421 4.7.0 Too many connections\r\n');
  });
  return Object.assign(standIn, { url: await listenOnLoopback(server, 'smtp') });
}
