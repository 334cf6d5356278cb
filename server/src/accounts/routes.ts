import { Router } from 'express';

import type { RouteDefinition, RouteResponse } from '../http/route';
import { refreshPlans, type PlanDependencies } from '../purchases/plans';
import { getAccount } from './getAccount';
import { accountSchema } from './schemas';
import { deleteAccount } from './service';

const getAccountRoute = {
  method: 'get',
  path: '/account',
  operationId: 'getAccount',
  summary: 'Get the account with its credits and purchases',
  responseSchema: accountSchema,
} satisfies RouteDefinition;

const deleteAccountRoute = {
  method: 'post',
  path: '/account/delete',
  operationId: 'deleteAccount',
  summary: 'Erase the account and everything stored for it',
} satisfies RouteDefinition;

export const accountRoutes = [getAccountRoute, deleteAccountRoute];

export function createAccountRouter(dependencies: PlanDependencies): Router {
  const { database, logger } = dependencies;
  const router = Router();

  router.get(getAccountRoute.path, async (request, response: RouteResponse<typeof getAccountRoute>) => {
    await refreshPlans(dependencies, request.session.uid);
    response.json(await getAccount(database, request.session.uid));
  });

  router.post(deleteAccountRoute.path, async (request, response) => {
    await deleteAccount(database, request.session.uid);
    // An operator who restores a backup repeats the deletions from these lines, so no LOG_LEVEL hides them.
    logger.warn({ uid: request.session.uid }, 'Account deleted');
    response.sendStatus(204);
  });

  return router;
}
