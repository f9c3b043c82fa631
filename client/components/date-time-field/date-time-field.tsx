import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { type Instant, MINUTE, spanOfDate } from '@venue-booking/core';
import { type ReactElement, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { useAccent } from '@/hooks/use-accent';
import { useLanguage } from '@/hooks/use-language';

import { Card } from '../card';
import { DualDate } from '../dual-date';
import { Field } from '../field';
import { Icon } from '../icon';
import { Row, Stack } from '../layout';
import type { DateTimeFieldProps } from './props';

/** Gregorian dates and Western digits, whatever the phone is set to; the Hijri date is shown beneath. */
const IOS_LOCALES = { en: 'en_GB', ar: 'ar@calendar=gregorian;numbers=latn' };

/** Any day and minute at a venue, through the phone's own picker. */
export function DateTimeField({
  timeZone,
  initial,
  firstDate,
  lastDate,
  onChange,
  ...field
}: DateTimeFieldProps): ReactElement {
  const { t, locale, dates } = useLanguage();
  const accent = useAccent();
  const [chosen, setChosen] = useState<Instant>(initial);

  const range = {
    value: new Date(chosen),
    timeZoneName: timeZone,
    minimumDate: new Date(spanOfDate(firstDate, timeZone).start),
    maximumDate: new Date(spanOfDate(lastDate, timeZone).end - MINUTE),
  };

  function handlePicked(_event: unknown, picked: Date): void {
    const minute = Math.floor(picked.getTime() / MINUTE) * MINUTE;
    setChosen(minute);
    onChange(minute);
  }

  // Android has no picker for both at once, so it asks for the day and then the time.
  function handleOpen(): void {
    const buttons = {
      positiveButton: { label: t('calendar.choose') },
      negativeButton: { label: t('common.cancel') },
    };
    DateTimePickerAndroid.open({
      ...range,
      ...buttons,
      mode: 'date',
      onValueChange: (_event, day) =>
        DateTimePickerAndroid.open({
          ...buttons,
          mode: 'time',
          is24Hour: true,
          value: day,
          timeZoneName: timeZone,
          onValueChange: handlePicked,
        }),
    });
  }

  const summary = <DualDate at={chosen} timeZone={timeZone} />;
  return (
    <Field {...field}>
      {Platform.OS === 'android' ? (
        <Card
          variant="grey"
          aria-label={`${field.label}: ${dates.moment(chosen, timeZone)}`}
          onPress={handleOpen}
        >
          <Row>
            <Stack fill>{summary}</Stack>
            <Icon name="edit-2" color={accent.color} />
          </Row>
        </Card>
      ) : (
        <Card variant="grey">
          <DateTimePicker
            {...range}
            mode="datetime"
            display="compact"
            themeVariant="light"
            locale={IOS_LOCALES[locale]}
            accentColor={accent.color}
            accessibilityLabel={field.label}
            style={styles.picker}
            onValueChange={handlePicked}
          />
          {summary}
        </Card>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'flex-start' },
});
