import { HOUR } from '@venue-booking/core';
import { expect, test } from 'vitest';

import { describeApi } from './support/api';
import { confirmed, pending, takenSlots } from './support/bookings';
import { allPages, outcome } from './support/client';
import { everyDay, riyadh, serviceInput, TODAY } from './support/fixtures';

const TOMORROW = '2027-01-08';
const ids = (items) => items.map(({ id }) => id);

describeApi('the inbox', (start) => {
  test('it runs from the most urgent, across pages, and other lists by start', async () => {
    const api = await start();
    const venue = await api.venue();
    const older = await pending(
      await api.user(),
      venue,
      riyadh('20:00', '2027-01-20'),
    );
    api.setClock(api.now() + HOUR);
    const newer = await pending(
      await api.user(),
      venue,
      riyadh('10:00', '2027-01-19'),
    );
    const soon = await pending(await api.user(), venue, '12:00');
    const offered = await pending(await api.user(), venue, '13:00');
    await venue.owner
      .post(`/staff/bookings/${offered.id}/propose`, { start: riyadh('11:00') })
      .expect(200);
    const done = await confirmed(await api.user(), venue, '10:00');

    const list = async (query) =>
      ids(
        await allPages(venue.owner, '/staff/bookings', { ...query, limit: 2 }),
      );
    expect(await list({ status: 'pending' })).toEqual(
      ids([soon, older, newer]),
    );
    expect(await list({ status: 'proposed,pending,proposed' })).toEqual(
      ids([offered, soon, older, newer]),
    );
    expect(await list({ status: 'pending', date: TODAY })).toEqual([soon.id]);
    expect(await list({ status: 'confirmed,proposed' })).toEqual(
      ids([done, offered]),
    );
    expect(await list({})).toEqual(ids([done, soon, offered, newer, older]));
    for (const query of [
      { limit: 1, status: 'pending' },
      { status: 'pending,proposed' },
      { status: 'proposed' },
    ])
      expect(
        (await venue.owner.get('/staff/bookings', query)).body.pending,
      ).toBe(3);
  });

  test('a request shows what else is booked then, by seating', async () => {
    const api = await start();
    const venue = await api.venue({
      category: 'restaurant',
      services: [serviceInput({ capacityPerSlot: 9 })],
    });
    const table = async (time: string, partySize: number, seating: string) =>
      pending(await api.user(), venue, time, { partySize, seating });
    const { id } = await table('13:00', 2, 'indoor');
    await table('13:00', 4, 'outdoor');
    await table('13:00', 3, 'outdoor');
    await table('14:00', 5, 'family');
    await venue.owner
      .post(`/staff/bookings/${(await table('13:00', 6, 'family')).id}/decline`)
      .expect(200);
    await venue.owner.post('/staff/blocks', {
      start: riyadh('13:30'),
      end: riyadh('14:30'),
      serviceId: venue.serviceId,
    });

    expect(
      (await venue.owner.get(`/staff/bookings/${id}`)).body.alsoBooked,
    ).toEqual({ count: 3, guests: { outdoor: 7 } });
  });

  test('the alternatives are the nearest free times, and each can be proposed', async () => {
    const api = await start();
    const venue = await api.venue();
    const { id } = await pending(await api.user(), venue, '17:00');
    await confirmed(await api.user(), venue, '16:00');
    const { starts } = (
      await venue.owner.get(`/staff/bookings/${id}/alternatives`)
    ).body;
    expect(starts).toEqual(
      ['13:00', '14:00', '15:00', '18:00', '19:00', '20:00'].map((time) =>
        riyadh(time),
      ),
    );
    for (const start of starts)
      await venue.owner
        .post(`/staff/bookings/${id}/propose`, { start })
        .expect(200);
  });

  test('a booking outlives changes of hours and price, and is flagged when outside the hours', async () => {
    const api = await start();
    const venue = await api.venue();
    const booking = await confirmed(await api.user(), venue, '19:00');
    await venue.owner
      .patch('/business/venue', { hours: everyDay('09:00', '18:00') })
      .expect(200);
    await venue.owner
      .patch(`/business/services/${venue.serviceId}`, {
        priceMinor: 1,
        durationMin: 5,
      })
      .expect(200);
    expect(
      (await venue.owner.get(`/staff/bookings/${booking.id}`)).body,
    ).toMatchObject({
      status: 'confirmed',
      service: booking.service,
      outsideHours: true,
    });
  });

  test("a customer's lists page in both directions", async () => {
    const api = await start();
    const [venue, customer] = [await api.venue(), await api.user()];
    const made = [];
    for (const time of ['09:00', '10:00', '11:00', '12:00', '13:00'])
      made.push((await confirmed(customer, venue, time)).id);
    api.setClock(riyadh('12:00'));
    const list = async (tab) =>
      ids(await allPages(customer, '/bookings', { tab, limit: 2 }));
    expect(await list('upcoming')).toEqual(made.slice(2));
    expect(await list('past')).toEqual([made[1], made[0]]);
    for (const tab of ['upcoming', 'past'])
      expect(
        (await customer.get('/bookings', { tab, limit: 1 })).body.counts,
      ).toEqual({ upcoming: 3, past: 2 });
  });
});

describeApi('the agenda', (start) => {
  test("a date runs to its last shift's close, and each booking counts on the date it starts", async () => {
    const api = await start();
    const venue = await api.venue({ hours: everyDay('20:00', '02:00') });
    const evening = await confirmed(await api.user(), venue, '21:00');
    const night = await pending(
      await api.user(),
      venue,
      riyadh('01:00', TOMORROW),
    );
    await confirmed(await api.user(), venue, riyadh('20:00', TOMORROW));
    await venue.owner.post(
      `/staff/bookings/${(await pending(await api.user(), venue, '22:00')).id}/decline`,
    );

    expect(
      ids(
        (await venue.owner.get('/staff/agenda', { date: TODAY })).body.bookings,
      ),
    ).toEqual(ids([evening, night]));
    expect(
      (await venue.owner.get('/staff/days', { count: 2 })).body.items,
    ).toEqual([
      { date: TODAY, bookings: 1 },
      { date: TOMORROW, bookings: 2 },
    ]);
  });

  test("a block takes one service's place, or closes the venue, until it is removed", async () => {
    const api = await start();
    const venue = await api.venue({
      services: [serviceInput(), serviceInput()],
    });
    const block = (start: string, end: string, more = {}) =>
      venue.owner.post('/staff/blocks', {
        start: riyadh(start),
        end: riyadh(end),
        ...more,
      });
    const { body: walkIn } = await block('10:30', '11:30', {
      serviceId: venue.serviceId,
      label: 'walk_in',
    });
    const { body: closed } = await block('14:00', '15:00');
    expect(await takenSlots(api, venue)).toEqual(
      ['10:00', '11:00', '14:00'].map((time) => riyadh(time)),
    );
    expect(
      await takenSlots(api, venue, { serviceId: venue.services[1].id }),
    ).toEqual([riyadh('14:00')]);
    expect(
      (await venue.owner.get('/staff/agenda', { date: TODAY })).body.blocks,
    ).toEqual([walkIn, closed]);
    expect(
      outcome(await block('11:00', '12:00', { serviceId: venue.serviceId })),
    ).toBe('409 slot_taken');
    expect(outcome(await block('06:00', '07:00'))).toBe('422 not_a_slot');

    await (
      await api.venue()
    ).owner
      .delete(`/staff/blocks/${walkIn.id}`)
      .expect(404);
    await venue.owner.delete(`/staff/blocks/${walkIn.id}`).expect(204);
    expect(await takenSlots(api, venue)).toEqual([riyadh('14:00')]);
  });

  test('accepting checks the room again', async () => {
    const api = await start();
    const venue = await api.venue();
    const { id } = await pending(await api.user(), venue, '14:00');
    await venue.owner
      .post('/staff/blocks', { start: riyadh('14:00'), end: riyadh('15:00') })
      .expect(201);
    expect(
      outcome(await venue.owner.post(`/staff/bookings/${id}/accept`)),
    ).toBe('409 slot_taken');
  });
});
