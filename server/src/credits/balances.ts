import { eq, sql } from 'drizzle-orm';

import { accounts } from '../accounts/tables';
import type { Transaction } from '../db/database';
import { PLAN_CREDITS } from '../purchases/products';
import { plans } from '../purchases/tables';

/** `amount` may be negative. The balance stops at 0, because a refunded pack may be partly spent. */
export async function addAccountCredits(
  transaction: Transaction,
  uid: string,
  source: 'free' | 'pack',
  amount: number,
): Promise<void> {
  const columnName = `${source}Credits` as const;
  await transaction
    .update(accounts)
    .set({ [columnName]: sql`greatest(${accounts[columnName]} + ${amount}, 0)` })
    .where(eq(accounts.uid, uid));
}

/** `amount` may be negative. The balance stops at `PLAN_CREDITS`, because a refund may follow a renewal. */
export async function addPlanCredits(transaction: Transaction, planId: string, amount: number): Promise<void> {
  await transaction
    .update(plans)
    .set({ credits: sql`least(${plans.credits} + ${amount}, ${PLAN_CREDITS})` })
    .where(eq(plans.planId, planId));
}
