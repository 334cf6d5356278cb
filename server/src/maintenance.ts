import type { Logger } from 'pino';

import { deleteExpiredSessions } from './auth/sessions';
import { deleteExpiredSignInCodes } from './auth/signInCodes';
import { refundAbandonedRequests } from './credits/service';
import type { Database } from './db/database';
import { deleteExpiredRateLimitCounters } from './rateLimits/rateLimiter';

// Every instance runs every job, so each must be safe to run concurrently.
const JOBS = [refundAbandonedRequests, deleteExpiredSessions, deleteExpiredSignInCodes, deleteExpiredRateLimitCounters];

/** Never rejects: a failed job is logged, and runs again on the next call. */
export async function runMaintenanceJobs(database: Database, logger: Logger): Promise<void> {
  for (const runJob of JOBS) {
    await runJob(database).catch(error => logger.error({ error, job: runJob.name }, 'Maintenance job failed'));
  }
}
