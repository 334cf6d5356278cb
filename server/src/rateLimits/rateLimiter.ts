import { getTableName, inArray, lt } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { Database, Queryable } from '../db/database';
import { ApiError } from '../errors';
import { computeSha256 } from '../hash';
import { DEFAULT_RATE_LIMITS, type RateLimitName, type RateLimits } from './limits';
import { rateLimitCounters } from './tables';

export class RateLimitError extends ApiError {
  constructor(
    limitName: RateLimitName,
    readonly retryAfterSeconds: number,
  ) {
    super('rate_limited', `Rate limit ${limitName} exceeded; retry after ${retryAfterSeconds} seconds`);
  }
}

export interface RateLimiter {
  /** Counts one request by `subject`, and throws `RateLimitError` when it exceeds the limit. */
  consume(limitName: RateLimitName, subject: string): Promise<void>;
}

function getCounterKey(limitName: string, subject: string): string {
  return `${limitName}:${computeSha256(subject)}`;
}

export function createRateLimiter(database: Database, limits: RateLimits): RateLimiter {
  return {
    async consume(limitName, subject) {
      const limiter = new RateLimiterPostgres({
        storeClient: database.$client,
        tableName: getTableName(rateLimitCounters),
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: '',
        points: limits[limitName].maxRequests,
        duration: limits[limitName].windowSeconds,
      });
      try {
        await limiter.consume(getCounterKey(limitName, subject));
      } catch (error) {
        throw error instanceof RateLimiterRes
          ? new RateLimitError(limitName, Math.ceil(error.msBeforeNext / 1000))
          : error;
      }
    },
  };
}

export async function deleteRateLimitCounters(database: Queryable, subjects: string[]): Promise<void> {
  const keys = Object.keys(DEFAULT_RATE_LIMITS).flatMap(name => subjects.map(subject => getCounterKey(name, subject)));
  await database.delete(rateLimitCounters).where(inArray(rateLimitCounters.key, keys));
}

export async function deleteExpiredRateLimitCounters(database: Database): Promise<void> {
  await database.delete(rateLimitCounters).where(lt(rateLimitCounters.expire, Date.now()));
}
