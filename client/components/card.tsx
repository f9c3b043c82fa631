import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radius, shadows, space } from '@/theme';

import { Touchable } from './touchable';

interface CardProps extends ViewProps {
  variant?: 'raised' | 'grey';
  /** Makes the whole card one button, so it must then hold no other. */
  onPress?: () => void;
}

export function Card({
  variant = 'raised',
  onPress,
  style,
  ...rest
}: CardProps): ReactElement {
  const cardStyle = [styles.card, styles[variant], style];
  return onPress ? (
    <Touchable style={cardStyle} onPress={onPress} {...rest} />
  ) : (
    <View style={cardStyle} {...rest} />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    borderWidth: 1,
    borderColor: colors.border,
  },
  raised: {
    borderRadius: radius.large,
    backgroundColor: colors.page,
    boxShadow: shadows.card,
  },
  grey: { borderRadius: radius.default, backgroundColor: colors.field },
});
