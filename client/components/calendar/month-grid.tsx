import {
  type Calendar,
  type LocalDate,
  occasionOn,
  partsIn,
  weekdayOf,
} from '@venue-booking/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAccent } from '@/hooks/use-accent';
import { useLanguage } from '@/hooks/use-language';
import { colors, tones } from '@/theme';

import { Text } from '../text';
import { Touchable } from '../touchable';
import { DayMark, type Mark } from './day-mark';
import { COLUMN_WIDTH, occasionStyle, styles } from './month-grid-styles';
import { otherThan } from './months-heading';

export interface MonthGridProps {
  calendar: Calendar;
  month: readonly LocalDate[];
  value: LocalDate;
  /** The earliest and latest dates that can be chosen. */
  first: LocalDate;
  last: LocalDate;
  marks?: ReadonlyMap<LocalDate, Mark>;
  onPick(date: LocalDate): void;
}

/** One month of one calendar, with the other calendar's day in each cell. */
export function MonthGrid({
  calendar,
  month,
  value,
  first,
  last,
  marks,
  onPick,
}: MonthGridProps): ReactElement {
  const { t, dates } = useLanguage();
  const accent = useAccent();

  function renderDay(date: LocalDate, index: number): ReactElement {
    const mark = marks?.get(date);
    const selected = date === value;
    const disabled = date < first || date > last || mark === 'closed';
    const occasion = occasionOn(date);
    const inverted = selected ? colors.onAccent : undefined;

    return (
      <View
        key={date}
        style={[
          styles.cell,
          index === 0 && { marginStart: `${weekdayOf(date) * COLUMN_WIDTH}%` },
        ]}
      >
        <Touchable
          role="radio"
          aria-checked={selected}
          aria-label={dates.spoken(date, mark && t(`calendar.mark.${mark}`))}
          disabled={disabled}
          style={[
            styles.day,
            occasion && occasionStyle(occasion),
            selected && { backgroundColor: accent.color },
            disabled && styles.dayDisabled,
          ]}
          onPress={() => onPick(date)}
        >
          <Text variant="label" color={inverted} align="center">
            {partsIn(calendar, date).day}
          </Text>
          <Text
            variant="caption"
            color={inverted ?? tones.neutral.color}
            align="center"
          >
            {partsIn(otherThan(calendar), date).day}
          </Text>
          {marks && (
            <View style={styles.mark}>
              {mark && <DayMark mark={mark} inverted={selected} />}
            </View>
          )}
        </Touchable>
      </View>
    );
  }

  return (
    <View>
      <View aria-hidden style={styles.grid}>
        {dates.names.weekdayInitials.map((initial, weekday) => (
          <Text
            key={weekday}
            variant="caption"
            weight="semibold"
            align="center"
            style={styles.cell}
          >
            {initial}
          </Text>
        ))}
      </View>
      <View
        role="radiogroup"
        aria-label={t('calendar.chooseDate')}
        style={styles.grid}
      >
        {month.map(renderDay)}
      </View>
    </View>
  );
}
