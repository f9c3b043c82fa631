import {
  type LocalDate,
  nextRunOf,
  type Shift,
  type SpecialHours,
  weekdayOf,
} from '@venue-booking/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '@/hooks/use-language';
import { colors } from '@/theme';

import { DualDate } from './dual-date';
import { Row, Stack } from './layout';
import { Text } from './text';

const WEEK = [0, 1, 2, 3, 4, 5, 6];

/** One day's shifts, a line each. */
export function DayHours({
  shifts,
  bold,
}: {
  shifts: readonly Shift[];
  bold?: boolean;
}): ReactElement {
  const { t, dates } = useLanguage();
  const lines = shifts.map(({ open, close }) =>
    open === close && open === '00:00'
      ? t('hours.allDay')
      : dates.timeRange(open, close),
  );
  return (
    <View style={styles.times}>
      {(lines.length > 0 ? lines : [t('hours.closed')]).map((line) => (
        <Text
          key={line}
          variant={bold ? 'label' : 'body'}
          color={shifts.length === 0 ? colors.muted : undefined}
          align="end"
        >
          {line}
        </Text>
      ))}
    </View>
  );
}

interface WeekHoursProps {
  shifts: readonly Shift[];
  /** Its weekday is set in bold. */
  today?: LocalDate;
  /** The weekdays to list, when not the whole week. */
  days?: readonly number[];
}

/** A line for each weekday, or a single one where they are all alike. */
export function WeekHours({
  shifts,
  today,
  days = WEEK,
}: WeekHoursProps): ReactElement {
  const { t, dates } = useLanguage();
  const rows = days.map((day) => ({
    label: dates.names.weekdays[day],
    bold: today !== undefined && weekdayOf(today) === day,
    shifts: shifts
      .filter((shift) => shift.day === day)
      .sort((a, b) => (a.open < b.open ? -1 : 1)),
  }));
  const patterns = new Set(
    rows.map((row) => row.shifts.map(({ open, close }) => open + close).join()),
  );
  const shown =
    patterns.size === 1 && rows.length > 1
      ? rows
          .slice(0, 1)
          .map((row) => ({ ...row, label: t('hours.everyDay'), bold: false }))
      : rows;

  return (
    <Stack gap="sm">
      {shown.map(({ label, ...day }) => (
        <Row key={label} accessible wrap align="flex-start">
          <Text variant={day.bold ? 'label' : 'body'}>{label}</Text>
          <DayHours {...day} />
        </Row>
      ))}
    </Stack>
  );
}

/** The dates that a special range covers now or will next, in both calendars. */
export function SpecialHoursDates({
  special,
  today,
}: {
  special: Omit<SpecialHours, 'hours'>;
  today: LocalDate;
}): ReactElement {
  const { t } = useLanguage();
  const run = nextRunOf(special, today);
  return run ? (
    <DualDate date={run.from} until={run.to} />
  ) : (
    <Text color={colors.muted}>{t('hours.passed')}</Text>
  );
}

const styles = StyleSheet.create({
  times: { flexGrow: 1, flexShrink: 1 },
});
