import { describe, expect, test } from 'vitest';
import { buildTestApp } from '../support/testApp.js';
import { createUser } from '../support/users.js';
import { buildBillingApp, getTier, uploadReceipt } from './billingApp.js';
import { APPLE_EXPIRY } from './localAppStore.js';

describe('verification', () => {
  test('a verified App Store purchase sets the tier and the renewal date', async () => {
    const { user, appStore } = await buildBillingApp();

    const response = await uploadReceipt(
      user,
      'apple',
      await appStore.setSubscription({ appAccountToken: user.id }),
    );

    expect(response.json().account).toMatchObject({
      tier: 'striker',
      subscription: { store: 'apple', expiresAt: APPLE_EXPIRY.toISOString(), willRenew: true },
    });
  });

  test.each(['apple', 'google'])('a receipt that store=%s does not verify changes nothing', async store => {
    const { user } = await buildBillingApp();

    const response = await uploadReceipt(user, store, 'invalid-receipt');

    expect([response.json().code, await getTier(user)]).toEqual(['verification_failed', 'free']);
  });

  test('a transaction signed before a refund grants nothing', async () => {
    const { user, appStore } = await buildBillingApp();
    const receipt = await appStore.setSubscription();
    await appStore.setSubscription({ status: 5 });

    expect((await uploadReceipt(user, 'apple', receipt)).json()).toMatchObject({
      status: 'ended',
      account: { tier: 'free' },
    });
  });

  test('a pending Play purchase is neither granted nor acknowledged', async () => {
    const { user, playStore, buyOnPlay } = await buildBillingApp();

    await buyOnPlay('token', { state: 'PENDING' });

    expect([await getTier(user), playStore.isAcknowledged('token')]).toEqual(['free', false]);
  });

  test.each([429, 500])('returns store_unavailable when Google Play answers %i', async status => {
    const { playStore, buyOnPlay } = await buildBillingApp();
    playStore.fault.current = status;

    expect((await buyOnPlay('token')).json().code).toBe('store_unavailable');
  });

  test.each([429, 500])('returns store_unavailable when the App Store answers %i', async status => {
    const { user, appStore } = await buildBillingApp();
    appStore.fault.current = status;

    const response = await uploadReceipt(user, 'apple', await appStore.setSubscription());

    expect(response.json().code).toBe('store_unavailable');
  });

  test('a store is off until configured', async () => {
    const user = await createUser(await buildTestApp());

    expect((await uploadReceipt(user, 'apple', 'receipt')).json().code).toBe('store_not_configured');
  });
});

describe('ownership', () => {
  test('a purchase made for one account is refused for another', async () => {
    const { context, user, playStore } = await buildBillingApp();
    const otherUser = await createUser(context);
    playStore.setPurchase('token', { userId: user.id });

    const response = await uploadReceipt(otherUser, 'google', 'token');

    expect([response.statusCode, await getTier(otherUser)]).toEqual([409, 'free']);
  });

  test('a purchase that names no account goes to exactly one of several concurrent uploaders', async () => {
    const { context, appStore } = await buildBillingApp();
    const users = await Promise.all(Array.from({ length: 4 }, () => createUser(context)));
    const receipt = await appStore.setSubscription();

    await Promise.all(users.map(user => uploadReceipt(user, 'apple', receipt)));

    expect((await Promise.all(users.map(getTier))).sort()).toEqual(['free', 'free', 'free', 'striker']);
  });

  test('a new account can restore the purchase of a deleted one', async () => {
    const { context, user, buyOnPlay } = await buildBillingApp();
    await buyOnPlay('token');
    await user.request('DELETE', '/account');
    const newUser = await createUser(context);

    await uploadReceipt(newUser, 'google', 'token');

    expect(await getTier(newUser)).toBe('striker');
  });

  test('an Apple subscription bought again from another account moves there', async () => {
    const { context, user, appStore } = await buildBillingApp();
    const otherUser = await createUser(context);
    await uploadReceipt(user, 'apple', await appStore.setSubscription({ appAccountToken: user.id }));

    await uploadReceipt(
      otherUser,
      'apple',
      await appStore.setSubscription({ appAccountToken: otherUser.id }),
    );

    expect([await getTier(user), await getTier(otherUser)]).toEqual(['free', 'striker']);
  });
});

describe('tier changes', () => {
  test('the higher of two subscriptions decides the tier', async () => {
    const { user, appStore, buyOnPlay } = await buildBillingApp();
    await buyOnPlay('token', { tier: 'guru' });

    await uploadReceipt(user, 'apple', await appStore.setSubscription());

    expect(await getTier(user)).toBe('guru');
  });

  test('a replaced Play token grants nothing, even when uploaded again', async () => {
    const { user, buyOnPlay } = await buildBillingApp();
    await buyOnPlay('old', { tier: 'guru' });
    await buyOnPlay('new', { tier: 'striker', linkedPurchaseToken: 'old' });

    await uploadReceipt(user, 'google', 'old');

    expect(await getTier(user)).toBe('striker');
  });

  test('a pending replacement leaves the old subscription in force', async () => {
    const { user, buyOnPlay } = await buildBillingApp();
    await buyOnPlay('old');

    await buyOnPlay('new', { tier: 'guru', state: 'PENDING', linkedPurchaseToken: 'old' });

    expect(await getTier(user)).toBe('striker');
  });
});

describe('acknowledgement', () => {
  test('a Play purchase is acknowledged once', async () => {
    const { context, user, playStore, buyOnPlay } = await buildBillingApp();

    await buyOnPlay('token');
    await uploadReceipt(user, 'google', 'token');
    await context.runTask('checkSubscriptions');

    expect([playStore.isAcknowledged('token'), playStore.acknowledgement.requestCount]).toEqual([true, 1]);
  });

  test('a failure does not delay the tier', async () => {
    const { playStore, buyOnPlay } = await buildBillingApp();
    playStore.acknowledgement.status = 503;

    expect((await buyOnPlay('token')).json().account.tier).toBe('striker');
  });

  test('a failure is retried by the scheduled task', async () => {
    const { context, playStore, buyOnPlay } = await buildBillingApp();
    playStore.acknowledgement.status = 503;
    await buyOnPlay('token');
    playStore.acknowledgement.status = 200;

    await context.runTask('checkSubscriptions');

    expect(playStore.isAcknowledged('token')).toBe(true);
  });

  test('the number of retries is bounded', async () => {
    const { context, playStore, buyOnPlay, checkSubscriptionsAt } = await buildBillingApp();
    playStore.acknowledgement.status = 429;
    await buyOnPlay('token');

    for (let run = 0; run < 20; run++) await checkSubscriptionsAt(context.clock.now(), 2 * 24 * 60);

    expect(playStore.acknowledgement.requestCount).toBe(14);
  });
});
