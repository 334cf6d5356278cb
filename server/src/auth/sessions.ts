import { randomBytes } from 'node:crypto';

import { eq, lt, sql } from 'drizzle-orm';

import { accounts } from '../accounts/tables';
import type { Database, Queryable } from '../db/database';
import { computeSha256 } from '../hash';
import { serverState } from '../serverState/tables';
import type { AccountTotals } from '../sync/planPush';
import { sessions } from './tables';

const TOKEN_BYTE_COUNT = 32;
const HOUR_MS = 60 * 60 * 1000;
const IDLE_TIMEOUT_MS = 180 * 24 * HOUR_MS;
/** `lastUsedAt` is written at most this often, so that a poll is read-only. */
const LAST_USED_PRECISION_MS = HOUR_MS;

export interface Session {
  tokenHash: string;
  uid: string;
  deviceId: string;
  // Read with the token, so that an empty sync poll takes one query and a push three.
  totals: AccountTotals;
  syncEpoch: string;
}

/** Returns the bearer token, of which only the hash is stored. */
export async function createSession(database: Queryable, uid: string, deviceId: string): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await database.insert(sessions).values({ tokenHash: computeSha256(token), uid, deviceId });
  return token;
}

/** Returns a function that finds a token's unexpired session and records its use. */
export function createSessionFinder(database: Database): (token: string) => Promise<Session | undefined> {
  const sessionQuery = database
    .select({
      tokenHash: sessions.tokenHash,
      uid: sessions.uid,
      deviceId: sessions.deviceId,
      lastUsedAt: sessions.lastUsedAt,
      totals: { syncCounter: accounts.syncCounter, syncedBytes: accounts.syncedBytes },
      syncEpoch: serverState.syncEpoch,
    })
    .from(sessions)
    .innerJoin(accounts, eq(accounts.uid, sessions.uid))
    .crossJoin(serverState)
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_session');

  return async token => {
    const [session] = await sessionQuery.execute({ tokenHash: computeSha256(token) });
    if (!session) {
      return undefined;
    }
    const idleMs = Date.now() - session.lastUsedAt.getTime();
    if (idleMs > IDLE_TIMEOUT_MS) {
      return undefined;
    }
    if (idleMs > LAST_USED_PRECISION_MS) {
      await database.update(sessions).set({ lastUsedAt: new Date() }).where(eq(sessions.tokenHash, session.tokenHash));
    }
    return session;
  };
}

export async function deleteSession(database: Database, tokenHash: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

export async function deleteExpiredSessions(database: Database): Promise<void> {
  await database.delete(sessions).where(lt(sessions.lastUsedAt, new Date(Date.now() - IDLE_TIMEOUT_MS)));
}
