import { expect, test } from 'vitest';

import {
  bookingRequest,
  codeVerification,
  newFamilyMember,
  parseInput,
  tableFieldErrors,
  venuesQuery,
  weeklyHours,
} from '../src/schemas';

const request = {
  venueId: 'v',
  serviceId: 's',
  start: '2027-01-07T18:30:00+03:00',
};

test('any digits are read as digits', () => {
  expect(
    parseInput(bookingRequest, { ...request, partySize: '٤' }).value,
  ).toMatchObject({ partySize: 4, start: Date.parse('2027-01-07T15:30Z') });
  for (const code of ['١٢٣٤٥٦', '۱۲۳۴۵۶', ' 123 456']) {
    expect(
      parseInput(codeVerification, { phone: '٠٥٠ ١٢٣ ٤٥٦٧', code }).value,
    ).toEqual({ phone: '0501234567', code: '123456' });
  }
  expect(
    parseInput(weeklyHours, [{ day: 0, open: '٩:٠٠', close: '24:00' }]).value,
  ).toEqual([{ day: 0, open: '09:00', close: '00:00' }]);
});

test.each([
  '15:30Z',
  '18:30+03',
  '18:30:00+0300',
  '10:30:00.000000-05:00',
  '10:30-05',
])('an instant may have any offset, as in %s', (time) => {
  expect(
    parseInput(bookingRequest, { ...request, start: `2027-01-07T${time}` })
      .value.start,
  ).toBe(Date.UTC(2027, 0, 7, 15, 30));
});

test('a note holds 300 characters as a person counts them', () => {
  expect(
    parseInput(bookingRequest, { ...request, note: '👨‍👩‍👧‍👦'.repeat(300) }).valid,
  ).toBe(true);
  expect(
    parseInput(bookingRequest, { ...request, note: 'a'.repeat(301) }).fields,
  ).toEqual({ note: 'too_long' });
});

test.each([
  [bookingRequest, { ...request, partySize: 0 }, { partySize: 'too_small' }],
  [bookingRequest, { ...request, partySize: 21 }, { partySize: 'too_big' }],
  [bookingRequest, { ...request, partySize: 2.5 }, { partySize: 'invalid' }],
  [
    bookingRequest,
    { ...request, start: '2027-02-30T10:00:00Z' },
    { start: 'invalid' },
  ],
  [
    bookingRequest,
    { ...request, start: '2027-01-07T10:00:00' },
    { start: 'invalid' },
  ],
  [
    newFamilyMember,
    { name: ' \u200F ', relation: 'cousin' },
    { name: 'required', relation: 'invalid' },
  ],
  [venuesQuery, { lat: '24.7' }, { lng: 'required' }],
  [venuesQuery, { bbox: '46,25,47,24' }, { bbox: 'invalid' }],
  [venuesQuery, { limit: '101' }, { limit: 'too_big' }],
])('bad input names its field and its cause (%#)', (schema, input, fields) => {
  expect(parseInput(schema, input).fields).toEqual(fields);
});

test('only a restaurant takes a party size and seating, and it needs both', () => {
  expect(
    tableFieldErrors({ partySize: 4, seating: 'outdoor' }, 'restaurant'),
  ).toEqual({});
  expect(
    tableFieldErrors({ partySize: 4, seating: null }, 'restaurant'),
  ).toEqual({ seating: 'required' });
  expect(tableFieldErrors({ partySize: 4, seating: null }, 'barber')).toEqual({
    partySize: 'not_allowed',
  });
});
