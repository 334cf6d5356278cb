import type { RequestHandler } from 'express';

import { createSessionFinder, type Session } from '../auth/sessions';
import type { Database } from '../db/database';
import { ApiError } from '../errors';

declare module 'express-serve-static-core' {
  interface Request {
    /** Set on every route that is mounted after `requireSession`. */
    session: Session;
  }
}

export function requireSession(database: Database): RequestHandler {
  const findSession = createSessionFinder(database);

  return async (request, response, next) => {
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const session = token && (await findSession(token));
    if (!session) {
      response.set('WWW-Authenticate', 'Bearer');
      throw new ApiError('unauthorized', 'The bearer token is missing, revoked or expired');
    }
    request.session = session;
    next();
  };
}
