import { expect, test } from 'vitest';
import { accountConfigSchema } from '../../src/account/config.js';
import { createAccountServices } from '../../src/account/services.js';
import { systemClock } from '../../src/clock.js';
import { parseConfig } from '../../src/config.js';
import { generateSigningKey } from '../support/keys.js';

function createServicesWith(settings = {}) {
  const required = {
    PUBLIC_URL: 'https://pitchwire.test',
    SMTP_URL: 'smtp://mail.test',
    OPERATOR_NAME: 'Test operator',
    MAIL_FROM: 'a@pitchwire.test',
  };
  const config = parseConfig(accountConfigSchema, { ...required, ...settings });
  return createAccountServices({ ...config, AUTH_SECRET: 'secret' }, systemClock);
}

test('every identity provider and store is off by default', () => {
  const { identityProviders, storeClients } = createServicesWith();

  expect({ identityProviders, storeClients }).toEqual({ identityProviders: {}, storeClients: {} });
});

test('Apple sign-in accepts tokens for the app’s bundle id', () => {
  const { identityProviders } = createServicesWith({
    APPLE_TEAM_ID: 'TEAM',
    APPLE_SIGN_IN_KEY_ID: 'KEY',
    APPLE_SIGN_IN_PRIVATE_KEY: generateSigningKey().privateKeyPem,
  });

  expect(identityProviders.apple.audiences).toEqual(['com.pitchwire.app']);
});

test('a partly configured store names the missing settings', () => {
  expect(() => createServicesWith({ PLAY_NOTIFICATION_SENDER: 'push@example.com' })).toThrow(
    'missing PLAY_SERVICE_ACCOUNT',
  );
});
