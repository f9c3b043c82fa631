import type { DayAvailability, LocalDate } from '@venue-booking/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, tones } from '@/theme';

export type Mark = 'free' | 'full' | 'over' | 'closed';

export function markOf(
  { date, open, freeSlots }: DayAvailability,
  today: LocalDate,
): Mark {
  if (freeSlots > 0) return 'free';
  if (!open) return 'closed';
  // Today's times may simply have passed, which is not the same as being booked.
  return date === today ? 'over' : 'full';
}

/** A dot, a ring or a dash, so that the marks differ by more than their colour. */
export function DayMark({
  mark,
  inverted,
}: {
  mark: Mark;
  inverted?: boolean;
}): ReactElement {
  const shape = mark === 'over' ? styles.full : styles[mark];
  return <View style={[shape, inverted && styles.markInverted]} />;
}

const styles = StyleSheet.create({
  free: {
    width: 6,
    height: 6,
    borderWidth: 3,
    borderRadius: 3,
    borderColor: tones.green.color,
  },
  full: {
    width: 7,
    height: 7,
    borderWidth: 1.5,
    borderRadius: 4,
    borderColor: colors.danger,
  },
  closed: { width: 8, height: 2, borderWidth: 1, borderColor: colors.muted },
  markInverted: { borderColor: colors.onAccent },
});
