import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { TEST_START_TIME } from '../support/testApp.js';

/** Serves `reply` on loopback and records the requests. A reply of null is never answered. */
export async function startGateway(server, reply) {
  const gateway = { origin: '', requests: [], sockets: [], reply };
  server.on('connection', socket => gateway.sockets.push(socket));
  server.on('request', async (request, response) => {
    gateway.requests.push({ path: request.url, headers: request.headers, body: await text(request) });
    if (gateway.reply === null) return;
    const { status, headers, body = '' } = gateway.reply;
    response.writeHead(status, headers).end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    gateway.sockets.forEach(socket => socket.destroy());
    server.close();
  });
  gateway.origin = `http://127.0.0.1:${server.address().port}`;
  return gateway;
}

export function buildMessage(deviceId: string) {
  return {
    deviceId,
    title: 'Late corners',
    body: 'Köln 1–1 "Mainz" · corners ≥ 8',
    matchId: 'match-1',
    triggerId: '0b0e8c0a-6a8f-4c0e-9d53-1f6f7f3f2a11',
    expiresAt: new Date(Date.parse(TEST_START_TIME) + 300_000),
  };
}
