import { expect, test } from 'vitest';
import { sendUpdate } from '../support/feed.js';
import { buildTestApp } from '../support/testApp.js';
import { createUser } from '../support/users.js';

const PROXY_ADDRESS = '10.0.0.1';

function buildLimitedApp(trustedProxies = []) {
  return buildTestApp({ httpSettings: { trustedProxies, requestsPerMinute: 1 } });
}

async function listStatusCodes({ app }, forwardedAddresses: string[]) {
  const statusCodes = [];
  for (const address of forwardedAddresses) {
    const headers = { 'x-forwarded-for': address };
    const response = await app.inject({ url: '/auth/providers', remoteAddress: PROXY_ADDRESS, headers });
    statusCodes.push(response.statusCode);
  }
  return statusCodes;
}

test('a session over the limit is told the limit and when to retry', async () => {
  const user = await createUser(await buildLimitedApp());
  await user.request('GET', '/alerts');

  const response = await user.request('GET', '/alerts');

  expect(response.statusCode).toBe(429);
  expect(response.json()).toEqual({
    code: 'rate_limited',
    message: 'Too many requests: the limit is 1 a minute.',
    retryAfterSeconds: Number(response.headers['retry-after']),
  });
});

test('sessions behind one address have separate limits', async () => {
  const context = await buildLimitedApp();
  await (await createUser(context)).request('GET', '/alerts');

  const response = await (await createUser(context)).request('GET', '/alerts');

  expect(response.statusCode).toBe(200);
});

test('unknown session tokens count against their address', async () => {
  const { app } = await buildLimitedApp();
  await app.inject({ url: '/alerts', headers: { authorization: 'Bearer first' } });

  const response = await app.inject({ url: '/alerts', headers: { authorization: 'Bearer second' } });

  expect(response.statusCode).toBe(429);
});

test('the feed has no request limit', async () => {
  const context = await buildLimitedApp();
  await sendUpdate(context);

  await expect(sendUpdate(context)).resolves.toBeDefined();
});

test('X-Forwarded-For is ignored without a trusted proxy', async () => {
  const context = await buildLimitedApp();

  expect(await listStatusCodes(context, ['192.0.2.1', '192.0.2.2'])).toEqual([200, 429]);
});

test('clients behind a trusted proxy have separate limits', async () => {
  const context = await buildLimitedApp([PROXY_ADDRESS]);

  expect(await listStatusCodes(context, ['192.0.2.1', '192.0.2.2', '192.0.2.1'])).toEqual([200, 200, 429]);
});

test('an address that the client puts before the proxy’s entry is ignored', async () => {
  const context = await buildLimitedApp([PROXY_ADDRESS]);

  expect(await listStatusCodes(context, ['192.0.2.1', '198.51.100.7, 192.0.2.1'])).toEqual([200, 429]);
});

test('the addresses of one IPv6 /64 network share a limit', async () => {
  const context = await buildLimitedApp([PROXY_ADDRESS]);

  expect(await listStatusCodes(context, ['2001:db8::1', '2001:db8::2'])).toEqual([200, 429]);
});
