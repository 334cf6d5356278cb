import { afterAll, inject } from 'vitest';

import { createTemporaryDatabase } from '../../dev/databases';
import { createDatabase } from '../../src/db/database';
import { migrateDatabase } from '../../src/db/migrate';
import { createLogger } from '../../src/logger';
import { initializeServerState } from '../../src/serverState/service';

export const EMAIL_HASH_KEY = 'test-key-of-at-least-32-characters';

// Vitest evaluates this module once per test file, so each file has its own database.
export const databaseUrl = await createTemporaryDatabase(inject('databasePrefix'));
export const database = createDatabase(databaseUrl, createLogger('silent'));

afterAll(() => database.$client.end());

await migrateDatabase(databaseUrl);
await initializeServerState(database, EMAIL_HASH_KEY);
