import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';

async function freePort(): Promise<string> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  server.close();
  return String(port);
}

const [PORT, RCT_METRO_PORT] = await Promise.all([freePort(), freePort()]);
const DATA_DIR = mkdtempSync(join(tmpdir(), 'venue-booking-phone-'));
const api = `http://127.0.0.1:${PORT}`;
const metro = `http://localhost:${RCT_METRO_PORT}`;

const phone = spawn(process.execPath, ['--import', 'tsx', 'scripts/phone.ts'], {
  stdio: ['ignore', 'ignore', 'inherit'],
  env: {
    ...process.env,
    CI: '1',
    EXPO_OFFLINE: '1',
    HOST: '127.0.0.1',
    PORT,
    RCT_METRO_PORT,
    DATA_DIR,
    EXPO_PUBLIC_API_URL: undefined,
  },
});
const stopped = once(phone, 'close');

after(async () => {
  phone.kill();
  await stopped;
  rmSync(DATA_DIR, { recursive: true, force: true });
});

async function onceServed(url: string, init?: RequestInit): Promise<Response> {
  for (;;) {
    assert.equal(phone.exitCode, null, 'npm run phone stopped');
    const response = await fetch(url, init).catch(() => null);
    if (response) return response;
    await pause(500);
  }
}

for (const platform of ['ios', 'android']) {
  test(`npm run phone serves ${platform} a bundle that knows the API's address`, async () => {
    const manifest = await onceServed(metro, {
      headers: { 'expo-platform': platform, accept: 'application/expo+json' },
    });
    const { launchAsset } = (await manifest.json()) as {
      launchAsset: { url: string };
    };
    const { pathname, search } = new URL(launchAsset.url);
    const bundle = await fetch(metro + pathname + search);

    assert.equal(bundle.status, 200);
    assert.ok(
      (await bundle.text()).includes(api),
      `${api} is not in the bundle`,
    );
    assert.equal((await onceServed(`${api}/api/health`)).status, 200);
  });
}
