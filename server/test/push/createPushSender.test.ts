import { expect, test } from 'vitest';
import { systemClock } from '../../src/clock.js';
import { parseConfig } from '../../src/config.js';
import { createPushSender, pushConfigSchema } from '../../src/push/createPushSender.js';
import { buildMessage } from './gatewayStandIn.js';

const createSender = environment => createPushSender(parseConfig(pushConfigSchema, environment), systemClock);

test.each(['apns', 'apns-sandbox', 'fcm'])('the %s channel is off without credentials', async channelName => {
  const result = await createSender({}).send(buildMessage(`${channelName}:00ff`));

  expect(result).toEqual({ outcome: 'failed', reason: `channel=${channelName} is not configured` });
});

test('fails a push whose device id names no channel', async () => {
  expect(await createSender({}).send(buildMessage('00ff'))).toMatchObject({ outcome: 'failed' });
});

test.each([
  [{ APNS_KEY_ID: 'KEY' }, 'APNS_PRIVATE_KEY'],
  [{ APNS_PRIVATE_KEY: 'AuthKey.p8' }, 'APNS_PRIVATE_KEY must be the text of a .p8 key file'],
  [{ FCM_SERVICE_ACCOUNT: 'key.json' }, 'FCM_SERVICE_ACCOUNT must be the JSON key file'],
])('refuses the settings %o and names the cause', (environment, expectedMessage) => {
  expect(() => createSender(environment)).toThrow(expectedMessage);
});
