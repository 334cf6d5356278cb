import { expect, inject, it } from 'vitest';

import { createTemporaryDatabase } from '../../dev/databases';
import { parseConfig, serverConfigSchema } from '../../src/config';
import { assertDatabaseMigrated, migrateDatabase } from '../../src/db/migrate';
import { serverState } from '../../src/serverState/tables';
import { postCodeRequest, postSession } from '../support/auth';
import { database } from '../support/database';
import { spawnEntryPoint, spawnInstance, startInstance } from '../support/processes';

function createEmptyDatabase() {
  return createTemporaryDatabase(inject('databasePrefix'));
}

it.each(['DATABASE_URL', 'EMAIL_HASH_KEY', 'SMTP_URL', 'MAIL_FROM'])('has no default for %s', name => {
  expect(() => parseConfig(serverConfigSchema, {})).toThrow(name);
});

it.each([
  ['PORT', '70000'],
  ['TRUSTED_PROXY_COUNT', 'true'],
  ['DATABASE_POOL_SIZE', '0'],
])('rejects %s=%s', (name, value) => {
  expect(() => parseConfig(serverConfigSchema, { [name]: value })).toThrow(name);
});

it('listens on loopback by default', () => {
  expect(parseConfig(serverConfigSchema.pick({ HOST: true }), {})).toEqual({ HOST: '127.0.0.1' });
});

it('signs in with a code that the production entry point sent over SMTP', async () => {
  const instance = await startInstance();
  await postCodeRequest(instance, 'rosa@example.com').expect(204);
  const [, code] = instance.messages[0].source.match(/code is (\d{6})/);

  await postSession(instance, { email: 'rosa@example.com', code }).expect(200);
});

it('refuses to start with another EMAIL_HASH_KEY', async () => {
  const instance = await spawnInstance({ EMAIL_HASH_KEY: 'x'.repeat(32) });

  expect(await instance.exitCode).toBe(1);
  expect(instance.getOutput()).toContain('EMAIL_HASH_KEY differs');
});

it('refuses to start on a database that is not migrated', async () => {
  const instance = await spawnInstance({ DATABASE_URL: await createEmptyDatabase() });

  expect(await instance.exitCode).toBe(1);
  expect(instance.getOutput()).toContain('npm run migrate');
});

it('migrates a database with the migrate command', async () => {
  const databaseUrl = await createEmptyDatabase();

  expect(await spawnEntryPoint('src/commands/migrate.ts', { DATABASE_URL: databaseUrl }).exitCode).toBe(0);

  await expect(assertDatabaseMigrated(databaseUrl)).resolves.toBeUndefined();
});

it('completes 4 concurrent migration runs', async () => {
  const databaseUrl = await createEmptyDatabase();

  const results = await Promise.allSettled([1, 2, 3, 4].map(() => migrateDatabase(databaseUrl)));

  expect(results.filter(result => result.status === 'rejected')).toEqual([]);
});

it('changes the epoch with the rotate-epoch command', async () => {
  const [previousState] = await database.select().from(serverState);

  expect(await spawnEntryPoint('src/commands/rotateEpoch.ts').exitCode).toBe(0);

  const [state] = await database.select().from(serverState);
  expect(state.syncEpoch).not.toBe(previousState.syncEpoch);
});
