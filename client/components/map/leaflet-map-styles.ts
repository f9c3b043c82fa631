import { StyleSheet } from 'react-native';

import { colors, mapColors, radius, shadows, space } from '@/theme';

export const styles = StyleSheet.create({
  frame: { flex: 1 },
  zoom: {
    position: 'absolute',
    top: space.md,
    end: space.md,
    borderRadius: radius.default,
    backgroundColor: colors.page,
    boxShadow: shadows.pin,
  },
  credit: {
    position: 'absolute',
    bottom: 0,
    start: 0,
    paddingHorizontal: space.sm,
    borderTopEndRadius: radius.tile,
    backgroundColor: colors.page,
  },
  ringLabel: {
    paddingHorizontal: space.xs,
    borderRadius: radius.tile,
    backgroundColor: mapColors.land,
  },
});
