import { afterAll } from 'vitest';

import { createTemporaryDatabase, dropDatabase } from '../../dev/databases';
import { createDatabase } from '../../src/db/database';
import { migrateDatabase } from '../../src/db/migrate';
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

await migrateDatabase(databaseUrl);
await initializeServerState(database, EMAIL_HASH_KEY);
