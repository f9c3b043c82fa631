import { LIMITS } from '@venue-booking/core';
import { expect, test } from 'vitest';

import { describeApi } from './support/api';
import { notices, pending } from './support/bookings';
import { outcome, tally } from './support/client';

const INVITATIONS = '/business/team/invitations';

describeApi("a venue's team", (start) => {
  test('an invited colleague joins, answers requests, and loses access on removal', async () => {
    const api = await start();
    const venue = await api.venue();
    const salem = await api.user('Salem');
    const { body: sent } = await venue.owner
      .post(INVITATIONS, { phone: salem.phone.replace('+966', '0') })
      .expect(201);
    expect(
      (await venue.owner.post(INVITATIONS, { phone: salem.phone })).body,
    ).toEqual(sent);
    expect(outcome(await salem.get('/staff/bookings'))).toBe('403 forbidden');

    expect((await salem.get('/me/invitations')).body.items).toEqual([
      { id: sent.id, venueId: venue.id, venueName: venue.name },
    ]);
    expect(
      (await salem.post(`/me/invitations/${sent.id}/accept`)).body,
    ).toMatchObject({ role: 'staff', venueId: venue.id, isOwner: false });
    expect((await venue.owner.get('/business/team')).body).toMatchObject({
      members: [
        { isOwner: true },
        { id: salem.id, name: 'Salem', phone: salem.phone, isOwner: false },
      ],
      invitations: [],
    });
    expect(
      outcome(await venue.owner.post(INVITATIONS, { phone: salem.phone })),
    ).toBe('409 wrong_state');

    const booking = await pending(await api.user(), venue, '10:00');
    expect(await notices(salem)).toEqual(['requested']);
    await salem.post(`/staff/bookings/${booking.id}/accept`).expect(200);

    await venue.owner.delete(`/business/team/members/${salem.id}`).expect(204);
    expect(outcome(await salem.get(`/staff/bookings/${booking.id}`))).toBe(
      '403 forbidden',
    );
    expect(await notices(salem)).toEqual([]);
    expect(
      outcome(
        await venue.owner.delete(`/business/team/members/${venue.owner.id}`),
      ),
    ).toBe('409 wrong_state');
  });

  test("an invitation that was withdrawn, turned down or someone else's cannot be accepted", async () => {
    const api = await start();
    const { owner } = await api.venue();
    const [salem, stranger] = [await api.user(), await api.user()];
    const invite = async () =>
      (await owner.post(INVITATIONS, { phone: salem.phone })).body.id;
    const accept = async (user, id) =>
      outcome(await user.post(`/me/invitations/${id}/accept`));

    const withdrawn = await invite();
    expect(await accept(stranger, withdrawn)).toBe('404 not_found');
    expect(outcome(await stranger.delete(`/me/invitations/${withdrawn}`))).toBe(
      '404 not_found',
    );
    await owner.delete(`${INVITATIONS}/${withdrawn}`).expect(204);
    expect(await accept(salem, withdrawn)).toBe('404 not_found');

    const declined = await invite();
    await salem.delete(`/me/invitations/${declined}`).expect(204);
    expect(await accept(salem, declined)).toBe('404 not_found');
  });

  test('a person joins one venue, even accepting two invitations at once', async () => {
    const api = await start();
    const salem = await api.user();
    const ids = [];
    for (const { owner } of [await api.venue(), await api.venue()])
      ids.push((await owner.post(INVITATIONS, { phone: salem.phone })).body.id);
    const answers = await Promise.all(
      ids.map((id) => salem.post(`/me/invitations/${id}/accept`)),
    );
    expect(tally(answers)).toEqual({ 200: 1, '409 wrong_state': 1 });
  });

  test('only mobile numbers are invited, up to the size of a team', async () => {
    const api = await start();
    const { owner } = await api.venue();
    expect(
      (await owner.post(INVITATIONS, { phone: '0112345678' })).body.fields,
    ).toEqual({ phone: 'invalid_phone' });
    const answers = await Promise.all(
      Array.from({ length: LIMITS.teamSize }, (_, index) =>
        owner.post(INVITATIONS, { phone: `0501000${100 + index}` }),
      ),
    );
    expect(tally(answers)).toEqual({
      201: LIMITS.teamSize - 1,
      '409 limit_reached': 1,
    });
  });
});
