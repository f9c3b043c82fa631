import { fork } from 'node:child_process';
import { once } from 'node:events';

import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';

import { type Api, hasPostgres, startApi } from './support/api';
import { confirmed, notices, pending, send } from './support/bookings';
import { clientFor, tally } from './support/client';
import { riyadh, serviceInput } from './support/fixtures';
import { joinHub } from './support/hub';

async function startProcess(api: Api) {
  const child = fork(
    new URL('support/api-process.ts', import.meta.url),
    [api.databaseUrl, `${api.now()}`],
    {
      execArgv: ['--import', 'tsx'],
    },
  );
  onTestFinished(() => void child.kill());
  const [url] = await once(child, 'message');
  return {
    url,
    async runJobsAt(time: string) {
      child.send(Date.parse(time));
      await once(child, 'message');
    },
  };
}

/** The test's own server only sets things up; `via` sends every other call to each of the two processes. */
async function startPair() {
  const api = await startApi('postgres');
  const pair = await Promise.all([startProcess(api), startProcess(api)]);
  const via = (index: number, { token }: { token?: string } = {}) =>
    clientFor(pair[index % 2].url, token);
  return { api, pair, via };
}

describe.runIf(hasPostgres)(
  'two API processes on PostgreSQL',
  { timeout: 120_000 },
  () => {
    test('200 requests at once for one place make one booking', async () => {
      const { api, via } = await startPair();
      const [venue, customers] = [await api.venue(), await api.users(200)];
      for (const time of ['10:00', '11:00', '12:00']) {
        const answers = await Promise.all(
          customers.map((customer, index) =>
            send(via(index, customer), venue, time),
          ),
        );
        expect(tally(answers)).toEqual({ 201: 1, '409 slot_taken': 199 });
        await venue.owner
          .post(
            `/staff/bookings/${answers.find(({ ok }) => ok).body.id}/accept`,
          )
          .expect(200);
      }
    });

    test('40 requests at once by one customer leave five pending', async () => {
      const { api, via } = await startPair();
      const ample = { services: [serviceInput({ capacityPerSlot: 3 })] };
      const venues = await Promise.all(
        Array.from({ length: 40 }, () => api.venue(ample)),
      );
      for (const customer of await api.users(3)) {
        const answers = await Promise.all(
          venues.map((venue, index) =>
            send(via(index, customer), venue, '10:00'),
          ),
        );
        expect(tally(answers)).toEqual({ 201: 5, '409 pending_limit': 35 });
      }
    });

    test('a repeated key, a reminder and an expiry each take effect once', async () => {
      const { api, pair, via } = await startPair();
      const venue = await api.venue({
        services: [serviceInput({ capacityPerSlot: 20 })],
      });
      const [waiting, booked] = [await api.users(10), await api.users(10)];
      for (const customer of booked) await confirmed(customer, venue, '14:00');
      for (const customer of waiting) {
        const repeats = [0, 1].map((index) =>
          send(via(index, customer), venue, '11:00').set(
            'Idempotency-Key',
            'one',
          ),
        );
        expect(tally(await Promise.all(repeats))).toEqual({ 201: 2 });
      }

      await Promise.all(
        pair.map(({ runJobsAt }) => runJobsAt(riyadh('11:00'))),
      );
      for (const customer of waiting)
        expect(await notices(customer)).toEqual(['expired']);
      for (const customer of booked)
        expect(await notices(customer)).toEqual(['accepted', 'reminder']);
    });

    test("a change through one reaches the other's hub clients and search, and a lost LISTEN recovers", async () => {
      const { api, pair, via } = await startPair();
      const [venue, customer] = [await api.venue(), await api.user()];
      const before = await joinHub(pair[1].url, customer.token);
      const { id: bookingId } = await pending(via(0, customer), venue, '17:00');
      await expect
        .poll(() => before.changes)
        .toEqual([{ bookingId, status: 'pending' }]);

      const search = async (q: string) =>
        (await via(1).get('/venues', { q })).body.items.length;
      expect(await search('palm')).toBe(1);
      await sql`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and application_name = 'venue-booking events'`.execute(
        api.db,
      );
      await via(0, venue.owner)
        .patch('/business/venue', { name: { ar: 'واحة', en: 'Oasis' } })
        .expect(200);
      expect([await search('palm'), await search('oasis')]).toEqual([0, 1]);

      // Its clients are asked to reconnect, and so to fetch what they missed.
      await before.closed;
      const after = await joinHub(pair[1].url, customer.token);
      await expect
        .poll(async () => {
          await via(0, venue.owner).post(
            `/staff/bookings/${bookingId}/propose`,
            { start: riyadh('18:00') },
          );
          return after.changes;
        })
        .toContainEqual({ bookingId, status: 'proposed' });
    });
  },
);
