import type { ProductId } from '../domain/products';

export interface StoreProduct {
  productId: ProductId;
  /** The price as the store formats it, such as "£9.99". */
  displayPrice: string;
}

export interface StoreTransaction {
  store: 'apple' | 'google';
  productId: ProductId;
  /** The App Store transaction id or the Google Play purchase token. */
  receipt: string;
  isFinished: boolean;
}

export type PurchaseResult =
  | { status: 'success'; transaction: StoreTransaction }
  | { status: 'pending' }
  | { status: 'cancelled' }
  | { status: 'failed'; reason: 'unavailable' | 'refused' | 'unknown' };

export interface Billing {
  /** Rejects when the store is unavailable. */
  getProducts(): Promise<StoreProduct[]>;
  purchase(productId: ProductId): Promise<PurchaseResult>;
  /** Asks the store to refresh its records, which may prompt for a password, then lists them. */
  restore(): Promise<StoreTransaction[]>;
  /** Lists owned and unfinished transactions without prompting. */
  currentEntitlements(): Promise<StoreTransaction[]>;
  /** Call only after `transaction` is stored on the device. */
  finishTransaction(transaction: StoreTransaction): Promise<void>;
}
