import { CATEGORIES, distanceM, isInside } from '@venue-booking/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { Catalogue } from '../models/venue-index/catalogue';

const within = (min: number, max: number) =>
  fc
    .noBias(fc.integer({ min: min * 1e4, max: max * 1e4 }))
    .map((value) => value / 1e4);

/** Mostly one town, so that the tree runs deep; then one building, the date line, a pole and anywhere. */
const position = fc.oneof(
  {
    weight: 6,
    arbitrary: fc.record({ lat: within(24, 25), lng: within(46, 47) }),
  },
  fc.constant({ lat: 24.5, lng: 46.5 }),
  fc.record({
    lat: within(-18, -16),
    lng: fc.oneof(within(179, 180), within(-180, -179)),
  }),
  fc.record({ lat: within(89, 90), lng: within(-180, 180) }),
  fc.record({ lat: within(-90, 90), lng: within(-180, 180) }),
);

const word = fc.string({
  unit: fc.constantFrom(...'abcdسم'),
  minLength: 1,
  maxLength: 5,
});

const venue = fc
  .tuple(
    position,
    fc.record({
      id: fc.noBias(fc.nat(12_000)).map(String),
      category: fc.constantFrom(...CATEGORIES),
      searchText: fc
        .uniqueArray(word, { minLength: 2, maxLength: 6 })
        .map((words) => words.join(' ')),
      active: fc.nat(9).map((roll) => roll !== 5),
    }),
  )
  .map(([place, rest]) => ({ ...place, ...rest }));

const search = fc.record({
  origin: position,
  category: fc.option(fc.constantFrom(...CATEGORIES), {
    nil: undefined,
    freq: 2,
  }),
  bounds: fc.option(
    fc.tuple(position, position).map(([a, b]) => ({
      west: a.lng,
      east: b.lng,
      south: Math.min(a.lat, b.lat),
      north: Math.max(a.lat, b.lat),
    })),
    { nil: undefined, freq: 2 },
  ),
  words: fc.array(word, { maxLength: 2 }),
});

test('through moves, renames and removals, every page is what reading every venue would give', () => {
  const catalogue = new Catalogue();
  const listed = new Map();
  const PAGE = 15;

  for (const [seed, changes] of [6000, 500, 500].entries()) {
    for (const changed of fc.sample(venue, { seed, numRuns: changes })) {
      if (changed.active) {
        catalogue.list(changed, changed);
        listed.set(changed.id, changed);
      } else {
        catalogue.unlist(changed.id);
        listed.delete(changed.id);
      }
    }

    fc.assert(
      fc.property(search, (query) => {
        const { origin, category, bounds, words } = query;
        const expected = [...listed.values()]
          .filter(
            (venue) =>
              (!category || venue.category === category) &&
              (!bounds || isInside(venue, bounds)),
          )
          .filter(({ searchText }) =>
            words.every((word) => searchText.includes(word)),
          )
          .map((venue) => ({
            key: Math.round(distanceM(origin, venue)),
            id: venue.id,
            venue,
          }))
          .sort((a, b) => a.key - b.key || (a.id < b.id ? -1 : 1));
        for (const from of [0, PAGE, Math.floor(expected.length / 2)].filter(
          (from) => from <= expected.length,
        )) {
          const { key, id } = expected[from - 1] ?? { key: -1, id: '' };
          expect(catalogue.search(query, { key, id, limit: PAGE })).toEqual(
            expected.slice(from, from + PAGE),
          );
        }
      }),
      { seed, numRuns: 150 },
    );
  }
});
