import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

import { expect, test } from '@playwright/test';

import manifest from '../package.json' with { type: 'json' };
import { rememberedState } from './support/device-state';

const exec = promisify(execFile);
const WEEK = 7 * 24 * 60 * 60 * 1000;

let folder;
const demos = [];
const command = () => join(folder, 'node_modules', '.bin', 'venue-booking');

test.beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'venue-booking-install-'));
});

test.afterEach(async () => {
  await Promise.all(demos.map((demo) => demo.stop()));
  rmSync(folder, { recursive: true });
});

async function installTarball() {
  await exec('npm', ['pack', '--pack-destination', folder]);
  const [tarball] = readdirSync(folder);
  // The checkout's native modules are linked in, so that nothing is fetched or compiled.
  const natives = Object.keys(manifest.dependencies).map((name) =>
    resolve('node_modules', name),
  );
  await exec(
    'npm',
    [
      'install',
      '--prefix',
      '.',
      '--offline',
      '--ignore-scripts',
      '--no-audit',
      `./${tarball}`,
      ...natives,
    ],
    { cwd: folder },
  );
}

async function startDemo() {
  const child = spawn(command(), ['demo'], {
    cwd: folder,
    env: { PATH: process.env.PATH, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  let output = '';
  child.stdout.on('data', (text) => (output += text));
  const closed = once(child, 'close');
  const demo = {
    async printed(pattern) {
      await expect.poll(() => output, { timeout: 90_000 }).toMatch(pattern);
      return pattern.exec(output)[1];
    },
    stop: () => (child.kill(), closed),
  };
  demos.push(demo);
  return { ...demo, url: await demo.printed(/running at (\S+)/) };
}

test('the packed command serves the app from an empty folder, and keeps a booking', async ({
  page,
  request,
}) => {
  test.setTimeout(600_000);
  await installTarball();
  expect((await exec(command(), ['--version'])).stdout.trim()).toBe(
    manifest.version,
  );
  expect((await exec(command(), ['--help'])).stdout).toContain(
    'copy-to-postgres',
  );

  let demo = await startDemo();
  let token = '';
  async function call(path, data?) {
    const response = await request.fetch(`${demo.url}/api${path}`, {
      method: data ? 'POST' : 'GET',
      headers: { Authorization: `Bearer ${token}` },
      data,
      failOnStatusCode: true,
    });
    return response.json();
  }

  const [lab] = (await call('/venues?q=yaqeen')).items;
  const { key, value } = rememberedState({ locale: 'en' });
  await page.addInitScript(
    ([key, value]) => localStorage.setItem(key, value),
    [key, value],
  );
  await page.goto(`${demo.url}/venues/${lab.id}`);
  await expect(
    page.getByRole('button', { name: 'Book Vitamin D test' }),
  ).toBeVisible();

  const phone = '0501234567';
  await call('/auth/otp/request', { phone });
  const code = await demo.printed(/code for \+966501234567: (\d{6})/);
  ({ token } = await call('/auth/otp/verify', { phone, code }));
  const [{ id: serviceId }] = (await call(`/venues/${lab.id}`)).services;
  const date = new Date(Date.now() + WEEK).toISOString().slice(0, 10);
  const [{ start }] = (
    await call(`/venues/${lab.id}/slots?serviceId=${serviceId}&date=${date}`)
  ).slots;
  const booking = await call('/bookings', {
    venueId: lab.id,
    serviceId,
    start,
  });
  expect(await demo.printed(/sign in as (\+\d+) in a private window/)).toBe(
    lab.phone,
  );

  expect(await demo.stop()).toEqual([0, null]);
  demo = await startDemo();
  expect(await call(`/bookings/${booking.id}`)).toEqual(booking);
});
