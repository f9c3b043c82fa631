import { expect, test } from 'vitest';

import { describeApi } from './support/api';
import {
  completed,
  confirmed,
  notices,
  pending,
  send,
} from './support/bookings';
import { clientFor, outcome } from './support/client';
import { contentsOf } from './support/contents';
import { riyadh, serviceInput } from './support/fixtures';

const KEY = 'Idempotency-Key';

describeApi('deleting an account', (start) => {
  test('cancels what is to come, even within two hours, leaves queues and ends the session', async () => {
    const api = await start();
    const venue = await api.venue({ acceptsQueue: true });
    const me = await api.user();
    const done = await completed(me, venue, '09:00');
    const soon = await confirmed(me, venue, '10:00');
    const offered = await pending(me, venue, '12:00');
    await venue.owner
      .post(`/staff/bookings/${offered.id}/propose`, { start: riyadh('13:00') })
      .expect(200);
    const asked = await pending(me, venue, '15:00');
    api.setClock(riyadh('09:30'));
    await me.post(`/queue/${venue.id}/take`).expect(201);

    await me.delete('/me').expect(204);

    expect(outcome(await me.get('/me'))).toBe('401 unauthorized');
    const { items } = (await venue.owner.get('/staff/bookings')).body;
    expect(items).toMatchObject([
      {
        id: done.id,
        status: 'completed',
        customer: { name: null, phone: null },
      },
      ...[soon, offered, asked].map(({ id }) => ({ id, status: 'cancelled' })),
    ]);
    expect(
      (await notices(venue.owner)).filter((kind) => kind === 'cancelled'),
    ).toHaveLength(3);
    expect((await api.guest.get(`/queue/${venue.id}`)).body.waiting).toBe(0);
  });

  test('can be told from a mere sign-out without a session', async () => {
    const api = await start();
    const [leaver, sleeper] = [await api.user(), await api.user()];
    await leaver.delete('/me').expect(204);
    await sleeper.post('/auth/sign-out').expect(204);

    for (const [id, deleted] of [
      [leaver.id, true],
      [sleeper.id, false],
      ['nobody', false],
    ])
      await api.guest.get(`/users/${id}/deletion`).expect(200, { deleted });
  });

  test('leaves no phone, name or note in any table or log, and the number starts afresh', async () => {
    const api = await start();
    const venue = await api.venue();
    const phone = '+966501239876';
    async function signIn() {
      await api.guest.post('/auth/otp/request', { phone }).expect(200);
      const { body } = await api.guest.post('/auth/otp/verify', {
        phone,
        code: api.texts.at(-1).code,
      });
      return { ...body.user, ...clientFor(api.url, body.token) };
    }
    const me = await signIn();
    await me.patch('/me', { displayName: 'Zubaida Qureshi' }).set(KEY, 'a');
    const daughter = await me
      .post('/me/family', { name: 'Shahrazad', relation: 'daughter' })
      .set(KEY, 'b');
    const visit = await completed(me, venue, '10:00', { note: 'Asthmatic' });
    await me
      .post('/reviews', { bookingId: visit.id, stars: 4, text: 'Good' })
      .set(KEY, 'c')
      .expect(201);
    const asked = await pending(me, venue, '12:00', {
      familyMemberId: daughter.body.id,
    });
    const { owner } = venue;
    await owner
      .post(`/staff/bookings/${asked.id}/decline`, { reason: 'Sorry, Zubaida' })
      .set(KEY, 'd')
      .expect(200);
    await owner
      .post('/business/team/invitations', { phone })
      .set(KEY, 'e')
      .expect(201);
    await owner
      .patch('/business/venue', { address: 'Tahlia St' })
      .set(KEY, 'f')
      .expect(200);

    const traces = async () => {
      const everything = JSON.stringify([
        await contentsOf(api.db),
        api.logLines,
      ]);
      return [
        '501239876',
        'Zubaida',
        'Qureshi',
        'Shahrazad',
        'Asthmatic',
      ].filter((trace) => everything.includes(trace));
    };
    expect(await traces()).toHaveLength(5);
    await me.delete('/me').set(KEY, 'g').expect(204);
    expect(await traces()).toEqual([]);

    expect((await api.guest.get(`/venues/${venue.id}`)).body).toMatchObject({
      ratingCount: 1,
      reviews: [
        { text: 'Good', authorName: 'Former customer', formerCustomer: true },
      ],
    });
    api.setClock(riyadh('08:05'));
    const again = await signIn();
    expect(again.id).not.toBe(me.id);
    expect((await again.get('/bookings')).body.items).toEqual([]);
  });

  test('the longest-serving colleague becomes the owner', async () => {
    const api = await start();
    const venue = await api.venue();
    await venue.owner
      .patch('/business/venue', { phone: venue.owner.phone })
      .expect(200);
    api.setClock(riyadh('08:30'));
    const newer = await api.colleague(venue.id);
    api.setClock(riyadh('08:10'));
    const senior = await api.colleague(venue.id);
    const booking = await pending(await api.user(), venue, '12:00');

    await venue.owner.delete('/me').expect(204);

    expect((await senior.get('/business/venue')).body).toMatchObject({
      active: true,
      phone: null,
    });
    expect(outcome(await newer.get('/business/venue'))).toBe('403 forbidden');
    await newer.post(`/staff/bookings/${booking.id}/accept`).expect(200);
  });

  test('with no colleague the venue closes, and its customers are told', async () => {
    const api = await start();
    const venue = await api.venue({ acceptsQueue: true });
    const customer = await api.user();
    const booking = await confirmed(customer, venue, '12:00');
    api.setClock(riyadh('09:30'));
    await customer.post(`/queue/${venue.id}/take`).expect(201);
    await venue.owner
      .post('/business/team/invitations', { phone: customer.phone })
      .expect(201);

    await venue.owner.delete('/me').expect(204);

    expect((await api.guest.get('/venues')).body.items).toEqual([]);
    expect((await customer.get(`/bookings/${booking.id}`)).body.status).toBe(
      'cancelled',
    );
    expect(await notices(customer)).toEqual(['accepted', 'cancelled']);
    expect((await customer.get('/me/queue')).body.items).toEqual([]);
    expect((await customer.get('/me/invitations')).body.items).toEqual([]);
  });

  test('when all the staff leave at once amid requests, nothing stays open at a venue with nobody', async () => {
    const api = await start();
    const venue = await api.venue({
      services: [serviceInput({ capacityPerSlot: 20 })],
    });
    const staff = [
      venue.owner,
      await api.colleague(venue.id),
      await api.colleague(venue.id),
    ];
    const customers = await Promise.all(
      Array.from({ length: 8 }, () => api.user()),
    );

    await Promise.all([
      ...customers.map((customer) => send(customer, venue, '12:00')),
      ...staff.map((member) => member.delete('/me').expect(204)),
    ]);

    expect(outcome(await api.guest.get(`/venues/${venue.id}`))).toBe(
      '404 not_found',
    );
    for (const customer of customers)
      expect((await customer.get('/bookings')).body.counts.upcoming).toBe(0);
  });
});
