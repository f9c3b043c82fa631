import type { RequestHandler } from 'express';
import helmet from 'helmet';

import type { Settings } from '../settings';

/** A tile address may name its subdomains as `{s}`. */
function tileOrigins(template: string | undefined): string[] {
  return template ? [new URL(template).origin.replace(/\{\w+\}/, '*')] : [];
}

/** Requests are not upgraded to HTTPS, as the demo is plain HTTP on a local network. */
export function securityHeaders({ MAP_TILE_URL }: Settings): RequestHandler {
  const tiles = tileOrigins(MAP_TILE_URL);
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // The ticket scanner's decoder is WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        // react-native-web writes its styles at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:', ...tiles],
        connectSrc: ["'self'", ...tiles],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    // Expo's development server shows our photos from another origin.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
  });
}
