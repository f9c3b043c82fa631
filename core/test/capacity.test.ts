import fc from 'fast-check';
import { expect, test } from 'vitest';

import { hasRoom } from '../src';
import { SEEDED } from './support';

const hold = (start, end, serviceId = 'cut') => ({ start, end, serviceId });
const capacity = (
  capacityPerSlot,
  maxConcurrent = null,
  serviceId = 'cut',
) => ({ serviceId, capacityPerSlot, maxConcurrent });

test('two bookings that follow one another take one place, not two', () => {
  expect(
    hasRoom([hold(0, 30), hold(30, 60)], { start: 0, end: 60 }, capacity(2)),
  ).toBe(true);
  expect(
    hasRoom([hold(0, 31), hold(30, 60)], { start: 0, end: 60 }, capacity(2)),
  ).toBe(false);
});

test('one chair cannot do a cut and a shave at once', () => {
  const shave = capacity(1, 1, 'shave');
  expect(hasRoom([hold(600, 660)], { start: 630, end: 660 }, shave)).toBe(
    false,
  );
  expect(hasRoom([hold(600, 660)], { start: 660, end: 690 }, shave)).toBe(true);
  expect(
    hasRoom(
      [hold(600, 660)],
      { start: 630, end: 660 },
      capacity(1, null, 'shave'),
    ),
  ).toBe(true);
});

test('there is room exactly when every single minute has room', () => {
  const span = fc
    .tuple(fc.nat(30), fc.integer({ min: 1, max: 12 }))
    .map(([start, length]) => ({ start, end: start + length }));
  const serviceId = fc.oneof(
    { weight: 20, arbitrary: fc.constantFrom('cut', 'shave') },
    { weight: 1, arbitrary: fc.constant(null) },
  );
  const holds = fc.array(
    fc
      .tuple(span, serviceId)
      .map(([{ start, end }, id]) => hold(start, end, id)),
    { maxLength: 12 },
  );
  const limit = fc.integer({ min: 1, max: 4 });

  fc.assert(
    fc.property(
      holds,
      span,
      limit,
      fc.option(limit),
      (held, wanted, perSlot, overall) => {
        const minutes = Array.from(
          { length: wanted.end - wanted.start },
          (_, index) => wanted.start + index,
        );
        const everyMinuteFits = minutes.every((minute) => {
          const services = held
            .filter(({ start, end }) => start <= minute && minute < end)
            .map((each) => each.serviceId);
          return (
            !services.includes(null) &&
            services.filter((id) => id === 'cut').length < perSlot &&
            services.length < (overall ?? Infinity)
          );
        });
        expect(hasRoom(held, wanted, capacity(perSlot, overall))).toBe(
          everyMinuteFits,
        );
      },
    ),
    { ...SEEDED, numRuns: 2000 },
  );
});
