import { randomUUID } from 'node:crypto';

import type { Queryable } from '../db/database';
import { ConfigError } from '../errors';
import { computeHmac } from '../hash';
import { serverState } from './tables';

/** Creates the sync epoch on the first start, and throws if `emailHashKey` has changed since then. */
export async function initializeServerState(database: Queryable, emailHashKey: string): Promise<void> {
  const emailHashKeyFingerprint = computeHmac(emailHashKey, 'fingerprint');
  await database.insert(serverState).values({ emailHashKeyFingerprint }).onConflictDoNothing();

  const [state] = await database.select().from(serverState);
  if (state?.emailHashKeyFingerprint !== emailHashKeyFingerprint) {
    throw new ConfigError('EMAIL_HASH_KEY differs from the key that hashed the addresses in this database');
  }
}

export async function rotateSyncEpoch(database: Queryable): Promise<string> {
  const [state] = await database.update(serverState).set({ syncEpoch: randomUUID() }).returning();
  if (!state) {
    throw new ConfigError('DATABASE_URL names a database with no sync epoch: no server has started on it');
  }
  return state.syncEpoch;
}
