import { z } from 'zod';

import type { Account } from './account';
import { AI_PRODUCT_IDS, PRODUCT_IDS, type ProductId } from './products';

export const rejectionCodeSchema = z.enum(['purchase_invalid', 'purchase_owned_by_another_account']);

const receiptSchema = z.object({
  store: z.enum(['apple', 'google']),
  value: z.string(),
  /** The account for which the server last recorded or rejected the receipt. */
  sentToUid: z.string().nullable().default(null),
  rejectionCode: rejectionCodeSchema.nullable().default(null),
});

const serverRecordSchema = z.object({ uid: z.string(), storyId: z.string().nullable() });

export const purchaseSchema = z.object({
  /** The server's `purchaseId` once the purchase is recorded, and a random id until then. */
  id: z.string(),
  productId: z.enum(PRODUCT_IDS),
  /** The story that a `finish_first` or `story_slot` unlocks. */
  storyId: z.string().nullable().default(null),
  /** Null when the device knows of the purchase only from an account. */
  receipt: receiptSchema.nullable().default(null),
  /** The purchase as the server last reported it. */
  serverRecord: serverRecordSchema.nullable().default(null),
});

export type Purchase = z.infer<typeof purchaseSchema>;
export type Receipt = z.infer<typeof receiptSchema>;
export type ServerRecord = z.infer<typeof serverRecordSchema>;
export type RejectionCode = z.infer<typeof rejectionCodeSchema>;

/** Why an account does not hold a purchase that the device has a receipt for. */
export type ReceiptProblem = 'unsent' | RejectionCode;

export function isAiProduct(productId: ProductId): boolean {
  return AI_PRODUCT_IDS.some(aiProductId => aiProductId === productId);
}

export function isAiPack(productId: ProductId): boolean {
  return productId === 'ai_pack_20' || productId === 'ai_pack_100';
}

export function isConsumable(productId: ProductId): boolean {
  return productId === 'story_slot' || isAiPack(productId);
}

export function isAssignable(productId: ProductId): boolean {
  return productId === 'finish_first' || productId === 'story_slot';
}

/** Stores do not restore consumables, and AI requests exist only on an account. */
export function requiresAccount(productId: ProductId): boolean {
  return isConsumable(productId) || isAiProduct(productId);
}

export function getReceiptProblem({ receipt }: Purchase, uid: string): ReceiptProblem | null {
  if (!receipt) {
    return null;
  }
  return receipt.sentToUid === uid ? receipt.rejectionCode : 'unsent';
}

export function hasUnsentAssignment({ storyId, serverRecord }: Purchase, uid: string): boolean {
  return serverRecord?.uid === uid && serverRecord.storyId !== storyId;
}

export function isQueued(purchase: Purchase, uid: string): boolean {
  return getReceiptProblem(purchase, uid) === 'unsent' || hasUnsentAssignment(purchase, uid);
}

/** Neither store reports a declined approval, so a pending payment is shown only for this long. */
const APPROVAL_TIMEOUT_MS = 3 * 24 * 60 * 60_000;

export function isAwaitingApproval(pendingSince: number | null, now: number): boolean {
  return pendingSince !== null && now - pendingSince < APPROVAL_TIMEOUT_MS;
}

export type RestoreOutcome = 'restored' | 'incomplete' | 'empty' | 'signInRequired';

export function getRestoreOutcome(purchases: Purchase[], account: Account | null): RestoreOutcome {
  if (!account) {
    return purchases.every(({ productId }) => isAiProduct(productId)) ? 'signInRequired' : 'restored';
  }
  if (purchases.some(purchase => getReceiptProblem(purchase, account.uid))) {
    return 'incomplete';
  }
  return purchases.length + account.purchases.length > 0 ? 'restored' : 'empty';
}
