import { DAY, SECOND } from '@venue-booking/core';
import cors from 'cors';
import express, { type Express } from 'express';

import { OperatorError } from '../operator-error';
import { ROUTES } from '../routes';
import type { Route } from '../routes/route';
import type { Runtime } from '../services/context';
import type { RateLimit } from '../services/rate-limit';
import { Refusal } from '../services/refusal';
import { dispatch } from './dispatch';
import { handleErrors } from './errors';
import { logRequests } from './request-log';
import { securityHeaders } from './security';
import { webApp } from './web-app';

function notFound(): never {
  throw new Refusal('not_found');
}

/** A number of hops, `false`, or the proxies' addresses. */
function trustProxy(app: Express, setting: string): void {
  const hops = setting === 'false' ? 0 : Number(setting);
  try {
    app.set('trust proxy', Number.isInteger(hops) ? hops : setting);
  } catch {
    throw new OperatorError(
      'TRUST_PROXY must be a number of proxies, or their addresses with commas between',
    );
  }
}

export function createApp(
  runtime: Runtime,
  rateLimit: RateLimit,
  webFolder?: string,
): Express {
  const { settings, log } = runtime;
  const app = express().disable('x-powered-by');
  trustProxy(app, settings.TRUST_PROXY);

  app.use(
    logRequests(log),
    securityHeaders(settings),
    // Sessions travel in a header and never in a cookie, so any origin may call.
    cors({ maxAge: DAY / SECOND, exposedHeaders: 'Date, Retry-After' }),
  );

  for (const route of ROUTES) {
    const method = route.method.toLowerCase() as Lowercase<Route['method']>;
    app[method](`/api${route.path}`, dispatch(runtime, rateLimit, route));
  }
  // A script that takes this server for the stand-in must not get the app's page and a 200.
  app.use(['/api', '/stand-in'], notFound);

  if (webFolder) app.use(webApp(webFolder));
  return app.use(notFound, handleErrors(log));
}
