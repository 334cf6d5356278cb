import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route's pattern and not the URL or headers, which the client controls. */
export function logRequests(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('close', () => {
      const durationMs = Math.round(performance.now() - startTime);
      logger.info(
        { method: request.method, route: request.route?.path, status: response.statusCode, durationMs },
        response.writableFinished ? 'Request completed' : 'Request aborted',
      );
    });
    next();
  };
}
