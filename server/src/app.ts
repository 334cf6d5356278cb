import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';

import { createAccountRouter } from './accounts/routes';
import type { LanguageModel } from './ai/languageModel';
import { createAiRouter } from './ai/routes';
import type { Mailer } from './auth/mailer';
import { createAuthRouter } from './auth/routes';
import type { Database } from './db/database';
import { createExportRouter } from './export/routes';
import { createHealthRouter } from './health/routes';
import { MAX_SYNC_REQUEST_BYTES } from './limits';
import { requireSession } from './middleware/authenticate';
import { handleErrors, rejectUnknownRoute } from './middleware/handleErrors';
import { logRequests } from './middleware/logRequests';
import { createPurchaseRouter } from './purchases/routes';
import type { PurchaseVerifier } from './purchases/verifier';
import type { RateLimiter } from './rateLimits/rateLimiter';
import { createReferralRouter } from './referrals/routes';
import { createRemoteConfigRouter } from './remoteConfig/routes';
import type { RemoteConfig } from './remoteConfig/schemas';
import { createSyncRouter } from './sync/routes';

export interface AppDependencies {
  database: Database;
  logger: Logger;
  rateLimiter: RateLimiter;
  mailer: Mailer;
  /** Null when AI help is not configured. */
  languageModel: LanguageModel | null;
  purchaseVerifier: PurchaseVerifier;
  emailHashKey: string;
  remoteConfig: RemoteConfig;
  trustedProxyCount: number;
}

const disableCaching: RequestHandler = (_request, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};

export function createApp(dependencies: AppDependencies): Express {
  const { database, logger, trustedProxyCount } = dependencies;
  const app = express();
  app.set('trust proxy', trustedProxyCount);
  app.set('etag', false);
  app.use(logRequests(logger), helmet(), disableCaching);

  app.use(createHealthRouter(dependencies), createRemoteConfigRouter(dependencies), createAuthRouter(dependencies));

  // Authentication comes first, so that no anonymous client has a large body parsed.
  app.use(requireSession(database), express.json({ limit: MAX_SYNC_REQUEST_BYTES }));
  app.use(
    createSyncRouter(dependencies),
    createAccountRouter(dependencies),
    createExportRouter(dependencies),
    createAiRouter(dependencies),
    createPurchaseRouter(dependencies),
    createReferralRouter(dependencies),
  );

  app.use(rejectUnknownRoute, handleErrors(logger));
  return app;
}
