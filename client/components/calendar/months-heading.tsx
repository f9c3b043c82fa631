import type { Calendar, LocalDate } from '@venue-booking/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '@/hooks/use-language';
import { colors } from '@/theme';

import { Text } from '../text';

interface MonthsHeadingProps {
  from: LocalDate;
  to: LocalDate;
  /** The calendar that is named first. */
  calendar?: Calendar;
  align?: 'start' | 'center';
}

export const otherThan = (calendar: Calendar): Calendar =>
  calendar === 'hijri' ? 'gregorian' : 'hijri';

/** Names the months of a run of days in both calendars. */
export function MonthsHeading({
  from,
  to,
  calendar = 'gregorian',
  align,
}: MonthsHeadingProps): ReactElement {
  const { dates } = useLanguage();
  return (
    <View accessible aria-live="polite" style={styles.heading}>
      <Text variant="cardTitle" align={align}>
        {dates.months(calendar, from, to)}
      </Text>
      <Text color={colors.muted} align={align}>
        {dates.months(otherThan(calendar), from, to)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexGrow: 1, flexShrink: 1 },
});
