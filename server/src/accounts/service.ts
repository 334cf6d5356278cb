import { eq } from 'drizzle-orm';

import { signInCodes } from '../auth/tables';
import { runTransaction, type Database, type Queryable } from '../db/database';
import { deleteRateLimitCounters } from '../rateLimits/rateLimiter';
import { lockAccount } from './queries';
import { generateReferralCode } from './referralCode';
import { accounts } from './tables';

export async function findOrCreateAccount(
  database: Queryable,
  emailHash: string,
): Promise<{ uid: string; isNewAccount: boolean }> {
  const [existingAccount] = await database.select().from(accounts).where(eq(accounts.emailHash, emailHash));
  if (existingAccount) {
    return { uid: existingAccount.uid, isNewAccount: false };
  }
  const [newAccount] = await database
    .insert(accounts)
    .values({ emailHash, referralCode: generateReferralCode() })
    .onConflictDoNothing()
    .returning();
  // No row means that the referral code is taken, or that a concurrent sign-in created the account.
  return newAccount ? { uid: newAccount.uid, isNewAccount: true } : findOrCreateAccount(database, emailHash);
}

export async function deleteAccount(database: Database, uid: string): Promise<void> {
  await runTransaction(database, async transaction => {
    const { emailHash } = await lockAccount(transaction, uid);
    // Every table with a `uid` column cascades from this row.
    await transaction.delete(accounts).where(eq(accounts.uid, uid));
    await transaction.delete(signInCodes).where(eq(signInCodes.emailHash, emailHash));
    await deleteRateLimitCounters(transaction, [uid, emailHash]);
  });
}
