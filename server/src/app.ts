import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';

import { createAccountRouter } from './accounts/routes';
import type { Database } from './db/database';
import { createHealthRouter } from './health/routes';
import { requireSession } from './middleware/authenticate';
import { handleErrors, rejectUnknownRoute } from './middleware/handleErrors';
import { logRequests } from './middleware/logRequests';
import { parseJsonBody } from './middleware/parseJsonBody';
import type { RateLimiter } from './rateLimits/rateLimiter';

const MAX_BODY_BYTES = 4_000_000;

export interface AppDependencies {
  database: Database;
  logger: Logger;
  rateLimiter: RateLimiter;
}

export function createApp(dependencies: AppDependencies, extraRouters: express.Router[] = []): Express {
  const { database, logger } = dependencies;
  const app = express();
  app.use(logRequests(logger), helmet());

  app.use(createHealthRouter(dependencies));

  app.use(requireSession(database), parseJsonBody(MAX_BODY_BYTES));
  app.use(...extraRouters, createAccountRouter(dependencies));

  app.use(rejectUnknownRoute, handleErrors(logger));
  return app;
}
