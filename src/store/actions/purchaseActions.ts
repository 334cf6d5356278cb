import type { Account } from '../../domain/account';
import { isAssignable, type Purchase, purchaseSchema } from '../../domain/purchase';
import { mergeAccountPurchases, mergeStorePurchase } from '../../domain/purchaseMerge';
import {
  canWriteStory,
  findPurchaseForNewStory,
  followRestoredStories,
  listLockedStories,
  type Ownership,
} from '../../domain/purchaseRules';
import { isBlank } from '../../domain/text';
import type { StoreTransaction } from '../../services/billing';
import type { Stores } from '../stores';
import { createId } from './entityActions';
import { findSignedOutOwner, getAccount, storeAccount } from './sessionActions';
import { getStoryState, updateStoryState } from './storyActions';

export function listPurchases({ purchases }: Stores): Purchase[] {
  return Object.values(purchases.store.getState());
}

export function readOwnership(stores: Stores): Ownership {
  const stories = Object.values(stores.library.store.getState()).map(records => records.story.entity);
  return followRestoredStories(
    { purchases: listPurchases(stores), stories },
    storyId => getStoryState(stores, storyId).restoredFromStoryId,
  );
}

/** Replaces the stored purchases with `nextPurchases`, and writes only those whose identity changed. */
export function savePurchases(stores: Stores, nextPurchases: Purchase[]): void {
  const currentPurchases = listPurchases(stores);
  const nextIds = new Set(nextPurchases.map(({ id }) => id));
  nextPurchases
    .filter(purchase => !currentPurchases.includes(purchase))
    .forEach(purchase => stores.purchases.setRow(purchase.id, purchase));
  currentPurchases.filter(({ id }) => !nextIds.has(id)).forEach(({ id }) => stores.purchases.removeRow(id));
}

/** Copies the signed-in account's purchases to the device, where they outlast the session. */
export function cacheAccountPurchases(stores: Stores): void {
  const account = getAccount(stores);
  if (account) {
    savePurchases(stores, mergeAccountPurchases(listPurchases(stores), account));
  }
}

export function storeAccountWithPurchases(stores: Stores, account: Account): void {
  storeAccount(stores, account);
  cacheAccountPurchases(stores);
}

/** Stores the receipt of `transaction`, assigned to the story it was bought for if that is still locked. */
export function saveTransaction(stores: Stores, { store, productId, receipt }: StoreTransaction): void {
  const requestedStoryId = stores.purchaseRequests.getRow(productId)?.storyId;
  const story = listLockedStories(readOwnership(stores)).find(({ id }) => id === requestedStoryId);
  const storyId = isAssignable(productId) ? story?.id : null;
  const purchase = purchaseSchema.parse({ id: createId(), productId, storyId, receipt: { store, value: receipt } });
  const currentPurchases = listPurchases(stores);
  const nextPurchases = mergeStorePurchase(currentPurchases, purchase);
  if (nextPurchases !== currentPurchases) {
    savePurchases(stores, nextPurchases);
    stores.purchaseRequests.removeRow(productId);
  }
}

/** A null `storyId` releases the purchase. */
export function assignPurchase({ purchases }: Stores, purchase: Purchase, storyId: string | null): void {
  purchases.setRow(purchase.id, { ...purchase, storyId });
}

/** Makes a story's purchase follow it to a new id. A null `newStoryId` releases it. */
export function movePurchase(stores: Stores, oldStoryId: string, newStoryId: string | null): void {
  readOwnership(stores)
    .purchases.filter(({ storyId }) => storyId === oldStoryId)
    .forEach(purchase => assignPurchase(stores, purchase, newStoryId));
}

/**
 * Stores the moves to restored copies that `readOwnership` only derives. Each copy forgets its former id, so that
 * it does not take the purchase again if the writer gives it back to an original on another device.
 */
export function saveRestoredAssignments(stores: Stores): void {
  for (const purchase of readOwnership(stores).purchases) {
    if (purchase.storyId && purchase.storyId !== stores.purchases.getRow(purchase.id)?.storyId) {
      assignPurchase(stores, purchase, purchase.storyId);
      updateStoryState(stores, purchase.storyId, { restoredFromStoryId: null });
    }
  }
}

export function isStoryUnlocked(stores: Stores, storyId: string): boolean {
  return canWriteStory(readOwnership(stores), storyId);
}

/** Call it just after the story is created. */
export function assignPurchaseToNewStory(stores: Stores, storyId: string): void {
  const { purchases, stories } = readOwnership(stores);
  const purchase = findPurchaseForNewStory({ purchases, stories: stories.filter(({ id }) => id !== storyId) });
  if (purchase) {
    assignPurchase(stores, purchase, storyId);
  }
}

/** Releases the purchase of a story that is being deleted, unless a chapter, in Trash or not, has had a draft. */
export function releaseUnusedPurchase(stores: Stores, storyId: string): void {
  stores.editors.flushEditors();
  const records = stores.library.store.getState()[storyId];
  // While its owner is signed out only this device's copy is deleted, and the account's still needs the purchase.
  if (!records || findSignedOutOwner(stores, storyId)) {
    return;
  }
  if (records.chapters.every(({ entity }) => isBlank(entity.draft) && !stores.history.hasVersions(entity.id))) {
    movePurchase(stores, storyId, null);
  }
}
