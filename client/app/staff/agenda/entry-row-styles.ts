import { StyleSheet } from 'react-native';

import { colors, radius, space, tones } from '@/theme';

export const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.default,
    backgroundColor: colors.page,
  },
  rowBlocked: { backgroundColor: colors.disabled },
  rowFree: {
    paddingVertical: space.xs,
    borderColor: colors.mintBorder,
    backgroundColor: tones.green.tint,
  },
  times: { flexShrink: 0 },
  words: { flexGrow: 1, flexShrink: 1 },
});
