import { randomUUID } from 'node:crypto';

import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route's pattern and never the address asked for, whose query may hold a position. */
export function logRequests(log: Logger): RequestHandler {
  return (request, response, next) => {
    const began = performance.now();
    const requestId = randomUUID();
    response.setHeader('X-Request-Id', requestId);
    response.on('close', () =>
      log.info({
        requestId,
        method: request.method,
        route: request.route?.path,
        status: response.statusCode,
        ms: Math.round(performance.now() - began),
      }),
    );
    next();
  };
}
