import {
  addDays,
  type FieldCode,
  type LocalDate,
  twoDigits,
} from '@venue-booking/core';
import type { TypedSpecialHours } from '@venue-booking/core/forms';
import { type ReactElement, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { MonthPicker } from '@/components/calendar/month-picker';
import { DualDate } from '@/components/dual-date';
import { Field } from '@/components/field';
import { Row } from '@/components/layout';
import { useLanguage } from '@/hooks/use-language';
import { textLength } from '@/services/device/fonts';

import { PickerField } from '../parts/picker-field';
import { Select } from '../parts/select';
import { useWords } from '../use-words';

const HIJRI_DAYS = Array.from({ length: 30 }, (_, index) => index + 1);
const FURTHEST_DAYS = 3 * 365;

type End = 'from' | 'to';

/** A day and month that come round every Hijri year. */
export function HijriDayField({ end }: { end: End }): ReactElement {
  const { dates, digits } = useLanguage();
  const w = useWords();
  const { field } = useController<TypedSpecialHours, End>({ name: end });
  const [month = '', day = ''] = field.value.split('-');
  const label = w(`special.${end}`);

  return (
    <Field label={label}>
      <Row wrap>
        <View style={styles.day}>
          <Select
            label={w('special.dayOf', { label })}
            value={day}
            onChange={(chosen) => field.onChange(`${month}-${chosen}`)}
          >
            {HIJRI_DAYS.map((number) => (
              <option key={number} value={twoDigits(number)}>
                {digits(String(number))}
              </option>
            ))}
          </Select>
        </View>
        <View style={styles.month}>
          <Select
            label={w('special.monthOf', { label })}
            value={month}
            onChange={(chosen) => field.onChange(`${chosen}-${day}`)}
          >
            {dates.names.hijriMonths.map((name, index) => (
              <option key={name} value={twoDigits(index + 1)}>
                {name}
              </option>
            ))}
          </Select>
        </View>
      </Row>
    </Field>
  );
}

export function DateField({
  end,
  today,
}: {
  end: End;
  today: LocalDate;
}): ReactElement {
  const { dates, fieldError } = useLanguage();
  const w = useWords();
  const { getValues, setValue } = useFormContext<TypedSpecialHours>();
  const { field, fieldState } = useController<TypedSpecialHours, End>({
    name: end,
  });
  const [picking, setPicking] = useState(false);

  function handlePick(date: LocalDate): void {
    field.onChange(date);
    if (end === 'from' && getValues('to') < date)
      setValue('to', date, { shouldValidate: true });
  }

  return (
    <>
      <PickerField
        label={w(`special.${end}`)}
        error={fieldError(fieldState.error?.message as FieldCode | undefined)}
        spoken={dates.bothDates(field.value)}
        onPress={() => setPicking(true)}
      >
        <DualDate date={field.value} />
      </PickerField>
      {picking && (
        <MonthPicker
          value={field.value < today ? today : field.value}
          first={today}
          last={addDays(today, FURTHEST_DAYS)}
          onPick={handlePick}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  day: { width: textLength(92) },
  month: { flexGrow: 1, flexShrink: 1, flexBasis: textLength(150) },
});
