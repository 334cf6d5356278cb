import type { ErrorRequestHandler, RequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';

import { ApiError } from '../errors';
import { RateLimitError } from '../rateLimits/rateLimiter';

/** What body-parser throws for a client's mistake. Its `message` is not used, because it quotes the body. */
const bodyParserErrorSchema = z.object({ expose: z.literal(true), limit: z.number().optional() });

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof URIError) {
    return new ApiError('invalid_request', 'The path has invalid percent-encoding');
  }
  const bodyParserError = bodyParserErrorSchema.safeParse(error).data;
  if (!bodyParserError) {
    return new ApiError('internal_error', 'The request failed on the server');
  }
  return bodyParserError.limit
    ? new ApiError('request_too_large', `The body exceeds ${bodyParserError.limit} bytes`)
    : new ApiError('invalid_request', 'The body is not valid UTF-8 JSON');
}

export const rejectUnknownRoute: RequestHandler = request => {
  throw new ApiError('not_found', `No route matches ${request.method} ${request.path}`);
};

export function handleErrors(logger: Logger): ErrorRequestHandler {
  // eslint-disable-next-line @typescript-eslint/no-unused-vars -- Express identifies an error handler by its arity.
  return (error: unknown, request, response, _next) => {
    const { status, code, message } = convertToApiError(error);
    if (status >= 500) {
      logger.error({ error, method: request.method, route: request.route?.path }, 'Request failed');
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (error instanceof RateLimitError) {
      response.set('Retry-After', String(error.retryAfterSeconds));
    }
    response.status(status).json({ code, message });
  };
}
