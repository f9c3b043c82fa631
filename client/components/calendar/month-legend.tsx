import { type LocalDate, occasionOn } from '@venue-booking/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLanguage } from '@/hooks/use-language';

import { Row, Stack } from '../layout';
import { Text } from '../text';
import { DayMark } from './day-mark';
import { occasionStyle, styles } from './month-grid-styles';

/** Explains the marks, and names the occasions that fall in the month. */
export function MonthLegend({
  month,
  showMarks,
}: {
  month: readonly LocalDate[];
  showMarks: boolean;
}): ReactElement {
  const { t, dates } = useLanguage();

  function renderOccasion(date: LocalDate): ReactElement | null {
    const occasion = occasionOn(date);
    if (!occasion || month.find((day) => occasionOn(day) === occasion) !== date)
      return null;
    const last =
      month.filter((day) => occasionOn(day) === occasion).pop() ?? date;
    const days = [...new Set([date, last])].map(dates.gregorianDay).join(' – ');
    return (
      <Row key={occasion}>
        <View style={[styles.swatch, occasionStyle(occasion)]} />
        <Text variant="caption">{`${t(`calendar.occasion.${occasion}`)}: ${days}`}</Text>
      </Row>
    );
  }

  return (
    <Stack gap="xs">
      {showMarks && (
        <Row wrap gap="lg">
          {(['free', 'full', 'closed'] as const).map((mark) => (
            <Row key={mark}>
              <DayMark mark={mark} />
              <Text variant="caption">{t(`calendar.mark.${mark}`)}</Text>
            </Row>
          ))}
        </Row>
      )}
      {month.map(renderOccasion)}
    </Stack>
  );
}
