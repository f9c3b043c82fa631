import * as v from 'valibot';

import { specialHours } from '../schemas/business';
import { type Shift, shiftsOverlap, type SpecialHours } from '../venue/hours';
import { reading, type Refuse } from './reading';
import { parseShiftTimes, type TypedShift } from './shift-times';

/** A closed day keeps its times, for when it is opened again. */
export interface TypedDay {
  isOpen: boolean;
  shifts: TypedShift[];
}

export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

export function typedWeekOf(hours: readonly Shift[]): TypedDay[] {
  const [spare = { open: '', close: '' }] = hours;
  return WEEKDAYS.map((day) => {
    const shifts = hours
      .filter((shift) => shift.day === day)
      .sort((a, b) => a.open.localeCompare(b.open));
    const isOpen = shifts.length > 0;
    return {
      isOpen,
      shifts: (isOpen ? shifts : [spare]).map(({ open, close }) => ({
        open,
        close,
      })),
    };
  });
}

export function onEveryDay(day: TypedDay): TypedDay[] {
  return WEEKDAYS.map(() => day);
}

/** Refuses each time that cannot be read, and the later of any two shifts that overlap. */
function readWeek(week: readonly TypedDay[], refuse: Refuse): Shift[] {
  const hours: Shift[] = [];
  week.forEach(({ isOpen, shifts }, day) => {
    for (const [index, typed] of isOpen ? shifts.entries() : []) {
      const path = `week.${day}.shifts.${index}`;
      const { open, close } = parseShiftTimes(typed);
      if ('problem' in open) refuse(open.problem, `${path}.open`);
      if ('problem' in close) refuse(close.problem, `${path}.close`);
      if ('problem' in open || 'problem' in close) continue;

      const shift = { day, open: open.time, close: close.time };
      if (shiftsOverlap([...hours, shift]))
        refuse('shifts_overlap', `${path}.open`);
      else hours.push(shift);
    }
  });
  if (!week.some(({ isOpen }) => isOpen)) refuse('required', 'week');
  return hours;
}

const week = v.array(
  v.object({
    isOpen: v.boolean(),
    shifts: v.array(v.object({ open: v.string(), close: v.string() })),
  }),
);

export const hoursForm = v.pipe(
  v.object({ week }),
  reading((typed, refuse) => ({ hours: readWeek(typed.week, refuse) })),
);

export type TypedHours = v.InferInput<typeof hoursForm>;

export const HOURS_PATTERNS = ['closed', 'daily', 'byWeekday'] as const;

export const specialHoursForm = v.pipe(
  v.object({
    calendar: v.picklist(['hijri', 'gregorian']),
    from: v.string(),
    to: v.string(),
    pattern: v.picklist(HOURS_PATTERNS),
    week,
  }),
  reading(
    (
      { pattern, week, ...range },
      refuse,
    ): v.InferInput<typeof specialHours> => ({
      ...range,
      hours: pattern === 'closed' ? [] : readWeek(week, refuse),
    }),
  ),
  specialHours,
);

export type TypedSpecialHours = v.InferInput<typeof specialHoursForm>;

/** A closure borrows the usual hours, for when it is changed to an opening. */
export function typedSpecialHoursOf(
  { hours, ...range }: SpecialHours,
  usualHours: readonly Shift[],
): TypedSpecialHours {
  const week = typedWeekOf(hours.length > 0 ? hours : usualHours);
  const alike = new Set(week.map((day) => JSON.stringify(day))).size === 1;
  const opening = alike ? 'daily' : 'byWeekday';
  return { ...range, pattern: hours.length > 0 ? opening : 'closed', week };
}
