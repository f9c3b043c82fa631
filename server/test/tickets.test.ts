import { ticketPayload } from '@venue-booking/core';
import { expect, test } from 'vitest';

import { describeApi } from './support/api';
import { confirmed, takenSlots } from './support/bookings';
import { outcome } from './support/client';
import { everyDay, riyadh, serviceInput } from './support/fixtures';

function scan(staff, { id, ticketCode }) {
  return staff.post('/staff/scan', {
    payload: ticketPayload({ bookingId: id, ticketCode }),
  });
}

describeApi('scanning a ticket', (start) => {
  test('a foreign, malformed, wrong-code or cancelled ticket is not valid, and nothing changes', async () => {
    const api = await start();
    const [venue, other, customer] = [
      await api.venue(),
      await api.venue(),
      await api.user(),
    ];
    const booking = await confirmed(customer, venue, '17:00');
    const cancelled = await confirmed(customer, venue, '18:00');
    await customer.post(`/bookings/${cancelled.id}/cancel`).expect(200);

    for (const attempt of [
      scan(other.owner, booking),
      scan(venue.owner, { ...booking, ticketCode: cancelled.ticketCode }),
      scan(venue.owner, cancelled),
      venue.owner.post('/staff/scan', {
        payload: 'https://example.com/\u0000',
      }),
    ])
      expect((await attempt.expect(422)).body).toEqual({
        code: 'ticket_not_valid',
        message: 'Ticket not valid here',
      });
    expect((await customer.get(`/bookings/${booking.id}`)).body).toEqual(
      booking,
    );
  });

  test('it works once, on its day, and an early scan leaves the slot taken', async () => {
    const api = await start();
    const venue = await api.venue();
    const date = '2027-01-08';
    const booking = await confirmed(
      await api.user(),
      venue,
      riyadh('20:00', date),
    );
    expect(outcome(await scan(venue.owner, booking))).toBe(
      '409 ticket_wrong_day',
    );

    api.setClock(riyadh('09:00', date));
    expect((await scan(venue.owner, booking)).body.status).toBe('completed');
    expect(outcome(await scan(venue.owner, booking))).toBe('409 ticket_used');
    expect(await takenSlots(api, venue, { date })).toEqual([booking.start]);
  });

  test.for([
    [riyadh('00:00', '2027-01-08'), riyadh('23:55')],
    [riyadh('23:30'), riyadh('00:05', '2027-01-08')],
  ])(
    'midnight turns nobody away: a ticket for %s is accepted at %s',
    async ([time, shownAt]) => {
      const api = await start();
      const venue = await api.venue({
        hours: everyDay('00:00', '00:00'),
        services: [serviceInput({ durationMin: 30 })],
      });
      const booking = await confirmed(await api.user(), venue, time);
      api.setClock(shownAt);
      await scan(venue.owner, booking).expect(200);
    },
  );
});
