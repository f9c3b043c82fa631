import { addDays, type LocalDate } from '../time/local-date';
import {
  DAY,
  includesInstant,
  type Instant,
  MINUTE,
  type Span,
  spanFrom,
} from '../time/spans';
import { localDateAt, spanOfDate } from '../time/zones';
import {
  isOpenThroughout,
  periodsOpeningOn,
  periodsTouching,
  type Schedule,
} from './hours';

export const BOOKING_WINDOW_DAYS = 90;

export function isInBookingWindow(start: Instant, now: Instant): boolean {
  return now < start && start <= now + BOOKING_WINDOW_DAYS * DAY;
}

/** The venue's date on which the booking window ends. */
export function lastBookableDate(now: Instant, timeZone: string): LocalDate {
  return localDateAt(now + BOOKING_WINDOW_DAYS * DAY, timeZone);
}

function bookableSlots(
  periods: Span[],
  durationMin: number,
  startsWithin: Span,
  now: Instant,
): Span[] {
  const step = durationMin * MINUTE;
  // Special hours can overlap a neighbouring day's usual shift, so a start may come up twice.
  const starts = new Set<Instant>();
  for (const period of periods) {
    for (let start = period.start; start + step <= period.end; start += step) {
      if (includesInstant(startsWithin, start) && isInBookingWindow(start, now))
        starts.add(start);
    }
  }
  return [...starts]
    .sort((a, b) => a - b)
    .map((start) => spanFrom(start, durationMin));
}

/** The slots that start on a date and are inside the booking window, taken or not. */
export function slotsOn(
  schedule: Schedule,
  durationMin: number,
  date: LocalDate,
  now: Instant,
): Span[] {
  return bookableSlots(
    periodsTouching(schedule, date),
    durationMin,
    spanOfDate(date, schedule.timeZone),
    now,
  );
}

/** The next date's slots that belong to a shift that opened on this one. */
export function slotsAfterMidnight(
  schedule: Schedule,
  durationMin: number,
  date: LocalDate,
  now: Instant,
): Span[] {
  const nextDay = spanOfDate(addDays(date, 1), schedule.timeZone);
  return bookableSlots(
    periodsOpeningOn(schedule, date),
    durationMin,
    nextDay,
    now,
  );
}

/** A customer may ask only for a listed slot. */
export function isRequestable(
  schedule: Schedule,
  durationMin: number,
  start: Instant,
  now: Instant,
): boolean {
  return (
    isInBookingWindow(start, now) &&
    slotsOn(
      schedule,
      durationMin,
      localDateAt(start, schedule.timeZone),
      now,
    ).some((slot) => slot.start === start)
  );
}

/** Staff may offer any whole minute at which the service fits inside opening hours. */
export function isProposable(
  schedule: Schedule,
  durationMin: number,
  start: Instant,
  now: Instant,
): boolean {
  return (
    start % MINUTE === 0 &&
    isInBookingWindow(start, now) &&
    isOpenThroughout(schedule, spanFrom(start, durationMin))
  );
}

/** The `count` starts closest to a wanted time, in time order. */
export function nearestStarts(
  starts: readonly Instant[],
  wanted: Instant,
  count: number,
): Instant[] {
  return starts
    .filter((start) => start !== wanted)
    .sort((a, b) => Math.abs(a - wanted) - Math.abs(b - wanted) || b - a)
    .slice(0, count)
    .sort((a, b) => a - b);
}
