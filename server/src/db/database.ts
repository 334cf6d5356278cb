import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

export const CONNECTION_TIMEOUT_MS = 10_000;
// Releases the row locks of an instance that vanished without closing its connections.
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
/** The database or an open transaction. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

export function createDatabase(databaseUrl: string, logger: Logger, poolSize?: number): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });
  // An `error` event with no listener ends the process. The pool listens only to its idle clients.
  pool.on('connect', client => client.on('error', error => logger.warn({ error }, 'Database connection failed')));
  pool.on('error', () => logger.warn('Removed a failed connection from the pool'));
  return drizzle(pool);
}

/** Use this instead of `database.transaction`, which leaks its pool slot when BEGIN fails on a dropped connection. */
export async function runTransaction<Result>(
  database: Database,
  callback: (transaction: Transaction, client: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    return await drizzle(client).transaction(transaction => callback(transaction, client));
  } finally {
    client.release();
  }
}
