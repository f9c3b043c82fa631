import { join } from 'node:path';

import { generateSW } from 'workbox-build';

/**
 * Writes the worker that lets the web app start with no connection. A page always comes from
 * the server when it answers, so no release is pinned; the saved copy is only the fallback.
 */
export async function writeServiceWorker(folder: string): Promise<void> {
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['index.html', '**/*.{js,css,woff2,ttf}'],
    globIgnores: [],
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    // Otherwise `/` would be answered from the saved copy first.
    directoryIndex: null,
    runtimeCaching: [
      {
        urlPattern: ({ request, url }) =>
          request.mode === 'navigate' && !url.pathname.startsWith('/api/'),
        handler: 'NetworkOnly',
        options: {
          precacheFallback: { fallbackURL: 'index.html' },
          plugins: [
            {
              // One bar of signal at a venue's door, or a proxy's error page, is as good as offline.
              requestWillFetch: async ({ request }) =>
                new Request(request, { signal: AbortSignal.timeout(5000) }),
              fetchDidSucceed: async ({ response }) =>
                response.status < 500
                  ? response
                  : Promise.reject(new Error(response.statusText)),
            },
          ],
        },
      },
    ],
    swDest: join(folder, 'service-worker.js'),
    mode: 'production',
    inlineWorkboxRuntime: true,
    sourcemap: false,
    skipWaiting: true,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
