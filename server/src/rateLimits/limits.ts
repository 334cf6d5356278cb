const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 60 * MINUTE_SECONDS;

export const DEFAULT_RATE_LIMITS = {
  signInCodeByEmail: { maxRequests: 5, windowSeconds: HOUR_SECONDS },
  signInCodeByClient: { maxRequests: 30, windowSeconds: HOUR_SECONDS },
  signInAttemptByClient: { maxRequests: 100, windowSeconds: HOUR_SECONDS },
  exportByAccount: { maxRequests: 10, windowSeconds: HOUR_SECONDS },
  storyRemovalByAccount: { maxRequests: 200, windowSeconds: HOUR_SECONDS },

  aiRequestByAccount: { maxRequests: 60, windowSeconds: HOUR_SECONDS },
  referralClaimByAccount: { maxRequests: 10, windowSeconds: HOUR_SECONDS },
  purchaseByAccount: { maxRequests: 60, windowSeconds: MINUTE_SECONDS },
};

export type RateLimits = typeof DEFAULT_RATE_LIMITS;
export type RateLimitName = keyof RateLimits;
