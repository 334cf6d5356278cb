import { index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import type { ProductId } from '../accounts/schemas';
import { accounts } from '../accounts/tables';
import type { Store } from './schemas';

export const purchases = pgTable(
  'purchases',
  {
    purchaseId: uuid('purchase_id').primaryKey().defaultRandom(),
    uid: uuid('uid')
      .notNull()
      .references(() => accounts.uid, { onDelete: 'cascade' }),
    receiptHash: text('receipt_hash').notNull().unique(),
    productId: text('product_id').$type<ProductId>().notNull(),
    /** Not a foreign key, because the story may never be synced. */
    storyId: uuid('story_id'),
    createdAt: timestamp('created_at', { withTimezone: true }).notNull().defaultNow(),
  },
  table => [index('purchases_uid_index').on(table.uid)],
);

/** The state of an `ai_monthly` purchase. An account can have several, such as one in each store. */
export const plans = pgTable('plans', {
  planId: uuid('plan_id').primaryKey().defaultRandom(),
  purchaseId: uuid('purchase_id')
    .notNull()
    .unique()
    .references(() => purchases.purchaseId, { onDelete: 'cascade' }),
  store: text('store').$type<Store>().notNull(),
  /** Not hashed, because the server looks it up at the store again. */
  receipt: text('receipt').notNull(),
  periodId: text('period_id').notNull(),
  /** Can be spent only before `expiresAt`. */
  credits: integer('credits').notNull(),
  expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
  nextCheckAt: timestamp('next_check_at', { withTimezone: true }).notNull(),
});

/** Has no uid, so that it outlives account deletion and a consumable is never granted twice. */
export const spentReceipts = pgTable('spent_receipts', {
  receiptHash: text('receipt_hash').primaryKey(),
});

export type PurchaseRow = typeof purchases.$inferSelect;
export type PlanRow = typeof plans.$inferSelect;
