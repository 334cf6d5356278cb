import type { Queryable } from '../db/database';
import { getAccountRow } from './queries';
import type { Account } from './schemas';

export async function getAccount(database: Queryable, uid: string): Promise<Account> {
  const account = await getAccountRow(database, uid);
  const planActive = account.planRenewsAt !== null && account.planRenewsAt > new Date();
  return {
    uid,
    freeCredits: account.freeCredits,
    packCredits: account.packCredits,
    planCredits: planActive ? account.planCredits : 0,
    planActive,
    planRenewsAt: account.planRenewsAt?.toISOString() ?? null,
    referralCode: account.referralCode,
    referredBy: account.referredBy,
    entitlements: [],
    purchases: [],
  };
}
