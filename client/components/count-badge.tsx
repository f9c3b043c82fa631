import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '@/theme';

import { Text } from './text';

/** A count on its parent's top corner. The parent's label must say it too. */
export function CountBadge({
  count,
  color = colors.danger,
}: {
  count: number;
  color?: string;
}): ReactElement | null {
  if (count === 0) return null;
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: color }]}>
      <Text
        variant="caption"
        weight="semibold"
        color={colors.onAccent}
        align="center"
        allowFontScaling={false}
        style={styles.count}
      >
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -6,
    end: -10,
    minWidth: 18,
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
  },
  count: { fontSize: 11, lineHeight: 18 },
});
