import {
  CALENDARS,
  type LocalDate,
  nextRunOf,
  type Schedule,
  type SpecialHours,
  toHijri,
  twoDigits,
} from '@venue-booking/core';
import {
  HOURS_PATTERNS,
  onEveryDay,
  specialHoursForm,
  type TypedSpecialHours,
  typedSpecialHoursOf,
  withSpecialHours,
} from '@venue-booking/core/forms';
import { parseInput } from '@venue-booking/core/schemas';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { ChoiceField } from '@/components/choice-field';
import { Field } from '@/components/field';
import { FormDialog } from '@/components/form-dialog';
import { SpecialHoursDates } from '@/components/opening-hours';
import { useSchemaForm } from '@/hooks/use-schema-form';

import { FormBody } from '../parts/form-body';
import { useWords } from '../use-words';
import { AffectedBookings } from './affected-bookings';
import { DateField, HijriDayField } from './range-fields';
import { WeekEditor } from './week-editor';

const ENDS = ['from', 'to'] as const;

function hijriMonthAndDay(date: LocalDate): string {
  const { month, day } = toHijri(date);
  return `${twoDigits(month)}-${twoDigits(day)}`;
}

interface SpecialHoursDialogProps {
  /** One of the schedule's own to edit, or a new one to start from. */
  special: SpecialHours;
  schedule: Schedule;
  today: LocalDate;
  onSave(all: SpecialHours[]): Promise<unknown>;
  onClose(): void;
}

export function SpecialHoursDialog({
  special,
  schedule,
  today,
  onSave,
  onClose,
}: SpecialHoursDialogProps): ReactElement {
  const w = useWords();
  const form = useSchemaForm(
    specialHoursForm,
    typedSpecialHoursOf(special, schedule.hours),
  );
  const typed = useWatch({ control: form.control }) as TypedSpecialHours;
  const parsed = parseInput(specialHoursForm, typed);

  const others = schedule.specialHours.filter((other) => other !== special);
  const listWith = (saved: SpecialHours): SpecialHours[] =>
    withSpecialHours(others, saved, today);

  const change = (fields: Partial<TypedSpecialHours>): void =>
    form.reset({ ...typed, ...fields }, { keepDefaultValues: true });

  /** The same days, named in the other calendar. */
  function handleCalendar(calendar: SpecialHours['calendar']): void {
    if (calendar === typed.calendar) return;
    const run = nextRunOf(typed, today) ?? { from: today, to: today };
    const [from, to] = ENDS.map((end) =>
      calendar === 'hijri' ? hijriMonthAndDay(run[end]) : run[end],
    );
    change({ calendar, from, to });
  }

  function handlePattern(pattern: TypedSpecialHours['pattern']): void {
    const { shifts = [] } =
      typed.week.find(({ isOpen }) => isOpen) ?? typed.week[0] ?? {};
    const week =
      pattern === 'daily' ? onEveryDay({ isOpen: true, shifts }) : typed.week;
    change({ pattern, week });
  }

  return (
    <FormDialog
      title={w('special.title')}
      form={form}
      save={(saved) => onSave(listWith(saved))}
      onClose={onClose}
    >
      <FormBody form={form}>
        <ChoiceField
          label={w('special.calendar')}
          choices={CALENDARS.map((value) => ({
            value,
            label: w(`special.${value}`),
          }))}
          value={typed.calendar}
          onChange={handleCalendar}
        />
        {ENDS.map((end) =>
          typed.calendar === 'hijri' ? (
            <HijriDayField key={end} end={end} />
          ) : (
            <DateField key={end} end={end} today={today} />
          ),
        )}
        {typed.calendar === 'hijri' && (
          <Field label={w('special.next')}>
            <SpecialHoursDates special={typed} today={today} />
          </Field>
        )}
        <ChoiceField
          label={w('special.pattern')}
          choices={HOURS_PATTERNS.map((value) => ({
            value,
            label: w(`special.patterns.${value}`),
          }))}
          value={typed.pattern}
          onChange={handlePattern}
        />
        {typed.pattern !== 'closed' && (
          <WeekEditor daily={typed.pattern === 'daily'} />
        )}
        {parsed.valid && (
          <AffectedBookings
            schedule={{ ...schedule, specialHours: listWith(parsed.value) }}
            range={parsed.value}
          />
        )}
      </FormBody>
    </FormDialog>
  );
}
