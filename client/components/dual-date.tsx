import { type LocalDate, localDateAt } from '@venue-booking/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLanguage } from '@/hooks/use-language';
import { instantOf, type When } from '@/services/language/dates';
import type { Language } from '@/services/language/language';
import { colors } from '@/theme';

import { Text } from './text';

/** A whole day, or with `until` a run of days. */
type Days = { date: LocalDate; until?: LocalDate };

/** A moment, or with `end` a stretch of time, at a venue. */
type Timed = { at: When; end?: When; timeZone: string };

type DualDateProps = (Days | Timed) & {
  /** `caption` is one small line; `stacked` sets the time large above the dates. */
  variant?: 'regular' | 'caption' | 'stacked';
  /** Given, a `caption` drops the years and starts with "Today", "Tomorrow" or the weekday. */
  today?: LocalDate;
  /** Drops the years and shortens the names, for a narrow place. */
  brief?: boolean;
  align?: 'start' | 'center' | 'end';
  color?: string;
};

const present = (
  parts: (string | null | undefined)[],
  separator: string,
): string => parts.filter(Boolean).join(separator);

function clockTimes(
  { at, end, timeZone }: Timed,
  dates: Language['dates'],
): string {
  const from = dates.time(at, timeZone);
  return end === undefined
    ? from
    : dates.timeRange(from, dates.time(end, timeZone));
}

/** Every date that the app shows: Gregorian and Hijri together, in the venue's zone. */
export function DualDate({
  variant = 'regular',
  today,
  brief,
  align,
  color,
  ...subject
}: DualDateProps): ReactElement {
  const { dates } = useLanguage();
  const timed = 'at' in subject;
  const days = timed
    ? [localDateAt(instantOf(subject.at), subject.timeZone)]
    : [...new Set([subject.date, subject.until ?? subject.date])];

  const gregorian = days
    .map(brief ? dates.briefDay : dates.gregorian)
    .join(' – ');
  const hijri = days.map(brief ? dates.hijriDay : dates.hijri).join(' – ');
  const time = timed ? clockTimes(subject, dates) : null;
  const zoneNote = timed ? dates.zoneNote(subject.at, subject.timeZone) : null;

  if (variant === 'caption') {
    const shown = today
      ? days.flatMap((day) => [
          dates.relativeDay(day, today),
          dates.gregorianDay(day),
          dates.hijriDay(day),
        ])
      : [gregorian, hijri];
    return (
      <Text variant="caption" align={align} color={color}>
        {present([...shown, present([time, zoneNote], ' ')], ' · ')}
      </Text>
    );
  }

  const stacked = variant === 'stacked';
  return (
    <View accessible>
      {stacked && time !== null && (
        <Text variant="title" align={align} color={color}>
          {time}
        </Text>
      )}
      <Text variant="label" align={align} color={color}>
        {present(
          [gregorian, stacked ? null : time?.replace(/ /g, '\u00A0')],
          ' · ',
        )}
      </Text>
      <Text align={align} color={color ?? colors.mutedOnDisabled}>
        {present([hijri, zoneNote], ' · ')}
      </Text>
    </View>
  );
}
