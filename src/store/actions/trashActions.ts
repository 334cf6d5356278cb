import type { EntityType } from '../../domain/entities';
import type { Stores } from '../stores';
import { removeAiReviews } from './aiActions';
import { getTimestamp, updateEntity } from './entityActions';
import { writeText } from './textActions';

export function moveToTrash(stores: Stores, entityType: EntityType, entityId: string): void {
  stores.editors.flushEditors();
  const record = stores.library.getRecord(entityId);
  // An unresolved conflict would keep the deletion from being pushed.
  if (record?.entityType === 'chapter' && record.conflictingDraft) {
    stores.history.addVersion(entityId, record.conflictingDraft.text, 'conflict');
    stores.library.putRecords([{ ...record, conflictingDraft: undefined }]);
  }
  updateEntity(stores, entityType, entityId, { deletedAt: getTimestamp() });
}

export function restoreFromTrash(stores: Stores, entityType: EntityType, entityId: string): void {
  updateEntity(stores, entityType, entityId, { deletedAt: null });
}

/** Deletes an answer or chapter for good. The emptied record remains, so that the purge syncs as an edit. */
export function purgeEntity(stores: Stores, entityType: 'answer' | 'chapter', entityId: string): void {
  writeText(stores, entityId, '');
  updateEntity(stores, entityType, entityId, { purgedAt: getTimestamp() });
  stores.history.removeVersions(entityId);
  removeAiReviews(stores, entityId);
}
