import { remembered } from '../remembered';
import { DAY } from './spans';

/** A Gregorian date with no zone, as `YYYY-MM-DD`. These sort as strings. */
export type LocalDate = string;

/** A time of day with no zone, as `HH:mm`. */
export type ClockTime = string;

/** A date in either calendar. Months and days count from 1. */
export interface DateParts {
  year: number;
  month: number;
  day: number;
}

export const twoDigits = (value: number): string =>
  value < 10 ? `0${value}` : `${value}`;

export function dateFromParts({ year, month, day }: DateParts): LocalDate {
  return `${year}-${twoDigits(month)}-${twoDigits(day)}`;
}

export function partsOfDate(date: LocalDate): DateParts {
  return {
    year: Number(date.slice(0, 4)),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8, 10)),
  };
}

/** A list of venues or of slots converts the same few dates hundreds of times. */
export const REMEMBERED_DATES = 2000;

/** Days since 1970-01-01. */
export const dayNumberOf = remembered(
  REMEMBERED_DATES,
  (date: LocalDate): number => {
    const { year, month, day } = partsOfDate(date);
    return Date.UTC(year, month - 1, day) / DAY;
  },
);

export const dateOfDayNumber = remembered(
  REMEMBERED_DATES,
  (dayNumber: number): LocalDate => {
    const utc = new Date(dayNumber * DAY);
    return dateFromParts({
      year: utc.getUTCFullYear(),
      month: utc.getUTCMonth() + 1,
      day: utc.getUTCDate(),
    });
  },
);

export function isRealDate(text: string): boolean {
  return (
    /^\d{4}-\d{2}-\d{2}$/.test(text) &&
    dateOfDayNumber(dayNumberOf(text)) === text
  );
}

export function addDays(date: LocalDate, days: number): LocalDate {
  return dateOfDayNumber(dayNumberOf(date) + days);
}

export function daysBetween(from: LocalDate, to: LocalDate): number {
  return dayNumberOf(to) - dayNumberOf(from);
}

export function datesFrom(first: LocalDate, count: number): LocalDate[] {
  const firstDay = dayNumberOf(first);
  return Array.from({ length: count }, (_, index) =>
    dateOfDayNumber(firstDay + index),
  );
}

const THURSDAY = 4;

/** 0 is Sunday. */
export function weekdayOf(date: LocalDate): number {
  return (dayNumberOf(date) + THURSDAY) % 7;
}

export const minutesOf = remembered(24 * 60, (time: ClockTime): number => {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
});

export function clockTimeOf(minuteOfDay: number): ClockTime {
  return `${twoDigits(Math.floor(minuteOfDay / 60))}:${twoDigits(minuteOfDay % 60)}`;
}
