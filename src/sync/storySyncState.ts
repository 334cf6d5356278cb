import type { StoryRecords } from '../domain/records';
import { type BlockingReason, getBlockingReason, listDirtyRecords } from './syncQueue';

export type StorySyncState = 'deviceOnly' | 'signedOut' | 'pending' | 'synced' | BlockingReason;

/** `uid` is undefined while signed out. Under another account than its owner, a story is device-only. */
export function getStorySyncState(records: StoryRecords, uid: string | undefined): StorySyncState {
  const { ownerUid } = records.story;
  if (ownerUid === undefined) {
    return 'deviceOnly';
  }
  if (ownerUid !== uid) {
    return uid === undefined ? 'signedOut' : 'deviceOnly';
  }
  const dirtyRecords = listDirtyRecords(records);
  const blockingReason = dirtyRecords.map(getBlockingReason).find(reason => reason !== undefined);
  return blockingReason ?? (dirtyRecords.length > 0 ? 'pending' : 'synced');
}
