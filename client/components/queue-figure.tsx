import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, space, tones } from '@/theme';

import { Card } from './card';
import { Text } from './text';

interface QueueFigureProps {
  label: string;
  value: number | null;
  /** Large enough to read across a desk. The others sit two to a row. */
  main?: boolean;
}

/** One number of a queue's display, which a screen reader announces as it changes. */
export function QueueFigure({
  label,
  value,
  main,
}: QueueFigureProps): ReactElement {
  const color = main ? tones.green.color : undefined;
  const shown = value ?? '–';
  return (
    <Card
      accessible
      role="status"
      aria-label={`${label}: ${shown}`}
      style={[styles.figure, main ? styles.figureMain : styles.figureSide]}
    >
      <Text variant="lead" color={color} align="center">
        {label}
      </Text>
      <Text variant={main ? 'display' : 'title'} color={color} align="center">
        {shown}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  figure: { gap: space.xs },
  figureMain: {
    paddingVertical: space.xxl,
    borderColor: colors.mintBorder,
    backgroundColor: tones.green.tint,
  },
  figureSide: { flexGrow: 1, minWidth: '45%' },
});
