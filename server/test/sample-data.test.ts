import { CATEGORIES, DAY } from '@venue-booking/core';
import { newVenue, parseInput } from '@venue-booking/core/schemas';
import { expect, test } from 'vitest';

import { loadSampleData, SAMPLE_CUSTOMER } from '../stand-in/sample';
import { type Api, startApi } from './support/api';
import { clientFor } from './support/client';

async function signIn(api: Api, phone: string) {
  await api.guest.post('/auth/otp/request', { phone }).expect(200);
  const { code } = api.texts.at(-1);
  const { body } = await api.guest
    .post('/auth/otp/verify', { phone, code })
    .expect(200);
  return clientFor(api.url, body.token);
}

async function allVenues(api: Api) {
  const { items } = (await api.guest.get('/venues', { limit: 100 })).body;
  return items.sort((a, b) => a.id.localeCompare(b.id));
}

test('every sample venue is one that an owner could have registered, with a picture and staff', async () => {
  const api = await startApi('sqlite');
  await loadSampleData(api.runtime);
  const listed = await allVenues(api);
  expect(listed).toHaveLength(60);
  expect(
    new Set(listed.map(({ timeZone, category }) => timeZone + category)).size,
  ).toBe(4 * CATEGORIES.length);

  for (const { id } of listed) {
    const { body: venue } = await api.guest.get(`/venues/${id}`);
    expect(parseInput(newVenue, venue)).toMatchObject({ valid: true });
    expect(venue.sample).toBe(true);
    await api.guest
      .get(venue.photo.cardUrl.replace('/api', ''))
      .expect('Content-Type', 'image/webp');

    const { body: reviews } = await api.guest.get(`/venues/${id}/reviews`, {
      limit: 100,
    });
    const stars = reviews.items.reduce((sum, { stars }) => sum + stars, 0);
    expect(venue.ratingAvg).toBe(stars / reviews.items.length);

    const staff = await signIn(api, venue.phone);
    expect((await staff.get('/me')).body.venueId).toBe(id);
  }
});

test.each([
  ['a Friday morning', '2027-01-08T09:00+03:00'],
  ['a minute to midnight', '2027-01-07T23:59+03:00'],
  ['a night in Ramadan', '2027-02-20T02:30+03:00'],
  ['the eve of Eid al-Fitr', '2027-03-08T20:00+03:00'],
  ['the day of Arafah', '2027-05-15T12:00+03:00'],
])(
  'on %s, and again days later, there is something to answer',
  async (_, when) => {
    const api = await startApi('sqlite');
    for (const now of [Date.parse(when), Date.parse(when) + 9 * DAY]) {
      api.setClock(now);
      await loadSampleData(api.runtime);
      await loadSampleData(api.runtime);

      const venues = await allVenues(api);
      expect(venues).toHaveLength(60);
      for (const { phone } of venues.slice(0, 5)) {
        const staff = await signIn(api, phone);
        expect((await staff.get('/staff/bookings')).body.pending).toBe(3);
      }
      expect(
        (await api.guest.get(`/queue/${venues[0].id}`)).body,
      ).toMatchObject({ open: true, nowServing: 1, waiting: 2 });

      const customer = await signIn(api, SAMPLE_CUSTOMER.phone);
      const { body } = await customer.get('/bookings', { tab: 'upcoming' });
      expect(body.items.map(({ status }) => status).sort()).toEqual([
        'confirmed',
        'proposed',
      ]);
    }
  },
);
