import { HOUR, type Instant, MINUTE, type Span } from '../time/spans';
import { localDateAt, spanOfDate } from '../time/zones';
import type { BookingStatus } from '../vocabulary';

/** What the rules need to know of a booking. */
export interface BookingFacts extends Span {
  status: BookingStatus;
  proposedStart: Instant | null;
  createdAt: Instant;
  timeZone: string;
}

const TIME_TO_ANSWER = 24 * HOUR;
const CANCELLATION_NOTICE = 2 * HOUR;
const NO_SHOW_GRACE = 30 * MINUTE;
const REMINDER_LEAD = 3 * HOUR;
const ARRIVAL_MARGIN = HOUR;

/** How long after its end a confirmed booking still counts as upcoming. */
export const UPCOMING_GRACE = HOUR;

type ExpiryFacts = Pick<
  BookingFacts,
  'status' | 'start' | 'proposedStart' | 'createdAt'
>;

/** When a booking that is waiting for an answer lapses; null for any other. */
export function expiryOf(booking: ExpiryFacts): Instant | null {
  if (booking.status === 'pending')
    return Math.min(booking.createdAt + TIME_TO_ANSWER, booking.start);
  return booking.status === 'proposed' ? booking.proposedStart : null;
}

/** Expiry holds from its very moment, whether or not it has been recorded yet. */
export function statusAt(booking: ExpiryFacts, now: Instant): BookingStatus {
  const expiry = expiryOf(booking);
  return expiry !== null && now >= expiry ? 'expired' : booking.status;
}

/** The last moment at which the customer may cancel a confirmed booking. */
export function cancelDeadline(start: Instant): Instant {
  return start - CANCELLATION_NOTICE;
}

export function noShowFrom(start: Instant): Instant {
  return start + NO_SHOW_GRACE;
}

/** Null when the booking was confirmed too late to need a reminder. */
export function reminderTime(
  start: Instant,
  confirmedAt: Instant,
): Instant | null {
  const due = start - REMINDER_LEAD;
  return confirmedAt <= due ? due : null;
}

/** The venue's date of the start, stretched so that midnight never turns a guest away. */
export function bookingDay({ start, end, timeZone }: BookingFacts): Span {
  const day = spanOfDate(localDateAt(start, timeZone), timeZone);
  return {
    start: Math.min(day.start, start - ARRIVAL_MARGIN),
    end: Math.max(day.end, end + ARRIVAL_MARGIN),
  };
}
