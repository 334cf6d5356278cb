import express, { Router } from 'express';

import { parseRequest, type RouteDefinition, type RouteResponse } from '../http/route';
import { requireSession } from '../middleware/authenticate';
import { getClientNetwork } from '../rateLimits/getClientNetwork';
import { codeRequestSchema, sessionRequestSchema, sessionResponseSchema } from './schemas';
import { requestSignInCode, signIn, type AuthDependencies } from './service';
import { deleteSession } from './sessions';

const MAX_BODY_BYTES = 10_000;

const requestCodeRoute = {
  method: 'post',
  path: '/auth/code',
  operationId: 'requestSignInCode',
  summary: 'Email a sign-in code, whether or not the address has an account',
  isPublic: true,
  requestSchema: codeRequestSchema,
} satisfies RouteDefinition;

const createSessionRoute = {
  method: 'post',
  path: '/auth/session',
  operationId: 'createSession',
  summary: 'Exchange a sign-in code for a bearer token, creating the account if there is none',
  isPublic: true,
  requestSchema: sessionRequestSchema,
  responseSchema: sessionResponseSchema,
} satisfies RouteDefinition;

const deleteSessionRoute = {
  method: 'delete',
  path: '/auth/session',
  operationId: 'deleteSession',
  summary: 'Revoke the bearer token',
} satisfies RouteDefinition;

export const authRoutes = [requestCodeRoute, createSessionRoute, deleteSessionRoute];

export function createAuthRouter(dependencies: AuthDependencies): Router {
  const { database, rateLimiter } = dependencies;
  const router = Router();
  const parseBody = express.json({ limit: MAX_BODY_BYTES });

  router.post(requestCodeRoute.path, parseBody, async (request, response) => {
    const { email } = parseRequest(requestCodeRoute.requestSchema, request.body);
    await rateLimiter.consume('signInCodeByClient', getClientNetwork(request));
    await requestSignInCode(dependencies, email);
    response.sendStatus(204);
  });

  router.post(
    createSessionRoute.path,
    parseBody,
    async (request, response: RouteResponse<typeof createSessionRoute>) => {
      const body = parseRequest(createSessionRoute.requestSchema, request.body);
      await rateLimiter.consume('signInAttemptByClient', getClientNetwork(request));
      response.json(await signIn(dependencies, body));
    },
  );

  router.delete(deleteSessionRoute.path, requireSession(database), async (request, response) => {
    await deleteSession(database, request.session.tokenHash);
    response.sendStatus(204);
  });

  return router;
}
