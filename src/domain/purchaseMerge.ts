import type { Account } from './account';
import { isAiPack, isAiProduct, isConsumable, type Purchase, type RejectionCode, type ServerRecord } from './purchase';

type AccountPurchases = Pick<Account, 'uid' | 'purchases'>;

/** Adds a purchase that the store reported. A renewal or a restore gives a known product its newer receipt. */
export function mergeStorePurchase(purchases: Purchase[], storePurchase: Purchase): Purchase[] {
  const { productId, receipt, storyId } = storePurchase;
  if (purchases.some(purchase => purchase.receipt?.value === receipt?.value)) {
    return purchases;
  }
  const ownedPurchase = purchases.find(purchase => purchase.productId === productId);
  if (!ownedPurchase || isConsumable(productId)) {
    return [...purchases, storePurchase];
  }
  return purchases.map(purchase =>
    purchase === ownedPurchase ? { ...purchase, receipt, storyId: purchase.storyId ?? storyId } : purchase,
  );
}

export function markReceiptUnsent(purchase: Purchase): Purchase {
  const { receipt } = purchase;
  return receipt ? { ...purchase, receipt: { ...receipt, sentToUid: null, rejectionCode: null } } : purchase;
}

/** Has no effect if the store has replaced the receipt of `sentPurchase` since it was sent. */
export function markReceiptSent(
  purchases: Purchase[],
  sentPurchase: Purchase,
  sentToUid: string,
  rejectionCode: RejectionCode | null,
): Purchase[] {
  return purchases.map(purchase =>
    purchase.receipt && purchase.receipt.value === sentPurchase.receipt?.value
      ? { ...purchase, receipt: { ...purchase.receipt, sentToUid, rejectionCode } }
      : purchase,
  );
}

export function markAssignmentSent(purchases: Purchase[], purchaseId: string, serverRecord: ServerRecord): Purchase[] {
  return purchases.map(purchase => (purchase.id === purchaseId ? { ...purchase, serverRecord } : purchase));
}

/** The side that changed the assignment wins. Where both assigned a story, the one that reached the server first does. */
function mergeStoryId(base: string | null, local: string | null, remote: string | null): string | null {
  if (remote === base) {
    return local;
  }
  return local === base ? remote : (remote ?? local);
}

function mergeCachedPurchase(purchase: Purchase, account: AccountPurchases): Purchase[] {
  const { serverRecord } = purchase;
  if (serverRecord?.uid !== account.uid) {
    return [purchase];
  }
  const remote = account.purchases.find(({ purchaseId }) => purchaseId === purchase.id);
  if (!remote) {
    // The database may have been restored from a backup, so a receipt is sent again.
    return purchase.receipt ? [markReceiptUnsent({ ...purchase, serverRecord: null })] : [];
  }
  if (remote.storyId === serverRecord.storyId) {
    return [purchase];
  }
  const storyId = mergeStoryId(serverRecord.storyId, purchase.storyId, remote.storyId);
  return [{ ...purchase, storyId, serverRecord: { ...serverRecord, storyId: remote.storyId } }];
}

/** Caches the account's story purchases. Those of other accounts, and of no account, stay as they are. */
export function mergeAccountPurchases(purchases: Purchase[], account: AccountPurchases): Purchase[] {
  const cachedIds = new Set(purchases.map(({ id }) => id));
  const newPurchases = account.purchases
    .filter(({ purchaseId, productId }) => !cachedIds.has(purchaseId) && !isAiProduct(productId))
    .map(({ purchaseId, productId, storyId }) => ({
      id: purchaseId,
      productId,
      storyId,
      receipt: null,
      serverRecord: { uid: account.uid, storyId },
    }));
  return [...purchases.flatMap(purchase => mergeCachedPurchase(purchase, account)), ...newPurchases];
}

/** Applies the server's reply to the receipt of `sentPurchase`. */
export function mergeRecordedPurchase(
  purchases: Purchase[],
  sentPurchase: Purchase,
  { purchaseId, account }: { purchaseId: string; account: AccountPurchases },
): Purchase[] {
  const markedPurchases = markReceiptSent(purchases, sentPurchase, account.uid, null);
  const purchase = markedPurchases.find(({ id }) => id === sentPurchase.id);
  if (!purchase || (purchase.serverRecord && purchase.id === purchaseId)) {
    return mergeAccountPurchases(markedPurchases, account);
  }

  // The server ignores the storyId of a receipt that it already holds.
  const remoteStoryId = account.purchases.find(remote => remote.purchaseId === purchaseId)?.storyId;
  const baseStoryId = remoteStoryId === sentPurchase.storyId ? remoteStoryId : null;
  const serverRecord = { uid: account.uid, storyId: baseStoryId };
  const recordedPurchases = isAiPack(purchase.productId) ? [] : [{ ...purchase, id: purchaseId, serverRecord }];
  const otherPurchases = markedPurchases.filter(({ id }) => id !== purchase.id && id !== purchaseId);
  return mergeAccountPurchases([...otherPurchases, ...recordedPurchases], account);
}
