import { Router } from 'express';

import { computeSha256 } from '../hash';
import type { RouteDefinition, RouteResponse } from '../http/route';
import { remoteConfigSchema, type RemoteConfig } from './schemas';

const getConfigRoute = {
  method: 'get',
  path: '/config',
  operationId: 'getRemoteConfig',
  summary: 'Get the changes to the bundled question bank; the status is 304 when `If-None-Match` holds their ETag',
  isPublic: true,
  responseSchema: remoteConfigSchema,
} satisfies RouteDefinition;

export const remoteConfigRoutes = [getConfigRoute];

export function createRemoteConfigRouter({ remoteConfig }: { remoteConfig: RemoteConfig }): Router {
  const router = Router();
  const etag = `W/"${computeSha256(JSON.stringify(remoteConfig))}"`;

  router.get(getConfigRoute.path, (_request, response: RouteResponse<typeof getConfigRoute>) => {
    response.set({ ETag: etag, 'Cache-Control': 'no-cache' }).json(remoteConfig);
  });

  return router;
}
