import pg from 'pg';

import { ConfigError } from '../errors';
import { CONNECTION_TIMEOUT_MS } from './database';

async function connectClient(databaseUrl: string): Promise<pg.Client> {
  try {
    const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
    await client.connect();
    return client;
  } catch (error) {
    // `message` is empty when the host has several addresses and each refuses.
    const { message, code } = error as NodeJS.ErrnoException;
    throw new ConfigError(
      `Cannot connect to PostgreSQL (${message || code}). Start it, or set DATABASE_URL to a running server.`,
    );
  }
}

/** Runs a start-up task on its own connection. */
export async function runWithClient<Result>(
  databaseUrl: string,
  callback: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = await connectClient(databaseUrl);
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
}
