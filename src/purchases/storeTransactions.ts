import type { ProductId } from '../domain/products';
import { markReceiptUnsent } from '../domain/purchaseMerge';
import type { Billing, PurchaseResult, StoreTransaction } from '../services/billing';
import { listPurchases, savePurchases, saveTransaction } from '../store/actions/purchaseActions';
import type { Stores } from '../store/stores';

async function acceptTransactions(stores: Stores, billing: Billing, transactions: StoreTransaction[]): Promise<void> {
  transactions.forEach(transaction => saveTransaction(stores, transaction));
  // A store never lists a finished consumable again, so its receipt must be on disk first.
  await stores.writeQueue.waitUntilStored();
  // A transaction that fails to finish stays listed, and the next refresh finishes it.
  await Promise.allSettled(
    transactions.filter(({ isFinished }) => !isFinished).map(transaction => billing.finishTransaction(transaction)),
  );
}

/** Applies the store's full list. A story purchase stays even if it is not listed, as under another store account. */
function acceptTransactionList(stores: Stores, billing: Billing, transactions: StoreTransaction[]): Promise<void> {
  const hasPlanEnded = transactions.every(({ productId }) => productId !== 'ai_monthly');
  if (hasPlanEnded) {
    savePurchases(
      stores,
      listPurchases(stores).filter(({ productId, receipt }) => productId !== 'ai_monthly' || !receipt?.sentToUid),
    );
  }
  return acceptTransactions(stores, billing, transactions);
}

/** Collects approvals, renewals and purchases that a kill interrupted. */
export async function refreshTransactions(stores: Stores, billing: Billing): Promise<void> {
  await acceptTransactionList(stores, billing, await billing.currentEntitlements());
}

/** Queues every receipt for the server again, including rejected ones, even when the store does not answer. */
export async function restoreTransactions(stores: Stores, billing: Billing): Promise<void> {
  try {
    await acceptTransactionList(stores, billing, await billing.restore());
  } finally {
    savePurchases(stores, listPurchases(stores).map(markReceiptUnsent));
  }
}

/** `storyId` is the story to unlock. It is stored first, because the transaction may arrive only at a later launch. */
export async function buyProduct(
  stores: Stores,
  billing: Billing,
  productId: ProductId,
  storyId: string | null,
): Promise<PurchaseResult> {
  const { purchaseRequests } = stores;
  const previousRequest = purchaseRequests.getRow(productId);
  purchaseRequests.setRow(productId, { storyId, pendingSince: previousRequest?.pendingSince ?? null });

  const result = await billing.purchase(productId);
  if (result.status === 'success') {
    await acceptTransactions(stores, billing, [result.transaction]);
    purchaseRequests.removeRow(productId);
  } else if (result.status === 'pending') {
    purchaseRequests.setRow(productId, { storyId, pendingSince: Date.now() });
  } else if (previousRequest?.pendingSince) {
    purchaseRequests.setRow(productId, previousRequest);
  } else {
    purchaseRequests.removeRow(productId);
  }
  return result;
}
