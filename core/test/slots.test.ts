import fc from 'fast-check';
import moment from 'moment-timezone';
import { expect, test } from 'vitest';

import {
  addDays,
  clockTimeOf,
  datesFrom,
  DAY,
  isProposable,
  isRequestable,
  MINUTE,
  minuteOfDayAt,
  nearestStarts,
  slotsAfterMidnight,
  slotsOn,
} from '../src';
import { at, everyDay, schedule, SEEDED } from './support';

const NOW = at('2027-01-06 09:00');
const times = (slots) =>
  slots.map(({ start }) => clockTimeOf(minuteOfDayAt(start, 'Asia/Riyadh')));

test('an overnight shift lists its late slots under the next date, even a closed one', () => {
  const venue = schedule([{ day: 4, open: '20:00', close: '02:00' }]);
  const thursday = slotsOn(venue, 60, '2027-01-07', NOW);
  const friday = slotsOn(venue, 60, '2027-01-08', NOW);

  expect(times(thursday)).toEqual(['20:00', '21:00', '22:00', '23:00']);
  expect(times(friday)).toEqual(['00:00', '01:00']);
  expect(slotsAfterMidnight(venue, 60, '2027-01-07', NOW)).toEqual(friday);
  expect(
    [...thursday, ...friday].filter(({ start }) =>
      isRequestable(venue, 60, start, NOW),
    ),
  ).toHaveLength(6);
});

test('a shift that closes at midnight offers 23:00, and an all-day one 24 slots', () => {
  expect(
    times(
      slotsOn(schedule(everyDay('18:00', '00:00')), 60, '2027-01-07', NOW),
    ).at(-1),
  ).toBe('23:00');
  expect(
    slotsOn(schedule(everyDay('00:00', '00:00')), 60, '2027-01-07', NOW),
  ).toHaveLength(24);
});

test('a slot ends by closing time', () => {
  expect(
    times(slotsOn(schedule(everyDay('09:00', '11:00')), 45, '2027-01-07', NOW)),
  ).toEqual(['09:00', '09:45']);
});

test('the last night of Ramadan and the usual all-day shift list each start once', () => {
  const venue = schedule(everyDay('00:00', '00:00'), [
    {
      calendar: 'hijri',
      from: '09-01',
      to: '09-30',
      hours: everyDay('21:00', '03:00'),
    },
  ]);
  expect(slotsOn(venue, 60, '2027-03-09', NOW)).toHaveLength(24);
});

test.each([
  ['2027-01-06 09:00', false, false],
  ['2027-01-06 10:00', true, true],
  ['2027-01-07 18:30', false, true],
  ['2027-01-07 20:01', false, false],
  ['2027-04-06 09:00', true, true],
  ['2027-04-06 10:00', false, false],
  ['9999-01-01 10:00', false, false],
])(
  '%s can be requested: %s, and proposed: %s',
  (time, requestable, proposable) => {
    const venue = schedule(everyDay('09:00', '21:00'));
    expect(isRequestable(venue, 60, at(time), NOW)).toBe(requestable);
    expect(isProposable(venue, 60, at(time), NOW)).toBe(proposable);
  },
);

test('the nearest starts leave out the wanted one, and prefer the later of a tie', () => {
  expect(nearestStarts([1, 3, 4, 5, 7, 20], 4, 3)).toEqual([3, 5, 7]);
});

test('across clock changes, slots step in real minutes and each is listed once, under its own date', () => {
  const clockChange = fc.constantFrom(
    ['Africa/Cairo', '2027-04-30'],
    ['Africa/Cairo', '2027-10-28'],
    ['Asia/Beirut', '2027-03-28'],
    ['Asia/Beirut', '2027-10-30'],
    ['Europe/London', '2027-03-28'],
    ['Australia/Lord_Howe', '2027-04-04'],
  );
  const clockTime = fc
    .integer({ min: 0, max: 47 })
    .map((half) => clockTimeOf(half * 30));

  fc.assert(
    fc.property(
      clockChange,
      clockTime,
      clockTime,
      fc.integer({ min: 15, max: 480 }),
      fc.integer({ min: -1, max: 0 }),
      ([zone, changeDate], open, close, duration, offset) => {
        const date = addDays(changeDate, offset);
        const venue = schedule(
          [],
          [
            {
              calendar: 'gregorian',
              from: date,
              to: date,
              hours: everyDay(open, close),
            },
          ],
          zone,
        );
        const opens = moment.tz(`${date} ${open}`, zone).valueOf();
        const closes = moment
          .tz(`${addDays(date, close <= open ? 1 : 0)} ${close}`, zone)
          .valueOf();
        const now = opens - 5 * DAY;

        const listed = datesFrom(addDays(date, -1), 4).flatMap((day) =>
          slotsOn(venue, duration, day, now).map(({ start }) => ({
            day,
            start,
          })),
        );
        const expected = Array.from(
          { length: Math.floor((closes - opens) / (duration * MINUTE)) },
          (_, index) => {
            const start = opens + index * duration * MINUTE;
            return { day: moment.tz(start, zone).format('YYYY-MM-DD'), start };
          },
        );

        expect(listed).toEqual(expected);
        expect(
          listed.filter(
            ({ start }) => !isRequestable(venue, duration, start, now),
          ),
        ).toEqual([]);
      },
    ),
    SEEDED,
  );
});
