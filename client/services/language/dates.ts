import {
  addDays,
  type Calendar,
  CITIES,
  clockTimeOf,
  type DateParts,
  type Instant,
  type IsoInstant,
  type LocalDate,
  localDateAt,
  type Locale,
  minuteOfDayAt,
  occasionOn,
  partsIn,
  partsOfDate,
  toHijri,
  utcOffsetAt,
  weekdayOf,
} from '@venue-booking/core';

import { calendarNames as arabicNames } from '@/locales/ar/calendar';
import { calendarNames as englishNames } from '@/locales/en/calendar';

import type { T } from './translate';

/** An instant, as the rules or as the API spell it. */
export type When = Instant | IsoInstant;

export const instantOf = (when: When): Instant =>
  typeof when === 'number' ? when : Date.parse(when);

/** Words for dates and times. Every one is in the venue's zone, never the device's. */
export function dateFormats(locale: Locale, t: T) {
  const names = locale === 'ar' ? arabicNames : englishNames;

  const weekday = (date: LocalDate): string =>
    names.weekdays[weekdayOf(date)] ?? '';

  /** "7 January" */
  function gregorianDay(date: LocalDate): string {
    const { day, month } = partsOfDate(date);
    return `${day} ${names.months[month - 1]}`;
  }

  /** "Thu, 7 Jan" */
  function briefDay(date: LocalDate): string {
    const { day, month } = partsOfDate(date);
    return t('calendar.weekdayAndDate', {
      weekday: names.shortWeekdays[weekdayOf(date)] ?? '',
      date: `${day} ${names.shortMonths[month - 1]}`,
    });
  }

  /** "29 Rajab" */
  function hijriDay(date: LocalDate): string {
    const { day, month } = toHijri(date);
    return `${day} ${names.hijriMonths[month - 1]}`;
  }

  /** "Thursday, 7 January 2027" */
  function gregorian(date: LocalDate): string {
    return t('calendar.weekdayAndDate', {
      weekday: weekday(date),
      date: `${gregorianDay(date)} ${partsOfDate(date).year}`,
    });
  }

  /** "29 Rajab 1448 AH" */
  function hijri(date: LocalDate): string {
    return `${hijriDay(date)} ${t('calendar.hijriYear', { year: toHijri(date).year })}`;
  }

  /** The full date in both calendars, for a screen reader or a sentence. */
  function bothDates(date: LocalDate): string {
    return t('calendar.bothDates', {
      gregorian: gregorian(date),
      hijri: hijri(date),
    });
  }

  /** "January – February 2027": the one or two months that a run of days falls in. */
  function months(calendar: Calendar, from: LocalDate, to: LocalDate): string {
    const [first, last] = [partsIn(calendar, from), partsIn(calendar, to)];
    const name = ({ month }: DateParts): string | undefined =>
      (calendar === 'hijri' ? names.hijriMonths : names.months)[month - 1];
    const ending = `${name(last)} ${calendar === 'hijri' ? t('calendar.hijriYear', { year: last.year }) : last.year}`;
    if (first.year !== last.year)
      return `${name(first)} ${first.year} – ${ending}`;
    return first.month === last.month ? ending : `${name(first)} – ${ending}`;
  }

  /** What a screen reader hears for a day that can be chosen. */
  function spoken(date: LocalDate, note?: string): string {
    const occasion = occasionOn(date);
    // Ramadan is already in the date.
    const holiday =
      occasion && occasion !== 'ramadan' && t(`calendar.occasion.${occasion}`);
    return [bothDates(date), holiday, note].filter(Boolean).join('. ');
  }

  /** "18:30" */
  function time(when: When, timeZone: string): string {
    return clockTimeOf(minuteOfDayAt(instantOf(when), timeZone));
  }

  /** "18:00 – 21:00". Android lays out text with no letters left to right, unless a mark says otherwise. */
  function timeRange(from: string, until: string): string {
    return `${locale === 'ar' ? '\u200F' : ''}${from} – ${until}`;
  }

  /** "7 January, 29 Rajab at 18:30", for toasts and alerts. */
  function moment(when: When, timeZone: string): string {
    const date = localDateAt(instantOf(when), timeZone);
    return t('calendar.dateAtTime', {
      date: t('calendar.bothDates', {
        gregorian: gregorianDay(date),
        hijri: hijriDay(date),
      }),
      time: time(when, timeZone),
    });
  }

  /** "Today", "Tomorrow", or else the weekday. */
  function relativeDay(date: LocalDate, today: LocalDate): string {
    if (date === today) return t('calendar.today');
    return date === addDays(today, 1) ? t('calendar.tomorrow') : weekday(date);
  }

  /** "Riyadh time" when the device's clock reads differently at that moment, else null. */
  function zoneNote(when: When, timeZone: string): string | null {
    const instant = instantOf(when);
    if (
      utcOffsetAt(instant, timeZone) === -new Date(instant).getTimezoneOffset()
    )
      return null;
    const city = CITIES.find((candidate) => candidate.timeZone === timeZone);
    return city
      ? t('calendar.cityTime', { city: city.name[locale] })
      : t('calendar.venueTime');
  }

  return {
    names,
    weekday,
    gregorianDay,
    briefDay,
    hijriDay,
    gregorian,
    hijri,
    bothDates,
    months,
    spoken,
    time,
    timeRange,
    moment,
    relativeDay,
    zoneNote,
  };
}
