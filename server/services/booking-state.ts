import {
  expiryOf,
  type HistoryEntry,
  type Instant,
  reminderTime,
  statusAt,
} from '@venue-booking/core';

import type { BookingRow } from '../models/bookings';
import { iso, isoOrNull } from './iso';

type Step = Pick<HistoryEntry, 'action' | 'actor' | 'status'>;

export type BookingChange = Partial<
  Pick<BookingRow, 'start' | 'end' | 'proposedStart' | 'declineReason'>
>;

/** The booking after one step of its life, with its history and the deadlines that follow from it. */
export function advance<Booking extends BookingRow>(
  booking: Booking,
  { action, actor, status }: Step,
  at: Instant,
  change: BookingChange = {},
): Booking {
  const next = {
    ...booking,
    proposedStart: null,
    ...change,
    status,
    updatedAt: at,
  };
  const entry: HistoryEntry = {
    action,
    actor,
    status,
    at: iso(at),
    start: isoOrNull(action === 'request' ? next.start : next.proposedStart),
  };
  return Object.assign(next, {
    expiresAt: expiryOf(next),
    remindAt: status === 'confirmed' ? reminderTime(next.start, at) : null,
    history: JSON.stringify([...JSON.parse(booking.history), entry]),
  });
}

/** A booking that has lapsed reads exactly as it will once the expiry is recorded. */
export function asOf<Booking extends BookingRow>(
  booking: Booking,
  now: Instant,
): Booking {
  return statusAt(booking, now) === booking.status
    ? booking
    : advance(
        booking,
        { action: 'expire', actor: 'system', status: 'expired' },
        booking.expiresAt ?? now,
      );
}
