import { pipeline } from 'node:stream/promises';

import compression from 'compression';
import { Router } from 'express';
import { z } from 'zod';

import type { Database } from '../db/database';
import type { RouteDefinition } from '../http/route';
import type { RateLimiter } from '../rateLimits/rateLimiter';
import { answerSchema, chapterSchema, momentSchema, storySchema } from '../sync/entitySchemas';
import { BACKUP_FORMAT_VERSION, listStories, streamBackup } from './streamBackup';

const backupStorySchema = z.object({
  ...storySchema.shape,
  answers: z.array(answerSchema),
  moments: z.array(momentSchema),
  chapters: z.array(chapterSchema),
});

const exportRoute = {
  method: 'get',
  path: '/export',
  operationId: 'exportAccount',
  summary: 'Download every story of the account, Trash included, in the backup format',
  responseSchema: z
    .object({
      formatVersion: z.literal(BACKUP_FORMAT_VERSION),
      exportedAt: z.iso.datetime(),
      stories: z.array(backupStorySchema),
    })
    .meta({ id: 'Backup' }),
} satisfies RouteDefinition;

export const exportRoutes = [exportRoute];

export function createExportRouter({
  database,
  rateLimiter,
}: {
  database: Database;
  rateLimiter: RateLimiter;
}): Router {
  const router = Router();

  router.get(exportRoute.path, compression(), async (request, response) => {
    await rateLimiter.consume('exportByAccount', request.session.uid);
    const stories = await listStories(database, request.session.uid);
    await pipeline(streamBackup(database, stories), response.attachment('quillstep-backup.json'));
  });

  return router;
}
