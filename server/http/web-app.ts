import { Router } from 'express';
import expressStaticGzip from 'express-static-gzip';

/** Where the web build keeps the files whose names hold their hash. */
const HASHED = /^\/(_expo|assets)\//;

/** The web build, precompressed. Any other page's address gets the app, which routes it itself. */
export function webApp(folder: string): Router {
  const files = expressStaticGzip(folder, {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: {
      cacheControl: false,
      redirect: false,
      setHeaders: (response) =>
        response.setHeader(
          'Cache-Control',
          HASHED.test(response.req.url ?? '')
            ? 'public, max-age=31536000, immutable'
            : 'no-cache',
        ),
    },
  });

  return Router()
    .use(files)
    .get('/{*page}', (request, response, next) => {
      if (HASHED.test(request.path) || !request.accepts('html')) return next();
      request.url = '/index.html';
      files(request, response, next);
    });
}
