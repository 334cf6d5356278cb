import { bigint, boolean, index, integer, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { accounts } from '../accounts/tables';
import type { Entity, EntityType, RemovalReason } from './schemas';

export const syncRecords = pgTable(
  'sync_records',
  {
    uid: uuid('uid')
      .notNull()
      .references(() => accounts.uid, { onDelete: 'cascade' }),
    entityId: uuid('entity_id').notNull(),
    entityType: text('entity_type').$type<EntityType>().notNull(),
    storyId: uuid('story_id').notNull(),
    version: bigint('version', { mode: 'number' }).notNull(),
    /** The device that wrote this version. */
    deviceId: text('device_id').notNull(),
    /** What the record adds to the account's quota. */
    byteCount: integer('byte_count').notNull(),
    /** Whether the record counts towards its story's limit for `entityType`. */
    isCounted: boolean('is_counted').notNull(),
    /** Set, with a null `entityJson`, on the record that a removed story leaves. */
    removalReason: text('removal_reason').$type<RemovalReason>(),
    /** Text, because jsonb would parse it on every write, and refuses the escapes of U+0000 and lone surrogates. */
    entityJson: text('entity_json'),
  },
  table => [
    primaryKey({ columns: [table.uid, table.entityId] }),
    uniqueIndex('sync_records_version_index').on(table.uid, table.version),
    index('sync_records_story_index').on(table.storyId, table.uid, table.entityType, table.entityId),
  ],
);

export type SyncRecordRow = typeof syncRecords.$inferSelect;
export type RecordMetadata = Omit<SyncRecordRow, 'uid' | 'deviceId' | 'entityJson'>;
export type RecordWrite = RecordMetadata & { entity: Entity | null };
