import { describe, expect, test } from 'vitest';

import {
  datesFrom,
  datesOfMonth,
  daysBetween,
  FIRST_SUPPORTED_DATE,
  fromHijri,
  instantAt,
  isRealDate,
  LAST_SUPPORTED_DATE,
  localDateAt,
  minuteOfDayAt,
  monthStart,
  occasionOn,
  spanOfDate,
  toHijri,
  weekdayOf,
} from '../src';

describe('Umm al-Qura', () => {
  test('agrees with Intl, both ways, on every day from 2018-09-11 to 2029-08-10', () => {
    const intl = new Intl.DateTimeFormat('en-u-ca-islamic-umalqura', {
      timeZone: 'UTC',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
    });
    const dates = datesFrom(
      '2018-09-11',
      daysBetween('2018-09-11', '2029-08-10') + 1,
    );
    const expected = dates.map((date) => {
      const [month, day, year] = intl
        .format(new Date(date))
        .match(/\d+/g)
        .map(Number);
      return { year, month, day };
    });

    expect(dates).toHaveLength(3987);
    expect(dates.map(toHijri)).toEqual(expected);
    expect(expected.map(fromHijri)).toEqual(dates);
  });

  test.each([FIRST_SUPPORTED_DATE, LAST_SUPPORTED_DATE])(
    'converts %s and back',
    (date) => {
      expect(fromHijri(toHijri(date))).toBe(date);
    },
  );

  test('2027-02-07T21:30Z is 1 Ramadan 1448 in Riyadh, and that Ramadan has 29 days', () => {
    const date = localDateAt(Date.parse('2027-02-07T21:30Z'), 'Asia/Riyadh');
    expect(toHijri(date)).toEqual({ year: 1448, month: 9, day: 1 });
    expect(datesOfMonth('hijri', date)).toHaveLength(29);
  });

  test.each([
    ['2027-02-07', null],
    ['2027-02-08', 'ramadan'],
    ['2027-03-08', 'ramadan'],
    ['2027-03-09', 'eid_al_fitr'],
    ['2027-03-11', 'eid_al_fitr'],
    ['2027-03-12', null],
    ['2027-05-14', null],
    ['2027-05-15', 'arafah'],
    ['2027-05-16', 'eid_al_adha'],
    ['2027-05-19', 'eid_al_adha'],
    ['2027-05-20', null],
  ])('%s is marked %s', (date, occasion) => {
    expect(occasionOn(date)).toBe(occasion);
  });
});

test('months page across the end of either year', () => {
  expect(monthStart('gregorian', '2027-01-31', -1)).toBe('2026-12-01');
  expect(monthStart('gregorian', '2027-12-31', 1)).toBe('2028-01-01');
  expect(toHijri(monthStart('hijri', '2027-05-16', 1))).toEqual({
    year: 1449,
    month: 1,
    day: 1,
  });
  expect(datesOfMonth('gregorian', '2028-02-10')).toHaveLength(29);
});

test('only real dates are dates', () => {
  expect(
    ['2028-02-29', '2027-02-29', '2027-13-01', '2027-1-1', '0000-01-01'].filter(
      isRealDate,
    ),
  ).toEqual(['2028-02-29']);
  expect(weekdayOf('2027-01-10')).toBe(0);
});

describe('zones', () => {
  const cairo = (date, minutes) =>
    new Date(instantAt(date, minutes, 'Africa/Cairo')).toISOString();

  test('13:00 in Cairo moves with its clock change', () => {
    expect(cairo('2027-04-29', 13 * 60)).toBe('2027-04-29T11:00:00.000Z');
    expect(cairo('2027-04-30', 13 * 60)).toBe('2027-04-30T10:00:00.000Z');
  });

  test('a skipped time moves forward, and a repeated one is its first', () => {
    expect(
      minuteOfDayAt(
        instantAt('2027-04-30', 30, 'Africa/Cairo'),
        'Africa/Cairo',
      ),
    ).toBe(90);
    expect(cairo('2027-10-28', 23 * 60 + 30)).toBe('2027-10-28T20:30:00.000Z');
  });

  test.each([
    ['2027-04-30', 23],
    ['2027-10-28', 25],
  ])('%s has %i hours in Cairo', (date, hours) => {
    const { start, end } = spanOfDate(date, 'Africa/Cairo');
    expect((end - start) / 3_600_000).toBe(hours);
  });
});
