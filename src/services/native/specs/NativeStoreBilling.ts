import { type TurboModule, TurboModuleRegistry } from 'react-native';

export type NativeProduct = {
  productId: string;
  displayPrice: string;
};

export type NativeTransaction = {
  productId: string;
  /** The App Store transaction id or the Google Play purchase token. */
  receipt: string;
  /** Only Google Play reports `pending`; only the App Store reports `revoked` and `unverified`. */
  state: 'purchased' | 'pending' | 'revoked' | 'unverified';
  /** Finished at the App Store, or acknowledged at Google Play. */
  isAcknowledged: boolean;
};

/**
 * StoreKit 2 and Play Billing. Google Play takes one product type a call, hence `isSubscription`.
 * The `code` of a rejection is the name of a StoreKit error case or a Play `BillingResponseCode` number.
 */
export interface Spec extends TurboModule {
  getProducts(productIds: string[], isSubscription: boolean): Promise<NativeProduct[]>;
  /** Resolves to null when the App Store defers the purchase, as it creates no transaction until approval. */
  purchaseProduct(productId: string, isSubscription: boolean): Promise<NativeTransaction | null>;
  /** Lists owned and unfinished transactions. */
  getTransactions(isSubscription: boolean): Promise<NativeTransaction[]>;
  /** Asks the App Store to refresh its records, which prompts for sign-in. */
  syncTransactions(): Promise<void>;
  finishTransaction(receipt: string, isConsumable: boolean): Promise<void>;
}

export const NativeStoreBilling = TurboModuleRegistry.getEnforcing<Spec>('NativeStoreBilling');
