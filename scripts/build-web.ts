import { createHash } from 'node:crypto';
import {
  existsSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
} from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

import { expo } from './expo';
import { writeServiceWorker } from './service-worker';
import { splitFirstLoad } from './split-first-load';

const OUTPUT = resolve('dist/web');
const FINGERPRINT = resolve('dist/web.fingerprint');
const NOT_SOURCE =
  /^(node_modules|test|dist|ios|android|\..+|.+\.tsbuildinfo)$/;
const COMPRESSIBLE = /\.(js|css|html|json|svg|ico|ttf|wasm)$/;

function filesIn(folder: string, skipped = /^$/): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !skipped.test(name))
    .flatMap((entry) => {
      const path = join(folder, entry.name);
      return entry.isDirectory() ? filesIn(path, skipped) : [path];
    });
}

function fingerprintSources(): string {
  const hash = createHash('sha256');
  const sources = ['client', 'core'].flatMap((folder) =>
    filesIn(folder, NOT_SOURCE),
  );
  for (const path of [
    ...sources,
    'package-lock.json',
    'scripts/build-web.ts',
    'scripts/service-worker.ts',
    'scripts/split-first-load.ts',
  ]) {
    hash.update(path).update(readFileSync(path));
  }
  return hash.digest('hex');
}

async function precompress(path: string): Promise<void> {
  const content = readFileSync(path);
  await writeFile(`${path}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${path}.gz`, await promisify(gzip)(content));
}

const fingerprint = fingerprintSources();
const upToDate =
  existsSync(OUTPUT) &&
  existsSync(FINGERPRINT) &&
  readFileSync(FINGERPRINT, 'utf8') === fingerprint;

if (!upToDate) {
  console.log('Building the web app. This takes about a minute.');
  const staging = `${OUTPUT}.building`;
  // The web build always talks to the server that serves it.
  await expo(['export', '--platform', 'web', '--output-dir', staging], {
    EXPO_PUBLIC_API_URL: '',
  });
  splitFirstLoad(staging);
  await writeServiceWorker(staging);
  await Promise.all(
    filesIn(staging)
      .filter((path) => COMPRESSIBLE.test(path))
      .map(precompress),
  );

  rmSync(OUTPUT, { recursive: true, force: true });
  renameSync(staging, OUTPUT);
  await writeFile(FINGERPRINT, fingerprint);
}
