import { MAX_ENTITIES_PER_STORY } from '../constants/limits';
import type { EntityRecord } from './records';

export type ChildType = keyof typeof MAX_ENTITIES_PER_STORY;

/** Answers and chapters in Trash count towards the limit. Moments have no Trash. */
function isCounted({ entity }: EntityRecord): boolean {
  return 'purgedAt' in entity ? entity.purgedAt === null : entity.deletedAt === null;
}

export function hasCapacity(records: EntityRecord[], childType: ChildType, addedCount: number): boolean {
  const currentCount = records.filter(record => record.entityType === childType && isCounted(record)).length;
  return currentCount + addedCount <= MAX_ENTITIES_PER_STORY[childType];
}
