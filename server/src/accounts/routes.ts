import { Router } from 'express';

import type { Database } from '../db/database';
import type { RouteDefinition, RouteResponse } from '../http/route';
import { getAccount } from './getAccount';
import { accountSchema } from './schemas';

const getAccountRoute = {
  method: 'get',
  path: '/account',
  operationId: 'getAccount',
  summary: 'Get the account with its credits and purchases',
  responseSchema: accountSchema,
} satisfies RouteDefinition;

export const accountRoutes = [getAccountRoute];

export function createAccountRouter({ database }: { database: Database }): Router {
  const router = Router();

  router.get(getAccountRoute.path, async (request, response: RouteResponse<typeof getAccountRoute>) => {
    response.json(await getAccount(database, request.session.uid));
  });

  return router;
}
