import type { Occasion } from '@venue-booking/core';
import { StyleSheet, type ViewStyle } from 'react-native';

import { radius, space, tones } from '@/theme';

/** Just under a seventh, in percent, so that rounding never wraps the week early. */
export const COLUMN_WIDTH = 14.28;

export const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: `${COLUMN_WIDTH}%`, padding: 1 },
  day: {
    minWidth: 0,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 2,
    borderRadius: radius.tile,
  },
  dayDisabled: { opacity: 0.4 },
  ramadan: { backgroundColor: tones.indigo.tint },
  holiday: { backgroundColor: tones.warning.tint },
  mark: { height: space.sm, justifyContent: 'center' },
  swatch: { width: space.lg, height: space.lg, borderRadius: space.xs },
});

export function occasionStyle(occasion: Occasion): ViewStyle {
  return occasion === 'ramadan' ? styles.ramadan : styles.holiday;
}
