import { expect, test } from 'vitest';

import {
  bboxOf,
  boundsAround,
  distanceM,
  nameMatches,
  nearestCity,
} from '../src';

test('the nearest city to a place in Deira is Dubai, and to London is Algiers', () => {
  expect(nearestCity({ lat: 25.26, lng: 55.3 }).id).toBe('dubai');
  expect(nearestCity({ lat: 51.5, lng: -0.1 }).id).toBe('algiers');
});

test('a margin is the same distance in every direction', () => {
  const cairo = { lat: 30, lng: 31 };
  const { north, east } = boundsAround([cairo], 5000);
  expect(distanceM(cairo, { ...cairo, lat: north })).toBeCloseTo(5000, 0);
  expect(distanceM(cairo, { ...cairo, lng: east })).toBeCloseTo(5000, 0);
});

test.each([
  [
    [46, 24, 47, 25],
    [46, 24, 47, 25],
  ],
  [
    [170, -10, 190, 10],
    [170, -10, -170, 10],
  ],
  [
    [-400, -120, 400, 120],
    [-180, -90, 180, 90],
  ],
])('a map showing %j asks for %j', ([west, south, east, north], edges) => {
  expect(bboxOf({ west, south, east, north }).split(',').map(Number)).toEqual(
    edges,
  );
});

test.each([
  ['اسكندريه', true],
  ['ALEX', true],
  ['', true],
  ['اسوان', false],
])('searching on the device for %j', (query, found) => {
  expect(nameMatches({ ar: 'الإسكندرية', en: 'Alexandria' }, query)).toBe(
    found,
  );
});
