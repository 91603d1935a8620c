import type { Request, RequestHandler } from 'express';
import type { Logger } from 'pino';

/** The pattern and not the address, whose query and ids may be secret. */
export function routeOf(request: Request): string {
  const route = request.route as { path: string } | undefined;
  return route?.path ?? 'unmatched';
}

export function logRequests(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const start = performance.now();
    response.on('finish', () => {
      const milliseconds = Math.round(performance.now() - start);
      logger.info({
        method: request.method,
        route: routeOf(request),
        status: response.statusCode,
        milliseconds,
      });
    });
    next();
  };
}
