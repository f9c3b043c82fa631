import { RAMADAN } from '../time/hijri';
import {
  datesFrom,
  daysBetween,
  type LocalDate,
  twoDigits,
} from '../time/local-date';
import {
  coversDate,
  type Schedule,
  type SpecialHours,
  specialHoursOn,
} from '../venue/hours';
import { BOOKING_WINDOW_DAYS } from '../venue/slots';
import { nextRunOf } from '../venue/special-dates';

export const ALL_OF_RAMADAN = {
  calendar: 'hijri',
  from: `${twoDigits(RAMADAN)}-01`,
  to: `${twoDigits(RAMADAN)}-30`,
} as const;

function nextDatesOf(
  range: Omit<SpecialHours, 'hours'>,
  today: LocalDate,
): LocalDate[] {
  const run = nextRunOf(range, today);
  return run ? datesFrom(run.from, daysBetween(run.from, run.to) + 1) : [];
}

/** Ramadan can be booked, and has no hours of its own. A few days' closure in it does not count. */
export function lacksRamadanHours(
  schedule: Schedule,
  today: LocalDate,
): boolean {
  const dates = nextDatesOf(ALL_OF_RAMADAN, today);
  const covered = dates.filter((date) => specialHoursOn(schedule, date));
  return (
    dates.some((date) => daysBetween(today, date) <= BOOKING_WINDOW_DAYS) &&
    covered.length < dates.length / 2
  );
}

/** The later entry wins, so a range goes in ahead of any shorter one that it would hide. */
export function withSpecialHours(
  others: readonly SpecialHours[],
  added: SpecialHours,
  today: LocalDate,
): SpecialHours[] {
  const { length } = nextDatesOf(added, today);
  const hidden = others.findIndex((other) => {
    const dates = nextDatesOf(other, today);
    return (
      dates.length < length && dates.some((date) => coversDate(added, date))
    );
  });
  const place = hidden === -1 ? others.length : hidden;
  return [...others.slice(0, place), added, ...others.slice(place)];
}
