import { and, count, eq, inArray, sql } from 'drizzle-orm';

import { accounts } from '../accounts/tables';
import type { Session } from '../auth/sessions';
import type { Transaction } from '../db/database';
import { getCountKey, type PushPlan } from './planPush';
import { syncRecords, type RecordMetadata, type SyncRecordRow } from './tables';

export async function getMetadataById(
  transaction: Transaction,
  uid: string,
  entityIds: string[],
): Promise<Map<string, RecordMetadata>> {
  const { entityId, entityType, storyId, version, byteCount, isCounted, removalReason } = syncRecords;
  const rows = await transaction
    .select({ entityId, entityType, storyId, version, byteCount, isCounted, removalReason })
    .from(syncRecords)
    .where(and(eq(syncRecords.uid, uid), inArray(entityId, entityIds)));
  return new Map(rows.map(row => [row.entityId, row]));
}

export async function getEntityCounts(
  transaction: Transaction,
  uid: string,
  storyIds: string[],
): Promise<Map<string, number>> {
  if (storyIds.length === 0) {
    return new Map();
  }
  const { storyId, entityType, isCounted } = syncRecords;
  const rows = await transaction
    .select({ storyId, entityType, entityCount: count() })
    .from(syncRecords)
    .where(and(eq(syncRecords.uid, uid), inArray(storyId, storyIds), eq(isCounted, true)))
    .groupBy(storyId, entityType);
  return new Map(rows.map(row => [getCountKey(row), row.entityCount]));
}

export async function getRecords(transaction: Transaction, uid: string, entityIds: string[]): Promise<SyncRecordRow[]> {
  if (entityIds.length === 0) {
    return [];
  }
  return transaction
    .select()
    .from(syncRecords)
    .where(and(eq(syncRecords.uid, uid), inArray(syncRecords.entityId, entityIds)));
}

/** Stores `writes` and the account's new totals. The caller holds the lock on the account's row. */
export async function writeRecords(
  transaction: Transaction,
  { uid, deviceId }: Session,
  { writes, syncCounter, syncedBytes }: Pick<PushPlan, 'writes' | 'syncCounter' | 'syncedBytes'>,
): Promise<void> {
  if (writes.length === 0) {
    return;
  }
  await transaction
    .insert(syncRecords)
    .values(writes.map(write => ({ ...write, uid, deviceId })))
    .onConflictDoUpdate({
      target: [syncRecords.uid, syncRecords.entityId],
      set: {
        version: sql`excluded.version`,
        deviceId: sql`excluded.device_id`,
        byteCount: sql`excluded.byte_count`,
        isCounted: sql`excluded.is_counted`,
        removalReason: sql`excluded.removal_reason`,
        entity: sql`excluded.entity`,
      },
    });
  await transaction.update(accounts).set({ syncCounter, syncedBytes }).where(eq(accounts.uid, uid));
}
