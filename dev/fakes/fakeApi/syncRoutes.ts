import type { ApiSchemas } from '../../../src/api/types';
import { MAX_SYNC_REQUEST_CHANGES, MAX_SYNCED_TEXT_LENGTH } from '../../../src/constants/limits';
import { createApiError, type FakeRequest, type FakeRoutes, ReplyError } from './routing';
import type { FakeSession, FakeState, StoredRecord } from './state';

function assertCurrentEpoch(state: FakeState, epoch: unknown): void {
  if (epoch && epoch !== state.epoch) {
    throw createApiError(410, 'epoch_changed');
  }
}

function convertToSyncRecord({ deviceId, ...record }: StoredRecord, session: FakeSession): ApiSchemas['SyncRecord'] {
  return { ...record, isFromSameDevice: deviceId === session.deviceId };
}

function writeRecord({ user, deviceId }: FakeSession, record: Omit<StoredRecord, 'version' | 'deviceId'>): number {
  user.syncCounter += 1;
  user.records.delete(record.entityId);
  user.records.set(record.entityId, { ...record, deviceId, version: user.syncCounter });
  return user.syncCounter;
}

function isTextTooLong(value: unknown): boolean {
  return typeof value === 'string' && [...value].length > MAX_SYNCED_TEXT_LENGTH;
}

export const syncRoutes: FakeRoutes = {
  'GET /sync': ({ state, session, query }): ApiSchemas['PullResponse'] => {
    assertCurrentEpoch(state, query.epoch);
    const since = Number(query.since ?? 0);
    const page = [...session.user.records.values()].filter(({ version }) => version > since).slice(0, state.pageSize);
    const records = page.map(record => convertToSyncRecord(record, session));
    const cursor = page.at(-1)?.version ?? since;
    return { epoch: state.epoch, records, cursor, hasMore: cursor < session.user.syncCounter };
  },

  'POST /sync': ({ state, session, body }: FakeRequest<ApiSchemas['PushRequest']>) => {
    assertCurrentEpoch(state, body.epoch);
    if (body.changes.length > MAX_SYNC_REQUEST_CHANGES) {
      throw createApiError(413, 'too_many_changes');
    }
    const { records } = session.user;
    const reply: ApiSchemas['PushResponse'] = { appliedChanges: [], conflicts: [], rejectedChanges: [] };
    for (const { baseVersion, ...change } of body.changes) {
      const { entityId } = change;
      const storedRecord = records.get(entityId);
      if (Object.values(change.entity).some(isTextTooLong)) {
        reply.rejectedChanges.push({ entityId, code: 'text_too_long' });
      } else if (records.get(change.storyId)?.removalReason) {
        reply.rejectedChanges.push({ entityId, code: 'story_removed' });
      } else if (storedRecord && storedRecord.version !== baseVersion) {
        reply.conflicts.push(convertToSyncRecord(storedRecord, session));
      } else {
        reply.appliedChanges.push({ entityId, version: writeRecord(session, { ...change, removalReason: null }) });
      }
    }
    if (reply.conflicts.length > 0) {
      throw new ReplyError(409, reply);
    }
    return reply;
  },

  'DELETE /stories/:id': ({ session, pathId: storyId, query }) => {
    const { user } = session;
    if (!user.records.get(storyId)?.removalReason) {
      const removalReason = query.reason as ApiSchemas['RemovalReason'];
      user.records = new Map([...user.records].filter(([, record]) => record.storyId !== storyId));
      writeRecord(session, { entityType: 'story', entityId: storyId, storyId, entity: null, removalReason });
    }
  },

  'GET /export': ({ session }) => {
    const records = [...session.user.records.values()];
    const listEntities = (storyId: string, entityType: ApiSchemas['EntityType']): unknown[] =>
      records
        .filter(record => record.storyId === storyId && record.entityType === entityType)
        .map(({ entity }) => entity);
    const stories = records
      .filter(({ entityType, entity }) => entityType === 'story' && entity)
      .map(({ storyId, entity }) => ({
        ...entity,
        answers: listEntities(storyId, 'answer'),
        moments: listEntities(storyId, 'moment'),
        chapters: listEntities(storyId, 'chapter'),
      }));
    return { formatVersion: 1, exportedAt: new Date().toISOString(), stories };
  },
};
