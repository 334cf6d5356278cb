import { accountAPI } from '../api/accountAPI';
import type { ApiClient } from '../api/apiClient';
import { type ApiFailure, classifyFailure } from '../api/failures';
import { purchasesAPI } from '../api/purchasesAPI';
import {
  getReceiptProblem,
  hasUnsentAssignment,
  type Purchase,
  type Receipt,
  rejectionCodeSchema,
} from '../domain/purchase';
import { markAssignmentSent, markReceiptSent, mergeRecordedPurchase } from '../domain/purchaseMerge';
import { listPurchases, savePurchases, storeAccountWithPurchases } from '../store/actions/purchaseActions';
import { getAccount, storeAccount } from '../store/actions/sessionActions';
import type { Stores } from '../store/stores';

/** These leave one receipt queued without holding up the others. */
const SINGLE_RECEIPT_FAILURES: ApiFailure[] = [
  'purchase_pending',
  'store_unavailable',
  'invalid_request',
  'internal_error',
];

async function sendReceipt(
  stores: Stores,
  client: ApiClient,
  uid: string,
  purchase: Purchase,
  { store, value }: Receipt,
): Promise<void> {
  const { productId, storyId } = purchase;
  try {
    const reply = await purchasesAPI.recordPurchase(client, { store, receipt: value, productId, storyId });
    savePurchases(stores, mergeRecordedPurchase(listPurchases(stores), purchase, reply));
    storeAccount(stores, reply.account);
  } catch (error) {
    const failure = classifyFailure(error);
    const { data: rejectionCode } = rejectionCodeSchema.safeParse(failure);
    if (rejectionCode) {
      savePurchases(stores, markReceiptSent(listPurchases(stores), purchase, uid, rejectionCode));
    } else if (!SINGLE_RECEIPT_FAILURES.includes(failure)) {
      throw error;
    }
  }
}

async function sendAssignments(stores: Stores, client: ApiClient, uid: string): Promise<void> {
  const listUnsent = (): Purchase[] => listPurchases(stores).filter(purchase => hasUnsentAssignment(purchase, uid));
  if (listUnsent().length === 0) {
    return;
  }
  // PATCH is unconditional, so first learn whether another device has used the same purchase.
  storeAccountWithPurchases(stores, await accountAPI.getAccount(client));
  for (const { id, storyId } of listUnsent()) {
    const account = await purchasesAPI.assignPurchase(client, id, storyId);
    savePurchases(stores, markAssignmentSent(listPurchases(stores), id, { uid, storyId }));
    storeAccountWithPurchases(stores, account);
  }
}

/** Sends the queued receipts, then the queued assignments. Only one call may run at a time. */
export async function sendPurchases(stores: Stores, client: ApiClient): Promise<void> {
  const uid = getAccount(stores)?.uid;
  if (!uid) {
    return;
  }
  for (const purchase of listPurchases(stores)) {
    if (purchase.receipt && getReceiptProblem(purchase, uid) === 'unsent') {
      await sendReceipt(stores, client, uid, purchase, purchase.receipt);
    }
  }
  await sendAssignments(stores, client, uid);
}
