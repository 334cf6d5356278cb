import { Router } from 'express';

import { getAccount } from '../accounts/getAccount';
import { accountSchema } from '../accounts/schemas';
import type { Database } from '../db/database';
import { parseRequest, type RouteDefinition, type RouteResponse } from '../http/route';
import type { RateLimiter } from '../rateLimits/rateLimiter';
import { claimReferralRequestSchema } from './schemas';
import { claimReferral } from './service';

interface ReferralDependencies {
  database: Database;
  rateLimiter: RateLimiter;
}

const claimReferralRoute = {
  method: 'post',
  path: '/referrals/claim',
  operationId: 'claimReferral',
  summary: "Claim another account's referral code, which gives both accounts free credits",
  requestSchema: claimReferralRequestSchema,
  responseSchema: accountSchema,
} satisfies RouteDefinition;

export const referralRoutes = [claimReferralRoute];

export function createReferralRouter({ database, rateLimiter }: ReferralDependencies): Router {
  const router = Router();

  router.post(claimReferralRoute.path, async (request, response: RouteResponse<typeof claimReferralRoute>) => {
    const { code } = parseRequest(claimReferralRoute.requestSchema, request.body);
    const { uid } = request.session;
    await rateLimiter.consume('referralClaimByAccount', uid);
    await claimReferral(database, uid, code);
    response.json(await getAccount(database, uid));
  });

  return router;
}
