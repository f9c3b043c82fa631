import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccent } from '@/hooks/use-accent';
import { colors, mapColors, radius, shadows, sizes, tones } from '@/theme';

import { Icon } from '../icon';
import type { Pin } from './map-props';

export const MARK_SIZE = sizes.touchTarget;

/** A round badge, centred on the place that it marks. */
export function PinMark({
  icon,
  selected,
}: Pick<Pin, 'icon' | 'selected'>): ReactElement {
  const { color } = useAccent();
  return (
    <View style={styles.target}>
      <View
        style={[
          styles.pin,
          selected
            ? [styles.pinSelected, { backgroundColor: color }]
            : { borderColor: color },
        ]}
      >
        <Icon
          name={icon}
          size={selected ? 20 : 16}
          color={selected ? colors.onAccent : color}
        />
      </View>
    </View>
  );
}

export function HereMark(): ReactElement {
  return (
    <View style={[styles.target, styles.halo]}>
      <View style={styles.dot} />
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pin: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radius.pill,
    backgroundColor: colors.page,
    boxShadow: shadows.pin,
  },
  pinSelected: {
    width: 40,
    height: 40,
    borderWidth: 2,
    borderColor: colors.page,
  },
  halo: { borderRadius: MARK_SIZE / 2, backgroundColor: mapColors.halo },
  dot: {
    width: 16,
    height: 16,
    borderWidth: 3,
    borderColor: colors.page,
    borderRadius: radius.pill,
    backgroundColor: tones.blue.color,
  },
});
