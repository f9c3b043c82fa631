import Feather from '@expo/vector-icons/Feather';
import type { Category } from '@venue-booking/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '@/hooks/use-language';
import { colors } from '@/theme';

export type IconName = keyof typeof Feather.glyphMap;

export const CATEGORY_ICONS: Record<Category, IconName> = {
  barber: 'scissors',
  beauty_spa: 'feather',
  clinic: 'heart',
  lab: 'droplet',
  restaurant: 'coffee',
  sports_court: 'dribbble',
  car_care: 'truck',
};

/** Name these as they point in English; Arabic mirrors them. */
const POINTS_SIDEWAYS =
  /^(arrow|chevron)-(left|right)$|^(log-in|log-out|send)$/;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decoration only: whatever holds the icon carries the label. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  color = colors.muted,
}: IconProps): ReactElement {
  const mirrored =
    useLanguage().direction === 'rtl' && POINTS_SIDEWAYS.test(name);
  return (
    <View
      aria-hidden
      style={[{ width: size, height: size }, mirrored && styles.mirrored]}
    >
      <Feather name={name} size={size} color={color} />
    </View>
  );
});

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
