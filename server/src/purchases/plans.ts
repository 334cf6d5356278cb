import { eq, lte, type SQL } from 'drizzle-orm';
import type { Logger } from 'pino';

import { lockAccount } from '../accounts/queries';
import { runTransaction, type Database, type Transaction } from '../db/database';
import { PLAN_CREDITS, PLAN_PRODUCT_ID } from './products';
import { listPlans } from './queries';
import { plans, purchases, type PlanRow } from './tables';
import { computeReceiptHash, type PurchaseVerifier, type Subscription, type Verification } from './verifier';

// Bounds how long a refunded plan stays usable.
const CHECK_INTERVAL_MS = 60 * 60_000;
const RETRY_INTERVAL_MS = 60_000;

export interface PlanDependencies {
  database: Database;
  logger: Logger;
  purchaseVerifier: PurchaseVerifier;
}

function getFutureDate(delayMs: number): Date {
  return new Date(Date.now() + delayMs);
}

function getPeriodColumns({
  periodId,
  expiresAt,
}: Subscription): Pick<PlanRow, 'periodId' | 'expiresAt' | 'nextCheckAt'> {
  const remainingMs = expiresAt.getTime() - Date.now();
  const delayMs = Math.max(RETRY_INTERVAL_MS, Math.min(CHECK_INTERVAL_MS, remainingMs));
  return { periodId, expiresAt, nextCheckAt: getFutureDate(delayMs) };
}

function computePlanChanges(plan: PlanRow, verification: Verification): Partial<PlanRow> {
  if (verification.status === 'purchased' && verification.subscription) {
    const isRenewal = verification.subscription.periodId !== plan.periodId;
    return { ...getPeriodColumns(verification.subscription), credits: isRenewal ? PLAN_CREDITS : plan.credits };
  }
  const expiresAt = verification.status === 'ended' ? new Date() : plan.expiresAt;
  return { expiresAt, nextCheckAt: getFutureDate(CHECK_INTERVAL_MS) };
}

/** Creates the plan of a new purchase, or moves to it the plan that it replaces, with the remaining credits. */
export async function startPlan(
  transaction: Transaction,
  purchase: Pick<PlanRow, 'purchaseId' | 'store' | 'receipt'>,
  subscription: Subscription,
): Promise<void> {
  const { replacedPurchaseKey } = subscription;
  const [replacedPlan] = replacedPurchaseKey
    ? await listPlans(transaction, eq(purchases.receiptHash, computeReceiptHash(purchase.store, replacedPurchaseKey)))
    : [];
  const columns = { ...purchase, ...getPeriodColumns(subscription) };
  if (replacedPlan) {
    // Subscribing again before expiry changes periodId, but pays for no new period.
    const isSamePeriod = subscription.expiresAt.getTime() === replacedPlan.expiresAt.getTime();
    const changes = { ...columns, credits: isSamePeriod ? replacedPlan.credits : PLAN_CREDITS };
    await transaction.update(plans).set(changes).where(eq(plans.planId, replacedPlan.planId));
  } else {
    await transaction.insert(plans).values({ ...columns, credits: PLAN_CREDITS });
  }
}

/** Applies the store's answer to the plan that matches `conditions`, if there is one. */
export async function updatePlan(
  transaction: Transaction,
  verification: Verification,
  ...conditions: SQL[]
): Promise<void> {
  const [plan] = await listPlans(transaction, ...conditions);
  if (plan) {
    await transaction.update(plans).set(computePlanChanges(plan, verification)).where(eq(plans.planId, plan.planId));
  }
}

async function refreshPlan(dependencies: PlanDependencies, uid: string, plan: PlanRow): Promise<void> {
  const { database, logger, purchaseVerifier } = dependencies;
  const verification = await purchaseVerifier
    .verifyReceipt({ store: plan.store, productId: PLAN_PRODUCT_ID, receipt: plan.receipt })
    .catch((error: unknown) => logger.warn({ error, store: plan.store }, 'Plan lookup failed'));
  if (!verification) {
    const nextCheckAt = getFutureDate(RETRY_INTERVAL_MS);
    await database.update(plans).set({ nextCheckAt }).where(eq(plans.planId, plan.planId));
    return;
  }
  await runTransaction(database, async transaction => {
    await lockAccount(transaction, uid);
    // If periodId changed during the lookup, a concurrent request has stored a newer answer.
    await updatePlan(
      transaction,
      verification,
      eq(plans.purchaseId, plan.purchaseId),
      eq(plans.periodId, plan.periodId),
    );
  });
}

/** Looks up the account's plans whose `nextCheckAt` has passed. A store failure is logged and not thrown. */
export async function refreshPlans(dependencies: PlanDependencies, uid: string): Promise<void> {
  const duePlans = await listPlans(dependencies.database, eq(purchases.uid, uid), lte(plans.nextCheckAt, new Date()));
  await Promise.all(duePlans.map(plan => refreshPlan(dependencies, uid, plan)));
}
