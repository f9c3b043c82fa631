import type { Request, RequestHandler, Response } from 'express';

import type { UserRow } from '../models/users';
import type { Access, Route } from '../routes/route';
import { reading, type Runtime } from '../services/context';
import type { RateLimit } from '../services/rate-limit';
import { Refusal } from '../services/refusal';
import { digest } from '../services/secrets';
import { authenticate, bearerToken } from '../services/sessions';
import { writeAsUser } from '../services/user-write';
import { callerAddress } from './caller-address';
import {
  parse,
  readBody,
  readFile,
  readIdempotencyKey,
  readParams,
} from './input';
import { sendJson } from './send-json';

function requireAccess(access: Access, user: UserRow | null): void {
  if (access === 'public') return;
  if (!user) throw new Refusal('unauthorized');
  if (access === 'staff' && user.venueId === null)
    throw new Refusal('forbidden');
  if (access === 'owner' && !user.isOwner) throw new Refusal('forbidden');
}

function fingerprintOf(request: Request, content: Buffer | string): string {
  return digest(`${request.method} ${request.path} ${digest(content)}`);
}

function sendFile(response: Response, type: string, bytes: Buffer): void {
  response
    .set('Cache-Control', 'public, max-age=31536000, immutable')
    .type(type)
    .send(bytes);
}

/** The one path that every API request takes: who is calling, may they, what they sent, the answer. */
export function dispatch(
  runtime: Runtime,
  rateLimit: RateLimit,
  route: Route,
): RequestHandler {
  const { access, upload, status = 200 } = route;
  // Also where no body is needed, so that a write never goes ahead on a broken or endless one.
  const readsJson = route.method !== 'GET' && !upload;

  return async (request, response) => {
    const context = reading(runtime);
    const address = callerAddress(request);
    const token = bearerToken(request.headers.authorization);
    const user = token ? await authenticate(context, token) : null;
    // Photos are fetched without a session, so they would soon spend a carrier's shared allowance.
    await rateLimit(
      route.produces ? `photos ${address}` : (user?.id ?? address),
    );
    requireAccess(access, user);

    const params = readParams(request);
    const query = route.query && parse(route.query, request.query);
    const json = readsJson && (await readBody(request, response));
    const body = route.body && parse(route.body, json);
    const file = upload && (await readFile(request, response, upload));
    const prepared = file && (await upload.prepare(file));
    const input = { params, query, body, upload: prepared, address, token };

    if (!user || access === 'public' || route.method === 'GET') {
      const answer = await route.handle({ ...context, user }, input);
      if (route.produces)
        return sendFile(response, route.produces, answer as Buffer);
      return sendJson(
        response,
        status,
        Buffer.isBuffer(answer) ? answer : JSON.stringify(answer),
      );
    }

    const key = readIdempotencyKey(request);
    const idempotency = key
      ? {
          key,
          fingerprint: fingerprintOf(
            request,
            file ?? JSON.stringify(body ?? null),
          ),
        }
      : null;
    const answer = await writeAsUser(
      runtime,
      user.id,
      idempotency,
      (writing) => {
        // They may have left the team while this request waited for its lock.
        requireAccess(access, writing.user);
        return route.handle(writing, input);
      },
    );
    sendJson(response, status, answer);
  };
}
