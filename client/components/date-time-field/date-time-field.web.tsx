import {
  cleanFigure,
  type Instant,
  instantAt,
  type LocalDate,
  localDateAt,
  minutesOf,
} from '@venue-booking/core';
import { clockTime, parseInput } from '@venue-booking/core/schemas';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '@/hooks/use-language';
import { textLength } from '@/services/device/fonts';
import { space } from '@/theme';

import { MonthPicker } from '../calendar/month-picker';
import { Card } from '../card';
import { DualDate } from '../dual-date';
import { Field } from '../field';
import { Row } from '../layout';
import { TextBox } from '../text-box';
import type { DateTimeFieldProps } from './props';

/** Reads `18:30`, `1830`, `18.30` and `18`, in any digits; a phone's keypad has no colon. */
function minutesTyped(text: string): number | null {
  const [, hour, minute = '00'] =
    /^(\d{1,2}?)(?:[:.,٫]?(\d\d))?$/.exec(cleanFigure(text)) ?? [];
  const time = parseInput(clockTime, `${hour}:${minute}`);
  return time.valid ? minutesOf(time.value) : null;
}

/** The native picker has no web version, and the browser's own knows neither the venue's zone nor Hijri dates. */
export function DateTimeField({
  timeZone,
  initial,
  firstDate,
  lastDate,
  onChange,
  label,
  hint,
  error,
}: DateTimeFieldProps): ReactElement {
  const { t, dates } = useLanguage();
  const [date, setDate] = useState(localDateAt(initial, timeZone));
  const [time, setTime] = useState(dates.time(initial, timeZone));
  const [pickingDate, setPickingDate] = useState(false);
  const [typing, setTyping] = useState(false);

  function instantOf(day: LocalDate, typed: string): Instant | null {
    const minutes = minutesTyped(typed);
    return minutes === null ? null : instantAt(day, minutes, timeZone);
  }

  function handleChange(day: LocalDate, typed: string): void {
    setDate(day);
    setTime(typed);
    onChange(instantOf(day, typed));
  }

  const chosen = instantOf(date, time);
  const unreadable = chosen === null && !typing;

  return (
    <Field
      label={label}
      hint={hint ?? dates.zoneNote(chosen ?? initial, timeZone) ?? undefined}
      error={unreadable ? t('calendar.timeFormat') : error}
    >
      <Row wrap align="stretch" role="group" aria-label={label}>
        <Card
          variant="grey"
          aria-label={t('calendar.changeDate', {
            date: `${dates.gregorian(date)} ${dates.hijri(date)}`,
          })}
          style={[styles.day, { flexBasis: textLength(200) }]}
          onPress={() => setPickingDate(true)}
        >
          <DualDate date={date} />
        </Card>
        <View style={[styles.time, { flexBasis: textLength(84) }]}>
          <TextBox
            figures
            large
            selectTextOnFocus
            inputMode="numeric"
            aria-label={t('calendar.time')}
            invalid={unreadable || error !== undefined}
            value={time}
            onChangeText={(typed) => handleChange(date, typed)}
            onFocus={() => setTyping(true)}
            onBlur={() => {
              setTyping(false);
              if (chosen !== null) setTime(dates.time(chosen, timeZone));
            }}
          />
        </View>
      </Row>
      {pickingDate && (
        <MonthPicker
          value={date}
          first={firstDate}
          last={lastDate}
          onPick={(day) => handleChange(day, time)}
          onClose={() => setPickingDate(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  day: {
    flexGrow: 100,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  time: { flexGrow: 1, flexShrink: 1 },
});
