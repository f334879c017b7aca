import { Linking, Platform } from 'react-native';
import { PAID_TIERS, PRODUCT_IDS, type Billing, type PaidTier, type PurchaseResult } from '@domain/billing';
import NativeBilling from '../../../specs/NativeBilling';

async function purchaseTier(tier: PaidTier, userId: string, offerId: string | null): Promise<PurchaseResult> {
  // With two paid tiers, every change to Guru is an upgrade and every change to Striker a downgrade.
  const isUpgrade = tier === 'guru';
  const { status, transaction } = await NativeBilling.purchase(PRODUCT_IDS[tier], userId, offerId, isUpgrade);
  if (status !== 'purchased') return { status };
  if (!transaction) throw new Error(`The store returned no transaction for tier=${tier}`);
  return { status, transaction };
}

export function createStoreBilling(): Billing {
  NativeBilling.startEvents();

  return {
    store: Platform.OS === 'ios' ? 'apple' : 'google',

    async getPlans() {
      const products = await NativeBilling.getProducts(Object.values(PRODUCT_IDS));
      return PAID_TIERS.flatMap(tier => {
        const product = products.find(({ id }) => id === PRODUCT_IDS[tier]);
        return product ? [{ tier, displayPrice: product.displayPrice }] : [];
      });
    },

    purchase: (tier, userId) => purchaseTier(tier, userId, null),

    async redeem(offer, userId) {
      if (offer.store === 'google') return purchaseTier(offer.tier, userId, offer.offerId);
      // The App Store completes the redemption outside the app and reports it through onTransaction.
      await Linking.openURL(offer.redeemUrl);
      return { status: 'pending' };
    },

    restore: () => NativeBilling.restore(),
    getUnfinishedTransactions: () => NativeBilling.getUnfinishedTransactions(),
    finishTransaction: ({ id }) => NativeBilling.finishTransaction(id),

    onTransaction(listener) {
      const subscription = NativeBilling.onTransaction(listener);
      return () => subscription.remove();
    },
  };
}
