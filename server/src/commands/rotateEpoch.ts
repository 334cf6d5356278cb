import { drizzle } from 'drizzle-orm/node-postgres';

import { databaseConfigSchema, parseConfig } from '../config';
import { assertDatabaseMigrated } from '../db/migrate';
import { runWithClient } from '../db/runWithClient';
import { runMain } from '../runMain';
import { rotateSyncEpoch } from '../serverState/service';

runMain(async () => {
  const { DATABASE_URL } = parseConfig(databaseConfigSchema, process.env);
  await assertDatabaseMigrated(DATABASE_URL);
  const syncEpoch = await runWithClient(DATABASE_URL, client => rotateSyncEpoch(drizzle(client)));
  console.log(`The sync epoch is now ${syncEpoch}.`);
});
