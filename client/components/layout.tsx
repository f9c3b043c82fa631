import type { ReactElement, Ref } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { colors, type Space, space } from '@/theme';

interface LayoutProps extends ViewProps {
  ref?: Ref<View>;
  gap?: Space;
  align?: ViewStyle['alignItems'];
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Stack({
  gap = 'md',
  align,
  fill,
  style,
  ...rest
}: LayoutProps): ReactElement {
  return (
    <View
      style={[
        { gap: space[gap], alignItems: align },
        fill && styles.fill,
        style,
      ]}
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
      style={[
        styles.row,
        { justifyContent: justify },
        wrap && styles.wrap,
        style,
      ]}
      {...rest}
    />
  );
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', maxWidth: '100%' },
  wrap: { flexWrap: 'wrap' },
  divider: { height: 1, alignSelf: 'stretch', backgroundColor: colors.border },
});
