import { jwtVerify } from 'jose';
import { expect, test } from 'vitest';
import { createAppleTokenClient } from '../../src/auth/appleTokenClient.js';
import { InvalidTokenError } from '../../src/auth/identityProviders.js';
import { generateSigningKey } from '../support/keys.js';
import { startLocalServer } from '../support/localServer.js';

async function startLocalApple() {
  const { publicKey, privateKeyPem } = generateSigningKey();
  const requests: Record<string, string>[] = [];
  const { origin } = await startLocalServer(server => {
    server.addContentTypeParser('*', { parseAs: 'string' }, async (_request, body) => body);
    server.post('/auth/:action', (request, reply) => {
      const fields = Object.fromEntries(new URLSearchParams(request.body as string));
      requests.push({ url: request.url, ...fields });
      return fields.code === 'used'
        ? reply.code(400).send({ error: 'invalid_grant' })
        : { refresh_token: 'refresh' };
    });
  });
  const client = createAppleTokenClient({
    teamId: 'TEAM',
    clientId: 'app',
    keyId: 'KEY',
    privateKey: privateKeyPem,
    origin,
  });
  return { client, requests, publicKey };
}

test('exchanges an authorization code for a refresh token', async () => {
  const { client } = await startLocalApple();

  expect(await client.exchangeCode('fresh')).toBe('refresh');
});

test('reports a refused authorization code as an invalid token', async () => {
  const { client } = await startLocalApple();

  await expect(client.exchangeCode('used')).rejects.toThrow(InvalidTokenError);
});

test('revokes a token with a client secret signed by the team key', async () => {
  const { client, requests, publicKey } = await startLocalApple();

  await client.revokeToken('refresh');

  expect(requests).toMatchObject([{ url: '/auth/revoke', token: 'refresh', client_id: 'app' }]);
  const { payload } = await jwtVerify(requests[0].client_secret, publicKey);
  expect(payload).toMatchObject({ iss: 'TEAM', sub: 'app', aud: 'https://appleid.apple.com' });
});
