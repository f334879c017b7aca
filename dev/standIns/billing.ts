import type { KeyValueStorage } from '@data/services';
import type { Billing, PaidTier, PurchaseResult, StoreTransaction } from '@domain/billing';

/** Set this key to 'pending', 'cancelled' or 'failed' to choose how purchases end, or to 'unavailable'. */
export const STORE_BEHAVIOUR_KEY = 'dev.storeBehaviour';
export const RECEIPT_KEY = 'dev.storeReceipt';
export const UNFINISHED_RECEIPT_KEY = 'dev.unfinishedStoreReceipt';

export interface FakeBilling extends Billing {
  /** Completes a purchase outside the app's checkout, as an approved pending payment does. */
  emitTransaction(tier: PaidTier, userId: string): Promise<void>;
}

/** A store with one subscription, kept in `storage`. The dev server accepts its receipts. */
export function createFakeBilling(storage: KeyValueStorage): FakeBilling {
  const listeners = new Set<(transaction: StoreTransaction) => void>();

  async function getBehaviour() {
    const behaviour = await storage.getItem(STORE_BEHAVIOUR_KEY);
    if (behaviour === 'unavailable') throw new Error('The fake store is unavailable');
    return behaviour;
  }

  async function readTransactions(key: string): Promise<StoreTransaction[]> {
    const receipt = await storage.getItem(key);
    return receipt ? [{ id: receipt, receipt }] : [];
  }

  async function saveTransaction(receiptParts: string[]): Promise<StoreTransaction> {
    const receipt = ['fake', ...receiptParts].join(':');
    await storage.setItem(RECEIPT_KEY, receipt);
    await storage.setItem(UNFINISHED_RECEIPT_KEY, receipt);
    return { id: receipt, receipt };
  }

  async function purchase(...receiptParts: string[]): Promise<PurchaseResult> {
    const behaviour = await getBehaviour();
    if (behaviour === 'failed') throw new Error('The fake store refused the payment');
    if (behaviour === 'pending' || behaviour === 'cancelled') return { status: behaviour };
    return { status: 'purchased', transaction: await saveTransaction(receiptParts) };
  }

  return {
    store: 'apple',
    async getPlans() {
      await getBehaviour();
      return [
        { tier: 'striker', displayPrice: '£4.99' },
        { tier: 'guru', displayPrice: '£9.99' },
      ];
    },
    purchase,
    redeem: (offer, userId) => purchase(offer.tier, userId, 'offer'),
    async restore() {
      await getBehaviour();
      return readTransactions(RECEIPT_KEY);
    },
    getUnfinishedTransactions: () => readTransactions(UNFINISHED_RECEIPT_KEY),
    finishTransaction: () => storage.removeItem(UNFINISHED_RECEIPT_KEY),
    onTransaction(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async emitTransaction(tier, userId) {
      const transaction = await saveTransaction([tier, userId]);
      listeners.forEach(listener => listener(transaction));
    },
  };
}
