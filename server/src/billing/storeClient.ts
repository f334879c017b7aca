export const STORES = ['apple', 'google'] as const;

export type Store = (typeof STORES)[number];

export const PAID_TIERS = ['striker', 'guru'] as const;

export type PaidTier = (typeof PAID_TIERS)[number];

export const PRODUCT_IDS: Record<PaidTier, string> = {
  striker: 'pitchwire.striker.monthly',
  guru: 'pitchwire.guru.monthly',
};

/** Two sequential store calls must fit in the app's 15 s timeout. */
export const STORE_TIMEOUT_MS = 5000;

/** A subscription's current state, as its store reports it. */
export interface StoreSubscription {
  /** The App Store's original transaction id, or the Play purchase token. */
  id: string;
  tier: PaidTier;
  status: 'entitled' | 'pending' | 'ended';
  /** The end of the paid period or of the grace period; null while payment is pending. */
  expiresAt: Date | null;
  willRenew: boolean;
  needsAcknowledgement: boolean;
  /** The user id that the app attached to the purchase. Purchases made in the store itself have none. */
  accountId?: string;
  /** The earlier subscription that this one supersedes. */
  replacedId?: string;
  /** The store offer that was applied. */
  offerId?: string;
}

export interface StoreNotification {
  body: unknown;
  authorization?: string;
}

/** Methods throw VerificationError for input that is not genuine; any other error means that the store is unavailable. */
export interface StoreClient {
  /** Returns the id of the subscription that `receipt` belongs to. */
  verifyReceipt(receipt: string): Promise<string>;
  /** Returns the id of the subscription that changed, if the notification is about one. */
  verifyNotification(notification: StoreNotification): Promise<string | undefined>;
  getSubscription(id: string): Promise<StoreSubscription>;
  /** Absent for a store that needs no acknowledgement from the server. */
  acknowledge?(subscription: StoreSubscription): Promise<void>;
}

/** A store that is absent is switched off. */
export type StoreClients = Partial<Record<Store, StoreClient>>;

export class VerificationError extends Error {}

export function getTierOfProduct(productId: string | undefined): PaidTier {
  const tier = PAID_TIERS.find(candidate => PRODUCT_IDS[candidate] === productId);
  if (!tier) throw new VerificationError(`Unknown productId=${String(productId)}`);
  return tier;
}
