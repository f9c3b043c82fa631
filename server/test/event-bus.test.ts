import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { expect, onTestFinished, test } from 'vitest';

import type { LiveEvent } from '../live/event-bus';
import { hasPostgres, startApi } from './support/api';
import { findPostgres, startPostgres } from './support/postgres';

test.runIf(hasPostgres)(
  'events cross between servers, to any number of people, also after an outage',
  { timeout: 180_000 },
  async () => {
    const postgres = await startPostgres(findPostgres(), ['fsync=off']);
    onTestFinished(postgres.stop);
    const settings = { DATABASE_URL: postgres.url };
    const [sender, receiver] = [
      await startApi('postgres', { settings }),
      await startApi('postgres', { settings }),
    ];
    const buses = [sender.runtime.events, receiver.runtime.events];
    const reached: string[] = [];
    buses[1].on('event', ({ to }) => reached.push(...to));
    const eventFor = (to: string[]): LiveEvent => ({
      name: 'queueChanged',
      to,
      payload: { venueId: 'lab' },
    });

    const reconnected = buses.map((bus) => once(bus, 'gap'));
    await postgres.restart(async () => {
      // Long enough for an attempt to reconnect to have failed.
      await sleep(1500);
      buses[0].publish([eventFor(['lost'])]);
    });
    await Promise.all(reconnected);

    const crowd = Array.from({ length: 1000 }, () => crypto.randomUUID());
    buses[0].publish([eventFor(crowd)]);
    await expect.poll(() => reached).toEqual(crowd);
  },
);
