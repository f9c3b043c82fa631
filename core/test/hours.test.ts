import { describe, expect, test } from 'vitest';

import { isOpenThroughout, openStateAt, shiftsOn, shiftsOverlap } from '../src';
import { at, everyDay, schedule } from './support';

const shift = (day, open, close) => ({ day, open, close });

test.each([
  [
    'split shifts',
    [shift(0, '09:00', '13:00'), shift(0, '16:00', '22:00')],
    false,
  ],
  [
    'back-to-back shifts',
    [shift(0, '09:00', '13:00'), shift(0, '13:00', '22:00')],
    false,
  ],
  ['every day, all day', everyDay('00:00', '00:00'), false],
  [
    'the same shift twice',
    [shift(0, '09:00', '13:00'), shift(0, '09:00', '13:00')],
    true,
  ],
  [
    'a night that runs into the morning',
    [shift(1, '20:00', '03:00'), shift(2, '02:00', '10:00')],
    true,
  ],
  [
    'Saturday night and Sunday morning',
    [shift(0, '02:00', '10:00'), shift(6, '20:00', '03:00')],
    true,
  ],
])('overlap: %s', (_name, shifts, overlapping) => {
  expect(shiftsOverlap(shifts)).toBe(overlapping);
});

describe('special hours', () => {
  const usual = everyDay('09:00', '21:00');
  const ramadan = {
    calendar: 'hijri',
    from: '09-01',
    to: '09-30',
    hours: everyDay('21:00', '03:00'),
  };
  const opensAt = (specials, date) =>
    shiftsOn(schedule(usual, specials), date)[0]?.open ?? 'closed';

  test('a Hijri range holds every year, through a month of 29 days', () => {
    const dates = [
      '2027-02-07',
      '2027-02-08',
      '2027-03-08',
      '2027-03-09',
      '2028-02-08',
    ];
    expect(dates.map((date) => opensAt([ramadan], date))).toEqual([
      '09:00',
      '21:00',
      '21:00',
      '09:00',
      '21:00',
    ]);
  });

  test('a Hijri range may wrap the end of the year', () => {
    const newYear = {
      calendar: 'hijri',
      from: '12-29',
      to: '01-02',
      hours: [],
    };
    const dates = ['2027-06-03', '2027-06-04', '2027-06-07', '2027-06-08'];
    expect(dates.map((date) => opensAt([newYear], date))).toEqual([
      '09:00',
      'closed',
      'closed',
      '09:00',
    ]);
  });

  test('the later entry wins', () => {
    const closure = {
      calendar: 'gregorian',
      from: '2027-02-22',
      to: '2027-02-22',
      hours: [],
    };
    expect(opensAt([ramadan, closure], '2027-02-22')).toBe('closed');
    expect(opensAt([closure, ramadan], '2027-02-22')).toBe('21:00');
  });
});

test('a stretch of time may cross back-to-back shifts, but not a break', () => {
  const span = (from, to) => ({ start: at(from), end: at(to) });
  expect(
    isOpenThroughout(
      schedule(everyDay('00:00', '00:00')),
      span('2027-01-07 23:45', '2027-01-08 00:15'),
    ),
  ).toBe(true);

  const split = schedule([
    ...everyDay('09:00', '13:00'),
    ...everyDay('16:00', '22:00'),
  ]);
  expect(
    isOpenThroughout(split, span('2027-01-07 12:00', '2027-01-07 13:00')),
  ).toBe(true);
  expect(
    isOpenThroughout(split, span('2027-01-07 12:01', '2027-01-07 13:01')),
  ).toBe(false);
});

test.each([
  [
    'before opening',
    everyDay('09:00', '21:00'),
    '2027-01-07 08:59',
    false,
    '2027-01-07 09:00',
  ],
  [
    'at opening',
    everyDay('09:00', '21:00'),
    '2027-01-07 09:00',
    true,
    '2027-01-07 21:00',
  ],
  [
    'at closing',
    everyDay('09:00', '21:00'),
    '2027-01-07 21:00',
    false,
    '2027-01-08 09:00',
  ],
  [
    'after midnight',
    [shift(4, '20:00', '02:00')],
    '2027-01-08 01:00',
    true,
    '2027-01-08 02:00',
  ],
  [
    'a week from the only shift',
    [shift(4, '09:00', '10:00')],
    '2027-01-07 11:00',
    false,
    '2027-01-14 09:00',
  ],
  ['never closed', everyDay('00:00', '00:00'), '2027-01-07 11:00', true, null],
  ['never open', [], '2027-01-07 11:00', false, null],
])('open state %s', (_name, hours, now, open, changesAt) => {
  expect(openStateAt(schedule(hours), at(now))).toEqual({
    open,
    changesAt: changesAt && at(changesAt),
  });
});
