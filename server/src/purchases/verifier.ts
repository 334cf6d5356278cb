import { computeSha256 } from '../hash';
import type { RecordPurchaseRequest, Store } from './schemas';

export type StoreReceipt = Omit<RecordPurchaseRequest, 'storyId'>;

export interface Subscription {
  /** Changes with each paid renewal, and not with a grace period or a restore. */
  periodId: string;
  expiresAt: Date;
  /** The `purchaseKey` of an earlier subscription that this one continues. */
  replacedPurchaseKey?: string;
}

/** `purchaseKey` identifies a purchase in its store, and stays the same across restores and renewals. */
export type Verification =
  | { status: 'purchased'; purchaseKey: string; subscription?: Subscription }
  /** Refunded, or a subscription that is not paid up. */
  | { status: 'ended'; purchaseKey: string }
  | { status: 'pending' }
  /** Unknown to the store, or for another app or product. */
  | { status: 'invalid' };

export interface PurchaseVerifier {
  /** Rejects when the store gives no definite answer. */
  verifyReceipt(storeReceipt: StoreReceipt): Promise<Verification>;
}

export function computeReceiptHash(store: Store, purchaseKey: string): string {
  return computeSha256(`${store}:${purchaseKey}`);
}
