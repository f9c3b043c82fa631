import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';

import supertest from 'supertest';
import { expect, onTestFinished, test } from 'vitest';

import { createApp } from '../http/app';
import { startApi } from './support/api';
import { outcome } from './support/client';

async function serveBuild() {
  const folder = mkdtempSync(join(tmpdir(), 'web-build-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  mkdirSync(join(folder, '_expo'));
  writeFileSync(join(folder, 'index.html'), '<p>The app</p>');
  writeFileSync(join(folder, '_expo/main-1a2b.js'), 'start()');
  writeFileSync(
    join(folder, '_expo/main-1a2b.js.br'),
    brotliCompressSync('start()'),
  );
  const { runtime } = await startApi('sqlite');
  return supertest(createApp(runtime, async () => {}, folder));
}

test('hashed files are precompressed and immutable, and every page is the app, uncached', async () => {
  const site = await serveBuild();
  expect(
    (await site.get('/_expo/main-1a2b.js').set('Accept-Encoding', 'gzip, br'))
      .headers,
  ).toMatchObject({
    'content-encoding': 'br',
    'cache-control': 'public, max-age=31536000, immutable',
  });
  for (const page of ['/', '/venues/1/book/2?start=x'])
    await site
      .get(page)
      .accept('html')
      .expect(200, '<p>The app</p>')
      .expect('Cache-Control', 'no-cache');
});

test('a missing file or route is not answered with the app', async () => {
  const site = await serveBuild();
  for (const path of [
    '/_expo/main-old.js',
    '/assets/gone.png',
    '/api/nowhere',
    '/stand-in/messages',
  ])
    expect(outcome(await site.get(path).accept('html'))).toBe('404 not_found');
  await site.get('/icon.png').accept('png').expect(404);
});
