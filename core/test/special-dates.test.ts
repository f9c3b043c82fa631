import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  addDays,
  coversDate,
  datesFrom,
  nextRunOf,
  twoDigits,
  upcomingSpecialHours,
} from '../src';
import { everyDay, schedule, SEEDED } from './support';

const hijri = (from, to, hours = []) => ({
  calendar: 'hijri',
  from,
  to,
  hours,
});
const dated = (from, to) => ({ calendar: 'gregorian', from, to, hours: [] });
const RAMADAN = hijri('09-01', '09-30', everyDay('21:00', '03:00'));

test.each([
  ['before it', RAMADAN, '2027-01-06', '2027-02-08', '2027-03-08'],
  ['on its last day', RAMADAN, '2027-03-08', '2027-02-08', '2027-03-08'],
  ['after it', RAMADAN, '2027-03-09', '2028-01-28', '2028-02-25'],
  [
    'over new year',
    hijri('12-29', '01-02'),
    '2027-06-06',
    '2027-06-04',
    '2027-06-07',
  ],
  [
    'when dated',
    dated('2027-02-22', '2027-02-23'),
    '2027-02-23',
    '2027-02-22',
    '2027-02-23',
  ],
])('a range’s next dates, %s', (_case, range, today, from, to) => {
  expect(nextRunOf(range, today)).toEqual({ from, to });
});

test('a dated range that is over has no next dates', () => {
  expect(nextRunOf(dated('2027-02-22', '2027-02-23'), '2027-02-24')).toBeNull();
});

test('the next dates of a Hijri range are the first that it covers', () => {
  const monthAndDay = fc
    .tuple(fc.integer({ min: 1, max: 12 }), fc.constantFrom(1, 2, 15, 29, 30))
    .map((parts) => parts.map(twoDigits).join('-'));

  fc.assert(
    fc.property(monthAndDay, monthAndDay, fc.nat(1500), (from, to, offset) => {
      const range = hijri(from, to);
      const today = addDays('2026-01-01', offset);
      const run = nextRunOf(range, today);
      for (const date of datesFrom(today, 400)) {
        if (run && date > run.to) break;
        expect(coversDate(range, date)).toBe(run !== null && date >= run.from);
      }
    }),
    { ...SEEDED, numRuns: 150 },
  );
});

test('special hours that start soon are given whole, and far ones not at all', () => {
  const venue = schedule([], [RAMADAN]);
  expect(upcomingSpecialHours(venue, '2027-01-06', 32)).toEqual([]);
  expect(upcomingSpecialHours(venue, '2027-01-06', 33)).toEqual([
    { special: RAMADAN, from: '2027-02-08', to: '2027-03-08' },
  ]);
});

test('a later entry cuts an earlier one in two', () => {
  const foundingDay = dated('2027-02-22', '2027-02-22');
  const venue = schedule([], [RAMADAN, foundingDay]);
  expect(upcomingSpecialHours(venue, '2027-02-20', 45)).toEqual([
    { special: RAMADAN, from: '2027-02-20', to: '2027-02-21' },
    { special: foundingDay, from: '2027-02-22', to: '2027-02-22' },
    { special: RAMADAN, from: '2027-02-23', to: '2027-03-08' },
  ]);
});
