import {
  addDays,
  type Instant,
  lastBookableDate,
  type LocalDate,
  localDateAt,
} from '@venue-booking/core';

const DAYS_BACK = 366;

export type AgendaRange = Record<'first' | 'today' | 'last', LocalDate>;

/** The dates that the agenda reaches: a year back, and as far ahead as customers can book. */
export function agendaRange(now: Instant, timeZone: string): AgendaRange {
  const today = localDateAt(now, timeZone);
  return {
    first: addDays(today, -DAYS_BACK),
    today,
    last: lastBookableDate(now, timeZone),
  };
}
