import { BOOKING_STATUSES, DAY, HOUR, MINUTE } from '@venue-booking/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { type Api, describeApi } from './support/api';
import {
  BookingModel,
  midnightBefore,
  type ModelService,
  OPENS,
} from './support/booking-model';
import { allPages, outcome } from './support/client';
import { everyDay, serviceInput } from './support/fixtures';

const SEED = 1448;
const STEPS = 3000;

const ACTIONS = [
  'staff accept',
  'staff accept',
  'staff decline',
  'staff propose',
  'staff propose',
  'staff cancel',
  'staff complete',
  'staff no-show',
  'customer accept-proposal',
  'customer accept-proposal',
  'customer decline-proposal',
  'customer cancel',
];

const iso = (time: number) => new Date(time).toISOString();

function seededChoices(seed: number) {
  const numbers = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: STEPS * 10 });
  const below = (limit: number) => numbers.pop() % limit;
  return { below, oneOf: <Item>(items: Item[]) => items[below(items.length)] };
}

/** Few places and few people, so that they meet every limit often. */
async function setUp(api: Api) {
  const venues = new Map();
  const services: ModelService[] = [];
  for (const maxConcurrent of [null, 1, 2, null]) {
    const venue = await api.venue({
      maxConcurrent,
      hours: everyDay('09:00', '13:00'),
      services: [
        serviceInput(),
        serviceInput({ durationMin: 45, capacityPerSlot: 2 }),
      ],
    });
    venues.set(venue.id, [venue.owner, await api.colleague(venue.id)]);
    for (const {
      id,
      durationMin: minutes,
      capacityPerSlot: capacity,
    } of venue.services)
      services.push({
        id,
        venueId: venue.id,
        minutes,
        capacity,
        venueCap: maxConcurrent ?? Infinity,
      });
  }

  const customers = [];
  for (const user of await api.users(3)) {
    const { body } = await user.post('/me/family', {
      name: 'Sara',
      relation: 'daughter',
    });
    customers.push({ ...user, people: [null, body.id] });
  }
  return {
    staffAt: (venueId: string) => venues.get(venueId),
    services,
    customers,
  };
}

describeApi('random actions and clock jumps', (start) => {
  test(
    `${STEPS} of them get exactly the answers of a model of the rules`,
    { timeout: 300_000 },
    async () => {
      const api = await start({
        settings: { RATE_LIMIT_PER_MINUTE: '100000' },
      });
      const { staffAt, services, customers } = await setUp(api);
      const model = new BookingModel(api.now(), (venueId) =>
        staffAt(venueId).map(({ id }) => id),
      );
      const { below, oneOf } = seededChoices(SEED);
      const someDay = () => midnightBefore(model.now) + below(3) * DAY;
      const someTime = () => someDay() + OPENS + (below(18) - 1) * 15 * MINUTE;
      const seen = new Set<string>();

      function agree(response, predicted: string) {
        expect(
          outcome(response),
          `${response.req.path} at ${iso(model.now)}`,
        ).toBe(predicted);
        seen.add(predicted);
      }

      async function request(service: ModelService, time: number) {
        const customer = oneOf(customers);
        const personId = oneOf<string | null>(customer.people);
        const response = await customer.post('/bookings', {
          venueId: service.venueId,
          serviceId: service.id,
          start: iso(time),
          familyMemberId: personId,
        });
        agree(
          response,
          model.request({
            id: response.body.id,
            service,
            start: time,
            customerId: customer.id,
            personId,
          }),
        );
        return outcome(response);
      }

      async function browseAndRequest() {
        const [service, day] = [oneOf(services), someDay()];
        const { body } = await api.guest.get(
          `/venues/${service.venueId}/slots`,
          {
            serviceId: service.id,
            date: iso(day + 12 * HOUR).slice(0, 10),
          },
        );
        const listed = body.slots.map((slot) => [
          Date.parse(slot.start),
          slot.available,
        ]);
        const quarters = Array.from(
          { length: 96 },
          (_, quarter) => day + quarter * 15 * MINUTE,
        );
        expect(listed).toEqual(
          quarters
            .filter((time) => model.isSlot(service, time))
            .map((time) => [time, model.hasRoom(service, time)]),
        );
        if (listed.length === 0) return;
        const [time, available] = oneOf<[number, boolean]>(listed);
        const answer = await request(service, time);
        if (available) expect(answer).toMatch(/201|pending_/);
      }

      async function act() {
        const live = model.bookings.filter(({ status }) =>
          ['pending', 'proposed', 'confirmed'].includes(status),
        );
        const booking = oneOf(below(5) === 0 ? model.bookings : live);
        if (!booking) return;
        const [action, offer] = [oneOf(ACTIONS), someTime()];
        const [side, verb] = action.split(' ');
        const path = `/bookings/${booking.id}/${verb}`;
        const response = await (side === 'staff'
          ? oneOf<typeof api.guest>(staffAt(booking.service.venueId)).post(
              `/staff${path}`,
              { start: iso(offer), reason: 'closed_then' },
            )
          : customers.find(({ id }) => id === booking.customerId).post(path));
        agree(response, model.act(booking, action, offer));
      }

      async function block() {
        const [service, time] = [oneOf(services), someTime()];
        const span = {
          start: iso(time),
          end: iso(time + service.minutes * MINUTE),
        };
        const response = await staffAt(service.venueId)[0].post(
          '/staff/blocks',
          { ...span, serviceId: service.id },
        );
        agree(response, model.block(response.body.id, service, time));
      }

      async function jump() {
        model.wait(
          oneOf([15 * MINUTE, 30 * MINUTE, HOUR, 2 * HOUR, 5 * HOUR, DAY]),
        );
        api.setClock(model.now);
        if (below(2) === 0) await api.runJobs();
      }

      for (let step = 0; step < STEPS; step++) {
        const roll = below(100);
        if (roll < 35) await browseAndRequest();
        else if (roll < 40) await request(oneOf(services), someTime());
        else if (roll < 96) await act();
        else if (roll < 98) await block();
        else await jump();
      }

      const stored = (
        await Promise.all(
          customers.map((customer) =>
            allPages(customer, '/bookings', { limit: 100 }),
          ),
        )
      ).flat();
      expect(
        stored
          .map(({ id, status, start }) => `${id} ${status} ${start}`)
          .sort(),
      ).toEqual(
        model.bookings
          .map(({ id, status, start }) => `${id} ${status} ${iso(start)}`)
          .sort(),
      );

      await api.runJobs();
      const sent = await api.db
        .selectFrom('notifications')
        .selectAll()
        .where('kind', '!=', 'reminder')
        .execute();
      expect(
        sent
          .map(
            ({ bookingId, userId, kind }) => `${bookingId} ${userId} ${kind}`,
          )
          .sort(),
      ).toEqual(model.notices.sort());

      // The run is only worth something if it went everywhere.
      expect(
        new Set(
          stored.flatMap(({ history }) => history.map(({ status }) => status)),
        ),
      ).toEqual(new Set(BOOKING_STATUSES));
      expect([...seen].sort()).toEqual([
        '200',
        '201',
        '409 pending_at_venue',
        '409 pending_limit',
        '409 slot_taken',
        '409 too_early',
        '409 too_late',
        '409 wrong_state',
        '422 not_a_slot',
      ]);
    },
  );
});
