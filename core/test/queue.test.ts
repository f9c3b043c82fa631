import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  afterCallNext,
  newlyCalled,
  newlyNear,
  nowServing,
  peopleAhead,
  type QueueTicket,
  queueTicketExpiry,
} from '../src';

const waiting = (number: number): QueueTicket => ({
  id: `t${number}`,
  number,
  status: 'waiting',
  atDesk: false,
});
const numbers = (tickets: QueueTicket[]) => tickets.map(({ number }) => number);

test('the first press calls two numbers, and each later one calls one more', () => {
  const line = [1, 2, 3].map(waiting);
  const first = afterCallNext(line);
  const second = afterCallNext(first);

  expect([line, first, second].map(nowServing)).toEqual([null, 1, 2]);
  expect(numbers(newlyCalled(line, first))).toEqual([1, 2]);
  expect(numbers(newlyCalled(first, second))).toEqual([2, 3]);
  expect(afterCallNext(afterCallNext(second))).toEqual([]);
});

test('whatever happens, numbers reach the desk in order, and each is near at most once', () => {
  // A number is the place of someone who leaves.
  const step = fc.oneof(
    fc.constant('take'),
    fc.constantFrom('take', 'call'),
    fc.nat(8),
  );
  fc.assert(
    fc.property(fc.array(step, { maxLength: 80, size: 'max' }), (steps) => {
      let line: QueueTicket[] = [];
      const mostAhead = new Map<number, number>();
      const near: number[] = [];
      const atDesk: number[] = [];
      for (const step of steps) {
        const before = line;
        if (step === 'take') line = [...line, waiting(mostAhead.size + 1)];
        else if (step === 'call') line = afterCallNext(line);
        else line = line.filter((_, place) => place !== step);

        near.push(...numbers(newlyNear(before, line)));
        atDesk.push(
          ...numbers(
            newlyCalled(before, line).filter((ticket) => ticket.atDesk),
          ),
        );
        for (const { id, number } of line) {
          const ahead = peopleAhead(line, id);
          if (!mostAhead.has(number)) mostAhead.set(number, ahead);
          expect(near.includes(number)).toBe(
            ahead <= 3 && mostAhead.get(number) >= 3,
          );
        }
      }
      expect(near).toEqual([...new Set(near)]);
      expect(atDesk).toEqual([...new Set(atDesk)].sort((a, b) => a - b));
    }),
    { seed: 9 },
  );
});

test.each([
  ['09:00', '21:00', '08:59', null],
  ['09:00', '21:00', '21:00', null],
  ['09:00', '21:00', '20:00', '2027-01-07T22:00'],
  ['09:00', '21:00', '09:00', '2027-01-07T21:00'],
  ['20:00', '02:00', '23:00', '2027-01-08T03:00'],
  ['00:00', '00:00', '23:00', '2027-01-08T11:00'],
])(
  'open %s to %s, a number taken at %s lapses at %s',
  (open, close, time, expiry) => {
    const hours = [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, open, close }));
    const schedule = { timeZone: 'Asia/Riyadh', hours, specialHours: [] };
    expect(
      queueTicketExpiry(schedule, Date.parse(`2027-01-07T${time}+03:00`)),
    ).toBe(expiry && Date.parse(`${expiry}+03:00`));
  },
);
