import { syncAPI } from '../api/syncAPI';
import type { ApiSchemas } from '../api/types';
import { MAX_BATCH_LENGTH, MAX_SYNC_REQUEST_BYTES, MAX_SYNC_REQUEST_CHANGES } from '../constants/limits';
import { type EntityRecord, getStoryId } from '../domain/records';
import { applyRemoteRecords } from './applyRemoteRecords';
import { confirmWrites } from './confirmWrites';
import { getPullCursor } from './pullRecords';
import { isAccountStory, listPendingRemovals, listPushableRecords } from './syncQueue';
import type { CycleContext } from './types';

const MAX_BYTES_PER_CODE_UNIT = 3;
const ENVELOPE_BYTES = 1_000;
const MAX_CHANGE_LENGTH = (MAX_SYNC_REQUEST_BYTES - ENVELOPE_BYTES) / MAX_BYTES_PER_CODE_UNIT;

function convertToChange(record: EntityRecord): ApiSchemas['SyncChange'] {
  const { entityType, entity, version } = record;
  const change = { entityType, entityId: entity.id, storyId: getStoryId(record), baseVersion: version, entity };
  return change as ApiSchemas['SyncChange'];
}

/** Returns the prefix of `records` for one request, which is empty if the first cannot fit in any. */
function selectBatch(records: EntityRecord[]): EntityRecord[] {
  const batch: EntityRecord[] = [];
  let batchLength = 0;
  for (const record of records.slice(0, MAX_SYNC_REQUEST_CHANGES)) {
    batchLength += JSON.stringify(convertToChange(record)).length;
    if (batchLength > (batch.length === 0 ? MAX_CHANGE_LENGTH : MAX_BATCH_LENGTH)) {
      break;
    }
    batch.push(record);
  }
  return batch;
}

function applyReply(context: CycleContext, sentRecords: EntityRecord[], reply: ApiSchemas['PushResponse']): void {
  const { stores, uid } = context;
  const versionsById = new Map(reply.appliedChanges.map(({ entityId, version }) => [entityId, version]));
  const rejectionCodesById = new Map(reply.rejectedChanges.map(({ entityId, code }) => [entityId, code]));

  const updatedRecords = sentRecords.flatMap(({ entity: sentEntity }): EntityRecord[] => {
    const record = stores.library.getRecord(sentEntity.id);
    if (!record || !isAccountStory(stores, uid, getStoryId(record))) {
      return [];
    }
    const version = versionsById.get(sentEntity.id);
    const rejectionCode = rejectionCodesById.get(sentEntity.id);
    const hasChanged = record.entity !== sentEntity;
    if (version !== undefined) {
      return [
        { ...record, version, dirty: hasChanged, baseEntity: hasChanged ? sentEntity : undefined } as EntityRecord,
      ];
    }
    return rejectionCode && !hasChanged ? [{ ...record, rejectionCode }] : [];
  });
  stores.library.putRecords(updatedRecords);
  applyRemoteRecords(context, reply.conflicts);
}

/** Sends each dirty record once, and again after merging a conflict. Later edits wait for the next cycle. */
export async function pushChanges(context: CycleContext): Promise<void> {
  const { stores, client, uid, appVersion } = context;
  const sentVersions = new Map<string, number>();

  for (;;) {
    const records = listPushableRecords(stores, uid).filter(record => !sentVersions.has(record.entity.id));
    const [firstRecord] = records;
    if (!firstRecord) {
      return;
    }
    const batch = selectBatch(records);
    if (batch.length === 0) {
      stores.library.putRecords([{ ...firstRecord, rejectionCode: 'invalid_change' }]);
      continue;
    }
    batch.forEach(record => sentVersions.set(record.entity.id, record.version));
    const { epoch } = getPullCursor(context);
    const reply = await syncAPI.pushChanges(client, { epoch, appVersion, changes: batch.map(convertToChange) });
    applyReply(context, batch, reply);
    reply.conflicts
      .filter(({ entityId, version }) => version > (sentVersions.get(entityId) ?? 0))
      .forEach(({ entityId }) => sentVersions.delete(entityId));
  }
}

export async function pushRemovals({ stores, client, uid }: CycleContext): Promise<void> {
  for (const [storyId, removal] of listPendingRemovals(stores, uid)) {
    // Until the device has stored what it pulled, the server may hold the only durable copy.
    if (await confirmWrites(stores.writeQueue)) {
      await syncAPI.removeStory(client, storyId, removal.reason);
      stores.storyRemovals.setRow(storyId, { ...removal, isPending: false });
    }
  }
}
