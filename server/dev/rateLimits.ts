import { DEFAULT_RATE_LIMITS, type RateLimits } from '../src/rateLimits/limits';

/** Browser tests and benchmarks send every request from one address. */
export const RELAXED_RATE_LIMITS = Object.fromEntries(
  Object.keys(DEFAULT_RATE_LIMITS).map(name => [name, { maxRequests: 100_000, windowSeconds: 60 }]),
) as RateLimits;
