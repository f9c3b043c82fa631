import { ticketPayload } from '@venue-booking/core';
import { expect, test } from 'vitest';

import { describeApi } from './support/api';
import {
  confirmed,
  notices,
  pending,
  send,
  takenSlots,
} from './support/bookings';
import { outcome, tally } from './support/client';
import { riyadh, TODAY } from './support/fixtures';

describeApi('the booking flow', (start) => {
  test('a request reaches the inbox, is accepted, and its ticket is scanned', async () => {
    const api = await start();
    const [venue, customer] = [await api.venue(), await api.user()];
    const request = await pending(customer, venue, '17:00', {
      note: 'Short, please',
    });
    expect(request).toMatchObject({
      status: 'pending',
      end: riyadh('18:00'),
      expiresAt: riyadh('17:00'),
      personName: 'Noura Al Harbi',
      ticketCode: null,
      venue: { id: venue.id, name: venue.name },
      service: { priceMinor: 4000, durationMin: 60 },
    });
    expect((await customer.get('/bookings', { tab: 'upcoming' })).body).toEqual(
      {
        items: [request],
        nextCursor: null,
        counts: { upcoming: 1, past: 0 },
      },
    );
    expect(
      (await venue.owner.get('/staff/bookings', { status: 'pending,proposed' }))
        .body,
    ).toEqual({
      items: [
        {
          ...request,
          customer: { name: 'Noura Al Harbi', phone: customer.phone },
          outsideHours: false,
          alsoBooked: { count: 0, guests: {} },
        },
      ],
      nextCursor: null,
      pending: 1,
    });

    const accepted = await venue.owner.post(
      `/staff/bookings/${request.id}/accept`,
    );
    expect(accepted.body).toMatchObject({
      status: 'confirmed',
      ticketCode: null,
    });
    const { ticketCode } = (await customer.get(`/bookings/${request.id}`)).body;
    expect(ticketCode).toMatch(/^[\w-]{16}$/);
    expect(await notices(customer)).toEqual(['accepted']);
    expect(await notices(venue.owner)).toEqual(['requested']);

    const payload = ticketPayload({ bookingId: request.id, ticketCode });
    const scanned = await venue.owner.post('/staff/scan', { payload });
    expect(scanned.body.history.map(({ action }) => action)).toEqual([
      'request',
      'accept',
      'scan',
    ]);
    expect(
      (await customer.get('/bookings', { tab: 'past' })).body,
    ).toMatchObject({
      items: [{ status: 'completed', reviewed: false }],
      counts: { upcoming: 0, past: 1 },
    });
    expect(
      (await venue.owner.get('/staff/agenda', { date: TODAY })).body.bookings,
    ).toEqual([scanned.body]);
  });

  test('an accepted proposal moves the booking, and takes every slot that it overlaps', async () => {
    const api = await start();
    const [venue, customer] = [await api.venue(), await api.user()];
    const { id } = await pending(customer, venue, '17:00');
    await venue.owner
      .post(`/staff/bookings/${id}/propose`, {
        start: `${TODAY}T18:30:00+03:00`,
      })
      .expect(200);
    expect(await takenSlots(api, venue)).toEqual([]);
    expect((await customer.get('/notifications')).body).toMatchObject({
      items: [
        {
          kind: 'proposed',
          start: `${TODAY}T15:30:00.000Z`,
          venueName: venue.name,
        },
      ],
      unread: 1,
    });

    const { body } = await customer.post(`/bookings/${id}/accept-proposal`);
    expect(body).toMatchObject({
      status: 'confirmed',
      start: riyadh('18:30'),
      end: riyadh('19:30'),
    });
    expect(body.history.map((entry) => entry.start)).toEqual([
      riyadh('17:00'),
      riyadh('18:30'),
      null,
    ]);
    expect(await takenSlots(api, venue)).toEqual([
      riyadh('18:00'),
      riyadh('19:00'),
    ]);
    expect(await notices(venue.owner)).toEqual([
      'requested',
      'proposal_accepted',
    ]);
  });

  test('a proposal whose time has gone is "slot taken", and stays proposed', async () => {
    const api = await start();
    const [venue, customer] = [await api.venue(), await api.user()];
    const { id } = await pending(customer, venue, '17:00');
    await venue.owner
      .post(`/staff/bookings/${id}/propose`, { start: riyadh('18:30') })
      .expect(200);
    await pending(await api.user(), venue, '18:00');

    const refused = await customer
      .post(`/bookings/${id}/accept-proposal`)
      .expect(409);
    expect(refused.body).toEqual({ code: 'slot_taken', message: 'slot taken' });
    expect((await customer.get(`/bookings/${id}`)).body.status).toBe(
      'proposed',
    );
  });

  test('the customer accepts only the offer that was on their screen', async () => {
    const api = await start();
    const [venue, customer] = [await api.venue(), await api.user()];
    const { id } = await pending(customer, venue, '17:00');
    for (const time of ['18:30', '19:15'])
      await venue.owner
        .post(`/staff/bookings/${id}/propose`, { start: riyadh(time) })
        .expect(200);

    const accept = (time: string) =>
      customer.post(`/bookings/${id}/accept-proposal`, {
        proposedStart: riyadh(time),
      });
    expect(outcome(await accept('18:30'))).toBe('409 wrong_state');
    expect((await accept('19:15')).body.start).toBe(riyadh('19:15'));
  });

  test("staff never undo a colleague's proposal that they have not seen", async () => {
    const api = await start();
    const [venue, customer] = [await api.venue(), await api.user()];
    const colleague = await api.colleague(venue.id);
    const { id } = await pending(customer, venue, '17:00');
    const path = `/staff/bookings/${id}`;
    const propose = async (time: string, seenProposal: string | null) =>
      outcome(
        await venue.owner.post(`${path}/propose`, {
          start: riyadh(time),
          seenProposal,
        }),
      );
    const decline = async (seenProposal: string | null) =>
      outcome(await venue.owner.post(`${path}/decline`, { seenProposal }));

    expect(await decline(riyadh('18:30'))).toBe('409 wrong_state');
    await colleague
      .post(`${path}/propose`, { start: riyadh('18:30'), seenProposal: null })
      .expect(200);
    for (const stale of [null, riyadh('18:00')]) {
      expect(await propose('19:15', stale)).toBe('409 wrong_state');
      expect(await decline(stale)).toBe('409 wrong_state');
    }
    expect((await customer.get(`/bookings/${id}`)).body.proposedStart).toBe(
      riyadh('18:30'),
    );

    expect(await propose('19:15', `${TODAY}T18:30+03:00`)).toBe('200');
    expect(await decline(riyadh('19:15'))).toBe('200');
    expect(await notices(customer)).toEqual([
      'proposed',
      'proposed',
      'declined',
    ]);
  });

  test('of two staff who answer one request at once, one is refused', async () => {
    const api = await start();
    const venue = await api.venue();
    const colleague = await api.colleague(venue.id);
    const { id } = await pending(await api.user(), venue, '17:00');
    const answers = await Promise.all([
      venue.owner.post(`/staff/bookings/${id}/propose`, {
        start: riyadh('18:30'),
        seenProposal: null,
      }),
      colleague.post(`/staff/bookings/${id}/decline`, { seenProposal: null }),
    ]);
    expect(tally(answers)).toEqual({ 200: 1, '409 wrong_state': 1 });
  });

  test('a proposal must be a future minute inside the hours, with room', async () => {
    const api = await start();
    const venue = await api.venue();
    const { id } = await pending(await api.user(), venue, '17:00');
    await confirmed(await api.user(), venue, '12:00');
    api.setClock(riyadh('10:00'));

    const propose = async (start: string) =>
      outcome(
        await venue.owner.post(`/staff/bookings/${id}/propose`, { start }),
      );
    for (const time of [
      riyadh('09:30'),
      riyadh('20:01'),
      riyadh('15:00:30'),
      riyadh('12:00', '2027-04-08'),
    ])
      expect(await propose(time)).toBe('422 not_a_slot');
    expect(await propose(riyadh('11:01'))).toBe('409 slot_taken');
    expect(await propose(riyadh('17:30'))).toBe('200');
  });

  test('a request unanswered for 24 hours is expired before any job has run', async () => {
    const api = await start();
    const [venue, customer] = [await api.venue(), await api.user()];
    const time = riyadh('17:00', '2027-01-09');
    const { id, expiresAt } = await pending(customer, venue, time);
    expect(expiresAt).toBe(riyadh('08:00', '2027-01-08'));
    api.setClock(riyadh('07:59:59.999', '2027-01-08'));
    expect(await takenSlots(api, venue, { date: '2027-01-09' })).toEqual([
      time,
    ]);

    api.setClock(riyadh('08:00', '2027-01-08'));
    const unrecorded = (await customer.get(`/bookings/${id}`)).body;
    expect(unrecorded).toMatchObject({
      status: 'expired',
      expiresAt: null,
      updatedAt: expiresAt,
    });
    expect(
      outcome(await venue.owner.post(`/staff/bookings/${id}/accept`)),
    ).toBe('409 wrong_state');
    expect(
      (await venue.owner.get('/staff/bookings', { status: 'pending' })).body,
    ).toMatchObject({ items: [], pending: 0 });
    expect(
      (await venue.owner.get('/staff/bookings', { status: 'expired' })).body
        .items,
    ).toHaveLength(1);
    expect((await customer.get('/bookings')).body.counts).toEqual({
      upcoming: 0,
      past: 1,
    });
    expect(outcome(await send(customer, venue, time))).toBe('201');

    api.setClock(riyadh('09:00', '2027-01-08'));
    await Promise.all([api.runJobs(), api.runJobs()]);
    expect((await customer.get(`/bookings/${id}`)).body).toEqual(unrecorded);
    expect(await notices(customer)).toEqual(['expired']);
    expect(api.logLines.join()).not.toContain('"err"');
  });
});
