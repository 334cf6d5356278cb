import { execFileSync } from 'node:child_process';

import { afterAll } from 'vitest';

import { createTemporaryDatabase, dropDatabase } from '../../dev/databases';
import { createDatabase } from '../../src/db/database';
import { createLogger } from '../../src/logger';
import { initializeServerState } from '../../src/serverState/service';

export const EMAIL_HASH_KEY = 'test-key-of-at-least-32-characters';

// Vitest evaluates this module once per test file, so each file has its own database.
export const databaseUrl = await createTemporaryDatabase();
export const database = createDatabase(databaseUrl, createLogger('silent'));

afterAll(async () => {
  await database.$client.end();
  await dropDatabase(databaseUrl);
});

execFileSync('node_modules/.bin/drizzle-kit', [
  'push',
  '--dialect=postgresql',
  '--schema=./src/*/tables.ts',
  `--url=${databaseUrl}`,
]);
await initializeServerState(database, EMAIL_HASH_KEY);
