import { LIMITS } from '@venue-booking/core';
import { expect, test } from 'vitest';

import { updateVenue } from '../models/venues';
import { describeApi } from './support/api';
import { confirmed, pending, send } from './support/bookings';
import { outcome, tally } from './support/client';
import { everyDay, serviceInput } from './support/fixtures';

describeApi("an owner's venue", (start) => {
  test('a change shows at once in the list and in search, and leaves the rest as it was', async () => {
    const api = await start();
    const { owner, id } = await api.venue({
      phone: '0112345678',
      addressAr: 'العليا',
      maxConcurrent: 2,
    });
    const before = (await owner.get('/business/venue')).body;
    expect((await owner.patch('/business/venue', {})).body).toEqual(before);

    const change = {
      name: { ar: 'صالون الواحة', en: 'Oasis Salon' },
      lat: 21.5,
      lng: 39.2,
      maxConcurrent: null,
      specialHours: [
        { calendar: 'hijri', from: '09-01', to: '09-30', hours: [] },
      ],
    };
    const { body } = await owner
      .patch('/business/venue', { ...change, phone: '٠١٢ ٦٥٤ ٣٢١٠' })
      .expect(200);
    expect(body).toEqual({ ...before, ...change, phone: '+966126543210' });

    const search = async (query) =>
      (await api.guest.get('/venues', query)).body.items;
    expect(await search({ q: 'واحه', bbox: '39,21,40,22' })).toMatchObject([
      { id },
    ]);
    expect(await search({ q: 'palm' })).toEqual([]);
  });

  test('a refused change names its field and changes nothing', async () => {
    const api = await start();
    const { owner } = await api.venue();
    const before = (await owner.get('/business/venue')).body;
    const errors = async (change) =>
      (
        await owner
          .patch('/business/venue', { address: 'New', ...change })
          .expect(400)
      ).body.fields;

    expect(await errors({ phone: '123' })).toEqual({ phone: 'invalid_phone' });
    expect(
      await errors({
        hours: [...everyDay('09:00', '14:00'), ...everyDay('13:00', '20:00')],
      }),
    ).toEqual({ hours: 'shifts_overlap' });
    expect(await errors({ name: { ar: 'صالون' } })).toEqual({
      'name.en': 'required',
    });
    expect((await owner.get('/business/venue')).body).toEqual(before);
  });

  test('a paused venue takes no requests, and still answers those that it has', async () => {
    const api = await start();
    const venue = await api.venue();
    const booking = await pending(await api.user(), venue, '10:00');

    expect(
      (await venue.owner.patch('/business/venue', { paused: true })).body,
    ).toMatchObject({ paused: true, active: false });
    expect((await api.guest.get('/venues')).body.items).toEqual([]);
    expect(outcome(await send(await api.user(), venue, '12:00'))).toBe(
      '404 not_found',
    );
    await venue.owner.post(`/staff/bookings/${booking.id}/accept`).expect(200);

    await venue.owner.patch('/business/venue', { paused: false }).expect(200);
    await pending(await api.user(), venue, '12:00');
  });

  test('setting "active" pauses and resumes, and lifts no suspension', async () => {
    const api = await start();
    const { id, owner } = await api.venue();
    const setActive = async (active: boolean) =>
      (await owner.patch('/business/venue', { active })).body;

    expect(await setActive(false)).toMatchObject({
      paused: true,
      active: false,
    });
    expect(await setActive(true)).toMatchObject({
      paused: false,
      active: true,
    });
    await api.runtime.database.transaction(({ db }) =>
      updateVenue(db, id, { suspended: 1 }),
    );
    expect(await setActive(true)).toMatchObject({
      suspended: true,
      active: false,
    });
  });

  test('bookings keep their terms when a service is changed or retired', async () => {
    const api = await start();
    const venue = await api.venue();
    const me = await api.user();
    const kept = await confirmed(me, venue, '10:00');
    const asked = await pending(me, venue, '12:00');
    const path = `/business/services/${venue.serviceId}`;

    expect(
      (await venue.owner.patch(path, { priceMinor: 9000, durationMin: 30 }))
        .body,
    ).toMatchObject({
      name: { en: 'Haircut' },
      priceMinor: 9000,
      durationMin: 30,
    });
    const shave = await venue.owner
      .post(
        '/business/services',
        serviceInput({ name: { ar: 'حلاقة', en: 'Shave' }, priceMinor: 9500 }),
      )
      .expect(201);
    await venue.owner.delete(path).expect(204);

    expect((await api.guest.get(`/venues/${venue.id}`)).body.services).toEqual([
      shave.body,
    ]);
    expect(
      (await api.guest.get('/venues', { q: 'shave' })).body.items,
    ).toMatchObject([{ fromPrice: { priceMinor: 9500 } }]);
    expect(outcome(await venue.owner.patch(path, {}))).toBe('404 not_found');
    expect(outcome(await send(await api.user(), venue, '15:00'))).toBe(
      '404 not_found',
    );
    expect((await me.get(`/bookings/${kept.id}`)).body).toEqual(kept);
    await venue.owner.post(`/staff/bookings/${asked.id}/accept`).expect(200);
  });

  test('services stop at their limit', async () => {
    const api = await start();
    const { owner } = await api.venue({
      services: Array.from({ length: LIMITS.services - 1 }, () =>
        serviceInput(),
      ),
    });
    const added = await Promise.all(
      [1, 2, 3].map(() => owner.post('/business/services', serviceInput())),
    );
    expect(tally(added)).toEqual({ 201: 1, '409 limit_reached': 2 });
  });
});
