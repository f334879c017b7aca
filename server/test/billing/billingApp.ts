import { buildTestApp } from '../support/testApp.js';
import { createUser } from '../support/users.js';
import { startLocalAppStore } from './localAppStore.js';
import { startLocalPlayStore } from './localPlayStore.js';

/** The API with both local stores and one Free user. */
export async function buildBillingApp(overrides = {}) {
  const [appStore, playStore] = await Promise.all([startLocalAppStore(), startLocalPlayStore()]);
  const context = await buildTestApp({
    storeClients: { apple: appStore.client, google: playStore.client },
    ...overrides,
  });
  const user = await createUser(context);

  /** Buys or changes `buyer`'s Play subscription and uploads its token. */
  function buyOnPlay(token: string, fields = {}, buyer = user) {
    playStore.setPurchase(token, { userId: buyer.id, ...fields });
    return uploadReceipt(buyer, 'google', token);
  }

  async function notifyFromPlay(purchaseToken: string) {
    const { body, authorization } = await playStore.buildNotification({
      subscriptionNotification: { purchaseToken },
    });
    return context.app.inject({
      method: 'POST',
      url: '/store-notifications/google',
      body,
      headers: { authorization },
    });
  }

  function notifyFromAppStore(body: object) {
    return context.app.inject({ method: 'POST', url: '/store-notifications/apple', body });
  }

  async function checkSubscriptionsAt(time: Date, laterMinutes = 0) {
    context.clock.setTime(time.toISOString());
    context.clock.advanceSeconds(laterMinutes * 60);
    await context.runTask('checkSubscriptions');
  }

  return {
    context,
    user,
    appStore,
    playStore,
    buyOnPlay,
    notifyFromPlay,
    notifyFromAppStore,
    checkSubscriptionsAt,
  };
}

export function uploadReceipt(user, store: string, receipt: string) {
  return user.request('POST', '/purchases', { store, receipt });
}

export async function getAccount(user) {
  return (await user.request('GET', '/account')).json();
}

export async function getTier(user) {
  return (await getAccount(user)).tier;
}
