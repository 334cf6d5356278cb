import { v4 as createUuid } from 'uuid';

import type { EntityByType, EntityType, StoryContent } from '../../domain/entities';
import type { EntityRecord } from '../../domain/records';
import { getStoryContent } from '../../domain/storyContent';
import type { Stores } from '../stores';

export function createId(): string {
  return createUuid();
}

export function getTimestamp(): string {
  return new Date().toISOString();
}

export function readStoryContent({ library }: Stores, storyId: string): StoryContent {
  const records = library.store.getState()[storyId];
  if (!records) {
    throw new Error(`No story has storyId ${storyId}`);
  }
  return getStoryContent(records);
}

export function insertEntity<Type extends EntityType>(
  { library }: Stores,
  entityType: Type,
  entity: EntityByType[Type],
): void {
  library.putRecords([{ entityType, entity, version: 0, dirty: true } as EntityRecord]);
}

/** Applies a local edit and queues it for sync. Writes nothing when `changes` equal the current values. */
export function updateEntity<Type extends EntityType>(
  { library }: Stores,
  entityType: Type,
  entityId: string,
  changes: Partial<EntityByType[Type]>,
): void {
  const record = library.getRecord(entityId);
  if (record?.entityType !== entityType) {
    throw new Error(`No ${entityType} has entityId ${entityId}`);
  }
  const currentValues: Record<string, unknown> = record.entity;
  if (Object.entries(changes).every(([field, value]) => currentValues[field] === value)) {
    return;
  }
  const updatedRecord = {
    ...record,
    entity: { ...record.entity, ...changes, updatedAt: getTimestamp() },
    baseEntity: record.dirty ? record.baseEntity : record.entity,
    dirty: true,
    rejectionCode: undefined,
  };
  library.putRecords([updatedRecord as EntityRecord]);
}
