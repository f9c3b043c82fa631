import { DAY } from '@venue-booking/core';
import { expect, test } from 'vitest';

import { describeApi } from './support/api';
import { confirmed, notices, pending } from './support/bookings';
import { allPages } from './support/client';
import { riyadh } from './support/fixtures';

describeApi('notifications', (start) => {
  test('they come newest first, and only their owner can read them', async () => {
    const api = await start();
    const venue = await api.venue();
    const customers = await api.users(3);
    const requests = [];
    for (const [index, customer] of customers.entries())
      requests.unshift((await pending(customer, venue, `1${index}:00`)).id);
    const all = await allPages(venue.owner, '/notifications', { limit: 2 });
    expect(all.map(({ bookingId }) => bookingId)).toEqual(requests);
    expect(
      (await venue.owner.get('/notifications', { unread: true, limit: 1 })).body
        .unread,
    ).toBe(3);

    await customers[0]
      .post('/notifications/read', { ids: [all[1].id] })
      .expect(200);
    expect(
      (
        await venue.owner.post('/notifications/read', {
          ids: [all[0].id, 'unknown'],
        })
      ).body,
    ).toEqual({ unread: 2 });
    expect(
      (await venue.owner.get('/notifications', { unread: true })).body,
    ).toEqual({
      items: all.slice(1),
      nextCursor: null,
      unread: 2,
    });
  });

  test('what events have overtaken no longer counts as unread', async () => {
    const api = await start();
    const venue = await api.venue({ acceptsQueue: true });
    api.setClock(riyadh('12:00'));
    const [customer, other] = await api.users(2);
    const unread = async (user) =>
      (await user.get('/notifications', { unread: true })).body.items.map(
        ({ kind, bookingId }) => [kind, bookingId],
      );
    const untouched = await pending(other, venue, '15:00');
    const { id } = await confirmed(customer, venue, '17:00');
    expect(await unread(venue.owner)).toEqual([['requested', untouched.id]]);

    await venue.owner
      .post(`/staff/bookings/${id}/cancel`, { reason: 'closed_then' })
      .expect(200);
    await venue.owner.post('/staff/queue/give').expect(201);
    await customer.post(`/queue/${venue.id}/take`).expect(201);
    const callNext = () =>
      venue.owner.post('/staff/queue/call-next').expect(200);
    await callNext();
    await callNext();
    expect(await unread(customer)).toEqual([
      ['queue_called', null],
      ['cancelled', id],
    ]);

    await callNext();
    expect(await unread(customer)).toEqual([['cancelled', id]]);
  });

  test('one reminder goes out three hours ahead, unless confirmed later or cancelled', async () => {
    const api = await start();
    const venue = await api.venue();
    const [reminded, cancelled, late] = await api.users(3);
    await confirmed(reminded, venue, '17:00');
    await cancelled
      .post(
        `/bookings/${(await confirmed(cancelled, venue, '16:00')).id}/cancel`,
      )
      .expect(200);
    api.setClock(riyadh('13:59:59.999'));
    await confirmed(late, venue, '15:00');
    await api.runJobs();
    expect(await notices(reminded)).toEqual(['accepted']);

    api.setClock(riyadh('14:00'));
    await Promise.all([api.runJobs(), api.runJobs()]);
    expect(await notices(reminded)).toEqual(['accepted', 'reminder']);
    for (const customer of [cancelled, late])
      expect(await notices(customer)).toEqual(['accepted']);
  });

  test('old codes, attempts, sessions, keys and notifications are pruned', async () => {
    const api = await start();
    const venue = await api.venue();
    await pending(await api.user(), venue, '17:00');
    await venue.owner
      .patch('/me', {})
      .set('Idempotency-Key', 'one')
      .expect(200);
    await api.guest
      .post('/auth/otp/request', { phone: '0501234567' })
      .expect(200);
    const tables = [
      'signInCodes',
      'attempts',
      'idempotencyKeys',
      'sessions',
      'notifications',
    ] as const;
    async function rowsAfter(time: number) {
      api.setClock(api.now() + time);
      await api.runJobs();
      return Promise.all(
        tables.map(
          async (table) =>
            (await api.db.selectFrom(table).selectAll().execute()).length,
        ),
      );
    }

    expect(await rowsAfter(0)).toEqual([1, 1, 1, 2, 1]);
    expect(await rowsAfter(DAY)).toEqual([0, 0, 0, 2, 2]);
    expect(await rowsAfter(90 * DAY)).toEqual([0, 0, 0, 0, 0]);
  });
});
