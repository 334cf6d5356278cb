import { sql } from 'drizzle-orm';
import { index, integer, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { accounts } from '../accounts/tables';
import type { AiRequestType } from '../ai/schemas';

/** One row for each charge. It holds none of the story's text. */
export const aiRequests = pgTable(
  'ai_requests',
  {
    uid: uuid('uid')
      .notNull()
      .references(() => accounts.uid, { onDelete: 'cascade' }),
    requestId: uuid('request_id').notNull(),
    storyId: uuid('story_id').notNull(),
    type: text('type').$type<AiRequestType>().notNull(),
    /** `failed` means that the credit has been refunded. */
    status: text('status', { enum: ['pending', 'succeeded', 'failed'] })
      .notNull()
      .default('pending'),
    costCredits: integer('cost_credits').notNull(),
    creditSource: text('credit_source', { enum: ['plan', 'free', 'pack'] }).notNull(),
    /** Set when `creditSource` is `plan`. */
    planId: uuid('plan_id'),
    createdAt: timestamp('created_at', { withTimezone: true }).notNull().defaultNow(),
  },
  table => [
    primaryKey({ columns: [table.uid, table.requestId] }),
    index('ai_requests_pending_index')
      .on(table.createdAt)
      .where(sql`${table.status} = 'pending'`),
  ],
);

export type AiRequestRow = typeof aiRequests.$inferSelect;
