import { StyleSheet } from 'react-native';

import { colors, sizes, space } from '@/theme';

export const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  // The tab bar clears the home bar.
  screenInTabs: { paddingBottom: 0 },
  body: { flex: 1 },
  bodyGrey: { backgroundColor: colors.field },
  column: {
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    paddingHorizontal: space.gutter,
  },
  columnWide: { maxWidth: sizes.wideColumn },
  content: {
    flexGrow: 1,
    gap: space.xl,
    paddingTop: space.lg,
    paddingBottom: space.xl,
  },
  tabHeader: { minHeight: 60, paddingTop: space.md, paddingBottom: space.sm },
  header: { minHeight: 56, paddingHorizontal: space.sm },
  headerRule: { borderBottomWidth: 1, borderBottomColor: colors.border },
  title: { flex: 1 },
  footerRule: { borderTopWidth: 1, borderTopColor: colors.border },
  footer: { gap: space.sm, paddingVertical: space.md },
});
