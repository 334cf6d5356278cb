import { and, eq, gt, isNull } from 'drizzle-orm';

import type { Database } from '../db/database';
import type { EntityType } from '../sync/schemas';
import { syncRecords, type SyncRecordRow } from '../sync/tables';

export const BACKUP_FORMAT_VERSION = 1;
const CHILD_ENTITY_TYPES = ['answer', 'moment', 'chapter'] as const;
const PAGE_SIZE = 100;

export async function listStories(database: Database, uid: string): Promise<SyncRecordRow[]> {
  return database
    .select()
    .from(syncRecords)
    .where(and(eq(syncRecords.uid, uid), eq(syncRecords.entityType, 'story'), isNull(syncRecords.removalReason)))
    .orderBy(syncRecords.version);
}

/** Yields comma-separated JSON objects. Each page is its own query, so a slow reader holds no connection. */
async function* streamChildren(
  database: Database,
  story: SyncRecordRow,
  entityType: EntityType,
): AsyncGenerator<string> {
  let lastEntityId: string | undefined;
  let hasMore = true;
  while (hasMore) {
    const rows = await database
      .select({ entityId: syncRecords.entityId, entityJson: syncRecords.entityJson })
      .from(syncRecords)
      .where(
        and(
          eq(syncRecords.uid, story.uid),
          eq(syncRecords.storyId, story.storyId),
          eq(syncRecords.entityType, entityType),
          lastEntityId ? gt(syncRecords.entityId, lastEntityId) : undefined,
        ),
      )
      .orderBy(syncRecords.entityId)
      .limit(PAGE_SIZE);
    if (rows.length > 0) {
      yield (lastEntityId ? ',' : '') + rows.map(row => row.entityJson).join(',');
    }
    lastEntityId = rows.at(-1)?.entityId;
    hasMore = rows.length === PAGE_SIZE;
  }
}

/** Yields the JSON text of a backup of `stories`. */
export async function* streamBackup(database: Database, stories: SyncRecordRow[]): AsyncGenerator<string> {
  yield `{"formatVersion":${BACKUP_FORMAT_VERSION},"exportedAt":"${new Date().toISOString()}","stories":[`;
  for (const [index, story] of stories.entries()) {
    // The story's closing brace is left off, so that its children can follow as fields.
    yield (index > 0 ? ',' : '') + story.entityJson?.slice(0, -1);
    for (const entityType of CHILD_ENTITY_TYPES) {
      yield `,"${entityType}s":[`;
      yield* streamChildren(database, story, entityType);
      yield ']';
    }
    yield '}';
  }
  yield ']}';
}
