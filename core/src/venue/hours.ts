import { toHijri } from '../time/hijri';
import {
  addDays,
  type ClockTime,
  type LocalDate,
  minutesOf,
  twoDigits,
  weekdayOf,
} from '../time/local-date';
import type { Calendar } from '../time/months';
import { type Instant, mergeSpans, overlaps, type Span } from '../time/spans';
import { instantAt, localDateAt, spanOfDate } from '../time/zones';

/** Day 0 is Sunday. A `close` at or before `open` falls on the next day. */
export interface Shift {
  day: number;
  open: ClockTime;
  close: ClockTime;
}

/** A Hijri range is `MM-DD` and recurs each year; a Gregorian one is `YYYY-MM-DD`. */
export interface SpecialHours {
  calendar: Calendar;
  from: string;
  to: string;
  hours: Shift[];
}

export interface Schedule {
  timeZone: string;
  hours: Shift[];
  specialHours: SpecialHours[];
}

const DAY_MINUTES = 24 * 60;
const WEEK_MINUTES = 7 * DAY_MINUTES;

function closingMinute({ open, close }: Shift): number {
  return minutesOf(close) + (close <= open ? DAY_MINUTES : 0);
}

export function shiftsOverlap(shifts: readonly Shift[]): boolean {
  const inWeek = shifts.map((shift) => ({
    start: shift.day * DAY_MINUTES + minutesOf(shift.open),
    end: shift.day * DAY_MINUTES + closingMinute(shift),
  }));
  // Saturday night runs into the next week's Sunday.
  const inNextWeek = inWeek.map(({ start, end }) => ({
    start: start + WEEK_MINUTES,
    end: end + WEEK_MINUTES,
  }));
  return inWeek.some((shift) =>
    [...inWeek, ...inNextWeek].some(
      (other) => other !== shift && overlaps(shift, other),
    ),
  );
}

export function coversDate(
  { calendar, from, to }: SpecialHours,
  date: LocalDate,
): boolean {
  if (calendar === 'gregorian') return from <= date && date <= to;
  const { month, day } = toHijri(date);
  const inYear = `${twoDigits(month)}-${twoDigits(day)}`;
  return from <= to
    ? from <= inYear && inYear <= to
    : from <= inYear || inYear <= to;
}

/** The special hours in force on a date. Where several cover it, the later entry wins. */
export function specialHoursOn(
  schedule: Schedule,
  date: LocalDate,
): SpecialHours | undefined {
  return schedule.specialHours
    .filter((special) => coversDate(special, date))
    .pop();
}

/** The shifts that open on a date, in order. */
export function shiftsOn(schedule: Schedule, date: LocalDate): Shift[] {
  const weekday = weekdayOf(date);
  return (specialHoursOn(schedule, date) ?? schedule).hours
    .filter((shift) => shift.day === weekday)
    .sort((a, b) => minutesOf(a.open) - minutesOf(b.open));
}

/** The shifts that open on a date, as real time. */
export function periodsOpeningOn(schedule: Schedule, date: LocalDate): Span[] {
  return shiftsOn(schedule, date)
    .map((shift) => ({
      start: instantAt(date, minutesOf(shift.open), schedule.timeZone),
      end: instantAt(date, closingMinute(shift), schedule.timeZone),
    }))
    .filter(({ start, end }) => start < end);
}

/** The shifts that fall at least partly on a date, last night's among them. */
export function periodsTouching(schedule: Schedule, date: LocalDate): Span[] {
  const day = spanOfDate(date, schedule.timeZone);
  return [
    ...periodsOpeningOn(schedule, addDays(date, -1)),
    ...periodsOpeningOn(schedule, date),
  ].filter((period) => overlaps(period, day));
}

/** Whether the venue is open for the whole span, across back-to-back shifts too. */
export function isOpenThroughout(schedule: Schedule, span: Span): boolean {
  const date = localDateAt(span.start, schedule.timeZone);
  const periods = [-1, 0, 1].flatMap((offset) =>
    periodsOpeningOn(schedule, addDays(date, offset)),
  );
  return mergeSpans(periods).some(
    ({ start, end }) => start <= span.start && span.end <= end,
  );
}

export interface OpenState {
  open: boolean;
  /** When it next closes or opens; null when that is more than a week away. */
  changesAt: Instant | null;
}

const LOOKAHEAD_DAYS = 7;

export function openStateAt(schedule: Schedule, now: Instant): OpenState {
  const today = localDateAt(now, schedule.timeZone);
  let openUntil: Instant | null = null;
  for (let offset = -1; offset <= LOOKAHEAD_DAYS; offset++) {
    for (const { start, end } of periodsOpeningOn(
      schedule,
      addDays(today, offset),
    )) {
      if (end <= now) continue;
      if (start > (openUntil ?? now))
        return { open: openUntil !== null, changesAt: openUntil ?? start };
      openUntil = Math.max(end, openUntil ?? end);
    }
  }
  const closesWithinWeek =
    openUntil !== null &&
    localDateAt(openUntil, schedule.timeZone) <= addDays(today, LOOKAHEAD_DAYS);
  return {
    open: openUntil !== null,
    changesAt: closesWithinWeek ? openUntil : null,
  };
}
