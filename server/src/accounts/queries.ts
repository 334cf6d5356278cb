import { eq } from 'drizzle-orm';

import type { Queryable, Transaction } from '../db/database';
import { ApiError } from '../errors';
import { accounts, type AccountRow } from './tables';

function requireAccount([account]: AccountRow[]): AccountRow {
  if (!account) {
    throw new ApiError('unauthorized', 'The account has been deleted');
  }
  return account;
}

export async function getAccountRow(database: Queryable, uid: string): Promise<AccountRow> {
  return requireAccount(await database.select().from(accounts).where(eq(accounts.uid, uid)));
}

/** Reads the account's row and serialises every other writer of it until `transaction` ends. */
export async function lockAccount(transaction: Transaction, uid: string): Promise<AccountRow> {
  return requireAccount(await transaction.select().from(accounts).where(eq(accounts.uid, uid)).for('no key update'));
}
