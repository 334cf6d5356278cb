import { eq, or } from 'drizzle-orm';

import { getAccountRow } from '../accounts/queries';
import { accounts } from '../accounts/tables';
import { addAccountCredits } from '../credits/balances';
import { runTransaction, type Database } from '../db/database';
import { ApiError } from '../errors';

const REFERRAL_CREDITS = 5;

export async function claimReferral(database: Database, uid: string, code: string): Promise<void> {
  await runTransaction(database, async transaction => {
    // Locking both rows in uid order prevents a deadlock between two accounts that claim each other.
    const lockedAccounts = await transaction
      .select()
      .from(accounts)
      .where(or(eq(accounts.uid, uid), eq(accounts.referralCode, code)))
      .orderBy(accounts.uid)
      .for('no key update');
    const referrer = lockedAccounts.find(account => account.referralCode === code);
    const claimant = await getAccountRow(transaction, uid);

    if (claimant.referredBy !== null) {
      throw new ApiError('already_referred', 'The account has already claimed a referral code');
    }
    if (!referrer) {
      throw new ApiError('unknown_referral_code', 'code matches no account');
    }
    if (referrer.uid === uid) {
      throw new ApiError('self_referral', "code is the account's own referral code");
    }

    await transaction.update(accounts).set({ referredBy: code }).where(eq(accounts.uid, uid));
    await addAccountCredits(transaction, uid, 'free', REFERRAL_CREDITS);
    await addAccountCredits(transaction, referrer.uid, 'free', REFERRAL_CREDITS);
  });
}
