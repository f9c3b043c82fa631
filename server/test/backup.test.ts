import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { describe, expect, test } from 'vitest';

import { loadSampleData } from '../stand-in/sample';
import { hasPostgres, startApi } from './support/api';
import { busyVenue } from './support/busy-venue';
import { clientFor } from './support/client';
import { runCommand } from './support/command';
import { contentsOf } from './support/contents';
import { install } from './support/installation';

const refused = (message: RegExp) => ({
  code: 1,
  output: expect.stringMatching(message),
});

test('a backup taken amid writes restores whole, photos included', async () => {
  const [here, there] = [await install(), await install()];
  const api = await here.api();
  const venue = await busyVenue(api);
  const photos = (await contentsOf(api.db)).photos;

  let given = 1;
  let backedUp;
  here
    .run('backup', 'copies/today.sqlite')
    .then((result) => (backedUp = result));
  while (!backedUp)
    given = (
      await venue.owner
        .post('/staff/queue/give')
        .set('Idempotency-Key', `give-${given}`)
        .expect(201)
    ).body.number;
  const copy = join(here.folder, 'copies', 'today.sqlite');
  expect(backedUp.code).toBe(0);
  expect(statSync(copy).mode & 0o777).toBe(0o600);
  expect(await here.run('backup', copy)).toEqual(refused(/exists already/));

  expect(await there.run('restore', copy)).toMatchObject({ code: 0 });
  const restored = await there.api();
  restored.setClock(api.now());
  const contents = await contentsOf(restored.db);
  expect(contents.photos).toEqual(photos);
  // Each number was written together with its key, so a torn copy would have more of one.
  expect(contents.queueTickets).toHaveLength(contents.idempotencyKeys.length);
  expect(
    (
      await clientFor(restored.url, venue.customer.token).get(
        `/bookings/${venue.ticket.id}`,
      )
    ).body,
  ).toMatchObject({ status: 'confirmed', ticketCode: venue.ticket.ticketCode });
});

test('a restore waits for the server to stop, and keeps the database that it replaces', async () => {
  const here = await install();
  const api = await here.api();
  await api.venue();
  await here.run('backup', 'one-venue.sqlite');
  await api.venue();

  expect(await here.run('restore', 'one-venue.sqlite')).toEqual(
    refused(/in use/),
  );
  expect((await api.guest.get('/venues')).body.items).toHaveLength(2);

  await api.stop();
  const { output } = await here.run('restore', 'one-venue.sqlite');
  const venuesIn = async (file) =>
    (await contentsOf((await startApi('sqlite', { file })).db)).venues;
  expect(await venuesIn(here.file)).toHaveLength(1);
  expect(await venuesIn(/kept as (.+)/.exec(output)[1])).toHaveLength(2);
});

test('only a whole backup is restored, and it may replace a damaged database', async () => {
  const here = await install();
  expect(await here.run('backup', 'good')).toEqual(refused(/no database at/));
  const api = await here.api();
  await busyVenue(api);
  await api.stop();
  await here.run('backup', 'good');
  const good = readFileSync(join(here.folder, 'good'));
  const before = readFileSync(here.file);

  const bad = {
    empty: '',
    text: 'a note, and no database',
    half: good.subarray(0, good.length / 2),
  };
  for (const [name, content] of Object.entries(bad)) {
    writeFileSync(join(here.folder, name), content);
    expect(await here.run('restore', name), name).toEqual(
      refused(/damaged, or is not a backup/),
    );
  }
  expect(readdirSync(join(here.folder, 'data'))).toEqual([
    'venue-booking.sqlite',
  ]);
  expect(readFileSync(here.file).equals(before)).toBe(true);

  writeFileSync(here.file, bad.text);
  expect(await here.run('restore', 'good')).toMatchObject({ code: 0 });
  expect(
    (await (await here.api()).guest.get('/venues')).body.items,
  ).toHaveLength(1);
});

describe.runIf(hasPostgres)('copy-to-postgres', () => {
  test('moves every row once the server has stopped, and only into an empty database', async () => {
    const [here, there] = [await install(), await install('postgres')];
    const run = (...args: string[]) =>
      runCommand({ folder: here.folder, settings: there.settings }, ...args);
    const api = await here.api();
    const venue = await busyVenue(api);
    await loadSampleData(api.runtime);
    const contents = await contentsOf(api.db);
    expect(await run('copy-to-postgres')).toEqual(refused(/in use/));

    await api.stop();
    const { code, output } = await run('copy-to-postgres');
    expect(output).toContain(
      `photos: ${contents.photos.length} of ${contents.photos.length} rows`,
    );
    expect(code).toBe(0);
    expect(await run('copy-to-postgres')).toEqual(refused(/already has/));
    expect(await run('backup', 'stale')).toEqual(refused(/pg_dump/));

    const moved = await there.api();
    moved.setClock(api.now());
    expect(await contentsOf(moved.db)).toEqual(contents);
    const owner = clientFor(moved.url, venue.owner.token);
    await owner
      .patch('/business/venue', { name: { ar: 'زمردة', en: 'Emerald' } })
      .expect(200);
    expect(
      (await moved.guest.get('/venues', { q: 'emerald' })).body.items,
    ).toMatchObject([{ id: venue.id }]);
  });
});
