import { createServer } from 'node:http2';
import { jwtVerify } from 'jose';
import { expect, test } from 'vitest';
import { createApnsChannel } from '../../src/push/apnsChannel.js';
import { createChannelRouter } from '../../src/push/channelRouter.js';
import { generateSigningKey } from '../support/keys.js';
import { createTestClock } from '../support/testApp.js';
import { buildMessage, startGateway } from './gatewayStandIn.js';

const LONGER_THAN_TEST_MS = 600_000;

const { publicKey, privateKeyPem: privateKey } = generateSigningKey();
const message = buildMessage('apns:00ff');

/** Like APNs, the stand-in permits one stream on a new connection until it has answered a request. */
async function setUpApns(reply = { status: 200 }, timeoutMs?: number) {
  const server = createServer({ settings: { maxConcurrentStreams: 1 } });
  const sessions = [];
  server.on('session', session => {
    sessions.push(session);
    const raiseStreamLimit = () => session.destroyed || session.settings({ maxConcurrentStreams: 1000 });
    session.once('stream', stream => stream.once('finish', raiseStreamLimit));
  });
  const gateway = await startGateway(server, reply);
  const clock = createTestClock();
  const credentials = { teamId: 'TEAM', bundleId: 'com.pitchwire.app', keyId: 'KEY', privateKey };
  const channel = createApnsChannel({ ...credentials, origin: gateway.origin, clock, timeoutMs });
  const { send } = createChannelRouter(new Map([['apns', channel]]));
  const countProviderTokens = () =>
    new Set(gateway.requests.map(({ headers }) => headers.authorization)).size;
  return { gateway, sessions, clock, send, countProviderTokens };
}

test('posts the alert with its match and trigger ids to the device token', async () => {
  const { gateway, send } = await setUpApns();

  expect(await send(message)).toEqual({ outcome: 'sent' });

  expect(gateway.requests[0].path).toBe('/3/device/00ff');
  expect(JSON.parse(gateway.requests[0].body)).toMatchObject({
    aps: { alert: { title: message.title, body: message.body } },
    matchId: message.matchId,
    triggerId: message.triggerId,
  });
});

test('sets the topic, expiry and collapse id', async () => {
  const { gateway, send } = await setUpApns();

  await send(message);

  expect(gateway.requests[0].headers).toMatchObject({
    'apns-topic': 'com.pitchwire.app',
    'apns-push-type': 'alert',
    'apns-expiration': String(message.expiresAt.getTime() / 1000),
    'apns-collapse-id': message.triggerId,
  });
});

test('authenticates with an ES256 provider token', async () => {
  const { gateway, clock, send } = await setUpApns();

  await send(message);

  const token = await jwtVerify(gateway.requests[0].headers.authorization.replace('bearer ', ''), publicKey);
  expect(token.protectedHeader).toEqual({ alg: 'ES256', kid: 'KEY' });
  expect(token.payload).toEqual({ iss: 'TEAM', iat: clock.now().getTime() / 1000 });
});

test('sends every push of a burst that opens the connection', async () => {
  const { send } = await setUpApns();

  const results = await Promise.all(Array.from({ length: 200 }, () => send(message)));

  expect(results.filter(result => result.outcome !== 'sent')).toEqual([]);
});

test('shares one connection and one provider token among concurrent pushes', async () => {
  const { sessions, send, countProviderTokens } = await setUpApns();

  await Promise.all(Array.from({ length: 20 }, () => send(message)));

  expect([sessions.length, countProviderTokens()]).toEqual([1, 1]);
});

test.each([
  [49, 1],
  [50, 2],
])('after %i minutes, has signed %i provider token(s)', async (minutes, expectedCount) => {
  const { clock, send, countProviderTokens } = await setUpApns();

  await send(message);
  clock.advanceSeconds(minutes * 60);
  await send(message);

  expect(countProviderTokens()).toBe(expectedCount);
});

test('signs a new provider token after ExpiredProviderToken', async () => {
  const { send, countProviderTokens } = await setUpApns({
    status: 403,
    body: { reason: 'ExpiredProviderToken' },
  });

  await send(message);
  await send(message);

  expect(countProviderTokens()).toBe(2);
});

test.each([
  [410, 'Unregistered', 'deviceGone'],
  [410, 'ExpiredToken', 'deviceGone'],
  [400, 'BadDeviceToken', 'deviceGone'],
  [400, 'IdleTimeout', 'retry'],
  [403, 'ExpiredProviderToken', 'retry'],
  [429, 'TooManyRequests', 'retry'],
  [503, 'Shutdown', 'retry'],
  [400, 'DeviceTokenNotForTopic', 'failed'],
  [403, 'InvalidProviderToken', 'failed'],
  [413, 'PayloadTooLarge', 'failed'],
])('classifies %i %s as %s', async (status, reason, outcome) => {
  const { send } = await setUpApns({ status, body: { reason } });

  expect(await send(message)).toMatchObject({ outcome });
});

test('gives the reason for removing a device, which a wrong environment also causes', async () => {
  const { send } = await setUpApns({ status: 400, body: { reason: 'BadDeviceToken' } });

  expect(await send(message)).toMatchObject({ reason: 'APNs answered status=400, reason=BadDeviceToken' });
});

test('classifies an error page that is not JSON by its status', async () => {
  const { send } = await setUpApns({ status: 502, body: '<h1>Bad gateway</h1>' });

  expect(await send(message)).toEqual({
    outcome: 'retry',
    reason: 'APNs answered status=502, reason=unknown',
  });
});

test('sends no request for a device token that is not hexadecimal', async () => {
  const { gateway, send } = await setUpApns();

  expect(await send(buildMessage('apns:not/hex'))).toEqual({
    outcome: 'deviceGone',
    reason: 'deviceToken is not hexadecimal',
  });
  expect(gateway.requests).toEqual([]);
});

test('returns retry after a timeout', async () => {
  const { send } = await setUpApns(null, 50);

  expect(await send(message)).toMatchObject({ outcome: 'retry' });
});

test('returns retry without waiting for the timeout when the connection drops', async () => {
  const { gateway, send } = await setUpApns(null, LONGER_THAN_TEST_MS);

  const result = send(message);
  await expect.poll(() => gateway.requests.length).toBe(1);
  gateway.sockets[0].destroy();

  expect(await result).toEqual({ outcome: 'retry', reason: expect.not.stringContaining('timeoutMs') });
});

test('reconnects after the gateway closes the connection', async () => {
  const { sessions, send } = await setUpApns();
  await send(message);

  await new Promise(resolve => sessions[0].close(resolve));

  await expect.poll(() => send(message)).toEqual({ outcome: 'sent' });
  expect(sessions).toHaveLength(2);
});
