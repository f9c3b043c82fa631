import { fromHijri, toHijri } from './hijri';
import {
  dateFromParts,
  type DateParts,
  datesFrom,
  daysBetween,
  type LocalDate,
  partsOfDate,
} from './local-date';

export const CALENDARS = ['gregorian', 'hijri'] as const;
export type Calendar = (typeof CALENDARS)[number];

export function partsIn(calendar: Calendar, date: LocalDate): DateParts {
  return calendar === 'hijri' ? toHijri(date) : partsOfDate(date);
}

/** The first day of the month that lies `offset` months from the date's own. */
export function monthStart(
  calendar: Calendar,
  date: LocalDate,
  offset = 0,
): LocalDate {
  const { year, month } = partsIn(calendar, date);
  const months = year * 12 + month - 1 + offset;
  const first = {
    year: Math.floor(months / 12),
    month: (months % 12) + 1,
    day: 1,
  };
  return calendar === 'hijri' ? fromHijri(first) : dateFromParts(first);
}

/** Every date of the month that holds the given one. */
export function datesOfMonth(calendar: Calendar, date: LocalDate): LocalDate[] {
  const first = monthStart(calendar, date);
  return datesFrom(first, daysBetween(first, monthStart(calendar, date, 1)));
}
