import cors from 'cors';
import express, { type Express } from 'express';
import { z } from 'zod';

import { createApp, type AppDependencies } from '../src/app';
import { ApiError } from '../src/errors';
import { parseRequest } from '../src/http/route';
import { handleErrors } from '../src/middleware/handleErrors';
import { AI_OUTCOMES } from './fakeAiResults';
import type { FakeLanguageModel } from './fakeLanguageModel';
import type { FakeMailer } from './fakeMailer';

const LOCALHOST_ORIGIN_PATTERN = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

const codeQuerySchema = z.object({ email: z.string().optional() });
const outcomeRequestSchema = z.object({ outcome: z.enum(AI_OUTCOMES) });

interface Fakes {
  fakeMailer: FakeMailer;
  fakeLanguageModel: FakeLanguageModel;
}

/** The app, with CORS for the browser preview and routes that control the fakes. */
export function createDevApp(dependencies: AppDependencies, { fakeMailer, fakeLanguageModel }: Fakes): Express {
  const app = express();
  app.use(cors({ origin: LOCALHOST_ORIGIN_PATTERN, exposedHeaders: ['ETag', 'Retry-After'] }));

  app.get('/dev/sign-in-code', (request, response) => {
    const code = fakeMailer.getLastCode(parseRequest(codeQuerySchema, request.query).email);
    if (!code) {
      throw new ApiError('not_found', 'No sign-in code has been sent');
    }
    response.json({ code });
  });

  app.put('/dev/ai-outcome', express.json(), (request, response) => {
    fakeLanguageModel.setOutcome(parseRequest(outcomeRequestSchema, request.body).outcome);
    response.sendStatus(204);
  });

  app.use(createApp(dependencies), handleErrors(dependencies.logger));
  return app;
}
