import type { ErrorCode } from '../api/errors';
import { includesInstant, type Instant } from '../time/spans';
import type { BookingStatus, NotificationKind } from '../vocabulary';
import {
  bookingDay,
  type BookingFacts,
  cancelDeadline,
  noShowFrom,
  statusAt,
} from './deadlines';

export type Audience = 'customer' | 'staff';
export type Actor = Audience | 'system';

export type BookingAction =
  | 'accept'
  | 'decline'
  | 'propose'
  | 'accept_proposal'
  | 'decline_proposal'
  | 'cancel'
  | 'scan'
  | 'complete'
  | 'no_show'
  | 'expire'
  | 'close_account'
  | 'close_venue';

/** Answers with the reason to refuse, or null to allow. */
type Guard = (booking: BookingFacts, now: Instant) => ErrorCode | null;

export interface Transition {
  from: readonly BookingStatus[];
  action: BookingAction;
  actor: Actor;
  guard?: Guard;
  to: BookingStatus;
  notify?: readonly [Audience, NotificationKind];
}

const untilTwoHoursBefore: Guard = ({ start }, now) =>
  now <= cancelDeadline(start) ? null : 'too_late';
const beforeStart: Guard = ({ start }, now) =>
  now < start ? null : 'too_late';
const onBookingDay: Guard = (booking, now) =>
  includesInstant(bookingDay(booking), now) ? null : 'ticket_wrong_day';
const fromBookingDay: Guard = (booking, now) =>
  now >= bookingDay(booking).start ? null : 'too_early';
const halfHourLate: Guard = ({ start }, now) =>
  now >= noShowFrom(start) ? null : 'too_early';
const pastExpiry: Guard = (booking, now) =>
  statusAt(booking, now) === 'expired' ? null : 'too_early';

/** The statuses in which one side owes the other an answer. */
export const AWAITING_STATUSES = ['pending', 'proposed'] as const;

/** The statuses that take a place. A completed one still does, or an early scan would free it. */
export const HOLDING_STATUSES = ['pending', 'confirmed', 'completed'] as const;

// prettier-ignore
const TRANSITIONS: readonly Transition[] = [
  { from: ['pending'],       action: 'accept',           actor: 'staff',                                to: 'confirmed', notify: ['customer', 'accepted'] },
  { from: AWAITING_STATUSES, action: 'decline',          actor: 'staff',                                to: 'declined',  notify: ['customer', 'declined'] },
  { from: AWAITING_STATUSES, action: 'propose',          actor: 'staff',                                to: 'proposed',  notify: ['customer', 'proposed'] },
  { from: ['pending'],       action: 'cancel',           actor: 'customer',                             to: 'cancelled', notify: ['staff', 'cancelled'] },
  { from: ['proposed'],      action: 'accept_proposal',  actor: 'customer',                             to: 'confirmed', notify: ['staff', 'proposal_accepted'] },
  { from: ['proposed'],      action: 'decline_proposal', actor: 'customer',                             to: 'declined',  notify: ['staff', 'proposal_declined'] },
  { from: AWAITING_STATUSES, action: 'expire',           actor: 'system',   guard: pastExpiry,          to: 'expired',   notify: ['customer', 'expired'] },
  { from: ['confirmed'],     action: 'cancel',           actor: 'customer', guard: untilTwoHoursBefore, to: 'cancelled', notify: ['staff', 'cancelled'] },
  { from: ['confirmed'],     action: 'cancel',           actor: 'staff',    guard: beforeStart,         to: 'cancelled', notify: ['customer', 'cancelled'] },
  { from: ['confirmed'],     action: 'scan',             actor: 'staff',    guard: onBookingDay,        to: 'completed' },
  { from: ['confirmed'],     action: 'complete',         actor: 'staff',    guard: fromBookingDay,      to: 'completed' },
  { from: ['confirmed'],     action: 'no_show',          actor: 'staff',    guard: halfHourLate,        to: 'no_show' },
  { from: AWAITING_STATUSES, action: 'close_account',    actor: 'system',                               to: 'cancelled', notify: ['staff', 'cancelled'] },
  { from: ['confirmed'],     action: 'close_account',    actor: 'system',   guard: beforeStart,         to: 'cancelled', notify: ['staff', 'cancelled'] },
  { from: AWAITING_STATUSES, action: 'close_venue',      actor: 'system',                               to: 'cancelled', notify: ['customer', 'cancelled'] },
  { from: ['confirmed'],     action: 'close_venue',      actor: 'system',   guard: beforeStart,         to: 'cancelled', notify: ['customer', 'cancelled'] },
];

export type Decision =
  | { allowed: true; transition: Transition }
  | { allowed: false; refusal: ErrorCode };

export function decide(
  booking: BookingFacts,
  action: BookingAction,
  actor: Actor,
  now: Instant,
): Decision {
  // Only the action that records an expiry sees the status from before it.
  const status = action === 'expire' ? booking.status : statusAt(booking, now);
  const transition = TRANSITIONS.find(
    (row) =>
      row.action === action && row.actor === actor && row.from.includes(status),
  );
  if (!transition) return { allowed: false, refusal: 'wrong_state' };

  const refusal = transition.guard?.(booking, now);
  return refusal ? { allowed: false, refusal } : { allowed: true, transition };
}
