import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';

import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';

import { hasPostgres, startApi } from './support/api';
import { send } from './support/bookings';
import { clientFor, outcome } from './support/client';
import { contentsOf } from './support/contents';
import { joinHub } from './support/hub';
import { DIALECTS, install } from './support/installation';
import { findPostgres, startPostgres } from './support/postgres';

const PATIENCE = { timeout: 30_000 };

describe.for(DIALECTS)('the command, on %s', (dialect) => {
  test('servers that start together on an empty database all come up', async () => {
    const here = await install(dialect);
    for (const server of await Promise.all([1, 2, 3].map(() => here.serve())))
      await clientFor(server.url).get('/venues').expect(200);
  });

  test('a suspension reaches a running server, and only the operator can lift it', async () => {
    const here = await install(dialect);
    const api = await here.api();
    const venue = await api.venue();
    const listed = async () =>
      (await api.guest.get('/venues')).body.items.length;
    expect(await listed()).toBe(1);

    await here.run('venues', 'suspend', venue.id);
    expect(
      (
        await venue.owner.patch('/business/venue', {
          paused: false,
          suspended: false,
          active: true,
        })
      ).body,
    ).toMatchObject({ suspended: true, active: false });
    expect(await listed()).toBe(0);
    expect(outcome(await send(await api.user(), venue, '10:00'))).toBe(
      '404 not_found',
    );
    expect(await here.run('venues', 'list')).toEqual({
      code: 0,
      output: `${venue.id}\tsuspended\tbarber\t-\tPalm Salon\tصالون النخيل\n`,
    });

    await here.run('venues', 'restore', venue.id);
    expect(await listed()).toBe(1);
    expect(await here.run('venues', 'suspend', 'palm')).toEqual({
      code: 1,
      output: expect.stringMatching(/^No venue has the id palm/),
    });
  });

  test('a database from a newer version is refused untouched', async () => {
    const here = await install(dialect);
    const api = await here.api();
    await api.venue();
    await sql`insert into kysely_migration values ('999-later', '2099-01-01')`.execute(
      api.db,
    );
    if (dialect === 'sqlite') await api.stop();
    const state = async () =>
      dialect === 'sqlite'
        ? readFileSync(here.file, 'base64')
        : contentsOf(api.db);
    const before = await state();

    await expect(here.serve()).rejects.toThrow(
      /stopped: This database was last used by a newer version/,
    );
    expect(await state()).toEqual(before);
  });
});

test('serve names what is wrong with its settings, from .env too', async () => {
  const here = await install();
  expect(await here.run('serve')).toEqual({
    code: 1,
    output: expect.stringMatching(/^SMS_WEBHOOK_URL is not set/),
  });
  const { port } = new URL((await here.serve()).url);
  await expect(here.serve({ PORT: port })).rejects.toThrow(
    `stopped: PORT ${port} is already in use`,
  );

  writeFileSync(join(here.folder, '.env'), 'SMS_DAILY_LIMIT=lots\r\n');
  await expect(here.serve()).rejects.toThrow(
    'stopped: SMS_DAILY_LIMIT must be a whole number',
  );
});

test('on SIGTERM it finishes what is under way and closes the hub, having logged nothing personal', async () => {
  const gateway = createServer().listen(0, '127.0.0.1');
  await once(gateway, 'listening');
  onTestFinished(() => void gateway.close());
  const here = await install();
  const api = await here.api();
  api.setClock(Date.now());
  const { token } = await api.user();
  const server = await here.serve({
    SMS_WEBHOOK_URL: `http://127.0.0.1:${gateway.address().port}`,
  });
  const guest = clientFor(server.url);
  const { closed } = await joinHub(server.url, token);
  const { headers } = await guest
    .get('/venues', { lat: 24.71234, lng: 46.68765 })
    .expect(200);

  const asked = guest
    .post('/auth/otp/request', { phone: '0501234567' })
    .then(outcome);
  const [, text] = await once(gateway, 'request');
  const stopped = server.stop();
  await expect
    .poll(() => guest.get('/health').then(outcome, () => 'refused'), PATIENCE)
    .toBe('refused');
  text.end();

  expect(await asked).toBe('200');
  await closed;
  const { code, output } = await stopped;
  expect(code).toBe(0);
  expect(
    output
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toContainEqual(
    expect.objectContaining({
      requestId: headers['x-request-id'],
      status: 200,
    }),
  );
  expect(
    [token, '501234567', '24.71234'].filter((secret) =>
      output.includes(secret),
    ),
  ).toEqual([]);
});

test.runIf(hasPostgres)(
  'while PostgreSQL is down the answer is 503, and it recovers by itself',
  async () => {
    const postgres = await startPostgres(findPostgres());
    onTestFinished(postgres.stop);
    const api = await startApi('postgres', {
      settings: { DATABASE_URL: postgres.url },
    });
    const [venue, customer] = [await api.venue(), await api.user()];

    await postgres.restart(async () => {
      for (const call of [
        api.guest.get('/health'),
        api.guest.get(`/venues/${venue.id}`),
        send(customer, venue, '10:00'),
      ])
        expect(outcome(await call)).toBe('503 unavailable');
    });

    await expect
      .poll(() => api.guest.get('/health').then(outcome), PATIENCE)
      .toBe('200');
    await send(customer, venue, '10:00').expect(201);
  },
);
