import type { Entity, SyncChange, SyncRecord } from './schemas';
import type { SyncRecordRow } from './tables';

/** Charged for every record, so that the quota also bounds the number of rows. */
const RECORD_OVERHEAD_BYTES = 100;
/** Left out of the quota, so that a full account can still move things to Trash. */
const UNMEASURED_FIELDS = ['createdAt', 'updatedAt', 'deletedAt', 'purgedAt'];

export function measureEntityBytes(entity: Entity): number {
  return Object.entries(entity)
    .flatMap(([field, value]) => (UNMEASURED_FIELDS.includes(field) ? [] : value))
    .filter(value => typeof value === 'string')
    .reduce((total, value) => total + Buffer.byteLength(value), RECORD_OVERHEAD_BYTES);
}

/** A moment has no text to purge, so it stops counting when it is deleted. */
export function isCountedInStory(change: SyncChange): boolean {
  switch (change.entityType) {
    case 'story':
      return false;
    case 'moment':
      return !change.entity.deletedAt;
    default:
      return !change.entity.purgedAt;
  }
}

export function convertToSyncRecord(row: SyncRecordRow, callerDeviceId: string): SyncRecord {
  const { entityType, entityId, storyId, version, entityJson, removalReason } = row;
  return {
    entityType,
    entityId,
    storyId,
    version,
    entity: entityJson === null ? null : JSON.parse(entityJson),
    removalReason,
    isFromSameDevice: row.deviceId === callerDeviceId,
  };
}
