import { fromHijri, toHijri } from '../time/hijri';
import { addDays, datesFrom, type LocalDate } from '../time/local-date';
import { type Schedule, type SpecialHours, specialHoursOn } from './hours';

/** Consecutive dates, both ends included. */
export interface DateRun {
  from: LocalDate;
  to: LocalDate;
}

export interface SpecialRun extends DateRun {
  special: SpecialHours;
}

type SpecialRange = Omit<SpecialHours, 'hours'>;

/** A range of a month's 30th day alone falls only in the years when the month has one. */
const YEARS_SEARCHED = 10;

function hijriRunIn(year: number, { from, to }: SpecialRange): DateRun {
  const parts = (monthAndDay: string) => ({
    month: Number(monthAndDay.slice(0, 2)),
    day: Number(monthAndDay.slice(3)),
  });
  const last = fromHijri({ year: from <= to ? year : year + 1, ...parts(to) });
  // The 30th of a 29-day month reads as the 1st of the next: right for a start, a day late for an end.
  return {
    from: fromHijri({ year, ...parts(from) }),
    to: toHijri(last).day === parts(to).day ? last : addDays(last, -1),
  };
}

/** The dates that a special range covers now, or else will next. Null once it is over for good. */
export function nextRunOf(
  range: SpecialRange,
  today: LocalDate,
): DateRun | null {
  const lastYear = toHijri(today).year - 1;
  const runs =
    range.calendar === 'gregorian'
      ? [{ from: range.from, to: range.to }]
      : Array.from({ length: YEARS_SEARCHED }, (_, index) =>
          hijriRunIn(lastYear + index, range),
        );
  return runs.find(({ from, to }) => from <= to && today <= to) ?? null;
}

/** The special hours in force today or starting within some days, each on the dates where it wins. */
export function upcomingSpecialHours(
  schedule: Schedule,
  today: LocalDate,
  withinDays: number,
): SpecialRun[] {
  const runs: SpecialRun[] = [];
  let open: SpecialRun | undefined;
  for (const date of datesFrom(today, withinDays + 1)) {
    const special = specialHoursOn(schedule, date);
    if (open && open.special === special) open.to = date;
    else {
      open = special && { special, from: date, to: date };
      if (open) runs.push(open);
    }
  }
  // Ramadan is still shown whole when only its first days are near.
  if (open) open.to = nextRunOf(open.special, open.to)?.to ?? open.to;
  return runs;
}
