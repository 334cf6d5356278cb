import { randomInt } from 'node:crypto';

import { and, eq, gt, lt, sql } from 'drizzle-orm';

import type { Database } from '../db/database';
import { ApiError } from '../errors';
import { signInCodes } from './tables';

export const CODE_LIFETIME_MINUTES = 10;
const CODE_LENGTH = 6;
const MAX_ATTEMPT_COUNT = 5;

export function generateSignInCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

/** Replaces the address's previous code. */
export async function storeSignInCode(database: Database, emailHash: string, codeHash: string): Promise<void> {
  const values = { codeHash, attemptCount: 0, expiresAt: new Date(Date.now() + CODE_LIFETIME_MINUTES * 60_000) };
  await database
    .insert(signInCodes)
    .values({ emailHash, ...values })
    .onConflictDoUpdate({ target: signInCodes.emailHash, set: values });
}

/** Consumes the code, or throws. Each step is one atomic statement, so concurrent calls gain no attempts. */
export async function redeemSignInCode(database: Database, emailHash: string, codeHash: string): Promise<void> {
  const [activeCode] = await database
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(and(eq(signInCodes.emailHash, emailHash), gt(signInCodes.expiresAt, new Date())))
    .returning();
  if (!activeCode) {
    throw new ApiError('expired_code', 'email has no active code: it expired, was used or was never requested');
  }
  if (activeCode.attemptCount > MAX_ATTEMPT_COUNT) {
    throw new ApiError('too_many_attempts', `The code's ${MAX_ATTEMPT_COUNT} attempts are used; request a new code`);
  }

  const { rowCount } = await database
    .delete(signInCodes)
    .where(and(eq(signInCodes.emailHash, emailHash), eq(signInCodes.codeHash, codeHash)));
  if (rowCount === 0) {
    throw new ApiError('wrong_code', 'code does not match the latest code sent to email');
  }
}

export async function deleteExpiredSignInCodes(database: Database): Promise<void> {
  await database.delete(signInCodes).where(lt(signInCodes.expiresAt, new Date()));
}
