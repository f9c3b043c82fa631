import { DAY, HOUR, MINUTE, SECOND } from '@venue-booking/core';
import { expect, test } from 'vitest';

import { type Api, describeApi } from './support/api';
import { clientFor, outcome, tally } from './support/client';

const PHONE = '+966501234567';

/** The server trusts a proxy on loopback, so a test can call from any address. */
function ask(api: Api, phone = PHONE, from = '192.0.2.1') {
  return api.guest
    .post('/auth/otp/request', { phone })
    .set('X-Forwarded-For', from);
}

function verify(api: Api, code: string, phone = PHONE, from = '192.0.2.1') {
  return api.guest
    .post('/auth/otp/verify', { phone, code })
    .set('X-Forwarded-For', from);
}

async function newCode(api: Api, phone = PHONE): Promise<string> {
  await ask(api, phone).expect(200);
  return api.texts.at(-1).code;
}

const otherThan = (code: string) => (code === '000000' ? '111111' : '000000');
const wait = (api: Api, time: number) => api.setClock(api.now() + time);
const times = <Item>(count: number, make: (index: number) => Item) =>
  Array.from({ length: count }, (_, index) => make(index));

describeApi('sign-in', (start) => {
  test('a number is one account and one counter however it is written', async () => {
    const api = await start();
    const spellings = [
      '0501234567',
      '+966 50 123 4567',
      '00966501234567',
      '٠٥٠١٢٣٤٥٦٧',
      '\u202a(050) 123-4567\u202c',
    ];
    const ids = new Set();
    for (const phone of spellings) {
      expect((await ask(api, phone)).body).toEqual({
        phone: PHONE,
        retryAfterSec: 30,
      });
      expect(outcome(await ask(api, PHONE))).toBe('429 rate_limited');
      ids.add(
        (await verify(api, api.texts.at(-1).code, phone).expect(200)).body.user
          .id,
      );
      wait(api, 30 * SECOND);
    }
    expect(ids.size).toBe(1);

    const sixth = await ask(api).expect(429);
    expect(sixth.headers['retry-after']).toBe('450');
    wait(api, 450 * SECOND);
    await ask(api).expect(200);
  });

  test.for([
    ['12345', 'invalid_phone'],
    ['0112345678', 'invalid_phone'],
    ['call 0501234567 now', 'invalid_phone'],
    ['+447911123456', 'unsupported_country'],
  ])('%s is refused as %s', async ([phone, problem]) => {
    const api = await start();
    expect((await ask(api, phone).expect(400)).body.fields).toEqual({
      phone: problem,
    });
    expect(api.texts).toEqual([]);
  });

  test('the first of the served countries reads local numbers', async () => {
    const api = await start({ settings: { PHONE_COUNTRIES: 'eg, sa' } });
    expect((await ask(api, '010 0123 4567')).body.phone).toBe('+201001234567');
    await ask(api, '+971501234567').expect(400);
  });

  test.for([0x660, 0x6f0])(
    'a code may be typed in the digits that start at %i',
    async (zero) => {
      const api = await start();
      const typed = (await newCode(api)).replace(/\d/g, (digit) =>
        String.fromCharCode(zero + Number(digit)),
      );
      await verify(api, typed).expect(200);
    },
  );

  test('a code lasts five minutes, works once, and is replaced by the next', async () => {
    const api = await start();
    const lapsed = await newCode(api);
    wait(api, 5 * MINUTE);
    expect(outcome(await verify(api, lapsed))).toBe('400 invalid_code');

    const replaced = await newCode(api);
    wait(api, 30 * SECOND);
    const code = await newCode(api);
    if (replaced !== code) await verify(api, replaced).expect(400);
    wait(api, 5 * MINUTE - 1);
    await verify(api, code).expect(200);
    expect(outcome(await verify(api, code))).toBe('400 invalid_code');
  });

  test('of 20 wrong codes at once five are checked, and the code is then spent', async () => {
    const api = await start();
    const code = await newCode(api);
    const guesses = await Promise.all(
      times(20, () => verify(api, otherThan(code))),
    );
    expect(tally(guesses)).toEqual({ '400 invalid_code': 20 });
    const checked = await api.db
      .selectFrom('attempts')
      .selectAll()
      .where('kind', '=', 'wrong_code')
      .execute();
    expect(checked).toHaveLength(5);
    await verify(api, code).expect(400);
  });

  test('the fifth try may be the right one', async () => {
    const api = await start();
    const code = await newCode(api);
    await Promise.all(times(4, () => verify(api, otherThan(code)).expect(400)));
    await verify(api, code).expect(200);
  });

  test('two right codes at once make one session', async () => {
    const api = await start();
    const code = await newCode(api);
    expect(
      tally(await Promise.all([verify(api, code), verify(api, code)])),
    ).toEqual({ 200: 1, '400 invalid_code': 1 });
    expect(
      await api.db.selectFrom('sessions').selectAll().execute(),
    ).toHaveLength(1);
  });

  test('ten requests for a code at once send one text', async () => {
    const api = await start();
    expect(tally(await Promise.all(times(10, () => ask(api))))).toEqual({
      200: 1,
      '429 rate_limited': 9,
    });
    expect(api.texts).toHaveLength(1);
  });

  test('across resends a number gets 20 wrong tries an hour from one address, and 100 from all', async () => {
    const api = await start();
    async function guessTwenty(from: string) {
      for (let round = 0; round < 4; round++) {
        const code = await newCode(api);
        await Promise.all(
          times(5, () => verify(api, otherThan(code), PHONE, from).expect(400)),
        );
        wait(api, 2 * MINUTE);
      }
    }

    await guessTwenty('192.0.2.1');
    const code = await newCode(api);
    await verify(api, code, PHONE, '192.0.2.1').expect(429);
    await verify(api, code, PHONE, '192.0.2.2').expect(200);
    wait(api, 2 * MINUTE);

    for (const host of [2, 3, 4, 5]) await guessTwenty(`192.0.2.${host}`);
    await verify(api, await newCode(api), PHONE, '192.0.2.6').expect(429);
    wait(api, HOUR);
    await verify(api, await newCode(api)).expect(200);
  });

  test('an address gets 100 codes an hour, and the day has a budget', async () => {
    const api = await start({ settings: { SMS_DAILY_LIMIT: '101' } });
    const numbered = (index: number) => `0501${String(index).padStart(6, '0')}`;
    for (let index = 0; index < 100; index++)
      await ask(api, numbered(index)).expect(200);
    await ask(api, numbered(100)).expect(429);
    await ask(api, numbered(100), '192.0.2.2').expect(200);
    await ask(api, numbered(101), '192.0.2.3').expect(429);
    wait(api, DAY);
    await ask(api, numbered(101)).expect(200);
  });

  test('a known and an unknown number get the same answers', async () => {
    const api = await start();
    const known = await api.user();
    for (const phone of [known.phone, PHONE]) {
      expect((await ask(api, phone)).body).toEqual({
        phone,
        retryAfterSec: 30,
      });
      expect(
        outcome(await verify(api, otherThan(api.texts.at(-1).code), phone)),
      ).toBe('400 invalid_code');
    }
  });

  test('no phone, code, token or position is logged, and no code or token is stored', async () => {
    const api = await start();
    const code = await newCode(api);
    const [stored] = await api.db
      .selectFrom('signInCodes')
      .selectAll()
      .execute();
    const { token } = (await verify(api, code)).body;
    await clientFor(api.url, token)
      .get('/venues', { lat: 24.71355, lng: 46.67529 })
      .expect(200);

    expect(Object.values(stored)).not.toContain(code);
    expect(
      JSON.stringify(await api.db.selectFrom('sessions').selectAll().execute()),
    ).not.toContain(token);
    await expect.poll(() => api.logLines.length).toBe(3);
    const { level, time, pid, hostname, requestId, ms, ...said } = JSON.parse(
      api.logLines[2],
    );
    expect(said).toEqual({ method: 'GET', route: '/api/venues', status: 200 });
    expect(api.logLines.join()).not.toMatch(
      new RegExp(`501234567|"${code}"|${token}`),
    );
  });

  test('a session lasts 90 days from its last use, or until sign-out', async () => {
    const api = await start();
    const [user, leaver] = [await api.user(), await api.user()];
    await leaver.post('/auth/sign-out').expect(204);
    await leaver.get('/me').expect(401);
    await leaver.get('/venues').expect(200);

    for (let use = 0; use < 2; use++) {
      wait(api, 90 * DAY - 1);
      await user.get('/me').expect(200);
    }
    wait(api, 90 * DAY);
    expect(outcome(await user.get('/me'))).toBe('401 unauthorized');
  });
});
