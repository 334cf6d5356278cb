import { expect, it } from 'vitest';

import { sessions, signInCodes } from '../../src/auth/tables';
import { createLogger } from '../../src/logger';
import { runMaintenanceJobs } from '../../src/maintenance';
import { rateLimitCounters } from '../../src/rateLimits/tables';
import { requestCode } from '../support/auth';
import { advanceClock, DAY_MS } from '../support/clock';
import { database } from '../support/database';
import { startTestServer } from '../support/server';

const TABLES = [sessions, signInCodes, rateLimitCounters];
const server = await startTestServer();

it.each([
  ['keeps current', 0, true],
  ['deletes expired', 181, false],
])('%s sessions, codes and rate limit counters', async (_name, dayCount, expectedHasRows) => {
  await server.signIn();
  await requestCode(server);
  advanceClock(dayCount * DAY_MS);

  await runMaintenanceJobs(database, createLogger('silent'));

  const rowCounts = await Promise.all(TABLES.map(table => database.$count(table)));
  expect(rowCounts.map(rowCount => rowCount > 0)).toEqual(TABLES.map(() => expectedHasRows));
});
