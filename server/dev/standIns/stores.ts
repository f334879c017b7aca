import { DateTime } from 'luxon';
import {
  PAID_TIERS,
  VerificationError,
  type StoreClient,
  type StoreClients,
} from '../../src/billing/storeClient.js';

/** Accepts the receipts of the app's fake Billing, `fake:<tier>:<user id>[:<offer id>]`, as a month's subscription. */
const fakeStoreClient: StoreClient = {
  verifyReceipt: receipt => Promise.resolve(receipt),
  verifyNotification: () => Promise.reject(new VerificationError('The fake store sends no notifications')),
  getSubscription(id) {
    const [prefix, tierName, accountId, offerId] = id.split(':');
    const tier = PAID_TIERS.find(candidate => candidate === tierName);
    if (prefix !== 'fake' || !tier || !accountId) {
      return Promise.reject(new VerificationError('receipt is not of the form fake:<tier>:<user id>'));
    }
    return Promise.resolve({
      id,
      tier,
      status: 'entitled',
      expiresAt: DateTime.now().plus({ months: 1 }).toJSDate(),
      willRenew: true,
      needsAcknowledgement: false,
      accountId,
      offerId,
      replacedId: `fake:${tier === 'guru' ? 'striker' : 'guru'}:${accountId}`,
    });
  },
};

export const fakeStoreClients: StoreClients = { apple: fakeStoreClient, google: fakeStoreClient };
