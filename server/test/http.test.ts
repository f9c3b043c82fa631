import { expect, test } from 'vitest';

import { randomText } from '../services/secrets';
import { readSettings } from '../settings';
import { describeApi } from './support/api';
import { outcome } from './support/client';

describeApi('requests of any kind', (start) => {
  test('a bad query is refused by field, never clamped', async () => {
    const { guest } = await start();
    const cases = {
      'limit=0': { limit: 'too_small' },
      'limit=101': { limit: 'too_big' },
      'limit=1&limit=2': { limit: 'invalid' },
      'lat=24': { lng: 'required' },
      'lat=91&lng=x': { lat: 'too_big', lng: 'invalid' },
      'bbox=1,2,3': { bbox: 'invalid' },
      'category=bar': { category: 'invalid' },
      'cursor=nonsense': { cursor: 'invalid' },
    };
    for (const [query, fields] of Object.entries(cases))
      expect(
        (await guest.get(`/venues?${query}`).expect(400)).body.fields,
        query,
      ).toEqual(fields);
  });

  test('a bad body or path gets a 4xx with a code, and changes nothing', async () => {
    const user = await (await start()).user();
    const before = (await user.get('/me')).body;
    const patch = async (text: string) =>
      outcome(await user.patch('/me').type('json').send(text));
    for (const text of [
      '{',
      '[]',
      'null',
      '"x"',
      '{"displayName":5}',
      `{"a":${'['.repeat(9)}${']'.repeat(9)}}`,
    ])
      expect(await patch(text), text).toBe('400 invalid_input');
    expect(
      await patch(JSON.stringify({ displayName: 'x'.repeat(1_000_000) })),
    ).toBe('413 too_large');
    expect(
      outcome(
        await user
          .patch('/me', { displayName: 'X' })
          .set('Idempotency-Key', 'a b'),
      ),
    ).toBe('400 invalid_input');
    expect(outcome(await user.get('/venues/%zz'))).toBe('400 invalid_input');
    for (const path of ['/nowhere', '/venues/%00', '/bookings/a.b'])
      expect(outcome(await user.get(path))).toBe('404 not_found');
    expect((await user.get('/me')).body).toEqual(before);
  });

  test('a write that needs no body still refuses a broken or oversized one', async () => {
    const user = await (await start()).user();
    const signOut = async (text: string) =>
      outcome(await user.post('/auth/sign-out').type('json').send(text));
    expect(await signOut('{')).toBe('400 invalid_input');
    expect(await signOut(JSON.stringify({ a: 'x'.repeat(1_000_000) }))).toBe(
      '413 too_large',
    );
    expect(await signOut('{}')).toBe('204');
  });

  test('an IPv6 /64 counts as one address, and so does an IPv4 address in either spelling', async () => {
    const { guest } = await start({ settings: { RATE_LIMIT_PER_MINUTE: '1' } });
    const expected = {
      '2001:db8:0:1::1': 200,
      '2001:DB8::1:a:b:c:d': 429,
      '2001:db8:0:2::1': 200,
      '::ffff:192.0.2.1': 200,
      '192.0.2.1': 429,
      '::ffff:192.0.2.2': 200,
    };
    for (const [address, status] of Object.entries(expected))
      expect(
        (await guest.get('/config').set('X-Forwarded-For', address)).status,
        address,
      ).toBe(status);
  });

  test('a forwarded address may be any text', async () => {
    const { guest } = await start();
    await guest
      .post('/auth/otp/request', { phone: '0501234567' })
      .set('X-Forwarded-For', randomText(8000))
      .expect(200);
  });

  test('the rate limit is per signed-in user, and otherwise per address', async () => {
    const api = await start({ settings: { RATE_LIMIT_PER_MINUTE: '2' } });
    for (const caller of [api.guest, ...(await api.users(2))]) {
      await caller.get('/config').expect(200);
      await caller.get('/config').expect(200);
      const { headers, body } = await caller.get('/config').expect(429);
      expect(Number(headers['retry-after'])).toBe(body.retryAfterSec);
    }
    await api.guest
      .get('/config')
      .set('X-Forwarded-For', '192.0.2.1')
      .expect(200);
  });

  test("the content security policy admits the operator's tiles and no other origin", async () => {
    const MAP_TILE_URL = 'https://{s}.tiles.example/{z}/{x}/{y}.png';
    const MAP_TILE_CREDIT = '© Mappers';
    const MAP_TILE_CREDIT_URL = 'https://mappers.example/licence';
    const { headers, body } = await (
      await start({
        settings: { MAP_TILE_URL, MAP_TILE_CREDIT, MAP_TILE_CREDIT_URL },
      })
    ).guest.get('/config');
    expect(body).toEqual({
      publicUrl: null,
      mapTileUrl: MAP_TILE_URL,
      mapTileCredit: MAP_TILE_CREDIT,
      mapTileCreditUrl: MAP_TILE_CREDIT_URL,
    });
    expect(
      new Set(headers['content-security-policy'].match(/\w+:\/\/[^ ;]+/g)),
    ).toEqual(new Set(['https://*.tiles.example']));
    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
      'access-control-allow-origin': '*',
      'access-control-expose-headers': 'Date, Retry-After',
    });
  });
});

test.for([
  ['PORT', '70000'],
  ['DATABASE_URL', 'mysql://user:secret@host/db'],
  ['SMS_WEBHOOK_URL', 'gateway'],
  ['PHONE_COUNTRIES', 'SA,XX'],
  ['SMS_NUDGES', 'maybe'],
  ['RATE_LIMIT_PER_MINUTE', '-5'],
])('a bad %s is named at start, without its value', ([name, value]) => {
  expect(() => readSettings({ [name]: value })).toThrow(
    new RegExp(`^${name} must (?!.*${value})`),
  );
});
