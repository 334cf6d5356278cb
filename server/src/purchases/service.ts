import { and, eq } from 'drizzle-orm';

import { lockAccount } from '../accounts/queries';
import { addAccountCredits } from '../credits/balances';
import { runTransaction, type Database, type Transaction } from '../db/database';
import { ApiError } from '../errors';
import { startPlan, updatePlan, type PlanDependencies } from './plans';
import { PLAN_PRODUCT_ID, PRODUCTS } from './products';
import type { RecordPurchaseRequest } from './schemas';
import { purchases, spentReceipts, type PurchaseRow } from './tables';
import { computeReceiptHash, type Subscription, type Verification } from './verifier';

type PurchaseClaim = RecordPurchaseRequest & Pick<PurchaseRow, 'uid' | 'receiptHash'>;

/** Returns false if the receipt has been spent before, possibly by an account that no longer exists. */
async function spendReceipt(transaction: Transaction, receiptHash: string): Promise<boolean> {
  const { rowCount } = await transaction.insert(spentReceipts).values({ receiptHash }).onConflictDoNothing();
  return rowCount === 1;
}

async function grantPurchase(
  transaction: Transaction,
  claim: PurchaseClaim,
  subscription?: Subscription,
): Promise<PurchaseRow> {
  const { uid, store, productId, receipt, receiptHash, storyId } = claim;
  const { isAssignable, isConsumable, packCredits } = PRODUCTS[productId];
  const [purchase] = await transaction
    .insert(purchases)
    .values({ uid, receiptHash, productId, storyId: isAssignable ? storyId : null })
    .onConflictDoNothing()
    .returning();
  if (!purchase || (isConsumable && !(await spendReceipt(transaction, receiptHash)))) {
    throw new ApiError('purchase_owned_by_another_account', 'receipt has been granted to another account');
  }
  await addAccountCredits(transaction, uid, 'pack', packCredits);
  if (subscription) {
    await startPlan(transaction, { purchaseId: purchase.purchaseId, store, receipt }, subscription);
  }
  return purchase;
}

async function updatePurchase(
  transaction: Transaction,
  purchase: PurchaseRow,
  verification: Verification,
): Promise<void> {
  if (purchase.productId === PLAN_PRODUCT_ID) {
    await updatePlan(transaction, verification, eq(purchases.purchaseId, purchase.purchaseId));
  } else if (verification.status === 'ended') {
    await transaction.delete(purchases).where(eq(purchases.purchaseId, purchase.purchaseId));
    await addAccountCredits(transaction, purchase.uid, 'pack', -PRODUCTS[purchase.productId].packCredits);
  }
}

/** Verifies a receipt at its store, grants it unless the account already has it, and returns its `purchaseId`. */
export async function recordPurchase(
  { database, purchaseVerifier }: PlanDependencies,
  uid: string,
  request: RecordPurchaseRequest,
): Promise<string> {
  const verification = await purchaseVerifier.verifyReceipt(request).catch((error: unknown) => {
    throw new ApiError('store_unavailable', `receipt could not be looked up at store ${request.store}`, {
      cause: error,
    });
  });
  if (verification.status === 'pending') {
    throw new ApiError('purchase_pending', 'The payment for receipt is not complete');
  }
  if (verification.status === 'invalid') {
    throw new ApiError('purchase_invalid', `receipt is not a purchase of productId ${request.productId} in this app`);
  }

  const receiptHash = computeReceiptHash(request.store, verification.purchaseKey);
  const purchase = await runTransaction(database, async transaction => {
    await lockAccount(transaction, uid);
    const [existingPurchase] = await transaction
      .select()
      .from(purchases)
      .where(and(eq(purchases.uid, uid), eq(purchases.receiptHash, receiptHash)));
    if (existingPurchase) {
      await updatePurchase(transaction, existingPurchase, verification);
    }
    if (verification.status === 'ended') {
      return null;
    }
    return existingPurchase ?? grantPurchase(transaction, { ...request, uid, receiptHash }, verification.subscription);
  });
  // Thrown after the commit, so that the revocation of an existing purchase is kept.
  if (!purchase) {
    throw new ApiError('purchase_invalid', 'receipt has been refunded or has expired');
  }
  return purchase.purchaseId;
}

export async function assignPurchase(
  database: Database,
  { uid, purchaseId, storyId }: Pick<PurchaseRow, 'uid' | 'purchaseId' | 'storyId'>,
): Promise<void> {
  const purchaseCondition = and(eq(purchases.uid, uid), eq(purchases.purchaseId, purchaseId));
  const [purchase] = await database.select().from(purchases).where(purchaseCondition);
  if (!purchase) {
    throw new ApiError('not_found', `The account has no purchase with purchaseId ${purchaseId}`);
  }
  if (!PRODUCTS[purchase.productId].isAssignable) {
    throw new ApiError('purchase_not_assignable', `productId ${purchase.productId} cannot be assigned to a story`);
  }
  await database.update(purchases).set({ storyId }).where(purchaseCondition);
}
