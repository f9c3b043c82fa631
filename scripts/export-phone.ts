import assert from 'node:assert/strict';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expo } from './expo';

// Hermes ships no compiler for Linux on Arm.
const bytecode =
  process.platform === 'linux' && process.arch === 'arm64'
    ? ['--no-bytecode']
    : [];
const output = mkdtempSync(join(tmpdir(), 'venue-booking-bundles-'));

const PACKAGE = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/;

/** The packages that a bundle holds in both their CommonJS and their ES build. */
function bundledTwice(sourceMap: string): string[] {
  const { sources } = JSON.parse(readFileSync(sourceMap, 'utf8')) as {
    sources: string[];
  };
  const packagesWith = (build: RegExp): string[] =>
    sources
      .filter((path) => build.test(path))
      .flatMap((path) => PACKAGE.exec(path)?.[1] ?? []);
  const imported = packagesWith(/\.mjs$/);
  return packagesWith(/\bcjs\b/).filter((name) => imported.includes(name));
}

try {
  await expo([
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--source-maps',
    '--output-dir',
    output,
    ...bytecode,
  ]);
  const maps = readdirSync(output, {
    recursive: true,
    encoding: 'utf8',
  }).filter((path) => path.endsWith('.map'));
  assert.deepEqual(
    maps.map((path) => bundledTwice(join(output, path))),
    [[], []],
  );
} finally {
  rmSync(output, { recursive: true, force: true });
}
