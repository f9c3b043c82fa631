import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

import { useLanguage } from '@/hooks/use-language';

/** Lays its children out in the language's direction, even where `I18nManager` has no effect. */
export function DirectionRoot({ style, ...rest }: ViewProps): ReactElement {
  const { direction } = useLanguage();
  return Platform.OS === 'web' ? (
    <View {...{ dir: direction }} style={[styles.root, style]} {...rest} />
  ) : (
    <View style={[styles.root, { direction }, style]} {...rest} />
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
