import { expect, test } from 'vitest';

import { describeApi } from './support/api';
import { clientFor, outcome } from './support/client';

describeApi('the profile', (start) => {
  test('a new account is empty, and keeps what is changed', async () => {
    const api = await start();
    const phone = '0501234567';
    await api.guest.post('/auth/otp/request', { phone }).expect(200);
    const { body } = await api.guest
      .post('/auth/otp/verify', {
        phone,
        code: api.texts[0].code,
        locale: 'en',
      })
      .expect(200);
    expect(body.user).toMatchObject({
      phone: '+966501234567',
      displayName: null,
      locale: 'en',
      role: 'customer',
      notificationsOn: true,
    });

    const me = clientFor(api.url, body.token);
    await me.patch('/me', { displayName: '  Sara   Ali ' }).expect(200);
    await me.patch('/me', { notificationsOn: false }).expect(200);
    await me.patch('/me', {}).expect(200);
    expect((await me.get('/me')).body).toEqual({
      ...body.user,
      displayName: 'Sara Ali',
      notificationsOn: false,
    });
  });

  test('whoever registers a venue owns it, and cannot register a second', async () => {
    const api = await start();
    const { owner, ...venue } = await api.venue({ phone: '011 234 5678' });
    expect((await owner.get('/me')).body).toMatchObject({
      role: 'staff',
      venueId: venue.id,
      isOwner: true,
    });
    expect(venue).toMatchObject(
      (await api.guest.get(`/venues/${venue.id}`)).body,
    );
    expect((await api.guest.get('/venues')).body.items).toMatchObject([
      { id: venue.id, phone: '+966112345678', fromPrice: { priceMinor: 4000 } },
    ]);
    expect(outcome(await owner.post('/business/venue', venue))).toBe(
      '409 wrong_state',
    );
  });
});
