import type { PaidTier, Store, StoreOffer } from './billing';

type Tier = 'free' | PaidTier;

export const SUBSCRIPTION_SETTINGS_URLS: Record<Store, string> = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

export type PlanAction =
  | { kind: 'none' }
  | { kind: 'manage' | 'cancel' | 'changeInOtherStore'; store: Store }
  | { kind: 'upgrade' | 'downgrade'; tier: PaidTier };

interface PlanChoice {
  currentTier: Tier;
  selectedTier: Tier;
  /** The store that bills the current plan, if any. */
  billingStore?: Store;
  deviceStore: Store;
}

export function getPlanAction({
  currentTier,
  selectedTier,
  billingStore,
  deviceStore,
}: PlanChoice): PlanAction {
  // Buying here would add a second subscription instead of replacing the first.
  if (billingStore && billingStore !== deviceStore)
    return { kind: 'changeInOtherStore', store: billingStore };
  if (selectedTier === currentTier)
    return billingStore ? { kind: 'manage', store: billingStore } : { kind: 'none' };
  if (selectedTier === 'free') return { kind: 'cancel', store: deviceStore };
  return { kind: currentTier === 'guru' ? 'downgrade' : 'upgrade', tier: selectedTier };
}

export function getSuggestedTier(currentTier: Tier): PaidTier {
  return currentTier === 'free' ? 'striker' : 'guru';
}

/** Zero in the currency and layout of `displayPrice`: "4,99 €" gives "0 €". */
export function formatZeroPrice(displayPrice: string): string {
  return displayPrice.replace(/\d([\d.,\s]*\d)?/, '0');
}

interface DiscountOffer {
  tier: PaidTier;
  appleRedeemUrl: string | null;
  googleOfferId: string | null;
}

/** Undefined when the code was issued only for the other store. */
export function toStoreOffer(
  { tier, appleRedeemUrl, googleOfferId }: DiscountOffer,
  store: Store,
): StoreOffer | undefined {
  if (store === 'apple') return appleRedeemUrl ? { store, tier, redeemUrl: appleRedeemUrl } : undefined;
  return googleOfferId ? { store, tier, offerId: googleOfferId } : undefined;
}
