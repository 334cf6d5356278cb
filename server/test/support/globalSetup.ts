import { dropTemporaryDatabases, generateDatabasePrefix } from '../../dev/databases';

/** Drops the run's databases here, because `afterAll` does not run in a file that is filtered out or fails to load. */
export function setup(project) {
  const databasePrefix = generateDatabasePrefix();
  project.provide('databasePrefix', databasePrefix);
  return () => dropTemporaryDatabases(databasePrefix);
}
