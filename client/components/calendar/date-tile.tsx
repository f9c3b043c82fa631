import {
  type LocalDate,
  occasionOn,
  partsOfDate,
  toHijri,
  weekdayOf,
} from '@venue-booking/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccent } from '@/hooks/use-accent';
import { useLanguage } from '@/hooks/use-language';
import { colors, radius, space, tones } from '@/theme';

import { CountBadge } from '../count-badge';
import { Text } from '../text';
import { Touchable } from '../touchable';

export interface DateTileProps {
  date: LocalDate;
  selected: boolean;
  isToday?: boolean;
  /** Greys the tile, and says why in a word under the dates: "Full", "Closed". */
  unavailable?: string;
  disabled?: boolean;
  /** A number on the corner. */
  count?: number;
  /** What a screen reader hears after the dates, such as what the count means. */
  note?: string;
  onPress(date: LocalDate): void;
}

/** A day to choose: weekday, Gregorian date, and the Hijri date beneath. */
export function DateTile({
  date,
  selected,
  isToday,
  unavailable,
  disabled,
  count = 0,
  note,
  onPress,
}: DateTileProps): ReactElement {
  const { t, dates } = useLanguage();
  const accent = useAccent();
  const { day, month } = partsOfDate(date);
  const hijri = toHijri(date);

  const ink = (usual: string): string => {
    if (selected) return colors.onAccent;
    return unavailable ? colors.mutedOnDisabled : usual;
  };

  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      aria-label={dates.spoken(date, note ?? unavailable)}
      disabled={disabled}
      style={[
        styles.tile,
        Boolean(unavailable) && styles.tileUnavailable,
        selected && {
          backgroundColor: accent.color,
          borderColor: accent.color,
        },
      ]}
      onPress={() => onPress(date)}
    >
      <Text
        variant="caption"
        weight={isToday ? 'semibold' : undefined}
        color={ink(isToday ? accent.color : colors.muted)}
        align="center"
      >
        {isToday
          ? t('calendar.today')
          : dates.names.shortWeekdays[weekdayOf(date)]}
      </Text>
      <Text variant="section" color={ink(colors.heading)} align="center">
        {day}
      </Text>
      <Text variant="caption" color={ink(colors.muted)} align="center">
        {dates.names.shortMonths[month - 1]}
      </Text>
      <View style={[styles.rule, selected && styles.ruleSelected]} />
      <Text
        variant="caption"
        weight="semibold"
        color={ink(occasionOn(date) ? tones.warning.color : colors.body)}
        align="center"
      >
        {`${hijri.day} ${dates.names.shortHijriMonths[hijri.month - 1]}`}
      </Text>
      {unavailable !== undefined && (
        <Text variant="caption" color={ink(colors.muted)} align="center">
          {unavailable}
        </Text>
      )}
      <View style={styles.corner}>
        <CountBadge count={count} color={tones.warning.color} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 2,
    paddingVertical: space.sm,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radius.default,
    backgroundColor: colors.page,
  },
  tileUnavailable: {
    borderColor: colors.disabled,
    backgroundColor: colors.disabled,
  },
  rule: {
    height: 1,
    marginHorizontal: space.md,
    marginVertical: space.xs,
    backgroundColor: colors.border,
  },
  ruleSelected: { opacity: 0.4 },
  corner: { position: 'absolute', top: 0, end: space.xs },
});
