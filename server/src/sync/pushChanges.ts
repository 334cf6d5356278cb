import { and, eq, inArray } from 'drizzle-orm';

import { lockAccount } from '../accounts/queries';
import type { Session } from '../auth/sessions';
import { runTransaction, type Database } from '../db/database';
import { getCountDelta, planPush, type AccountTotals, type PushPlan } from './planPush';
import { ConcurrentWriteError, getEntityCounts, getMetadataById, writeRecords, type Connection } from './queries';
import { convertToSyncRecord } from './records';
import type { PushResponse, SyncChange, SyncRecord } from './schemas';
import { syncRecords } from './tables';
import { validateChanges } from './validateChanges';

/** `totals` predates the reads here, so an unchanged counter at the write proves that they are still current. */
async function applyChanges(
  connection: Connection,
  session: Session,
  totals: AccountTotals,
  changes: SyncChange[],
): Promise<PushPlan> {
  const entityIds = new Set(changes.flatMap(change => [change.entityId, change.storyId]));
  const metadataById = await getMetadataById(connection, session.uid, [...entityIds]);

  const additions = changes.filter(change => getCountDelta(change, metadataById.get(change.entityId)) > 0);
  const growingStoryIds = new Set(additions.map(change => change.storyId));
  const entityCounts = await getEntityCounts(connection, session.uid, [...growingStoryIds]);

  const plan = planPush(changes, { totals, metadataById, entityCounts });
  await writeRecords(connection, session, plan);
  return plan;
}

/** An account's pushes rarely overlap, so the first attempt is optimistic and only a retry pays for a transaction. */
async function applyChangesWithRetry(database: Database, session: Session, changes: SyncChange[]): Promise<PushPlan> {
  try {
    return await applyChanges(database.$client, session, session.totals, changes);
  } catch (error) {
    if (!(error instanceof ConcurrentWriteError)) {
      throw error;
    }
    return runTransaction(database, async (transaction, client) =>
      applyChanges(client, session, await lockAccount(transaction, session.uid), changes),
    );
  }
}

async function getRecords(database: Database, session: Session, entityIds: string[]): Promise<SyncRecord[]> {
  const rows = await database
    .select()
    .from(syncRecords)
    .where(and(eq(syncRecords.uid, session.uid), inArray(syncRecords.entityId, entityIds)))
    .orderBy(syncRecords.version);
  return rows.map(row => convertToSyncRecord(row, session.deviceId));
}

export async function pushChanges(database: Database, session: Session, inputs: unknown[]): Promise<PushResponse> {
  const { changes, rejectedChanges } = validateChanges(inputs);
  const plan = await applyChangesWithRetry(database, session, changes);
  return {
    appliedChanges: plan.writes.map(({ entityId, version }) => ({ entityId, version })),
    conflicts: plan.conflictingIds.length > 0 ? await getRecords(database, session, plan.conflictingIds) : [],
    rejectedChanges: [...rejectedChanges, ...plan.rejectedChanges],
  };
}
