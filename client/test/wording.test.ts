import { HOUR, isolate, MINUTE } from '@venue-booking/core';

import { ar } from '@/locales/ar';
import { en } from '@/locales/en';
import { createLanguage } from '@/services/language/language';

const english = createLanguage('en', false);
const arabic = createLanguage('ar', false);

/** Each key with its text; a plural's forms are joined. */
function flatten(strings, prefix = '') {
  return Object.entries(strings).flatMap(([key, value]) => {
    if (typeof value === 'string') return [[prefix + key, value]];
    return 'one' in value && 'other' in value
      ? [[prefix + key, Object.values(value).join(' ')]]
      : flatten(value, `${prefix}${key}.`);
  });
}

test('each Arabic string fills the same placeholders as its English twin', () => {
  const placeholders = (strings) =>
    Object.fromEntries(
      flatten(strings).map(([key, text]) => [
        key,
        [...new Set(text.match(/%\{\w+\}/g))].sort(),
      ]),
    );
  expect(placeholders(ar)).toEqual(placeholders(en));
});

test('Arabic has its six plural forms', () => {
  expect(
    [0, 1, 2, 3, 11, 100].map((count) => arabic.t('terms.guests', { count })),
  ).toEqual(['لا ضيوف', 'ضيف واحد', 'ضيفان', '3 ضيوف', '11 ضيفًا', '100 ضيف']);
});

test('the Arabic dual is nominative in a duration, and genitive in a wait', () => {
  expect(arabic.duration(122)).toBe('ساعتان ودقيقتان');
  expect(arabic.timeLeft(122 * MINUTE)).toBe('ساعتين ودقيقتين');
});

test('a placeholder inside a user’s text stays text', () => {
  const label = isolate('%{total} $& {{total}}');
  expect(english.t('common.withBadge', { label, total: 2 })).toBe(
    `${label}, 2 new`,
  );
});

test('prices have their currency’s decimals, and digits follow the setting only in Arabic', () => {
  const price = { priceMinor: 12500, currency: 'KWD' };
  expect(english.price(price)).toBe('KWD\u00A012.500');
  expect(createLanguage('ar', true).digits(arabic.price(price))).toBe(
    '١٢٫٥٠٠\u00A0د.ك',
  );
  expect(createLanguage('en', true).digits('12')).toBe('12');
});

test('lengths of time and distances are rounded to suit their size', () => {
  expect([30, 60, 90].map(english.duration)).toEqual([
    '30 min',
    '1 hr',
    '1 hr 30 min',
  ]);
  expect(
    [500, 59.5 * MINUTE, 23.9 * HOUR, 50 * HOUR].map(english.timeLeft),
  ).toEqual(['1 second', '1 hr', '23 hr', '2 days']);
  expect([444, 996, 9960].map(english.distance)).toEqual([
    '440 m',
    '1.0 km',
    '10 km',
  ]);
});

test('a heading names both months when its days span two', () => {
  expect(english.dates.months('gregorian', '2026-12-30', '2027-01-02')).toBe(
    'December 2026 – January 2027',
  );
  expect(english.dates.months('hijri', '2027-01-06', '2027-01-12')).toBe(
    'Rajab – Sha’ban 1448 AH',
  );
  expect(arabic.dates.months('hijri', '2027-02-08', '2027-02-12')).toBe(
    'رمضان 1448 هـ',
  );
});

test('a screen reader hears both dates and the holiday', () => {
  expect(english.dates.spoken('2027-03-09', 'Closed')).toBe(
    'Tuesday, 9 March 2027, 1 Shawwal 1448 AH. Eid al-Fitr. Closed',
  );
});
