import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccent } from '@/hooks/use-accent';
import { colors, mapColors, radius, shadows, sizes, tones } from '@/theme';

import { Icon } from '../icon';
import { Text } from '../text';
import type { Pin } from './map-props';

/** What takes a tap, and the badge that is drawn inside it. */
export const MARK_SIZE = sizes.touchTarget;
export const PIN_SIZE = 32;

/** A round badge, centred on the place that it marks. */
export function PinMark({ pin }: { pin: Pin }): ReactElement {
  const accent = useAccent();
  const { icon, selected, count } = pin;
  const color = selected ? colors.onAccent : accent.color;
  return (
    // Android draws a marker at the size of its first view, so this one must not be flattened away.
    <View collapsable={false} style={styles.target}>
      <View
        style={[
          styles.pin,
          selected
            ? [styles.pinSelected, { backgroundColor: accent.color }]
            : { borderColor: accent.color },
        ]}
      >
        {count > 1 ? (
          <Text
            color={color}
            weight="bold"
            allowFontScaling={false}
            style={styles.count}
          >
            {count}
          </Text>
        ) : (
          <Icon name={icon} size={selected ? 20 : 16} color={color} />
        )}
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
    width: PIN_SIZE,
    height: PIN_SIZE,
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
  count: { fontSize: 14, lineHeight: 20 },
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
