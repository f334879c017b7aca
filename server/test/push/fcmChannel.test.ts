import { createServer } from 'node:http';
import { expect, test } from 'vitest';
import { createChannelRouter } from '../../src/push/channelRouter.js';
import { createFcmChannel } from '../../src/push/fcmChannel.js';
import { createTestClock } from '../support/testApp.js';
import { buildMessage, startGateway } from './gatewayStandIn.js';

const message = buildMessage('fcm:instance:token');

async function setUpFcm(reply = { status: 200 }, timeoutMs?: number) {
  const gateway = await startGateway(createServer(), reply);
  const clock = createTestClock();
  const getAccessToken = async () => 'access-token';
  const channel = createFcmChannel({
    projectId: 'demo',
    getAccessToken,
    clock,
    origin: gateway.origin,
    timeoutMs,
  });
  const { send } = createChannelRouter(new Map([['fcm', channel]]));
  return { gateway, clock, send };
}

function buildError(status: number, errorCode: string, field?: string) {
  const details = [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }];
  if (field)
    details.push({ '@type': 'type.googleapis.com/google.rpc.BadRequest', fieldViolations: [{ field }] });
  return { status, body: { error: { code: status, message: errorCode, details } } };
}

test('posts the notification to the project with the access token', async () => {
  const { gateway, send } = await setUpFcm();

  expect(await send(message)).toEqual({ outcome: 'sent' });

  const [request] = gateway.requests;
  expect(request.path).toBe('/v1/projects/demo/messages:send');
  expect(request.headers.authorization).toBe('Bearer access-token');
  expect(JSON.parse(request.body).message).toEqual({
    token: 'instance:token',
    notification: { title: message.title, body: message.body },
    data: { matchId: message.matchId, triggerId: message.triggerId },
    android: {
      priority: 'HIGH',
      ttl: '300s',
      notification: { channel_id: 'alerts', tag: message.triggerId },
    },
  });
});

test.each([
  [120, '180s'],
  [301, '0s'],
])('after %i seconds, sets the time to live to %s', async (elapsedSeconds, expectedTtl) => {
  const { gateway, clock, send } = await setUpFcm();
  clock.advanceSeconds(elapsedSeconds);

  await send(message);

  expect(JSON.parse(gateway.requests[0].body).message.android.ttl).toBe(expectedTtl);
});

test.each([
  [404, 'UNREGISTERED', undefined, { outcome: 'deviceGone' }],
  [400, 'INVALID_ARGUMENT', 'message.token', { outcome: 'deviceGone' }],
  [400, 'INVALID_ARGUMENT', 'message.android.ttl', { outcome: 'failed' }],
  [403, 'SENDER_ID_MISMATCH', undefined, { outcome: 'failed' }],
  [429, 'QUOTA_EXCEEDED', undefined, { outcome: 'retry', retryAfterSeconds: 60 }],
  [503, 'UNAVAILABLE', undefined, { outcome: 'retry', retryAfterSeconds: 10 }],
])('classifies %i %s (field %s) as %o', async (status, errorCode, field, expectedResult) => {
  const { send } = await setUpFcm(buildError(status, errorCode, field));

  expect(await send(message)).toMatchObject(expectedResult);
});

test('keeps the device id after a 404 that does not say UNREGISTERED', async () => {
  const { send } = await setUpFcm({ status: 404, body: '<h1>Not found</h1>' });

  expect(await send(message)).toMatchObject({ outcome: 'failed' });
});

test('takes the retry delay from Retry-After', async () => {
  const { send } = await setUpFcm({ ...buildError(429, 'QUOTA_EXCEEDED'), headers: { 'retry-after': '25' } });

  expect(await send(message)).toMatchObject({ outcome: 'retry', retryAfterSeconds: 25 });
});

test('returns retry after a timeout', async () => {
  const { send } = await setUpFcm(null, 50);

  expect(await send(message)).toMatchObject({ outcome: 'retry' });
});
