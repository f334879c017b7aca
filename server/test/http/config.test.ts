import { expect, test } from 'vitest';
import { DEFAULT_INGEST_TOKEN, readDevConfig } from '../../dev/config.js';
import { parseConfig, serverConfigSchema } from '../../src/config.js';

const VALID_SETTINGS = {
  DATABASE_URL: 'postgres://database.test/pitchwire',
  PUBLIC_URL: 'https://pitchwire.test',
  SMTP_URL: 'smtp://mail.test',
  MAIL_FROM: 'hello@pitchwire.test',
  OPERATOR_NAME: 'Test operator',
  INGEST_TOKEN: '9f86d081884c7d659a2feaa0c55ad015',
  AUTH_SECRET: 'n4bQgYhMfWWaL-qgxVrQFaO_TxsrC4Is0V1sFbDwCgg',
};

function parseSettings(overrides = {}) {
  return parseConfig(serverConfigSchema, { ...VALID_SETTINGS, ...overrides });
}

test.each(Object.keys(VALID_SETTINGS))('a missing %s is refused by name', name => {
  expect(() => parseSettings({ [name]: undefined })).toThrow(name);
});

test.each([
  ['INGEST_TOKEN', 'x7Kp2mQ9', 'must have at least 32 characters'],
  ['INGEST_TOKEN', DEFAULT_INGEST_TOKEN, 'is a development or placeholder value'],
  ['AUTH_SECRET', 'a'.repeat(64), 'is too repetitive'],
  ['AUTH_SECRET', '0123456789'.repeat(4), 'is too repetitive'],
  ['METRICS_TOKEN', 'please-change-me-before-the-first-release', 'is a development or placeholder value'],
  ['AUTH_SECRET', VALID_SETTINGS.INGEST_TOKEN, 'must differ from INGEST_TOKEN'],
  ['OPERATOR_NAME', ' ', 'must name the company or person that runs the service'],
  ['APNS_PRIVATE_KEY', '-----BEGIN PRIVATE KEY-----', 'must be the text of a .p8 key file'],
])('%s=%s is refused: it %s', (name, value, problem) => {
  expect(() => parseSettings({ [name]: value })).toThrow(`${name} ${problem}`);
});

test('an empty optional setting counts as unset', () => {
  expect(parseSettings({ METRICS_TOKEN: '' }).METRICS_TOKEN).toBeUndefined();
});

test('no proxy is trusted by default', () => {
  expect(parseSettings().TRUSTED_PROXIES).toEqual([]);
});

test('TRUSTED_PROXIES takes addresses and ranges, not a blanket "true"', () => {
  expect(() => parseSettings({ TRUSTED_PROXIES: '10.0.0.0/8, true' })).toThrow('TRUSTED_PROXIES.1 must be');
});

test('the dev server listens on loopback by default', () => {
  expect(readDevConfig({}, 'simulator').HOST).toBe('127.0.0.1');
});
