import { expect, test } from 'vitest';
import { VerificationError } from '../../src/billing/storeClient.js';
import { APPLE_EXPIRY, buildTransaction, createSigner, startLocalAppStore } from './localAppStore.js';

test.each(['Production', 'Sandbox'])('reads an active subscription in %s', async environment => {
  const { client, setSubscription } = await startLocalAppStore();
  const receipt = await setSubscription({ environment });

  const subscription = await client.getSubscription(await client.verifyReceipt(receipt));

  expect(subscription).toMatchObject({
    tier: 'striker',
    status: 'entitled',
    expiresAt: APPLE_EXPIRY,
    willRenew: true,
  });
});

test('refuses a transaction signed under another root certificate', async () => {
  const { client } = await startLocalAppStore();
  const receipt = await (await createSigner()).sign(buildTransaction());

  await expect(client.verifyReceipt(receipt)).rejects.toThrow(VerificationError);
});

test.each([
  ['another app', { bundleId: 'com.example.other' }],
  ['the Xcode environment', { environment: 'Xcode' }],
])('refuses a transaction for %s', async (_description, fields) => {
  const { client, sign } = await startLocalAppStore();

  await expect(client.verifyReceipt(await sign(buildTransaction(fields)))).rejects.toThrow(VerificationError);
});

test('refuses a receipt that is not a signed transaction', async () => {
  const { client } = await startLocalAppStore();

  await expect(client.verifyReceipt('not-a-jws')).rejects.toThrow(VerificationError);
});

test('refuses an unknown product', async () => {
  const { client, setSubscription } = await startLocalAppStore();
  await setSubscription({ productId: 'other' });

  await expect(client.getSubscription('1000')).rejects.toThrow('Unknown productId=other');
});

test.each([
  ['expired', { status: 2 }],
  ['in billing retry', { status: 3 }],
  ['revoked', { status: 5 }],
  ['refunded', { revocationDate: 1 }],
])('reports a subscription that is %s as ended', async (_description, fields) => {
  const { client, setSubscription } = await startLocalAppStore();
  await setSubscription(fields);

  expect((await client.getSubscription('1000')).status).toBe('ended');
});

test('entitles a subscription until its grace period ends', async () => {
  const { client, setSubscription } = await startLocalAppStore();
  const graceEnd = new Date('2040-02-17T00:00:00Z');
  await setSubscription({ status: 4, renewal: { gracePeriodExpiresDate: graceEnd.getTime() } });

  expect(await client.getSubscription('1000')).toMatchObject({ status: 'entitled', expiresAt: graceEnd });
});

test('finds the subscription of a Sandbox notification', async () => {
  const { client, setSubscription, signNotification } = await startLocalAppStore();
  const signedTransactionInfo = await setSubscription({ environment: 'Sandbox' });
  const body = await signNotification('DID_RENEW', {
    environment: 'Sandbox',
    appAppleId: undefined,
    signedTransactionInfo,
  });

  expect(await client.verifyNotification({ body })).toBe('1000');
});

test('times out when the store does not answer', async () => {
  const { client, fault } = await startLocalAppStore({ timeoutMs: 50 });
  fault.current = 'hang';

  await expect(client.getSubscription('1000')).rejects.toThrow('network timeout');
});
