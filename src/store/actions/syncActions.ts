import { joinPassages } from '../../domain/text';
import type { Stores } from '../stores';
import type { StoryRemoval } from '../syncStores';
import { copyStoryWithHistory, type IdMap } from './copyActions';
import { movePurchase } from './purchaseActions';
import { findSignedOutOwner, getAccount } from './sessionActions';
import { removeStoryFromDevice } from './storyActions';
import { readLatestText, writeText } from './textActions';
import { moveToTrash } from './trashActions';

function getOwnerUid({ library }: Stores, storyId: string): string | undefined {
  return library.store.getState()[storyId]?.story.ownerUid;
}

/** An undefined `ownerUid` makes the story device-only. */
export function setStoryOwner({ library }: Stores, storyId: string, ownerUid: string | undefined): void {
  const record = library.getRecord(storyId);
  if (record?.entityType === 'story') {
    library.putRecords([{ ...record, ownerUid }]);
  }
}

function mayExistOnServer(stores: Stores, storyId: string): boolean {
  const { library, pullCursors, storyRemovals } = stores;
  const hasBeenSynced =
    getOwnerUid(stores, storyId) !== undefined ||
    library.listRecords(storyId).some(record => record.version > 0) ||
    Object.values(pullCursors.store.getState()).some(cursor => cursor.unlinkedStoryIds.includes(storyId));
  return hasBeenSynced && !storyRemovals.getRow(storyId);
}

/** Erases this device's copy of a story. If an account still has it, that account's next pull brings it back. */
export function removeLocalCopy(stores: Stores, storyId: string): void {
  if (mayExistOnServer(stores, storyId)) {
    stores.hasPulled.setState(false);
    for (const [uid, cursor] of Object.entries(stores.pullCursors.store.getState())) {
      stores.pullCursors.setRow(uid, { ...cursor, version: 0 });
    }
  }
  removeStoryFromDevice(stores, storyId);
  stores.localDeletions.removeRow(storyId);
}

/** Queues the DELETE and returns true, provided that the story's owner is signed in. */
function queueRemoval(stores: Stores, storyId: string, reason: StoryRemoval['reason']): boolean {
  const ownerUid = getOwnerUid(stores, storyId);
  if (ownerUid === undefined || ownerUid !== getAccount(stores)?.uid || stores.localDeletions.getRow(storyId)) {
    return false;
  }
  stores.storyRemovals.setRow(storyId, { ownerUid, reason, isPending: true });
  return true;
}

/** Deletes a story for good. While its owner is signed out, only this device's copy is deleted. */
export function purgeStory(stores: Stores, storyId: string): void {
  queueRemoval(stores, storyId, 'deleted');
  removeLocalCopy(stores, storyId);
}

/** Moves a story to Trash. While its owner is signed out, the deletion applies to this device only. */
export function trashStory(stores: Stores, storyId: string): void {
  const ownerUid = findSignedOutOwner(stores, storyId);
  if (ownerUid !== undefined) {
    stores.localDeletions.setRow(storyId, ownerUid);
  }
  moveToTrash(stores, 'story', storyId);
}

/**
 * Gives new ids to the stories that were deleted while `uid` was signed out and are still in Trash. They stay
 * there as device-only stories, with any text that was never pushed, and the account's copies are pulled again.
 */
export async function detachLocalDeletions(stores: Stores, uid: string): Promise<void> {
  const deletions = Object.entries(stores.localDeletions.store.getState());
  for (const [storyId] of deletions.filter(([, ownerUid]) => ownerUid === uid)) {
    if (stores.library.getRecord(storyId)?.entity.deletedAt) {
      await copyStoryWithHistory(stores, storyId, () => removeLocalCopy(stores, storyId));
    } else {
      stores.localDeletions.removeRow(storyId);
    }
  }
}

/** Makes a story device-only and queues the removal of the server's copy. The caller pulls first. */
export function disableStorySync(stores: Stores, storyId: string): void {
  if (queueRemoval(stores, storyId, 'syncDisabled')) {
    setStoryOwner(stores, storyId, undefined);
  }
}

/**
 * Adds a story to the signed-in account. One that has been synced before gets new ids, which `onIdsChange`
 * receives in the same synchronous run as the change. The result is empty when the ids are kept.
 */
export async function enableStorySync(
  stores: Stores,
  storyId: string,
  onIdsChange?: (newIds: IdMap) => void,
): Promise<IdMap> {
  const uid = getAccount(stores)?.uid;
  if (uid === undefined || uid === getOwnerUid(stores, storyId)) {
    return new Map();
  }
  if (!mayExistOnServer(stores, storyId) && !stores.storyRemovals.getRow(storyId)) {
    setStoryOwner(stores, storyId, uid);
    return new Map();
  }
  return copyStoryWithHistory(stores, storyId, (newStoryId, newIds) => {
    setStoryOwner(stores, newStoryId, uid);
    movePurchase(stores, storyId, newStoryId);
    removeLocalCopy(stores, storyId);
    onIdsChange?.(newIds);
  });
}

export type ConflictChoice = 'local' | 'remote' | 'both';

/** Ends a chapter's conflict, so that it is pushed again. A draft that is not kept as it is goes to History. */
export function resolveConflict(stores: Stores, chapterId: string, choice: ConflictChoice): void {
  const local = readLatestText(stores, chapterId);
  const record = stores.library.getRecord(chapterId);
  if (record?.entityType !== 'chapter' || !record.conflictingDraft) {
    return;
  }
  const remote = record.conflictingDraft.text;
  const draft = { local, remote, both: joinPassages([local, remote]) }[choice];
  [local, remote]
    .filter(text => text !== draft)
    .forEach(text => stores.history.addVersion(chapterId, text, 'conflict'));
  stores.library.putRecords([{ ...record, conflictingDraft: undefined }]);
  writeText(stores, chapterId, draft);
}
