import { boolean, pgTable, text, uuid } from 'drizzle-orm/pg-core';

/** One row, which the first instance to start inserts. */
export const serverState = pgTable('server_state', {
  isSingleton: boolean('is_singleton').primaryKey().default(true),
  syncEpoch: uuid('sync_epoch').notNull().defaultRandom(),
  emailHashKeyFingerprint: text('email_hash_key_fingerprint').notNull(),
});
