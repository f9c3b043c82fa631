import { onEveryDay, type TypedHours } from '@venue-booking/core/forms';
import { Fragment, type ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { Divider, Stack } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { useLanguage } from '@/hooks/use-language';

import { useWords } from '../use-words';
import { DayEditor, DayShifts } from './day-editor';

/** Edits the surrounding form's `week`, day by day or, when `daily`, as one set of shifts for all. */
export function WeekEditor({ daily }: { daily?: boolean }): ReactElement {
  const { t, dates } = useLanguage();
  const w = useWords();
  const { field, formState } = useController<TypedHours, 'week'>({
    name: 'week',
  });
  const { value: week, onChange } = field;
  const errors = formState.errors.week;

  return (
    <Stack>
      {week.slice(0, daily ? 1 : undefined).map((value, day) =>
        daily ? (
          <DayShifts
            key={day}
            day={t('hours.everyDay')}
            value={value}
            errors={errors?.find?.(Boolean)}
            onChange={(changed) => onChange(onEveryDay(changed))}
          />
        ) : (
          <Fragment key={day}>
            <DayEditor
              day={dates.names.weekdays[day] ?? ''}
              value={value}
              errors={errors?.[day]}
              onChange={(changed) => onChange(week.with(day, changed))}
              onCopy={() => onChange(onEveryDay(value))}
            />
            <Divider />
          </Fragment>
        ),
      )}
      {(errors?.message ?? errors?.root) && (
        <Notice tone="danger" message={w('hours.neverOpen')} />
      )}
      <Text variant="caption">{w('hours.hint')}</Text>
    </Stack>
  );
}
