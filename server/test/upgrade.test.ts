import {
  copyFileSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { expect, test } from 'vitest';

import { version } from '../../package.json';
import { digest } from '../services/secrets';
import type { Api } from './support/api';
import { pending } from './support/bookings';
import { busyVenue } from './support/busy-venue';
import { clientFor } from './support/client';
import { riyadh, TODAY } from './support/fixtures';
import { DIALECTS, install } from './support/installation';

/** A folder for each release: its database, and what the API answered from it. */
const FIXTURES = fileURLToPath(new URL('fixtures', import.meta.url));

async function answerTo(api: Api, { token, path }) {
  const { body } = await clientFor(api.url, token).get(path).expect(200);
  return Buffer.isBuffer(body) ? { digest: digest(body) } : body;
}

async function saveRelease(folder: string) {
  const here = await install();
  const api = await here.api();
  const venue = await busyVenue(api);
  const { id, owner, customer, photo } = venue;
  await owner
    .patch('/business/venue', {
      specialHours: [
        { calendar: 'hijri', from: '09-01', to: '09-30', hours: [] },
      ],
    })
    .expect(200);
  const offer = await pending(customer, venue, '19:00');
  await owner
    .post(`/staff/bookings/${offer.id}/propose`, { start: riyadh('19:30') })
    .expect(200);

  const reads = [
    ...[
      '/me',
      '/me/family',
      '/me/queue',
      '/me/invitations',
      '/bookings',
      '/notifications',
      '/venues?q=palm',
      `/photos/${photo.id}/detail`,
      `/venues/${id}/slots?serviceId=${venue.serviceId}&date=${TODAY}`,
    ].map((path) => ({ token: customer.token, path })),
    ...['/business/venue', '/business/team', `/staff/agenda?date=${TODAY}`].map(
      (path) => ({ token: owner.token, path }),
    ),
  ];
  for (const read of reads) read.answer = await answerTo(api, read);

  mkdirSync(folder, { recursive: true });
  expect(
    await here.run('backup', join(folder, 'database.sqlite')),
  ).toMatchObject({ code: 0 });
  const acceptance = { token: customer.token, bookingId: offer.id };
  writeFileSync(
    join(folder, 'answers.json'),
    JSON.stringify({ now: api.now(), reads, acceptance }),
  );
}

async function expectToOpenWhole(folder: string, dialect) {
  const { now, reads, acceptance } = JSON.parse(
    readFileSync(join(folder, 'answers.json'), 'utf8'),
  );
  const here = await install(dialect);
  copyFileSync(join(folder, 'database.sqlite'), here.file);
  if (dialect === 'postgres')
    expect(await here.run('copy-to-postgres')).toMatchObject({ code: 0 });

  const api = await here.api();
  api.setClock(now);
  // A later version may add fields.
  for (const read of reads)
    expect(await answerTo(api, read), read.path).toMatchObject(read.answer);
  await clientFor(api.url, acceptance.token)
    .post(`/bookings/${acceptance.bookingId}/accept-proposal`)
    .expect(200);
}

test.for(
  readdirSync(FIXTURES).flatMap((release) =>
    DIALECTS.map((dialect) => [release, dialect]),
  ),
)('the database of release %s opens whole, on %s', ([release, dialect]) =>
  expectToOpenWhole(join(FIXTURES, release), dialect),
);

// At a release, keep it: SAVE_FIXTURE=1 npm run test:server -- upgrade && npm run format
test('a database saved by this version opens whole', async () => {
  const folder = join(
    process.env.SAVE_FIXTURE ? FIXTURES : (await install()).folder,
    version,
  );
  await saveRelease(folder);
  await expectToOpenWhole(folder, 'sqlite');
});
