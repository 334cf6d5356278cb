import type { ApiSchemas } from '../api/types';
import { MAX_SYNCED_TEXT_LENGTH } from '../constants/limits';
import { memoizeByIdentity } from '../domain/memoize';
import { type EntityRecord, getRecordText, listChildRecords, type StoryRecords } from '../domain/records';
import type { Stores } from '../store/stores';
import type { StoryRemoval } from '../store/syncStores';
import { getConflictingDraft } from './mergeRecord';

export type BlockingReason = 'conflict' | ApiSchemas['RejectionCode'];

const isTextTooLong = memoizeByIdentity((record: EntityRecord): boolean => {
  const text = getRecordText(record);
  return text.length > MAX_SYNCED_TEXT_LENGTH && [...text].length > MAX_SYNCED_TEXT_LENGTH;
});

/** Returns what keeps a dirty record from being pushed, if anything does. */
export function getBlockingReason(record: EntityRecord): BlockingReason | undefined {
  if (getConflictingDraft(record)) {
    return 'conflict';
  }
  return isTextTooLong(record) ? 'text_too_long' : (record.rejectionCode as BlockingReason | undefined);
}

/** The story record is last, so that other devices show a new story only once it is complete. */
export const listDirtyRecords = memoizeByIdentity((records: StoryRecords): EntityRecord[] =>
  [...listChildRecords(records), records.story].filter(record => record.dirty),
);

export function isAccountStory({ library }: Stores, uid: string, storyId: string): boolean {
  return library.store.getState()[storyId]?.story.ownerUid === uid;
}

/** Whether the server has acknowledged no record of the story, so that there is nothing to pull. */
export function isAwaitingFirstUpload({ library, pullCursors }: Stores, uid: string, storyId: string): boolean {
  // A change of epoch also sets every version to 0, and clears the cursor's epoch.
  const hasEpoch = pullCursors.getRow(uid)?.epoch !== undefined;
  return hasEpoch && library.listRecords(storyId).every(record => record.version === 0);
}

/** Lists the stories that sync with the account, those in Trash included. */
export function listAccountStories({ library }: Stores, uid: string): StoryRecords[] {
  return Object.values(library.store.getState()).filter(records => records.story.ownerUid === uid);
}

export function listPushableRecords(stores: Stores, uid: string): EntityRecord[] {
  return listAccountStories(stores, uid)
    .flatMap(listDirtyRecords)
    .filter(record => !getBlockingReason(record));
}

export function listRemovals({ storyRemovals }: Stores, uid: string): [storyId: string, removal: StoryRemoval][] {
  return Object.entries(storyRemovals.store.getState()).filter(([, removal]) => removal.ownerUid === uid);
}

export function listPendingRemovals(stores: Stores, uid: string): [storyId: string, removal: StoryRemoval][] {
  return listRemovals(stores, uid).filter(([, removal]) => removal.isPending);
}

export function hasQueuedChanges(stores: Stores, uid: string): boolean {
  return listPushableRecords(stores, uid).length > 0 || listPendingRemovals(stores, uid).length > 0;
}

export function requeueRejectedRecords(stores: Stores, uid: string): void {
  const rejectedRecords = listAccountStories(stores, uid)
    .flatMap(listDirtyRecords)
    .filter(record => record.rejectionCode);
  stores.library.putRecords(rejectedRecords.map(record => ({ ...record, rejectionCode: undefined })));
}
