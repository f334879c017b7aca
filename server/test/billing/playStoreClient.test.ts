import { expect, test } from 'vitest';
import { VerificationError } from '../../src/billing/storeClient.js';
import { buildLineItem, startLocalPlayStore } from './localPlayStore.js';

test.each([
  ['ACTIVE', 'entitled'],
  ['IN_GRACE_PERIOD', 'entitled'],
  ['CANCELED', 'entitled'],
  ['PENDING', 'pending'],
  ['ON_HOLD', 'ended'],
  ['PAUSED', 'ended'],
  ['EXPIRED', 'ended'],
  ['PENDING_PURCHASE_CANCELED', 'ended'],
])('reports state %s as %s', async (state, expectedStatus) => {
  const { client, setPurchase } = await startLocalPlayStore();
  setPurchase('token', { state });

  expect((await client.getSubscription('token')).status).toBe(expectedStatus);
});

test('keeps the old tier during a deferred downgrade', async () => {
  const { client, setPurchase } = await startLocalPlayStore();
  setPurchase('token', {
    lineItems: [buildLineItem('striker', { expiryTime: undefined }), buildLineItem('guru')],
  });

  expect((await client.getSubscription('token')).tier).toBe('guru');
});

test('refuses a purchase token that Google does not know', async () => {
  const { client } = await startLocalPlayStore();

  await expect(client.getSubscription('unknown')).rejects.toThrow(VerificationError);
});

test.each(['subscriptionNotification', 'voidedPurchaseNotification'])(
  'finds the token of a %s',
  async kind => {
    const { client, buildNotification } = await startLocalPlayStore();

    expect(
      await client.verifyNotification(await buildNotification({ [kind]: { purchaseToken: 'token' } })),
    ).toBe('token');
  },
);

test('refuses a notification from another service account', async () => {
  const { client, buildNotification } = await startLocalPlayStore();
  const notification = await buildNotification(
    { testNotification: {} },
    'other@example.iam.gserviceaccount.com',
  );

  await expect(client.verifyNotification(notification)).rejects.toThrow(VerificationError);
});

test('times out when the store does not answer', async () => {
  const { client, fault } = await startLocalPlayStore({ timeoutMs: 50 });
  fault.current = 'hang';

  await expect(client.getSubscription('token')).rejects.toMatchObject({ name: 'TimeoutError' });
});
