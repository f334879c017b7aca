import { describe, expect, test, vi } from 'vitest';
import { createAlert } from '../support/alerts.js';
import { buildBillingApp, getAccount, getTier, uploadReceipt } from './billingApp.js';
import { buildLineItem, PLAY_EXPIRY } from './localPlayStore.js';

describe('store notifications', () => {
  test('an App Store refund ends the plan', async () => {
    const { user, appStore, notifyFromAppStore } = await buildBillingApp();
    await uploadReceipt(user, 'apple', await appStore.setSubscription());
    const signedTransactionInfo = await appStore.setSubscription({ status: 5 });

    await notifyFromAppStore(await appStore.signNotification('REFUND', { signedTransactionInfo }));

    expect(await getTier(user)).toBe('free');
  });

  test('a late notification does not undo a newer state', async () => {
    const { user, appStore, notifyFromAppStore } = await buildBillingApp();
    const signedTransactionInfo = await appStore.setSubscription({ status: 2 });
    const lateNotification = await appStore.signNotification('EXPIRED', { signedTransactionInfo });
    await uploadReceipt(user, 'apple', await appStore.setSubscription());

    await notifyFromAppStore(lateNotification);

    expect(await getTier(user)).toBe('striker');
  });

  test('one without a transaction is acknowledged', async () => {
    const { appStore, notifyFromAppStore } = await buildBillingApp();

    expect((await notifyFromAppStore(await appStore.signNotification('TEST'))).statusCode).toBe(204);
  });

  test.each(['apple', 'google'])('an unsigned one for store=%s is refused', async store => {
    const { context } = await buildBillingApp();

    const response = await context.app.inject({
      method: 'POST',
      url: `/store-notifications/${store}`,
      body: {},
    });

    expect(response.json().code).toBe('verification_failed');
  });

  test('a purchase that the app never uploaded reaches its account', async () => {
    const { user, playStore, notifyFromPlay } = await buildBillingApp();
    playStore.setPurchase('token', { userId: user.id, tier: 'guru' });

    await notifyFromPlay('token');

    expect([await getTier(user), playStore.isAcknowledged('token')]).toEqual(['guru', true]);
  });

  test('a resubscription in the Play Store reaches the previous owner', async () => {
    const { user, playStore, buyOnPlay, notifyFromPlay } = await buildBillingApp();
    await buyOnPlay('old', { state: 'EXPIRED' });
    playStore.setPurchase('new', { outOfAppPurchaseContext: { expiredPurchaseToken: 'old' } });

    await notifyFromPlay('new');

    expect(await getTier(user)).toBe('striker');
  });

  test('a change that could not be read is applied by the scheduled task', async () => {
    const { context, user, playStore, buyOnPlay, notifyFromPlay } = await buildBillingApp();
    await buyOnPlay('token');
    playStore.setPurchase('token', { state: 'EXPIRED' });
    playStore.fault.current = 500;
    const response = await notifyFromPlay('token');
    playStore.fault.current = undefined;

    await context.runTask('checkSubscriptions');

    expect([response.statusCode, await getTier(user)]).toEqual([503, 'free']);
  });
});

describe('expiry', () => {
  test('a cancelled plan lasts until its expiry and no longer', async () => {
    const { user, buyOnPlay, checkSubscriptionsAt } = await buildBillingApp();
    await buyOnPlay('token', {
      state: 'CANCELED',
      lineItems: [buildLineItem('striker', { autoRenewingPlan: {} })],
    });

    await checkSubscriptionsAt(PLAY_EXPIRY, -1);
    const tierBefore = await getTier(user);
    await checkSubscriptionsAt(PLAY_EXPIRY);

    expect([tierBefore, await getTier(user)]).toEqual(['striker', 'free']);
  });

  test('a renewal is found without a notification', async () => {
    const { user, playStore, buyOnPlay, checkSubscriptionsAt } = await buildBillingApp();
    await buyOnPlay('token');
    const expiryTime = '2040-03-01T00:00:00.000Z';
    playStore.setPurchase('token', { lineItems: [buildLineItem('striker', { expiryTime })] });

    await checkSubscriptionsAt(PLAY_EXPIRY);

    expect(await getAccount(user)).toMatchObject({
      tier: 'striker',
      subscription: { expiresAt: expiryTime },
    });
  });

  test.each([
    [23, 'striker'],
    [24, 'free'],
  ])('with the store down %i hours past the expiry, the tier is %s', async (hourCount, expectedTier) => {
    const { user, playStore, buyOnPlay, checkSubscriptionsAt } = await buildBillingApp();
    await buyOnPlay('token');
    playStore.fault.current = 503;

    await checkSubscriptionsAt(PLAY_EXPIRY, hourCount * 60);

    expect(await getTier(user)).toBe(expectedTier);
  });

  test('growing retry delays do not extend a plan beyond those 24 hours', async () => {
    const { user, playStore, buyOnPlay, checkSubscriptionsAt } = await buildBillingApp();
    await buyOnPlay('token');
    playStore.fault.current = 503;

    for (let hour = 0; hour <= 24; hour++) await checkSubscriptionsAt(PLAY_EXPIRY, hour * 60);

    expect(await getTier(user)).toBe('free');
  });
});

describe('downgrade', () => {
  async function downgradeWithAlerts(names: string[], overrides = {}) {
    const billingApp = await buildBillingApp(overrides);
    await billingApp.buyOnPlay('token');
    for (const name of names) await createAlert(billingApp.user, { name });
    await billingApp.buyOnPlay('token', { state: 'EXPIRED' });
    return billingApp;
  }

  test('switches off the newest alerts over the limit', async () => {
    const { user } = await downgradeWithAlerts(['A', 'B', 'C', 'D']);

    const { alerts } = (await user.request('GET', '/alerts')).json();

    expect(
      alerts
        .filter(alert => alert.active)
        .map(alert => alert.name)
        .sort(),
    ).toEqual(['A', 'B']);
  });

  test('names them in the account until the notice is dismissed', async () => {
    const { user } = await downgradeWithAlerts(['A', 'B', 'C']);

    const before = await getAccount(user);
    const after = (await user.request('DELETE', '/account/downgrade-notice')).json();

    expect([before.switchedOffAlertNames, after.switchedOffAlertNames]).toEqual([['C'], []]);
  });

  test('mails the names once, as text', async () => {
    const { context, user } = await downgradeWithAlerts(['A', 'B', '<b>C</b>']);

    await context.runTask('sendDowngradeMails');
    await context.runTask('sendDowngradeMails');

    expect(context.sentMails).toMatchObject([
      { to: user.email, html: expect.stringContaining('&lt;b&gt;C&lt;/b&gt;') },
    ]);
  });

  test('retries a mail that failed', async () => {
    const send = vi.fn().mockRejectedValueOnce(new Error('SMTP is down'));
    const { context } = await downgradeWithAlerts(['A', 'B', 'C'], { mailer: { send } });

    for (let run = 0; run < 3; run++) await context.runTask('sendDowngradeMails');

    expect(send).toHaveBeenCalledTimes(2);
  });

  test('sends no mail when every alert fits the new limit', async () => {
    const { context } = await downgradeWithAlerts(['A', 'B']);

    await context.runTask('sendDowngradeMails');

    expect(context.sentMails).toEqual([]);
  });
});
