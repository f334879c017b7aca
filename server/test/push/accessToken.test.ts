import { createServer } from 'node:http';
import { jwtVerify } from 'jose';
import { expect, test } from 'vitest';
import { createAccessTokenProvider } from '../../src/google/accessToken.js';
import { generateSigningKey } from '../support/keys.js';
import { createTestClock } from '../support/testApp.js';
import { startGateway } from './gatewayStandIn.js';

const { publicKey, privateKeyPem } = generateSigningKey('rsa');
const serviceAccount = { project_id: 'demo', client_email: 'push@demo.example', private_key: privateKeyPem };
const TOKEN_REPLY = { status: 200, body: { access_token: 'access-token', expires_in: 3600 } };

async function setUpProvider(reply = TOKEN_REPLY) {
  const gateway = await startGateway(createServer(), reply);
  const clock = createTestClock();
  const getAccessToken = createAccessTokenProvider({
    serviceAccount,
    scope: 'send',
    clock,
    tokenUrl: gateway.origin,
  });
  return { gateway, clock, getAccessToken };
}

test('exchanges an assertion signed by the service account for an access token', async () => {
  const { gateway, clock, getAccessToken } = await setUpProvider();

  expect(await getAccessToken()).toBe('access-token');

  const assertion = new URLSearchParams(gateway.requests[0].body).get('assertion');
  const { payload } = await jwtVerify(assertion, publicKey, { currentDate: clock.now() });
  expect(payload).toMatchObject({ iss: 'push@demo.example', aud: gateway.origin, scope: 'send' });
});

test('sends one request for concurrent callers', async () => {
  const { gateway, getAccessToken } = await setUpProvider();

  await Promise.all([getAccessToken(), getAccessToken(), getAccessToken()]);

  expect(gateway.requests).toHaveLength(1);
});

test.each([
  [54, 1],
  [55, 2],
])('after %i minutes, has sent %i request(s)', async (minutes, expectedCount) => {
  const { gateway, clock, getAccessToken } = await setUpProvider();

  await getAccessToken();
  clock.advanceSeconds(minutes * 60);
  await getAccessToken();

  expect(gateway.requests).toHaveLength(expectedCount);
});

test('does not cache a refusal', async () => {
  const { gateway, getAccessToken } = await setUpProvider({ status: 400, body: { error: 'invalid_grant' } });
  await expect(getAccessToken()).rejects.toThrow('invalid_grant');

  gateway.reply = TOKEN_REPLY;

  expect(await getAccessToken()).toBe('access-token');
});
