import type pg from 'pg';

import type { Session } from '../auth/sessions';
import { getCountKey, type PushPlan } from './planPush';
import type { EntityType } from './schemas';
import type { RecordMetadata } from './tables';

// These are prepared SQL statements, because building them with Drizzle costs more than running them.

/** The pool, or the client of an open transaction. */
export type Connection = pg.Pool | pg.PoolClient;

export class ConcurrentWriteError extends Error {}

export async function getMetadataById(
  connection: Connection,
  uid: string,
  entityIds: string[],
): Promise<Map<string, RecordMetadata>> {
  const { rows } = await connection.query<RecordMetadata>({
    name: 'get_record_metadata',
    // `version` is cast because pg returns a bigint as a string.
    text: `
      select entity_id as "entityId", entity_type as "entityType", story_id as "storyId", version::float8,
        byte_count as "byteCount", is_counted as "isCounted", removal_reason as "removalReason"
      from sync_records
      where uid = $1 and entity_id = any($2)`,
    values: [uid, entityIds],
  });
  return new Map(rows.map(row => [row.entityId, row]));
}

export async function getEntityCounts(
  connection: Connection,
  uid: string,
  storyIds: string[],
): Promise<Map<string, number>> {
  if (storyIds.length === 0) {
    return new Map();
  }
  const { rows } = await connection.query<{ storyId: string; entityType: EntityType; entityCount: number }>({
    name: 'get_entity_counts',
    text: `
      select story_id as "storyId", entity_type as "entityType", count(*)::integer as "entityCount"
      from sync_records
      where uid = $1 and story_id = any($2) and is_counted
      group by story_id, entity_type`,
    values: [uid, storyIds],
  });
  return new Map(rows.map(row => [getCountKey(row), row.entityCount]));
}

/**
 * Stores `writes` and the account's new totals in one atomic statement, which locks the account's row.
 * Stores nothing, and throws `ConcurrentWriteError`, when another write has advanced the account's counter.
 */
export async function writeRecords(
  connection: Connection,
  { uid, deviceId }: Session,
  { writes, syncCounter, syncedBytes }: Pick<PushPlan, 'writes' | 'syncCounter' | 'syncedBytes'>,
): Promise<void> {
  if (writes.length === 0) {
    return;
  }
  const expectedCounter = syncCounter - writes.length;
  const { rowCount } = await connection.query({
    name: 'write_records',
    text: `
      with account as (
        update accounts set sync_counter = $3, synced_bytes = $4 where uid = $1 and sync_counter = $2 returning uid
      )
      insert into sync_records
        (uid, device_id, entity_id, entity_type, story_id, version, byte_count, is_counted, removal_reason, entity_json)
      select uid, $5, writes.*
      from account, unnest(
        $6::uuid[], $7::text[], $8::uuid[], $9::bigint[], $10::integer[], $11::boolean[], $12::text[],
        string_to_array($13, E'\\n', 'null')
      ) as writes
      on conflict (uid, entity_id) do update set
        device_id = excluded.device_id, version = excluded.version, byte_count = excluded.byte_count,
        is_counted = excluded.is_counted, removal_reason = excluded.removal_reason, entity_json = excluded.entity_json`,
    values: [
      uid,
      expectedCounter,
      syncCounter,
      syncedBytes,
      deviceId,
      writes.map(write => write.entityId),
      writes.map(write => write.entityType),
      writes.map(write => write.storyId),
      writes.map(write => write.version),
      writes.map(write => write.byteCount),
      writes.map(write => write.isCounted),
      writes.map(write => write.removalReason),
      // JSON Lines, which PostgreSQL splits without parsing or unescaping the text.
      writes.map(write => JSON.stringify(write.entity)).join('\n'),
    ],
  });
  if (rowCount === 0) {
    throw new ConcurrentWriteError(`sync_counter is no longer ${expectedCounter}`);
  }
}
