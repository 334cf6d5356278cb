import compression from 'compression';
import { Router, type Request } from 'express';
import { z } from 'zod';

import type { Session } from '../auth/sessions';
import type { Database } from '../db/database';
import { ApiError } from '../errors';
import { parseRequest, type RouteDefinition, type RouteResponse } from '../http/route';
import { uuidSchema } from '../http/schemas';
import type { RateLimiter } from '../rateLimits/rateLimiter';
import { pullRecords } from './pullRecords';
import { pushChanges } from './pushChanges';
import { removeStory } from './removeStory';
import {
  pullQuerySchema,
  pullResponseSchema,
  pushEnvelopeSchema,
  pushRequestSchema,
  pushResponseSchema,
  removalReasonSchema,
} from './schemas';

const pullRoute = {
  method: 'get',
  path: '/sync',
  operationId: 'pullRecords',
  summary: 'Get one page of the records whose version is above `since`',
  querySchema: pullQuerySchema,
  responseSchema: pullResponseSchema,
} satisfies RouteDefinition;

const pushRoute = {
  method: 'post',
  path: '/sync',
  operationId: 'pushChanges',
  summary: 'Store each change whose `baseVersion` is current; the status is 409 when any conflicts',
  requestSchema: pushRequestSchema,
  responseSchema: pushResponseSchema,
  responseStatuses: [200, 409],
} satisfies RouteDefinition;

const removeStoryRoute = {
  method: 'delete',
  path: '/stories/:storyId',
  operationId: 'removeStory',
  summary: 'Erase a story and reject every later change to it',
  paramsSchema: z.object({ storyId: uuidSchema }),
  querySchema: z.object({ reason: removalReasonSchema }),
} satisfies RouteDefinition;

export const syncRoutes = [pullRoute, pushRoute, removeStoryRoute];

function assertCurrentEpoch(session: Session, epoch: string | null | undefined): void {
  if (epoch && epoch !== session.syncEpoch) {
    throw new ApiError('epoch_changed', 'epoch is not the current one; pull from version 0 without an epoch');
  }
}

function parseCursor({ query, session }: Request): number {
  const { since = 0, epoch } = parseRequest(pullRoute.querySchema, query);
  assertCurrentEpoch(session, epoch);
  return since;
}

export function createSyncRouter({ database, rateLimiter }: { database: Database; rateLimiter: RateLimiter }): Router {
  const router = Router();

  // Most pulls are polls that find nothing new, which need no further query and no compression.
  router.get(pullRoute.path, (request, response: RouteResponse<typeof pullRoute>, next) => {
    const { totals, syncEpoch } = request.session;
    const cursor = parseCursor(request);
    if (cursor < totals.syncCounter) {
      next();
    } else {
      response.json({ epoch: syncEpoch, records: [], cursor, hasMore: false });
    }
  });

  router.get(pullRoute.path, compression(), async (request, response: RouteResponse<typeof pullRoute>) => {
    response.json(await pullRecords(database, request.session, parseCursor(request)));
  });

  router.post(pushRoute.path, async (request, response: RouteResponse<typeof pushRoute>) => {
    const { epoch, changes } = parseRequest(pushEnvelopeSchema, request.body);
    assertCurrentEpoch(request.session, epoch);
    const result = await pushChanges(database, request.session, changes);
    response.status(result.conflicts.length > 0 ? 409 : 200).json(result);
  });

  router.delete(removeStoryRoute.path, async (request, response) => {
    const { storyId } = parseRequest(removeStoryRoute.paramsSchema, request.params);
    const { reason } = parseRequest(removeStoryRoute.querySchema, request.query);
    // A removal record is permanent and outside the quota, so only this limit bounds their number.
    await rateLimiter.consume('storyRemovalByAccount', request.session.uid);
    await removeStory(database, request.session, storyId, reason);
    response.sendStatus(204);
  });

  return router;
}
