import { once } from 'node:events';

import { toJsonSchema } from '@valibot/to-json-schema';
import { ERRORS } from '@venue-booking/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { WebSocket } from 'ws';

import { ROUTES } from '../routes';
import type { Route } from '../routes/route';
import { type Api, hasPostgres, startApi } from './support/api';
import { pending } from './support/bookings';
import { type BusyVenue, busyVenue, idsIn } from './support/busy-venue';
import { contentsOf } from './support/contents';
import { riyadh, serviceInput, TODAY, venueInput } from './support/fixtures';
import { joinHub } from './support/hub';
import { picture } from './support/pictures';
import { awkwardText, damaged, spoiled } from './support/spoil';

/** A longer search: `SEED=2 RUNS=1000 npm run test:server -- generated-input`. */
const seed = Number(process.env.SEED ?? 1);
const RUNS = Number(process.env.RUNS ?? 60);

const nameOf = ({ method, path }: Route) => `${method} ${path}`;

/** A right value for every field of every route, by its name. */
function rightValues(venue: BusyVenue): object {
  return {
    ...venueInput(),
    ...serviceInput(),
    ...{
      phone: '0501234567',
      code: '123456',
      locale: 'ar',
      displayName: 'نورة',
      notificationsOn: true,
    },
    ...{
      venueId: venue.id,
      serviceId: venue.serviceId,
      bookingId: venue.visit.id,
      ids: [venue.id],
    },
    ...{
      start: riyadh('12:00'),
      end: riyadh('13:00'),
      date: TODAY,
      from: TODAY,
      count: 7,
      limit: 5,
      q: 'palm',
    },
    ...{
      relation: 'son',
      birthYear: 2015,
      stars: 4,
      reason: 'fully_booked',
      bbox: '46,24,47,25',
    },
    payload: `bk:${venue.ticket.id}:${venue.ticket.ticketCode}`,
    specialHours: [
      {
        calendar: 'hijri',
        from: '09-01',
        to: '09-30',
        hours: [{ day: 0, open: '21:00', close: '03:00' }],
      },
      { calendar: 'gregorian', from: TODAY, to: TODAY, hours: [] },
    ],
  };
}

/** The id of what a route's path names, by the word before it. */
function rightId({ path }: Route, venue: BusyVenue): string {
  const { request, block, photo, member, invitation, colleague } = venue;
  const named = {
    bookings: request,
    blocks: block,
    photos: photo,
    family: member,
    invitations: invitation,
    members: colleague,
    services: venue.services[0],
  };
  return (named[/(\w+)\/:/.exec(path)?.[1]] ?? venue).id;
}

/** An input with every field that the schema has; an optional one that has no right value stays undefined. */
function rightInput(schema: Route['body'], values: object): object {
  if (!schema) return {};
  const { properties } = toJsonSchema(schema, {
    typeMode: 'input',
    errorMode: 'ignore',
  });
  return Object.fromEntries(
    Object.keys(properties).map((field) => [field, values[field]]),
  );
}

function queryText(query: unknown): string {
  const given = Object.entries(query ?? {}).filter(
    ([, value]) => value !== undefined,
  );
  return `${new URLSearchParams(given.flatMap(([name, value]) => [value].flat().map((one) => [name, typeof one === 'string' ? one : `${JSON.stringify(one)}`])))}`;
}

/** Requests that are right but for one or two parts, so that they get past the first check. */
async function requestsTo(route: Route, venue: BusyVenue, api: Api) {
  const values = {
    ...rightValues(venue),
    ...(route.path.startsWith('/me/family') && { name: 'سارة' }),
  };
  const mostly = (right, wrong) =>
    fc.oneof({ arbitrary: right, weight: 5 }, { arbitrary: wrong, weight: 1 });
  const isPersonal =
    route.access === 'user' && route.path !== '/business/venue';
  const caller = isPersonal
    ? venue.customer
    : route.access === 'user'
      ? await api.user()
      : venue.owner;
  const photos = await Promise.all(
    (['jpeg', 'png', 'webp'] as const).map((type) =>
      picture().toFormat(type).toBuffer(),
    ),
  );
  const json = spoiled(rightInput(route.body, values)).map((body) =>
    JSON.stringify(body),
  );

  return fc.record({
    id: mostly(
      fc.constant(rightId(route, venue)),
      fc.oneof(
        awkwardText.map((text) => `x${new URLSearchParams({ text })}`),
        fc.constantFrom('%', '%ff', '%00', ...idsIn(venue)),
      ),
    ),
    query: mostly(
      spoiled(rightInput(route.query, values)).map(queryText),
      fc.constantFrom(
        '%',
        'limit[]=1',
        'limit=1&limit=2',
        '=&&=',
        'q=%ED%A0%80',
      ),
    ),
    body: mostly(
      route.upload
        ? fc
            .constantFrom(...photos)
            .chain(damaged)
            .map((file) => formWith(route.upload.field, file))
        : json,
      json.chain((text) => damaged(Buffer.from(text ?? ''))),
    ),
    headers: mostly(
      fc.constant({}),
      fc.dictionary(
        fc.constantFrom(
          'content-type',
          'content-encoding',
          'idempotency-key',
          'authorization',
          'x-forwarded-for',
          'accept',
          'range',
        ),
        fc.oneof(
          fc.string(),
          fc.constantFrom(
            'gzip',
            'multipart/form-data',
            'multipart/form-data; boundary=x',
            'application/json; charset=utf-7',
            'Bearer',
            'bytes=9-1',
          ),
        ),
        { maxKeys: 2 },
      ),
    ).map((headers) => ({
      authorization: `Bearer ${caller.token}`,
      ...headers,
    })),
  });
}

function formWith(field: string, file: Buffer): FormData {
  const form = new FormData();
  form.set(field, new Blob([file]));
  return form;
}

async function tryRoute(
  api: Api,
  route: Route,
  runs: number,
  contents = async () => ({}),
) {
  const venue = await busyVenue(api);
  const requests = await requestsTo(route, venue, api);
  let before = await contents();

  await fc.assert(
    fc.asyncProperty(requests, async ({ id, query, body, headers }) => {
      const { method, path } = route;
      const response = await fetch(
        `${api.url}/api${path.replace(/:\w+/, id)}?${query}`,
        { method, headers, body: method === 'GET' ? undefined : body },
      );
      const text = await response.text();
      expect(response.status, text).toBeLessThan(500);

      const after = await contents();
      // Node itself refuses an address of over 16 KB, with no body.
      if (!response.ok && response.status !== 431) {
        const { code, fields } = JSON.parse(text);
        expect(ERRORS[code][0]).toBe(response.status);
        if (code === 'invalid_input')
          expect(Object.keys(fields)).not.toEqual([]);
        expect(after).toEqual(before);
      }
      before = after;
    }),
    { seed, numRuns: runs, endOnFailure: true },
  );

  // Whatever was accepted must leave everything readable.
  for (const [who, path] of [
    [api.guest, '/venues'],
    [api.guest, `/venues/${venue.id}/next-slots`],
    [venue.owner, '/staff/bookings'],
    [venue.customer, '/bookings'],
  ])
    expect((await who.get(path)).status, path).toBeLessThan(500);
}

const settings = { RATE_LIMIT_PER_MINUTE: '1000000' };

test.for(ROUTES.map((route) => [nameOf(route), route] as const))(
  'bad input to %s gets a refusal with a code, and changes nothing',
  async ([, route]) => {
    const api = await startApi('sqlite', { settings });
    const hasInput = route.body ?? route.query ?? route.upload;
    await tryRoute(api, route, hasInput ? RUNS : RUNS / 4, () =>
      contentsOf(api.db),
    );
  },
);

test.runIf(hasPostgres)(
  'nothing that passes the checks is too much for PostgreSQL',
  { timeout: 600_000 },
  async () => {
    const api = await startApi('postgres', { settings });
    for (const route of ROUTES.filter(({ body, query }) => body ?? query))
      await tryRoute(api, route, RUNS);
  },
);

test("no frame on the hub disturbs the server or another's connection", async () => {
  const api = await startApi('sqlite', { settings });
  const [venue, customer] = [await api.venue(), await api.user()];
  const bystander = await joinHub(api.url, customer.token);

  const handshake = { protocol: 'json', version: 1 };
  const record = (message) => `${JSON.stringify(message)}\u001e`;
  const message = fc
    .nat(9)
    .chain((type) =>
      spoiled({ type, invocationId: '1', target: 'join', arguments: [1] }),
    );
  const frame = fc.oneof(
    message.map(record),
    spoiled(handshake).map(record),
    message.chain((message) => damaged(Buffer.from(record(message)))),
    awkwardText,
  );

  await fc.assert(
    fc.asyncProperty(
      fc.boolean(),
      fc.array(fc.tuple(frame, fc.boolean()), { minLength: 1 }),
      async (greets, frames) => {
        const socket = new WebSocket(
          `${api.url}/api/hub?access_token=${venue.owner.token}`,
        );
        await once(socket, 'open');
        socket.on('error', () => {});
        const closed = new Promise((resolve) => socket.on('close', resolve));
        if (greets) socket.send(record(handshake));
        for (const [data, binary] of frames) socket.send(data, { binary });
        socket.close();
        await closed;
      },
    ),
    { seed, numRuns: RUNS * 5, endOnFailure: true },
  );

  const { id: bookingId } = await pending(customer, venue, '10:00');
  await expect
    .poll(() => bystander.changes, { timeout: 30_000 })
    .toEqual([{ bookingId, status: 'pending' }]);
  expect(api.logLines.filter((line) => line.includes('"err"'))).toEqual([]);
});
