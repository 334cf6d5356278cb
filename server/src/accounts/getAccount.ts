import type { Queryable } from '../db/database';
import { listEntitlements } from '../purchases/products';
import { listActivePlans, listPurchases } from '../purchases/queries';
import { getAccountRow } from './queries';
import type { Account } from './schemas';

export async function getAccount(database: Queryable, uid: string): Promise<Account> {
  const account = await getAccountRow(database, uid);
  const purchases = await listPurchases(database, uid);
  const activePlans = await listActivePlans(database, uid);
  return {
    uid,
    freeCredits: account.freeCredits,
    packCredits: account.packCredits,
    planCredits: activePlans.reduce((total, plan) => total + plan.credits, 0),
    planActive: activePlans.length > 0,
    planRenewsAt: activePlans[0]?.expiresAt.toISOString() ?? null,
    referralCode: account.referralCode,
    referredBy: account.referredBy,
    entitlements: listEntitlements(purchases.map(purchase => purchase.productId)),
    purchases,
  };
}
