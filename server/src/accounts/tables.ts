import { bigint, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

const INITIAL_FREE_CREDITS = 3;

export const accounts = pgTable('accounts', {
  uid: uuid('uid').primaryKey().defaultRandom(),
  emailHash: text('email_hash').notNull().unique(),
  /** The version of the account's latest sync record. */
  syncCounter: bigint('sync_counter', { mode: 'number' }).notNull().default(0),
  /** The sum of `byteCount` over the account's sync records. */
  syncedBytes: bigint('synced_bytes', { mode: 'number' }).notNull().default(0),
  freeCredits: integer('free_credits').notNull().default(INITIAL_FREE_CREDITS),
  packCredits: integer('pack_credits').notNull().default(0),
  referralCode: text('referral_code').notNull().unique(),
  /** The referral code that this account claimed. */
  referredBy: text('referred_by'),
  createdAt: timestamp('created_at', { withTimezone: true }).notNull().defaultNow(),
});

export type AccountRow = typeof accounts.$inferSelect;
