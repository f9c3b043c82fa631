import { finished } from 'node:stream';

import { LIMITS, SECOND } from '@venue-booking/core';
import type { Request, Response } from 'express';

import { rateLimited } from '../services/refusal';

const UPLOADS = 32;
const UPLOADS_PER_SESSION = LIMITS.photos;
const RETRY_DELAY = 5 * SECOND;

/** The session of each upload under way in this process. */
const underWay = new Map<Response, string | undefined>();

/** An upload is held in memory until it is answered, so only so many are read at once. */
export function reserveUploadRoom(
  { headers: { authorization } }: Request,
  response: Response,
): void {
  const own = [...underWay.values()].filter(
    (session) => session === authorization,
  );
  if (underWay.size >= UPLOADS || own.length >= UPLOADS_PER_SESSION)
    throw rateLimited(RETRY_DELAY);
  underWay.set(response, authorization);
  // Unlike a listener for "close", this also fires if the caller has already hung up.
  finished(response, () => underWay.delete(response));
}
