import type { ReactElement, Ref } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { colors, type Space, space } from '@/theme';

import { styleFrom } from './style-from';

interface LayoutProps extends ViewProps {
  ref?: Ref<View>;
  gap?: Space;
  align?: ViewStyle['alignItems'];
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

const stackStyle = styleFrom(
  (gap: Space, alignItems: ViewStyle['alignItems']) => ({
    gap: space[gap],
    alignItems,
  }),
);

const rowStyle = styleFrom((justifyContent: ViewStyle['justifyContent']) => ({
  flexDirection: 'row',
  maxWidth: '100%',
  justifyContent,
}));

export function Stack({
  gap = 'md',
  align,
  fill,
  style,
  ...rest
}: LayoutProps): ReactElement {
  return (
    <View
      style={[stackStyle(gap, align), fill && styles.fill, style]}
      {...rest}
    />
  );
}

interface RowProps extends LayoutProps {
  justify?: ViewStyle['justifyContent'];
  /** Breaks onto more lines on a narrow screen or with large text. */
  wrap?: boolean;
}

export function Row({
  gap = 'sm',
  align = 'center',
  justify,
  wrap,
  style,
  ...rest
}: RowProps): ReactElement {
  return (
    <Stack
      gap={gap}
      align={align}
      style={[rowStyle(justify), wrap && styles.wrap, style]}
      {...rest}
    />
  );
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  wrap: { flexWrap: 'wrap' },
  divider: { height: 1, alignSelf: 'stretch', backgroundColor: colors.border },
});
