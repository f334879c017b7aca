import { createRemoteJWKSet } from 'jose';
import { describe, expect, test } from 'vitest';
import { createLocalIdentityProviders } from '../../dev/standIns/identityProviders.js';
import { findTablesContaining } from '../account/tableScan.js';
import { startLocalServer } from '../support/localServer.js';
import { buildTestApp } from '../support/testApp.js';
import { createUser } from '../support/users.js';
import { buildAppleSignIn, getAccountOf, postJson } from './signIn.js';

const EMAIL = 'fan@example.com';

const { identityProviders, signIdentityToken } = await createLocalIdentityProviders();

async function signInWithGoogle(context, email: string, claims = {}) {
  return postJson(context, '/auth/google', {
    identityToken: await signIdentityToken({ provider: 'google', email, claims }),
  });
}

async function signInWithApple(context, email: string, claims = {}) {
  return postJson(
    context,
    '/auth/apple',
    await buildAppleSignIn(context, signIdentityToken, { email, claims }),
  );
}

describe.each([
  ['Google', signInWithGoogle],
  ['Apple', signInWithApple],
])('%s', (_name, signIn) => {
  test('joins the existing user who has the verified address', async () => {
    const context = await buildTestApp({ identityProviders });
    const user = await createUser(context);

    expect((await getAccountOf(context, await signIn(context, user.email))).id).toBe(user.id);
  });

  test('keeps the user when the provider’s address changes', async () => {
    const context = await buildTestApp({ identityProviders });
    await signIn(context, EMAIL, { sub: 'subject' });

    const response = await signIn(context, 'changed@example.com', { sub: 'subject' });

    expect((await getAccountOf(context, response)).email).toBe(EMAIL);
  });

  test.each([false, 'false'])('asks for a magic link when email_verified is %j', async isVerified => {
    const context = await buildTestApp({ identityProviders });
    const user = await createUser(context);

    expect((await signIn(context, user.email, { email_verified: isVerified })).json().code).toBe(
      'email_link_required',
    );
  });

  test.each([
    ['another audience', { aud: 'other-app' }],
    ['another issuer', { iss: 'https://example.com' }],
    ['a past expiry', { exp: 1 }],
    ['no expiry', { exp: undefined }],
  ])('refuses a token with %s', async (_description, claims) => {
    const context = await buildTestApp({ identityProviders });

    expect((await signIn(context, EMAIL, claims)).json().code).toBe('invalid_sign_in');
  });

  test('refuses a token signed with another key', async () => {
    const context = await buildTestApp({
      identityProviders: (await createLocalIdentityProviders()).identityProviders,
    });

    expect((await signIn(context, EMAIL)).json().code).toBe('invalid_sign_in');
  });

  test('is off until configured', async () => {
    expect((await signIn(await buildTestApp(), EMAIL)).json().code).toBe('provider_not_configured');
  });
});

test.each([
  ['fan@gmail.com', 200],
  ['fan@example.com', 409],
])(
  'a Google account without a hosted domain and with the address %s gets %i',
  async (email, expectedStatus) => {
    const context = await buildTestApp({ identityProviders });

    expect((await signInWithGoogle(context, email, { hd: undefined })).statusCode).toBe(expectedStatus);
  },
);

test('returns 503 when the provider’s keys cannot be fetched', async () => {
  const { origin, fault } = await startLocalServer(() => {});
  fault.current = 429;
  const google = { ...identityProviders.google, keySet: createRemoteJWKSet(new URL(origin)) };

  expect(
    (await signInWithGoogle(await buildTestApp({ identityProviders: { google } }), EMAIL)).statusCode,
  ).toBe(503);
});

test('an Apple token without an address creates a user without one', async () => {
  const context = await buildTestApp({ identityProviders });

  const response = await signInWithApple(context, EMAIL, { email: undefined });

  expect(await getAccountOf(context, response)).toMatchObject({ email: null, tier: 'free' });
});

test('an Apple sign-in cannot be replayed', async () => {
  const context = await buildTestApp({ identityProviders });
  const request = await buildAppleSignIn(context, signIdentityToken, { email: EMAIL });

  const responses = [
    await postJson(context, '/auth/apple', request),
    await postJson(context, '/auth/apple', request),
  ];

  expect(responses.map(response => response.statusCode)).toEqual([200, 400]);
});

test('an Apple token for another nonce is refused', async () => {
  const context = await buildTestApp({ identityProviders });
  const request = await buildAppleSignIn(context, signIdentityToken, { email: EMAIL, nonce: 'other' });

  expect((await postJson(context, '/auth/apple', request)).json().code).toBe('invalid_sign_in');
});

test('Apple’s refresh token is not stored as received', async () => {
  const context = await buildTestApp({ identityProviders });

  expect((await signInWithApple(context, EMAIL)).statusCode).toBe(200);

  expect(await findTablesContaining(context.database, ['refresh-apple-code'])).toEqual([]);
});

test('GET /auth/providers lists the configured providers', async () => {
  const { app } = await buildTestApp({ identityProviders: { google: identityProviders.google } });

  expect((await app.inject('/auth/providers')).json()).toEqual({ apple: false, google: true });
});
