import { randomBytes } from 'node:crypto';

import pg from 'pg';

import { runWithClient } from '../src/db/runWithClient';

export const DEV_DATABASE_URL = process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/quillstep';

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function quoteDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(getDatabaseName(databaseUrl));
}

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
  const { rowCount } = await runMaintenanceQuery(databaseUrl, 'select from pg_database where datname = $1', [
    getDatabaseName(databaseUrl),
  ]);
  if (rowCount === 0) {
    await runMaintenanceQuery(
      databaseUrl,
      `create database ${quoteDatabaseName(databaseUrl)} template template0 encoding 'UTF8'`,
    );
  }
}

/** Creates an empty database beside the development one, and returns its URL. */
export async function createTemporaryDatabase(): Promise<string> {
  const databaseUrl = replaceDatabaseName(DEV_DATABASE_URL, `quillstep_temporary_${randomBytes(6).toString('hex')}`);
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runMaintenanceQuery(databaseUrl, `drop database ${quoteDatabaseName(databaseUrl)} with (force)`);
}
