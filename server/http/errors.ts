import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';

import { DatabaseUnavailable } from '../models/database';
import { invalidInput, Refusal } from '../services/refusal';
import { sendJson } from './send-json';

function refusalFor(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof DatabaseUnavailable) return new Refusal('unavailable');
  // Express and its file server mark a request that they cannot read, such as a bad escape in the path.
  const { status = 500 } = error as { status?: number };
  if (status === 404) return new Refusal('not_found');
  return status < 500
    ? invalidInput({ path: 'invalid' })
    : new Refusal('internal');
}

export function handleErrors(log: Logger): ErrorRequestHandler {
  return (err, _request, response, _next) => {
    const { status, body } = refusalFor(err);
    if (status >= 500 && !(err instanceof Refusal))
      log.error({ err, requestId: response.get('X-Request-Id') }, 'failed');
    if (response.headersSent) return void response.destroy();
    if (body.retryAfterSec)
      response.set('Retry-After', `${body.retryAfterSec}`);
    sendJson(response, status, JSON.stringify(body));
  };
}
