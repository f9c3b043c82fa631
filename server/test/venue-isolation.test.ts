import { ticketPayload } from '@venue-booking/core';
import { expect, test } from 'vitest';

import { ROUTES } from '../routes';
import { describeApi } from './support/api';
import { busyVenue, idsIn } from './support/busy-venue';
import { outcome } from './support/client';
import { contentsOf } from './support/contents';
import { riyadh, TODAY } from './support/fixtures';

// Taken from the route table, so that a route added later is held to the same rule.
const VENUE_ROUTES = ROUTES.filter(({ access }) =>
  ['staff', 'owner'].includes(access),
);

/** Well-formed for any of the routes that name something. */
const BODY = { reason: 'fully_booked', start: riyadh('12:00'), priceMinor: 1 };

const call = (user, { method, path }, id = 'any', data: object = BODY) =>
  user[method.toLowerCase()](path.replace(':id', id), data);

describeApi('venues are kept apart', (start) => {
  test('every route under /staff and /business asks for the right role', async () => {
    const api = await start();
    const customer = await api.user();
    const colleague = await api.colleague((await api.venue()).id);

    for (const route of ROUTES) {
      const name = `${route.method} ${route.path}`;
      if (
        !/ \/(staff|business)\//.test(name) ||
        name === 'POST /business/venue'
      )
        continue;
      expect(outcome(await call(api.guest, route)), name).toBe(
        '401 unauthorized',
      );
      expect(outcome(await call(customer, route)), name).toBe('403 forbidden');
      if (route.path.startsWith('/business'))
        expect(outcome(await call(colleague, route)), name).toBe(
          '403 forbidden',
        );
    }
  });

  test("an owner can name nothing of another venue's, and changes nothing by trying", async () => {
    const api = await start();
    const theirs = await busyVenue(api);
    const { owner } = await api.venue();
    const before = await contentsOf(api.db);

    for (const route of VENUE_ROUTES.filter(({ path }) => path.includes(':id')))
      for (const id of idsIn(theirs))
        expect(
          outcome(await call(owner, route, id)),
          `${route.method} ${route.path}`,
        ).toBe('404 not_found');

    const payload = ticketPayload({
      bookingId: theirs.ticket.id,
      ticketCode: theirs.ticket.ticketCode,
    });
    expect(outcome(await owner.post('/staff/scan', { payload }))).toBe(
      '422 ticket_not_valid',
    );
    const block = {
      start: riyadh('12:00'),
      end: riyadh('13:00'),
      serviceId: theirs.serviceId,
    };
    expect(outcome(await owner.post('/staff/blocks', block))).toBe(
      '404 not_found',
    );
    expect(await contentsOf(api.db)).toEqual(before);
  });

  test("an owner's lists and changes reach only their own venue, whatever they ask for", async () => {
    const api = await start();
    const theirs = await busyVenue(api);
    const { owner } = await api.venue({ acceptsQueue: true });
    const asked = { id: theirs.id, venueId: theirs.id, date: TODAY };
    const lists = VENUE_ROUTES.filter(
      ({ method, path }) => method === 'GET' && !path.includes(':id'),
    );
    const seenBy = (user) =>
      Promise.all(
        lists.map(
          async (route) =>
            (await call(user, route, '', asked).expect(200)).text,
        ),
      );
    const before = await seenBy(theirs.owner);

    await owner
      .patch('/business/venue', { ...asked, paused: true })
      .expect(200);
    expect(
      (await owner.post('/staff/queue/call-next', asked)).body.called,
    ).toEqual([]);

    const seen = (await seenBy(owner)).join();
    expect(idsIn(theirs).filter((id) => seen.includes(id))).toEqual([]);
    expect(await seenBy(theirs.owner)).toEqual(before);
  });
});
