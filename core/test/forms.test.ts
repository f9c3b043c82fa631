import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  firstServicesForm,
  formatPosition,
  hoursForm,
  lacksRamadanHours,
  parsePosition,
  parseShiftTimes,
  serviceForm,
  specialHoursForm,
  typedServiceOf,
  typedSpecialHoursOf,
  typedWeekOf,
  withSpecialHours,
} from '../src/forms';
import { CURRENCIES, LIMITS, toArabicIndicDigits } from '../src/index';
import { parseInput } from '../src/schemas';

const SEEDED = { seed: 1448 };

describe('a typed time', () => {
  test.each([
    ['9', '09:00'],
    [' 9 : 30 ', '09:30'],
    ['930', '09:30'],
    ['2130', '21:30'],
    ['9.30', '09:30'],
    ['21:30:00', '21:30'],
    ['9:30 pm', '21:30'],
    ['9:30\u202FP.M.', '21:30'],
    ['٩:٣٠ م', '21:30'],
    ['م ۹', '21:00'],
    ['٩ صباحاً', '09:00'],
    ['٥ مساءً', '17:00'],
    ['١٠ ليلًا', '22:00'],
    ['٢ ليلا', '02:00'],
    ['١٢ ليلاً', '00:00'],
    ['12 am', '00:00'],
    ['12pm', '12:00'],
    ['21:00 م', '21:00'],
    ['24:00', '00:00'],
  ])('%s is %s', (open, time) => {
    expect(parseShiftTimes({ open, close: '' }).open).toEqual({ time });
  });

  test.each(['25', '24:30', '9:60', '9:5', '-9', '13 am', '9 xm', 'late'])(
    '%s is refused',
    (open) => {
      expect(parseShiftTimes({ open, close: '' })).toEqual({
        open: { problem: 'invalid_time' },
        close: { problem: 'required' },
      });
    },
  );

  test.each([
    ['9', '5', { problem: 'ambiguous_time' }],
    ['9', '9', { problem: 'ambiguous_time' }],
    ['16:00', '11', { problem: 'ambiguous_time' }],
    ['16:00', '12', { problem: 'ambiguous_time' }],
    ['9', '12', { time: '12:00' }],
    ['9', '05:00', { time: '05:00' }],
    ['10:00', '10:00', { time: '10:00' }],
    ['9', '5 pm', { time: '17:00' }],
    ['20:00', '2', { time: '02:00' }],
  ])('closing a shift from %s at %s gives %o', (open, close, result) => {
    expect(parseShiftTimes({ open, close }).close).toEqual(result);
  });
});

describe('a pasted position', () => {
  test.each([
    '24.7136, 46.6753',
    '(24.7136,46.6753)',
    '24.7136 46.6753',
    '\u200F٢٤٫٧١٣٦، ٤٦٫٦٧٥٣',
    '24,7136, 46,6753',
    '24,7136,46,6753',
    '24.7136° N, 46.6753° E',
    '46.6753°e 24.7136°n',
    'N 24.7136 E 46.6753',
    `24°42'49.0"N 46°40'31.1"E`,
    '24°42′49,0″N 46°40′31,1″E',
    '٢٤٫٧١٣٦° شمالاً، ٤٦٫٦٧٥٣° شرقاً',
    'https://www.google.com/maps/place/Cafe/@24.9,46.1,17z/data=!3m1!8m2!3d24.7136!4d46.6753!16s',
    'https://www.google.com/maps/@24.7136,46.6753,15z',
    'https://www.google.com/maps/search/24.7136,+46.6753?entry=tts',
    'maps.google.com/?q=24.7136%2C46.6753',
    'https://maps.apple.com/?ll=24.7136,46.6753&q=Pin',
    'https://www.openstreetmap.org/?mlat=24.7136&mlon=46.6753#map=9/24.1/46.1',
    'geo:24.7136,46.6753?z=17',
  ])('%s is in Riyadh', (typed) => {
    expect(parsePosition(typed)).toEqual({
      lat: expect.closeTo(24.7136, 4),
      lng: expect.closeTo(46.6753, 4),
    });
  });

  test('south and west are negative', () => {
    expect(parsePosition('11.5 S, 7.25 W')).toEqual({ lat: -11.5, lng: -7.25 });
    expect(parsePosition("-0°30' −7°15'")).toEqual({ lat: -0.5, lng: -7.25 });
  });

  test.each([
    [' ', 'required'],
    ['24,71', 'ambiguous_position'],
    ['24,71,46', 'ambiguous_position'],
    ['24.7136', 'invalid_position'],
    ['124.7, 46.6', 'invalid_position'],
    ['24.7 N, 46.6 N', 'invalid_position'],
    [`24°72'N 46°40'E`, 'invalid_position'],
    ['Olaya Street', 'invalid_position'],
    ['1'.repeat(3000), 'invalid_position'],
    ['https://maps.app.goo.gl/Ab12Cd34', 'link_without_position'],
  ])('%.30s is refused as %s', (typed, problem) => {
    expect(parsePosition(typed)).toBe(problem);
  });

  test('any shown position reads back, in either digits', () => {
    const degrees = (limit) =>
      fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((n) => n / 1e6);
    fc.assert(
      fc.property(degrees(90), degrees(180), (lat, lng) => {
        const shown = formatPosition({ lat, lng });
        expect(parsePosition(shown)).toEqual({ lat, lng });
        expect(parsePosition(toArabicIndicDigits(shown))).toEqual({ lat, lng });
      }),
      SEEDED,
    );
  });
});

describe('a typed week', () => {
  const hours = [
    { day: 0, open: '09:00', close: '13:00' },
    { day: 0, open: '16:00', close: '21:00' },
    { day: 6, open: '20:00', close: '02:00' },
  ];

  test('reads back as the hours that it shows, without the closed days', () => {
    const week = typedWeekOf(hours);
    week[3].shifts[0].open = 'never';
    expect(parseInput(hoursForm, { week }).value).toEqual({ hours });
  });

  test('names every time at fault', () => {
    const week = typedWeekOf(hours);
    week[0].shifts[1] = { open: 'x', close: '' };
    week[6].shifts[0].close = '10 am';
    expect(parseInput(hoursForm, { week }).fields).toEqual({
      'week.0.shifts.1.open': 'invalid_time',
      'week.0.shifts.1.close': 'required',
      'week.6.shifts.0.open': 'shifts_overlap',
    });
  });

  test('must open on some day', () => {
    expect(parseInput(hoursForm, { week: typedWeekOf([]) }).fields).toEqual({
      week: 'required',
    });
  });

  test.each([[hours], [[]]])('special hours read back as shown', (shifts) => {
    const eid = {
      calendar: 'hijri',
      from: '10-01',
      to: '10-03',
      hours: shifts,
    };
    expect(
      parseInput(specialHoursForm, typedSpecialHoursOf(eid, hours)).value,
    ).toEqual(eid);
  });
});

describe('special hours', () => {
  const closed = (calendar, from, to) => ({ calendar, from, to, hours: [] });
  const ramadan = closed('hijri', '09-01', '09-30');
  const oneDay = closed('gregorian', '2027-02-22', '2027-02-22');
  const eid = closed('hijri', '09-29', '10-03');

  test.each([
    ['2026-11-09', [], false],
    ['2026-11-10', [], true],
    ['2027-03-08', [], true],
    ['2027-03-09', [], false],
    ['2027-01-06', [oneDay, eid], true],
    ['2027-01-06', [ramadan], false],
    ['2027-01-06', [closed('gregorian', '2027-02-08', '2027-03-05')], false],
  ])(
    'on %s with %j, Ramadan 1448 is asked about: %s',
    (today, specialHours, asked) => {
      const schedule = { timeZone: 'Asia/Riyadh', hours: [], specialHours };
      expect(lacksRamadanHours(schedule, today)).toBe(asked);
    },
  );

  test('a short range wins over a long one, whichever was entered first', () => {
    const today = '2027-01-06';
    expect(withSpecialHours([eid], ramadan, today)).toEqual([ramadan, eid]);
    expect(withSpecialHours([ramadan], eid, today)).toEqual([ramadan, eid]);
    expect(withSpecialHours([eid], oneDay, today)).toEqual([eid, oneDay]);
  });
});

describe('a typed service', () => {
  const name = { ar: 'قص شعر', en: 'Haircut' };

  test('takes the venue’s currency, and its capacity unless it has its own', () => {
    const { value } = parseInput(firstServicesForm('KWD'), {
      maxConcurrent: '٣',
      acceptsQueue: false,
      services: [
        { name, priceMinor: '١٢٫٥', durationMin: '٣٠', capacityPerSlot: ' ' },
        { name, priceMinor: '0', durationMin: 45, capacityPerSlot: '1' },
      ],
    });
    expect(value.services).toMatchObject([
      { priceMinor: 12500, currency: 'KWD', capacityPerSlot: 3 },
      { priceMinor: 0, currency: 'KWD', capacityPerSlot: 1 },
    ]);
  });

  test('any shown price reads back', () => {
    fc.assert(
      fc.property(
        fc.nat(LIMITS.priceMinor),
        fc.constantFrom(...CURRENCIES),
        (priceMinor, currency) => {
          const terms = { durationMin: 30, capacityPerSlot: 2 };
          const service = { name, priceMinor, currency, ...terms };
          expect(
            parseInput(serviceForm, typedServiceOf(service)).value,
          ).toEqual(service);
        },
      ),
      SEEDED,
    );
  });
});
