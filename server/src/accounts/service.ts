import { eq } from 'drizzle-orm';

import type { Queryable } from '../db/database';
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
