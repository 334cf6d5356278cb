import cors from 'cors';
import express, { type Express } from 'express';
import { z } from 'zod';

import { createApp, type AppDependencies } from '../src/app';
import { ApiError } from '../src/errors';
import { parseRequest } from '../src/http/route';
import { handleErrors } from '../src/middleware/handleErrors';
import type { FakeMailer } from './fakeMailer';

const LOCALHOST_ORIGIN_PATTERN = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

const codeQuerySchema = z.object({ email: z.string().optional() });

export interface DevDependencies extends AppDependencies {
  mailer: FakeMailer;
}

/** The app, with CORS for the browser preview and routes that control the stand-ins. */
export function createDevApp(dependencies: DevDependencies): Express {
  const app = express();
  app.use(cors({ origin: LOCALHOST_ORIGIN_PATTERN, exposedHeaders: ['ETag', 'Retry-After'] }));

  app.get('/dev/sign-in-code', (request, response) => {
    const code = dependencies.mailer.getLastCode(parseRequest(codeQuerySchema, request.query).email);
    if (!code) {
      throw new ApiError('not_found', 'No sign-in code has been sent');
    }
    response.json({ code });
  });

  app.use(createApp(dependencies), handleErrors(dependencies.logger));
  return app;
}
