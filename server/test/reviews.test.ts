import { expect, test } from 'vitest';

import { describeApi } from './support/api';
import { completed, confirmed } from './support/bookings';
import { outcome, tally } from './support/client';
import { serviceInput } from './support/fixtures';

describeApi('reviews', (start) => {
  test('a completed booking is reviewed once, under a first name', async () => {
    const api = await start();
    const venue = await api.venue();
    const me = await api.user('عبد الله القحطاني');
    const { id: bookingId } = await completed(me, venue, '10:00');

    const { body: review } = await me
      .post('/reviews', { bookingId, stars: '٥', text: ' <b>ممتاز</b> ' })
      .expect(201);
    expect(review).toMatchObject({
      stars: 5,
      text: '<b>ممتاز</b>',
      authorName: 'عبد الله',
    });
    expect(outcome(await me.post('/reviews', { bookingId, stars: 1 }))).toBe(
      '409 already_reviewed',
    );

    expect((await api.guest.get(`/venues/${venue.id}`)).body).toMatchObject({
      ratingAvg: 5,
      ratingCount: 1,
      reviews: [review],
    });
    expect((await api.guest.get('/venues')).body.items).toMatchObject([
      { ratingAvg: 5, ratingCount: 1 },
    ]);
    expect((await me.get(`/bookings/${bookingId}`)).body.reviewed).toBe(true);
  });

  test("a visit still to come, someone else's, and one's own venue cannot be reviewed", async () => {
    const api = await start();
    const venue = await api.venue();
    const [me, colleague] = [await api.user(), await api.colleague(venue.id)];
    const upcoming = await confirmed(me, venue, '10:00');
    const theirs = await completed(colleague, venue, '11:00');
    const review = async (user, { id }) =>
      outcome(await user.post('/reviews', { bookingId: id, stars: 5 }));

    expect(await review(me, upcoming)).toBe('409 wrong_state');
    expect(await review(me, theirs)).toBe('404 not_found');
    expect(await review(colleague, theirs)).toBe('403 forbidden');
  });

  test('stars are 1 to 5, and the text is up to 1000 characters', async () => {
    const api = await start();
    const me = await api.user();
    const { id: bookingId } = await completed(me, await api.venue(), '10:00');
    const errors = async (more) =>
      (await me.post('/reviews', { bookingId, stars: 4, ...more })).body.fields;

    expect(await errors({ stars: 0 })).toEqual({ stars: 'too_small' });
    expect(await errors({ stars: 6 })).toEqual({ stars: 'too_big' });
    expect(await errors({ stars: 4.5 })).toEqual({ stars: 'invalid' });
    expect(await errors({ text: '👍🏽'.repeat(1001) })).toEqual({
      text: 'too_long',
    });
    await me
      .post('/reviews', { bookingId, stars: 4, text: '👍🏽'.repeat(1000) })
      .expect(201);
  });

  test('the mean stays exact when 31 reviews are each sent twice at once', async () => {
    const api = await start();
    const venue = await api.venue({
      services: [serviceInput({ capacityPerSlot: 31 })],
    });
    const visits = [];
    for (let index = 0; index < 31; index++) {
      const user = await api.user();
      visits.push({
        user,
        bookingId: (await completed(user, venue, '10:00')).id,
        stars: (index % 5) + 1,
      });
    }

    const answers = await Promise.all(
      [...visits, ...visits].map(({ user, ...review }) =>
        user.post('/reviews', review),
      ),
    );
    expect(tally(answers)).toEqual({ 201: 31, '409 already_reviewed': 31 });
    expect((await api.guest.get(`/venues/${venue.id}`)).body).toMatchObject({
      ratingCount: 31,
      ratingAvg: 91 / 31,
    });
  });
});
