import type { Request, RequestHandler } from 'express';
import type { Logger } from 'pino';
import { Histogram, type Registry } from 'prom-client';

/** The pattern and not the address, whose query and ids may be secret. */
function routeOf(request: Request): string {
  const route = request.route as { path: string } | undefined;
  return route?.path ?? 'unmatched';
}

/** One log line and one measure for each request. */
export function monitorRequests(logger: Logger, metrics: Registry): RequestHandler {
  const durations = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'How long each request took to answer',
    labelNames: ['method', 'route', 'status'],
    registers: [metrics],
  });

  return (request, response, next) => {
    const start = performance.now();
    response.on('finish', () => {
      const milliseconds = performance.now() - start;
      const labels = {
        method: request.method,
        route: routeOf(request),
        status: response.statusCode,
      };
      durations.observe(labels, milliseconds / 1000);
      logger.info({ ...labels, milliseconds: Math.round(milliseconds) });
    });
    next();
  };
}
