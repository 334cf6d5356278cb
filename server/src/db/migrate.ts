import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

import { ConfigError } from '../errors';
import { MIGRATIONS_DIRECTORY } from '../paths';
import { runWithClient } from './runWithClient';

const MIGRATION_LOCK_ID = 1;
const UNDEFINED_TABLE_SQLSTATE = '42P01';
const MIGRATION_CONFIG = {
  migrationsFolder: MIGRATIONS_DIRECTORY,
  migrationsSchema: 'public',
  migrationsTable: 'migrations',
};

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await runWithClient(databaseUrl, async client => {
    // Drizzle's migrator takes no lock, so concurrent runs would apply a migration twice.
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await migrate(drizzle(client), MIGRATION_CONFIG);
  });
}

async function countAppliedMigrations(client: pg.Client): Promise<number> {
  try {
    return (await client.query(`select from ${MIGRATION_CONFIG.migrationsTable}`)).rows.length;
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === UNDEFINED_TABLE_SQLSTATE) {
      return 0;
    }
    throw error;
  }
}

export async function assertDatabaseMigrated(databaseUrl: string): Promise<void> {
  const appliedCount = await runWithClient(databaseUrl, countAppliedMigrations);
  const expectedCount = readMigrationFiles(MIGRATION_CONFIG).length;
  if (appliedCount < expectedCount) {
    throw new ConfigError(`DATABASE_URL has ${appliedCount} of ${expectedCount} migrations; run "npm run migrate"`);
  }
}
