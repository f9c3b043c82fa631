import { expect, test } from 'vitest';

import { readCounter } from '../models/counters';
import { type Api, describeApi } from './support/api';
import { allPages } from './support/client';
import { everyDay, riyadh, serviceInput } from './support/fixtures';

async function names(api: Api, query: object): Promise<string[]> {
  return (await allPages(api.guest, '/venues', { limit: 2, ...query })).map(
    ({ name }) => name.en,
  );
}

const named = (en: string, ar = en) => ({ name: { ar, en } });

/** Gives a function that puts the venues and their counter back as they are now. */
async function backUpVenues({ db }: Api): Promise<() => Promise<void>> {
  const venues = await db.selectFrom('venues').selectAll().execute();
  const value = await readCounter(db, 'venues');
  return async () => {
    for (const venue of venues)
      await db
        .updateTable('venues')
        .set(venue)
        .where('id', '=', venue.id)
        .execute();
    await db
      .updateTable('counters')
      .set({ value })
      .where('name', '=', 'venues')
      .execute();
  };
}

describeApi('finding venues', (start) => {
  test('search forgives spelling, order and the article, and covers services', async () => {
    const api = await start();
    await api.venue(named('Ahmad Clinic', 'عيادة أحمد'));
    await api.venue({
      ...named("Café Mona's", 'مقهى منى'),
      services: [serviceInput(named('Breakfast 50%', 'فطور'))],
    });
    await api.venue({
      ...named('Palm Salon', 'صالون النخيل'),
      services: [serviceInput(named('Shave', 'حلاقة'))],
    });

    const cases = {
      'Ahmad Clinic': [
        'احمد',
        'عياده',
        'أَحْمَـــد',
        'احمد العيادة',
        'CLINIC ahm',
        'haircut',
      ],
      "Café Mona's": [
        'cafe',
        'monas',
        'مقهي',
        'الفطور',
        '%',
        '٥٠',
        'cafe, breakfast!',
      ],
      'Palm Salon': ['نخيل', 'الصالون', 'palm حلاقه', 'v'],
    };
    for (const [name, queries] of Object.entries(cases))
      for (const q of queries)
        expect(await names(api, { q }), q).toEqual([name]);
    for (const q of [
      '_',
      'c%e',
      'palm clinic',
      "'); DROP TABLE venues",
      '\\',
      '🙂',
    ])
      expect(await names(api, { q }), q).toEqual([]);
    expect(await names(api, { q: '  ' })).toHaveLength(3);
  });

  test('the nearest come first, from anywhere on earth, through every filter', async () => {
    const api = await start();
    await api.venue({ ...named('Cairo'), lat: 30.04, lng: 31.24 });
    await api.venue({
      ...named('Riyadh lab'),
      category: 'lab',
      lat: 24.71,
      lng: 46.68,
    });
    await api.venue({ ...named('Riyadh'), lat: 24.7, lng: 46.68 });
    await api.venue({ ...named('Next door'), lat: 24.7, lng: 46.68 });
    await api.venue({ ...named('Fiji'), lat: -17, lng: 179.9 });
    const here = { lat: 24.7, lng: 46.68 };

    expect(await names(api, here)).toEqual([
      'Riyadh',
      'Next door',
      'Riyadh lab',
      'Cairo',
      'Fiji',
    ]);
    expect((await names(api, { lat: -17, lng: -179.9 }))[0]).toBe('Fiji');
    expect((await names(api, { lat: 51.5, lng: 0 }))[0]).toBe('Cairo');
    expect(await names(api, { ...here, category: 'lab' })).toEqual([
      'Riyadh lab',
    ]);
    expect(await names(api, { ...here, bbox: '46,24.705,47,25' })).toEqual([
      'Riyadh lab',
    ]);
    expect(await names(api, { bbox: '170,-20,-170,0' })).toEqual(['Fiji']);
    expect(
      await names(api, {
        ...here,
        q: 'riyadh',
        category: 'barber',
        bbox: '30,20,50,35',
      }),
    ).toEqual(['Riyadh']);
    expect(
      (await api.guest.get('/venues', { ...here, category: 'lab' })).body
        .items[0].distanceM,
    ).toBe(1112);
  });

  test('a card has the lowest price, and says when the venue opens or closes', async () => {
    const api = await start();
    await api.venue({
      services: [serviceInput(), serviceInput({ priceMinor: 1500 })],
    });
    const card = async () => (await api.guest.get('/venues')).body.items[0];
    expect(await card()).toMatchObject({
      distanceM: null,
      fromPrice: { priceMinor: 1500, currency: 'SAR' },
      open: false,
      openChangesAt: riyadh('09:00'),
    });
    api.setClock(riyadh('09:00'));
    expect(await card()).toMatchObject({
      open: true,
      openChangesAt: riyadh('21:00'),
    });
    api.setClock(riyadh('22:00', '2027-01-05'));
    expect(await card()).toMatchObject({
      open: false,
      openChangesAt: riyadh('09:00', '2027-01-06'),
    });
  });

  test('every change shows in the very next answer', async () => {
    const api = await start();
    const { id, owner, serviceId } = await api.venue();
    expect(await names(api, { q: 'palm' })).toEqual(['Palm Salon']);

    await owner.patch('/business/venue', {
      ...named('Oasis'),
      lat: 30,
      lng: 31,
      hours: everyDay('07:00', '10:00'),
    });
    expect(await names(api, { q: 'palm' })).toEqual([]);
    expect(
      (await api.guest.get('/venues', { q: 'oasis', bbox: '30,29,32,31' })).body
        .items,
    ).toMatchObject([{ name: { en: 'Oasis' }, open: true }]);
    await owner
      .patch(`/business/services/${serviceId}`, named('Massage'))
      .expect(200);
    expect(await names(api, { q: 'massage' })).toEqual(['Oasis']);

    await owner.patch('/business/venue', { paused: true }).expect(200);
    expect(await names(api, {})).toEqual([]);
    for (const path of [
      '',
      '/reviews',
      '/next-slots',
      `/days?serviceId=${serviceId}`,
    ])
      await api.guest.get(`/venues/${id}${path}`).expect(404);
    expect((await owner.get('/staff/venue')).body.active).toBe(false);
    await owner.patch('/business/venue', { paused: false }).expect(200);
    expect(await names(api, {})).toEqual(['Oasis']);
  });

  test('a list is the same before and after its cards are read ahead', async () => {
    const api = await start();
    await api.venue(named('Palm'));
    await api.venue(named('Oasis'));
    const before = await allPages(api.guest, '/venues', { q: 'palm' });
    await api.runJobs();
    expect(await allPages(api.guest, '/venues', { q: 'palm' })).toEqual(before);
    expect(await names(api, {})).toEqual(['Palm', 'Oasis']);
  });

  test.for([0, 1, 2, 3])(
    'a database restored to an earlier state is followed, with %i changes since',
    async (changes) => {
      const api = await start();
      const [palm, cedar, date] = [
        await api.venue(named('Palm')),
        await api.venue(named('Cedar')),
        await api.venue(named('Date')),
      ];
      const restore = await backUpVenues(api);
      await palm.owner.patch('/business/venue', { paused: true }).expect(200);
      await date.owner.patch('/business/venue', named('Oasis')).expect(200);
      expect(await names(api, {})).toEqual(['Cedar', 'Oasis']);

      await restore();
      for (let change = 0; change < changes; change++)
        await cedar.owner
          .patch('/business/venue', { address: `${change} Olaya St` })
          .expect(200);
      expect(await names(api, {})).toEqual(['Palm', 'Cedar', 'Date']);
    },
  );
});
