import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expo } from './expo';

// Hermes ships no compiler for Linux on Arm.
const bytecode =
  process.platform === 'linux' && process.arch === 'arm64'
    ? ['--no-bytecode']
    : [];
const output = mkdtempSync(join(tmpdir(), 'venue-booking-bundles-'));

try {
  await expo([
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--output-dir',
    output,
    ...bytecode,
  ]);
} finally {
  rmSync(output, { recursive: true, force: true });
}
