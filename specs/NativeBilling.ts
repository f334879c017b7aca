import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type NativeProduct = { id: string; displayPrice: string };

export type NativeTransaction = { id: string; receipt: string };

export type NativePurchaseResult = {
  status: 'purchased' | 'pending' | 'cancelled';
  /** Present when `status` is `purchased`. */
  transaction?: NativeTransaction;
};

/** Subscriptions on StoreKit 2 and Play Billing. */
export interface Spec extends TurboModule {
  /** Omits the product ids that the store does not sell. */
  getProducts(productIds: string[]): Promise<NativeProduct[]>;
  /**
   * `offerId` and `isUpgrade` apply to Google Play only: the App Store redeems offers by URL and ranks
   * the products of a subscription group itself.
   */
  purchase(
    productId: string,
    userId: string,
    offerId: string | null,
    isUpgrade: boolean,
  ): Promise<NativePurchaseResult>;
  restore(): Promise<NativeTransaction[]>;
  getUnfinishedTransactions(): Promise<NativeTransaction[]>;
  finishTransaction(transactionId: string): Promise<void>;
  /** No event is emitted before this call, because emitting to a module that is not loaded crashes. */
  startEvents(): void;
  readonly onTransaction: CodegenTypes.EventEmitter<NativeTransaction>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBilling');
