import { expect, test } from 'vitest';

import {
  BOOKING_STATUSES,
  decide,
  HOUR,
  parseTicketPayload,
  reminderTime,
  statusAt,
  ticketPayload,
} from '../src';
import { at } from './support';

const ACTIONS = [
  'accept',
  'decline',
  'propose',
  'accept_proposal',
  'decline_proposal',
  'cancel',
  'scan',
  'complete',
  'no_show',
  'expire',
  'close_account',
  'close_venue',
];

const booking = (status, start = '2027-01-07 17:00') => ({
  status,
  start: at(start),
  end: at(start) + HOUR,
  proposedStart: at('2027-01-07 18:30'),
  createdAt: at('2027-01-06 12:00'),
  timeZone: 'Asia/Riyadh',
});

function outcome(facts, action, actor, now) {
  const decision = decide(facts, action, actor, now);
  return decision.allowed ? decision.transition.to : decision.refusal;
}

test('of every state, action and actor, only these are not "wrong state"', () => {
  const outcomes = BOOKING_STATUSES.flatMap((status) =>
    ['customer', 'staff', 'system'].flatMap((actor) =>
      ACTIONS.map(
        (action) =>
          `${status}: ${actor} ${action} → ${outcome(booking(status), action, actor, at('2027-01-07 10:00'))}`,
      ),
    ),
  );

  expect(outcomes.filter((line) => !line.endsWith('wrong_state'))).toEqual([
    'pending: customer cancel → cancelled',
    'pending: staff accept → confirmed',
    'pending: staff decline → declined',
    'pending: staff propose → proposed',
    'pending: system expire → too_early',
    'pending: system close_account → cancelled',
    'pending: system close_venue → cancelled',
    'proposed: customer accept_proposal → confirmed',
    'proposed: customer decline_proposal → declined',
    'proposed: staff decline → declined',
    'proposed: staff propose → proposed',
    'proposed: system expire → too_early',
    'proposed: system close_account → cancelled',
    'proposed: system close_venue → cancelled',
    'confirmed: customer cancel → cancelled',
    'confirmed: staff cancel → cancelled',
    'confirmed: staff scan → completed',
    'confirmed: staff complete → completed',
    'confirmed: staff no_show → too_early',
    'confirmed: system close_account → cancelled',
    'confirmed: system close_venue → cancelled',
  ]);
});

test.each([
  [
    'pending',
    'accept',
    'staff',
    at('2027-01-07 12:00'),
    'confirmed',
    'wrong_state',
  ],
  [
    'pending',
    'expire',
    'system',
    at('2027-01-07 12:00'),
    'too_early',
    'expired',
  ],
  [
    'proposed',
    'accept_proposal',
    'customer',
    at('2027-01-07 18:30'),
    'confirmed',
    'wrong_state',
  ],
  [
    'confirmed',
    'cancel',
    'customer',
    at('2027-01-07 15:00') + 1,
    'cancelled',
    'too_late',
  ],
  [
    'confirmed',
    'cancel',
    'staff',
    at('2027-01-07 17:00'),
    'cancelled',
    'too_late',
  ],
  [
    'confirmed',
    'complete',
    'staff',
    at('2027-01-07 00:00'),
    'too_early',
    'completed',
  ],
  [
    'confirmed',
    'no_show',
    'staff',
    at('2027-01-07 17:30'),
    'too_early',
    'no_show',
  ],
  [
    'confirmed',
    'scan',
    'staff',
    at('2027-01-07 00:00'),
    'ticket_wrong_day',
    'completed',
  ],
  [
    'confirmed',
    'scan',
    'staff',
    at('2027-01-08 00:00'),
    'completed',
    'ticket_wrong_day',
  ],
])(
  'a %s booking’s %s by %s turns at its very moment',
  (status, action, actor, moment, before, after) => {
    expect(outcome(booking(status), action, actor, moment - 1)).toBe(before);
    expect(outcome(booking(status), action, actor, moment)).toBe(after);
  },
);

test('a request expires at its start when that comes within the 24 hours', () => {
  const soon = booking('pending', '2027-01-06 15:00');
  expect(
    [soon.start - 1, soon.start].map((now) => statusAt(soon, now)),
  ).toEqual(['pending', 'expired']);
});

test('midnight turns no guest away', () => {
  expect(
    outcome(
      booking('confirmed', '2027-01-08 00:00'),
      'scan',
      'staff',
      at('2027-01-07 23:55'),
    ),
  ).toBe('completed');
  expect(
    outcome(
      booking('confirmed', '2027-01-07 23:30'),
      'scan',
      'staff',
      at('2027-01-08 00:05'),
    ),
  ).toBe('completed');
});

test('a reminder is due three hours ahead, unless the booking was confirmed after that', () => {
  expect(reminderTime(at('2027-01-07 17:00'), at('2027-01-07 14:00'))).toBe(
    at('2027-01-07 14:00'),
  );
  expect(
    reminderTime(at('2027-01-07 17:00'), at('2027-01-07 14:01')),
  ).toBeNull();
});

test('a ticket’s QR text reads back, and nothing else does', () => {
  const ticket = { bookingId: 'b-1', ticketCode: 'ABCDEFGH23456789' };
  expect(ticketPayload(ticket)).toBe('bk:b-1:ABCDEFGH23456789');
  expect(parseTicketPayload(`${ticketPayload(ticket)}\n`)).toEqual(ticket);
  expect(
    ['', 'bk:b-1', 'bk::x', 'bk:b-1:x:y', 'https://example.com'].filter(
      parseTicketPayload,
    ),
  ).toEqual([]);
});
