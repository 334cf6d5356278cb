import { Router } from 'express';

import { getAccount } from '../accounts/getAccount';
import { accountSchema } from '../accounts/schemas';
import { parseRequest, type RouteDefinition, type RouteResponse } from '../http/route';
import type { RateLimiter } from '../rateLimits/rateLimiter';
import type { PlanDependencies } from './plans';
import {
  assignPurchaseRequestSchema,
  purchaseParamsSchema,
  recordPurchaseRequestSchema,
  recordPurchaseResponseSchema,
} from './schemas';
import { assignPurchase, recordPurchase } from './service';

const recordPurchaseRoute = {
  method: 'post',
  path: '/purchases',
  operationId: 'recordPurchase',
  summary: 'Verify a store receipt and grant it once',
  requestSchema: recordPurchaseRequestSchema,
  responseSchema: recordPurchaseResponseSchema,
} satisfies RouteDefinition;

const assignPurchaseRoute = {
  method: 'patch',
  path: '/purchases/:purchaseId',
  operationId: 'assignPurchase',
  summary: 'Assign a purchase to a story, or release it with a null storyId',
  paramsSchema: purchaseParamsSchema,
  requestSchema: assignPurchaseRequestSchema,
  responseSchema: accountSchema,
} satisfies RouteDefinition;

export const purchaseRoutes = [recordPurchaseRoute, assignPurchaseRoute];

export function createPurchaseRouter(dependencies: PlanDependencies & { rateLimiter: RateLimiter }): Router {
  const { database, rateLimiter } = dependencies;
  const router = Router();

  router.post(recordPurchaseRoute.path, async (request, response: RouteResponse<typeof recordPurchaseRoute>) => {
    const body = parseRequest(recordPurchaseRoute.requestSchema, request.body);
    const { uid } = request.session;
    await rateLimiter.consume('purchaseByAccount', uid);
    const purchaseId = await recordPurchase(dependencies, uid, body);
    response.json({ purchaseId, account: await getAccount(database, uid) });
  });

  router.patch(assignPurchaseRoute.path, async (request, response: RouteResponse<typeof assignPurchaseRoute>) => {
    const { purchaseId } = parseRequest(assignPurchaseRoute.paramsSchema, request.params);
    const { storyId } = parseRequest(assignPurchaseRoute.requestSchema, request.body);
    const { uid } = request.session;
    await assignPurchase(database, { uid, purchaseId, storyId });
    response.json(await getAccount(database, uid));
  });

  return router;
}
