import { DAY } from '@venue-booking/core';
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
import { riyadh, serviceInput } from './support/fixtures';

describeApi('sending a request', (start) => {
  test('50 customers at once: one gets the place', async () => {
    const api = await start();
    const [venue, customers] = [await api.venue(), await api.users(50)];
    const answers = await Promise.all(
      customers.map((customer) => send(customer, venue, '10:00')),
    );
    expect(tally(answers)).toEqual({ 201: 1, '409 slot_taken': 49 });
  });

  test('capacity 3, five at once: three succeed, and a cancellation returns one place', async () => {
    const api = await start();
    const venue = await api.venue({
      services: [serviceInput({ capacityPerSlot: 3 })],
    });
    const customers = await api.users(5);
    const answers = await Promise.all(
      customers.map((customer) => send(customer, venue, '10:00')),
    );
    expect(tally(answers)).toEqual({ 201: 3, '409 slot_taken': 2 });

    const winner = answers.findIndex(({ status }) => status === 201);
    await customers[winner]
      .post(`/bookings/${answers[winner].body.id}/cancel`)
      .expect(200);
    expect(await takenSlots(api, venue)).toEqual([]);
    await pending(await api.user(), venue, '10:00');
    expect(await takenSlots(api, venue)).toEqual([riyadh('10:00')]);
  });

  test('maxConcurrent caps overlap across services', async () => {
    const api = await start();
    const venue = await api.venue({
      maxConcurrent: 1,
      services: [serviceInput(), serviceInput({ durationMin: 30 })],
    });
    const shave = { serviceId: venue.services[1].id };
    await confirmed(await api.user(), venue, '10:00');
    expect(await takenSlots(api, venue, shave)).toEqual([
      riyadh('10:00'),
      riyadh('10:30'),
    ]);

    const customer = await api.user();
    expect(outcome(await send(customer, venue, '10:30', shave))).toBe(
      '409 slot_taken',
    );
    await pending(customer, venue, '11:00', shave);
  });

  test('one request a venue for each person, under their own name', async () => {
    const api = await start();
    const [venue, customer] = [await api.venue(), await api.user()];
    const { body: sara } = await customer.post('/me/family', {
      name: 'Sara',
      relation: 'daughter',
    });
    const forSara = { familyMemberId: sara.id };
    const own = await pending(customer, venue, '10:00');
    const hers = await pending(customer, venue, '11:00', forSara);
    expect([own.personName, hers.personName]).toEqual([
      'Noura Al Harbi',
      'Sara',
    ]);

    expect((await send(customer, venue, '12:00', forSara)).body).toMatchObject({
      code: 'pending_at_venue',
      bookingIds: [hers.id],
    });
    expect(outcome(await send(await api.user(), venue, '12:00', forSara))).toBe(
      '404 not_found',
    );

    await customer.delete(`/me/family/${sara.id}`).expect(204);
    expect((await customer.get(`/bookings/${hers.id}`)).body.personName).toBe(
      'Sara',
    );
  });

  test('refusals come in order, and the limit names the requests in the way', async () => {
    const api = await start();
    const [customer, full] = [await api.user(), await api.venue()];
    await pending(await api.user(), full, '10:00');
    const [venues, ids] = [[], []];
    for (let count = 0; count < 5; count++) {
      venues.push(await api.venue());
      ids.push((await pending(customer, venues[count], `1${count}:00`)).id);
    }

    expect(outcome(await send(customer, venues[0], '10:30'))).toBe(
      '422 not_a_slot',
    );
    expect(outcome(await send(customer, venues[0], '10:00'))).toBe(
      '409 pending_at_venue',
    );
    expect((await send(customer, full, '10:00')).body).toMatchObject({
      code: 'pending_limit',
      bookingIds: ids,
    });
    await venues[0].owner.post(`/staff/bookings/${ids[0]}/accept`).expect(200);
    expect(outcome(await send(customer, full, '10:00'))).toBe('409 slot_taken');
  });

  test('only a listed slot may be asked for', async () => {
    const api = await start();
    const [venue, other, customer] = [
      await api.venue(),
      await api.venue(),
      await api.user(),
    ];
    api.setClock(riyadh('10:00'));
    for (const when of [
      '10:00',
      '11:01',
      '21:00',
      riyadh('11:00', '2027-04-07'),
      '0001-01-01T00:00Z',
      '9999-12-31T23:00Z',
    ])
      expect(outcome(await send(customer, venue, when)), when).toMatch(
        /422 not_a_slot|400 invalid_input/,
      );
    expect(
      outcome(
        await send(customer, venue, '11:00', { serviceId: other.serviceId }),
      ),
    ).toBe('404 not_found');
    await pending(customer, venue, riyadh('10:00', '2027-04-07'));
  });

  test('a restaurant needs a party size and seating, and no other venue takes them', async () => {
    const api = await start();
    const [grill, barber, customer] = [
      await api.venue({ category: 'restaurant' }),
      await api.venue(),
      await api.user(),
    ];
    const fields = async (venue, more) =>
      (await send(customer, venue, '13:00', more).expect(400)).body.fields;
    expect(await fields(grill, { partySize: 0, seating: 'outdoor' })).toEqual({
      partySize: 'too_small',
    });
    expect(await fields(grill, {})).toEqual({
      partySize: 'required',
      seating: 'required',
    });
    expect(await fields(barber, { partySize: 2 })).toEqual({
      partySize: 'not_allowed',
    });
    expect(
      await pending(customer, grill, '13:00', {
        partySize: '٤',
        seating: 'outdoor',
      }),
    ).toMatchObject({
      partySize: 4,
      seating: 'outdoor',
    });
  });

  test("a note stays text, and its length is a person's count", async () => {
    const api = await start();
    const venue = await api.venue();
    for (const [index, note] of [
      "<script>x</script> '); DROP TABLE bookings; \u202e",
      '👨‍👩‍👧'.repeat(300),
    ].entries()) {
      const { id } = await pending(await api.user(), venue, `1${index}:00`, {
        note,
      });
      expect((await venue.owner.get(`/staff/bookings/${id}`)).body.note).toBe(
        note,
      );
    }
    const tooLong = await send(await api.user(), venue, '15:00', {
      note: 'x'.repeat(301),
    });
    expect(tooLong.body.fields).toEqual({ note: 'too_long' });
  });
});

describeApi('Idempotency-Key', (start) => {
  test('a repeat, even a simultaneous one, gets the first answer', async () => {
    const api = await start();
    const [venue, customer] = [await api.venue(), await api.user()];
    const retry = () =>
      send(customer, venue, '10:00').set('Idempotency-Key', 'one');
    const answers = await Promise.all(Array.from({ length: 8 }, retry));
    expect(tally(answers)).toEqual({ 201: 8 });
    expect(new Set(answers.map(({ text }) => text)).size).toBe(1);
    expect(await notices(venue.owner)).toEqual(['requested']);
  });

  test('a key belongs to one user and one request, for 24 hours', async () => {
    const api = await start();
    const [venue, customer] = [await api.venue(), await api.user()];
    const keyed = async (user, time: string) =>
      outcome(
        await send(user, venue, riyadh(time, '2027-01-10')).set(
          'Idempotency-Key',
          'one',
        ),
      );
    expect(await keyed(customer, '10:00')).toBe('201');
    expect(await keyed(customer, '11:00')).toBe('422 key_reused');
    expect(await keyed(await api.user(), '10:00')).toBe('409 slot_taken');
    api.setClock(api.now() + DAY);
    expect(await keyed(customer, '11:00')).toBe('201');
  });

  test('a refusal is not remembered, and a deletion is', async () => {
    const api = await start();
    const venue = await api.venue();
    const span = { start: riyadh('10:00'), end: riyadh('11:00') };
    const { body: block } = await venue.owner
      .post('/staff/blocks', span)
      .expect(201);
    const customer = await api.user();
    const retry = () =>
      send(customer, venue, '10:00').set('Idempotency-Key', 'send');
    await retry().expect(409);

    for (let repeat = 0; repeat < 2; repeat++)
      await venue.owner
        .delete(`/staff/blocks/${block.id}`)
        .set('Idempotency-Key', 'free')
        .expect(204);
    await retry().expect(201);
  });
});
