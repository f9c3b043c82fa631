import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  bboxOf,
  boundsAround,
  distanceM,
  distanceToAreaM,
  distanceToFarSideM,
  nameMatches,
  nearestCity,
} from '../src';
import { SEEDED } from './support';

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

test('no point of an area is nearer or farther than the distances to it say, and some are about that far', () => {
  const degrees = (most) =>
    fc
      .noBias(fc.integer({ min: -most * 100, max: most * 100 }))
      .map((n) => n / 100);
  const range = (most) =>
    fc
      .tuple(degrees(most), degrees(most))
      .map((ends) => ends.sort((a, b) => a - b));
  const STEPS = 40;
  const across = (from, to) =>
    Array.from(
      { length: STEPS + 1 },
      (_, step) => from + ((to - from) * step) / STEPS,
    );

  fc.assert(
    fc.property(
      fc.record({ lat: degrees(90), lng: degrees(180) }),
      range(90),
      range(180),
      (from, [south, north], [west, east]) => {
        const area = { west, south, east, north };
        const distances = across(south, north).flatMap((lat) =>
          across(west, east).map((lng) => distanceM(from, { lat, lng })),
        );
        const stepM = (111_200 * (north - south + east - west)) / STEPS;
        for (const gapM of [
          Math.min(...distances) - distanceToAreaM(from, area),
          distanceToFarSideM(from, area) - Math.max(...distances),
        ]) {
          expect(gapM).toBeGreaterThan(-0.5);
          expect(gapM).toBeLessThan(stepM / 2 + 0.5);
        }
      },
    ),
    SEEDED,
  );
});
