import { lockAccount } from '../accounts/queries';
import type { Session } from '../auth/sessions';
import { runTransaction, type Database, type Transaction } from '../db/database';
import { getCountDelta, planPush, type StoredState } from './planPush';
import { getEntityCounts, getMetadataById, getRecords, writeRecords } from './queries';
import { convertToSyncRecord } from './records';
import type { PushResponse, SyncChange } from './schemas';
import { validateChanges } from './validateChanges';

async function lockStoredState(transaction: Transaction, uid: string, changes: SyncChange[]): Promise<StoredState> {
  const { syncCounter, syncedBytes } = await lockAccount(transaction, uid);
  const entityIds = new Set(changes.flatMap(change => [change.entityId, change.storyId]));
  const metadataById = await getMetadataById(transaction, uid, [...entityIds]);

  const additions = changes.filter(change => getCountDelta(change, metadataById.get(change.entityId)) > 0);
  const growingStoryIds = new Set(additions.map(change => change.storyId));
  const entityCounts = await getEntityCounts(transaction, uid, [...growingStoryIds]);
  return { syncCounter, syncedBytes, metadataById, entityCounts };
}

export async function pushChanges(database: Database, session: Session, inputs: unknown[]): Promise<PushResponse> {
  const { changes, rejectedChanges } = validateChanges(inputs);

  return runTransaction(database, async transaction => {
    const plan = planPush(changes, await lockStoredState(transaction, session.uid, changes));
    await writeRecords(transaction, session, plan);
    const conflictingRows = await getRecords(transaction, session.uid, plan.conflictingIds);
    return {
      appliedChanges: plan.writes.map(({ entityId, version }) => ({ entityId, version })),
      conflicts: conflictingRows.map(row => convertToSyncRecord(row, session.deviceId)),
      rejectedChanges: [...rejectedChanges, ...plan.rejectedChanges],
    };
  });
}
