import { randomBytes } from 'node:crypto';

import pg from 'pg';

import { runWithClient } from '../src/db/runWithClient';

export const DEV_DATABASE_URL = process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/quillstep';

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Runs `statement` in the `postgres` database of the server that `databaseUrl` names. */
async function runMaintenanceQuery(databaseUrl: string, statement: string, values?: string[]): Promise<pg.QueryResult> {
  return runWithClient(replaceDatabaseName(databaseUrl, 'postgres'), client => client.query(statement, values));
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  const { rowCount } = await runMaintenanceQuery(databaseUrl, 'select from pg_database where datname = $1', [
    databaseName,
  ]);
  if (rowCount === 0) {
    await runMaintenanceQuery(
      databaseUrl,
      `create database ${pg.escapeIdentifier(databaseName)} template template0 encoding 'UTF8'`,
    );
  }
}

/** Returns a name prefix for the temporary databases of one test or benchmark run. */
export function generateDatabasePrefix(): string {
  return `quillstep_temporary_${randomBytes(6).toString('hex')}_`;
}

/** Creates an empty database beside the development one, and returns its URL. */
export async function createTemporaryDatabase(prefix: string): Promise<string> {
  const databaseUrl = replaceDatabaseName(DEV_DATABASE_URL, prefix + randomBytes(6).toString('hex'));
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}

export async function dropTemporaryDatabases(prefix: string): Promise<void> {
  const { rows } = await runMaintenanceQuery(
    DEV_DATABASE_URL,
    'select datname from pg_database where starts_with(datname, $1)',
    [prefix],
  );
  for (const { datname } of rows) {
    await runMaintenanceQuery(DEV_DATABASE_URL, `drop database ${pg.escapeIdentifier(datname)} with (force)`);
  }
}
