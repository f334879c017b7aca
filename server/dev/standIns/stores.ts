import { DateTime } from 'luxon';
import {
  PAID_TIERS,
  VerificationError,
  type StoreClient,
  type StoreClients,
  type StoreSubscription,
} from '../../src/billing/storeClient.js';

/** Accepts the receipts of the app's fake Billing, `fake:<tier>:<user id>[:<offer id>]`: one subscription per user. */
function createFakeStoreClient(): StoreClient {
  const subscriptions = new Map<string, StoreSubscription>();
  const rejectVerification = (message: string) => Promise.reject(new VerificationError(message));

  return {
    verifyReceipt(receipt) {
      const [prefix, tierName, accountId, offerId] = receipt.split(':');
      const tier = PAID_TIERS.find(candidate => candidate === tierName);
      if (prefix !== 'fake' || !tier || !accountId)
        return rejectVerification('receipt is not of the form fake:<tier>:<user id>');
      subscriptions.set(accountId, {
        id: accountId,
        tier,
        status: 'entitled',
        expiresAt: DateTime.now().plus({ months: 1 }).toJSDate(),
        willRenew: true,
        needsAcknowledgement: false,
        accountId,
        offerId,
      });
      return Promise.resolve(accountId);
    },
    verifyNotification: () => rejectVerification('The fake store sends no notifications'),
    getSubscription(id) {
      const subscription = subscriptions.get(id);
      return subscription
        ? Promise.resolve(subscription)
        : rejectVerification(`The fake store has no subscription with id=${id}`);
    },
  };
}

export const fakeStoreClients: StoreClients = {
  apple: createFakeStoreClient(),
  google: createFakeStoreClient(),
};
