import type { ApiSchemas } from '../api/types';
import { type EntityRecord, recordSchemas } from '../domain/records';
import { removeAiReviews } from '../store/actions/aiActions';
import { createId } from '../store/actions/entityActions';
import { removeStoryFromDevice } from '../store/actions/storyActions';
import { setStoryOwner } from '../store/actions/syncActions';
import { moveToTrash } from '../store/actions/trashActions';
import type { Stores } from '../store/stores';
import { mergeRecord, type MergeResult } from './mergeRecord';
import { isAccountStory, requeueRejectedRecords } from './syncQueue';
import type { CycleContext } from './types';

type SyncRecord = ApiSchemas['SyncRecord'];

function parseSyncRecord({ entityType, entity, version }: SyncRecord, ownerUid: string): EntityRecord {
  // An optional field may be null on the wire, and the schemas give defaults only to absent ones.
  const fields = Object.fromEntries(Object.entries(entity ?? {}).filter(([, value]) => value !== null));
  return recordSchemas[entityType].parse({ entityType, entity: fields, version, dirty: false, ownerUid });
}

function isPurged(entity: NonNullable<SyncRecord['entity']>): boolean {
  return 'purgedAt' in entity && Boolean(entity.purgedAt);
}

/** Whether the record leaves room for a change that was rejected at a limit. */
function releasesCapacity({ entityType, entity }: SyncRecord): boolean {
  return entity === null || (entityType === 'moment' ? Boolean(entity.deletedAt) : isPurged(entity));
}

function isStoryIgnored({ stores, uid }: CycleContext, storyId: string): boolean {
  const isDeviceOnly = stores.library.getRecord(storyId) !== undefined && !isAccountStory(stores, uid, storyId);
  return isDeviceOnly || stores.storyRemovals.getRow(storyId) !== undefined;
}

function applyRemoval({ stores, uid }: CycleContext, storyId: string, reason: ApiSchemas['RemovalReason']): void {
  const story = stores.library.getRecord(storyId);
  if (!story) {
    removeStoryFromDevice(stores, storyId);
  } else if (isAccountStory(stores, uid, storyId)) {
    setStoryOwner(stores, storyId, undefined);
    if (reason === 'deleted' && !story.entity.deletedAt) {
      moveToTrash(stores, 'story', storyId);
    }
  }
  stores.storyRemovals.setRow(storyId, { ownerUid: uid, reason, isPending: false });
}

function updateHistory(stores: Stores, { record: { entity }, displacedTexts }: MergeResult): void {
  if (isPurged(entity)) {
    stores.history.removeVersions(entity.id);
    removeAiReviews(stores, entity.id);
  } else {
    displacedTexts.forEach(({ text, reason }) => stores.history.addVersion(entity.id, text, reason));
  }
}

function listMergedRecords({ record, secondAnswer }: MergeResult): EntityRecord[] {
  return secondAnswer
    ? [{ entityType: 'answer', entity: { ...secondAnswer, id: createId() }, version: 0, dirty: true }, record]
    : [record];
}

/** Merges pulled or conflicting records synchronously. Displaced text is written before what displaces it. */
export function applyRemoteRecords(context: CycleContext, remoteRecords: SyncRecord[]): void {
  const { stores, uid, onNewStory } = context;
  const { library } = stores;
  stores.editors.flushEditors();

  const results = remoteRecords
    .filter(remote => remote.entity !== null && !isStoryIgnored(context, remote.storyId))
    .flatMap(
      remote =>
        mergeRecord(library.getRecord(remote.entityId), parseSyncRecord(remote, uid), remote.isFromSameDevice) ?? [],
    );
  const hasNewStory = results.some(
    ({ record }) => record.entityType === 'story' && !library.getRecord(record.entity.id),
  );
  results.forEach(result => updateHistory(stores, result));
  library.putRecords(results.flatMap(listMergedRecords));

  for (const { storyId, removalReason } of remoteRecords) {
    if (removalReason) {
      applyRemoval(context, storyId, removalReason);
    }
  }
  if (remoteRecords.some(releasesCapacity)) {
    requeueRejectedRecords(stores, uid);
  }
  if (hasNewStory) {
    onNewStory?.();
  }
}
