import { MAX_ACCOUNT_BYTES, MAX_ENTITIES_PER_STORY } from '../limits';
import { isCountedInStory, measureEntityBytes } from './records';
import type { EntityType, RejectedChange, SyncChange } from './schemas';
import type { RecordMetadata, RecordWrite } from './tables';

export interface AccountTotals {
  syncCounter: number;
  syncedBytes: number;
}

interface StoredState {
  totals: AccountTotals;
  /** The stored records of the changed entities and of their stories. */
  metadataById: Map<string, RecordMetadata>;
  /** The number of counted records, by `getCountKey`. */
  entityCounts: Map<string, number>;
}

export interface PushPlan extends AccountTotals {
  writes: RecordWrite[];
  conflictingIds: string[];
  rejectedChanges: RejectedChange[];
}

export function getCountKey({ storyId, entityType }: { storyId: string; entityType: EntityType }): string {
  return `${storyId}:${entityType}`;
}

/** Returns 1, 0 or -1: how `change` alters its story's count of that entity type. */
export function getCountDelta(change: SyncChange, stored: RecordMetadata | undefined): number {
  return Number(isCountedInStory(change)) - Number(stored?.isCounted ?? false);
}

/** Decides each change in order. A limit rejects only a change that increases what it limits. */
export function planPush(changes: SyncChange[], state: StoredState): PushPlan {
  const { metadataById } = state;
  const { syncCounter, syncedBytes } = state.totals;
  const entityCounts = new Map(state.entityCounts);
  const plan: PushPlan = { writes: [], conflictingIds: [], rejectedChanges: [], syncCounter, syncedBytes };

  for (const change of changes) {
    const { entityType, entityId, storyId, entity } = change;
    const stored = metadataById.get(entityId);
    const byteCount = measureEntityBytes(entity);
    const byteDelta = byteCount - (stored?.byteCount ?? 0);
    const countDelta = getCountDelta(change, stored);
    const countKey = getCountKey(change);
    const entityCount = (entityCounts.get(countKey) ?? 0) + countDelta;

    if (metadataById.get(storyId)?.removalReason) {
      plan.rejectedChanges.push({ entityId, code: 'story_removed' });
    } else if (stored && (stored.entityType !== entityType || stored.storyId !== storyId)) {
      plan.rejectedChanges.push({ entityId, code: 'invalid_change' });
    } else if (stored && stored.version !== change.baseVersion) {
      plan.conflictingIds.push(entityId);
    } else if (entityType !== 'story' && countDelta > 0 && entityCount > MAX_ENTITIES_PER_STORY[entityType]) {
      plan.rejectedChanges.push({ entityId, code: `too_many_${entityType}s` });
    } else if (byteDelta > 0 && plan.syncedBytes + byteDelta > MAX_ACCOUNT_BYTES) {
      plan.rejectedChanges.push({ entityId, code: 'account_quota_exceeded' });
    } else {
      plan.syncCounter += 1;
      plan.syncedBytes += byteDelta;
      entityCounts.set(countKey, entityCount);
      plan.writes.push({
        entityType,
        entityId,
        storyId,
        entity,
        byteCount,
        version: plan.syncCounter,
        isCounted: isCountedInStory(change),
        removalReason: null,
      });
    }
  }
  return plan;
}
