import { databaseConfigSchema, parseConfig } from '../config';
import { migrateDatabase } from '../db/migrate';
import { runMain } from '../runMain';

runMain(async () => {
  await migrateDatabase(parseConfig(databaseConfigSchema, process.env).DATABASE_URL);
  console.log('All migrations are applied.');
});
