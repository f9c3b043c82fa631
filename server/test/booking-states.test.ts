import { BOOKING_STATUSES } from '@venue-booking/core';
import { expect, test } from 'vitest';

import { describeApi } from './support/api';
import { confirmed, notices, pending } from './support/bookings';
import { outcome, tally } from './support/client';
import { riyadh, serviceInput } from './support/fixtures';

/** For a booking at 17:00: who acts, through which route, and a time at which no deadline is in the way. */
const ACTIONS = {
  accept: ['staff', 'accept', '08:00'],
  decline: ['staff', 'decline', '08:00'],
  propose: ['staff', 'propose', '08:00'],
  'staff cancel': ['staff', 'cancel', '08:00'],
  complete: ['staff', 'complete', '08:00'],
  'no-show': ['staff', 'no-show', '17:30'],
  'accept proposal': ['customer', 'accept-proposal', '08:00'],
  'decline proposal': ['customer', 'decline-proposal', '08:00'],
  'customer cancel': ['customer', 'cancel', '08:00'],
};

/** Each allowed pair, with the status it leads to and what the other side is told. Every other is wrong_state. */
const ALLOWED = {
  pending: {
    accept: ['confirmed', 'accepted'],
    decline: ['declined', 'declined'],
    propose: ['proposed', 'proposed'],
    'customer cancel': ['cancelled', 'cancelled'],
  },
  proposed: {
    decline: ['declined', 'declined'],
    propose: ['proposed', 'proposed'],
    'accept proposal': ['confirmed', 'proposal_accepted'],
    'decline proposal': ['declined', 'proposal_declined'],
  },
  confirmed: {
    'staff cancel': ['cancelled', 'cancelled'],
    'customer cancel': ['cancelled', 'cancelled'],
    complete: ['completed'],
    'no-show': ['no_show'],
  },
};

const WAY_TO = {
  pending: [],
  proposed: ['propose'],
  confirmed: ['accept'],
  declined: ['decline'],
  cancelled: ['customer cancel'],
  expired: [],
  completed: ['accept', 'complete'],
  no_show: ['accept', 'no-show'],
};

function call(user, action: string, id: string) {
  const [side, verb] = ACTIONS[action];
  const body = { start: riyadh('19:00'), reason: 'closed_then' };
  return user.post(
    `${side === 'staff' ? '/staff' : ''}/bookings/${id}/${verb}`,
    body,
  );
}

describeApi('booking states', (start) => {
  test.for(BOOKING_STATUSES)(
    'every action by every actor on a booking that is %s',
    async (status) => {
      const api = await start();
      const venue = await api.venue({
        services: [serviceInput({ capacityPerSlot: 20 })],
      });
      const [stranger, rival] = [await api.user(), (await api.venue()).owner];

      for (const [action, [side, , time]] of Object.entries(ACTIONS)) {
        api.setClock(riyadh('08:00'));
        const sides = { customer: await api.user(), staff: venue.owner };
        const { id } = await pending(sides.customer, venue, '17:00');
        for (const step of WAY_TO[status]) {
          api.setClock(riyadh(ACTIONS[step][2]));
          await call(sides[ACTIONS[step][0]], step, id).expect(200);
        }
        const read = async () =>
          (await sides.customer.get(`/bookings/${id}`)).body;
        if (status === 'expired') api.setClock(riyadh('17:30'));
        else if (status === 'confirmed') api.setClock(riyadh(time));
        const before = await read();
        expect(before.status).toBe(status);

        const otherSide = side === 'staff' ? sides.customer : sides.staff;
        const toldBefore = await notices(otherSide);
        const outsiders = [api.guest, stranger, otherSide, rival];
        expect(
          (
            await Promise.all(outsiders.map((user) => call(user, action, id)))
          ).map(({ status }) => status),
        ).toEqual(
          side === 'staff' ? [401, 403, 403, 404] : [401, 404, 404, 404],
        );

        const [next, ...told] = ALLOWED[status]?.[action] ?? [];
        expect(outcome(await call(sides[side], action, id)), action).toBe(
          next ? '200' : '409 wrong_state',
        );
        const after = await read();
        if (next)
          expect([after.status, after.history.length]).toEqual([
            next,
            before.history.length + 1,
          ]);
        else expect(after).toEqual(before);
        expect(await notices(otherSide), action).toEqual([
          ...toldBefore,
          ...told,
        ]);
      }
    },
  );

  test.for([
    ['customer cancel', '15:00:00.001', '409 too_late', '15:00'],
    ['staff cancel', '17:00', '409 too_late', '16:59:59.999'],
    ['no-show', '17:29:59.999', '409 too_early', '17:30'],
  ])(
    '%s is refused at %s with %s, and allowed at %s',
    async ([action, refusedAt, refusal, allowedAt]) => {
      const api = await start();
      const [venue, customer] = [await api.venue(), await api.user()];
      const { id } = await confirmed(customer, venue, '17:00');
      const actor = ACTIONS[action][0] === 'staff' ? venue.owner : customer;
      api.setClock(riyadh(refusedAt));
      expect(outcome(await call(actor, action, id))).toBe(refusal);
      api.setClock(riyadh(allowedAt));
      await call(actor, action, id).expect(200);
    },
  );

  test('a booking cannot be completed before its day', async () => {
    const api = await start();
    const venue = await api.venue();
    const { id } = await confirmed(
      await api.user(),
      venue,
      riyadh('17:00', '2027-01-08'),
    );
    expect(outcome(await call(venue.owner, 'complete', id))).toBe(
      '409 too_early',
    );
  });

  test('two staff accept at once: one transition and one notification', async () => {
    const api = await start();
    const [venue, customer] = [await api.venue(), await api.user()];
    const team = [venue.owner, await api.colleague(venue.id)];
    const { id } = await pending(customer, venue, '17:00');
    expect(
      tally(await Promise.all(team.map((staff) => call(staff, 'accept', id)))),
    ).toEqual({
      200: 1,
      '409 wrong_state': 1,
    });
    expect(await notices(customer)).toEqual(['accepted']);
    for (const staff of team)
      expect(await notices(staff)).toEqual(['requested']);
  });

  test('accept racing cancel never leaves a live ticket on a cancelled booking', async () => {
    const api = await start();
    const [venue, customer] = [await api.venue(), await api.user()];
    for (let round = 0; round < 10; round++) {
      const { id } = await pending(customer, venue, '17:00');
      const [accepted] = await Promise.all([
        call(venue.owner, 'accept', id),
        call(customer, 'customer cancel', id).expect(200),
      ]);
      const { body } = await customer.get(`/bookings/${id}`);
      expect(body).toMatchObject({ status: 'cancelled', ticketCode: null });
      expect(body.history).toHaveLength(accepted.ok ? 3 : 2);
    }
  });
});
