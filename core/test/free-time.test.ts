import { expect, test } from 'vitest';

import { clockTimeOf, freeTime, MINUTE, minutesOf } from '../src';

const at = (time) => minutesOf(time) * MINUTE;
const span = (from, to) => ({ start: at(from), end: at(to) });
const hold = (from, to, serviceId = 'cut') => ({
  ...span(from, to),
  serviceId,
});
const service = (serviceId, capacityPerSlot = 1, maxConcurrent = null) => ({
  serviceId,
  capacityPerSlot,
  maxConcurrent,
});

function free({ holds = [], services = [service('cut')], now = '00:00' }) {
  return freeTime([span('09:00', '11:30')], holds, services, at(now)).map(
    ({ start, end, shared }) =>
      `${clockTimeOf(start / MINUTE)}-${clockTimeOf(end / MINUTE)}${shared ? ' shared' : ''}`,
  );
}

test('an empty day is free hour by hour until closing', () => {
  expect(free({})).toEqual(['09:00-10:00', '10:00-11:00', '11:00-11:30']);
});

test('a booking leaves the time on both sides of it, but no sliver', () => {
  expect(
    free({ holds: [hold('09:30', '10:15'), hold('11:02', '11:30')] }),
  ).toEqual(['09:00-09:30', '10:15-11:00']);
});

test('another service is free beside a booking, unless they share one chair', () => {
  const holds = [hold('09:00', '11:00')];
  expect(free({ holds, services: [service('cut'), service('shave')] })).toEqual(
    ['09:00-10:00 shared', '10:00-11:00 shared', '11:00-11:30'],
  );
  expect(
    free({ holds, services: [service('cut', 1, 1), service('shave', 1, 1)] }),
  ).toEqual(['11:00-11:30']);
});

test('a block of the whole venue leaves no room at any capacity', () => {
  expect(
    free({
      holds: [hold('09:00', '11:00', null)],
      services: [service('cut', 20)],
    }),
  ).toEqual(['11:00-11:30']);
});

test('time that has passed is not free', () => {
  expect(free({ now: '10:23' })).toEqual(['10:20-11:00', '11:00-11:30']);
  expect(free({ now: '11:30' })).toEqual([]);
});
