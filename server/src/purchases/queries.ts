import { and, eq, getTableColumns, gt, type SQL } from 'drizzle-orm';

import type { Account } from '../accounts/schemas';
import type { Queryable } from '../db/database';
import { plans, purchases, type PlanRow } from './tables';

export async function listPurchases(database: Queryable, uid: string): Promise<Account['purchases']> {
  return database
    .select({ purchaseId: purchases.purchaseId, productId: purchases.productId, storyId: purchases.storyId })
    .from(purchases)
    .where(eq(purchases.uid, uid))
    .orderBy(purchases.createdAt);
}

/** Lists plans, the first to expire first. `conditions` may refer to `plans` and `purchases`. */
export async function listPlans(database: Queryable, ...conditions: SQL[]): Promise<PlanRow[]> {
  return database
    .select(getTableColumns(plans))
    .from(plans)
    .innerJoin(purchases, eq(purchases.purchaseId, plans.purchaseId))
    .where(and(...conditions))
    .orderBy(plans.expiresAt);
}

export function listActivePlans(database: Queryable, uid: string): Promise<PlanRow[]> {
  return listPlans(database, eq(purchases.uid, uid), gt(plans.expiresAt, new Date()));
}
