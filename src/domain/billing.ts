export const PAID_TIERS = ['striker', 'guru'] as const;

export type PaidTier = (typeof PAID_TIERS)[number];

export type Store = 'apple' | 'google';

/** The monthly subscriptions, with the same ids in App Store Connect and the Play Console. */
export const PRODUCT_IDS: Record<PaidTier, string> = {
  striker: 'pitchwire.striker.monthly',
  guru: 'pitchwire.guru.monthly',
};

export interface StorePlan {
  tier: PaidTier;
  /** Formatted by the store in the user's currency, such as "£4.99". */
  displayPrice: string;
}

export interface StoreTransaction {
  id: string;
  /** What the server verifies: a signed App Store transaction or a Play purchase token. */
  receipt: string;
}

/** `pending` means that the store has not decided yet; a transaction may follow through `onTransaction`. */
export type PurchaseResult =
  { status: 'purchased'; transaction: StoreTransaction } | { status: 'pending' } | { status: 'cancelled' };

/** A discount code that the server has validated, as an offer in this device's store. */
export type StoreOffer =
  | { store: 'apple'; tier: PaidTier; redeemUrl: string }
  | { store: 'google'; tier: PaidTier; offerId: string };

/** The device's store. Every method rejects when the store fails or is unavailable. */
export interface Billing {
  readonly store: Store;
  getPlans(): Promise<StorePlan[]>;
  /** The store attaches `userId` to the transaction, which binds it to that account. */
  purchase(tier: PaidTier, userId: string): Promise<PurchaseResult>;
  restore(): Promise<StoreTransaction[]>;
  redeem(offer: StoreOffer, userId: string): Promise<PurchaseResult>;
  /** Includes the transactions that arrived while the app was closed. */
  getUnfinishedTransactions(): Promise<StoreTransaction[]>;
  /** Reports transactions that arrive outside `purchase`. Returns the unsubscribe function. */
  onTransaction(listener: (transaction: StoreTransaction) => void): () => void;
  /** Call only after the server has recorded the transaction. */
  finishTransaction(transaction: StoreTransaction): Promise<void>;
}
