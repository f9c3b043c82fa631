import { StyleSheet } from 'react-native';

import { colors, radius, shadows, sizes, space } from '@/theme';

const overMap = { position: 'absolute', pointerEvents: 'box-none' } as const;
const BESIDE_BUTTONS = sizes.touchTarget + 2 * space.sm + space.xs;

export const styles = StyleSheet.create({
  area: { flex: 1, borderTopWidth: 1, borderTopColor: colors.border },
  recentre: {
    position: 'absolute',
    top: space.md,
    start: space.md,
    backgroundColor: colors.page,
    boxShadow: shadows.pin,
  },
  top: {
    ...overMap,
    top: space.md,
    start: BESIDE_BUTTONS,
    end: BESIDE_BUTTONS,
    alignItems: 'center',
  },
  // Clear of the credit that each map prints along its lower edge.
  bottom: {
    ...overMap,
    bottom: space.xxl,
    alignSelf: 'center',
    gap: space.sm,
    width: '100%',
    maxWidth: sizes.column,
    paddingHorizontal: space.md,
  },
  floating: { boxShadow: shadows.floating },
  pill: {
    alignSelf: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.page,
  },
});
