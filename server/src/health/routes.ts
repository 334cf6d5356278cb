import { sql } from 'drizzle-orm';
import { Router } from 'express';
import { z } from 'zod';

import type { Database } from '../db/database';
import { ApiError } from '../errors';
import type { RouteDefinition, RouteResponse } from '../http/route';

const getHealthRoute = {
  method: 'get',
  path: '/health',
  operationId: 'getHealth',
  summary: 'Check that the database answers',
  isPublic: true,
  responseSchema: z.object({ status: z.literal('ok') }),
} satisfies RouteDefinition;

export const healthRoutes = [getHealthRoute];

export function createHealthRouter({ database }: { database: Database }): Router {
  const router = Router();

  router.get(getHealthRoute.path, async (_request, response: RouteResponse<typeof getHealthRoute>) => {
    try {
      await database.execute(sql`select 1`);
    } catch (cause) {
      throw new ApiError('database_unavailable', 'The database did not answer', { cause });
    }
    response.json({ status: 'ok' });
  });

  return router;
}
