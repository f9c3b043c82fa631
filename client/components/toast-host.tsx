import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import type { ToastKind } from '@/services/toast';
import { colors, radius, shadows, sizes, space } from '@/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const ICONS: Record<ToastKind, IconName> = {
  success: 'check-circle',
  error: 'alert-circle',
  info: 'bell',
};

function renderToast({
  type,
  isVisible,
  text1,
  text2,
  onPress,
}: ToastConfigParams<unknown>): ReactElement {
  // The library keeps the last toast off screen, where a screen reader would still find it.
  return (
    <View role="status" aria-live="polite" style={styles.frame}>
      {isVisible && (
        <Touchable style={styles.toast} onPress={onPress}>
          <Icon name={ICONS[type as ToastKind]} color={colors.onAccent} />
          <View style={styles.words}>
            <Text variant="label" color={colors.onAccent}>
              {text1}
            </Text>
            {Boolean(text2) && (
              <Text variant="caption" color={colors.border}>
                {text2}
              </Text>
            )}
          </View>
        </Touchable>
      )}
    </View>
  );
}

const CONFIG = { success: renderToast, error: renderToast, info: renderToast };

export function ToastHost(): ReactElement {
  // Below the header, so that the back arrow and the actions stay within reach.
  return <Toast config={CONFIG} topOffset={useSafeAreaInsets().top + 60} />;
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: sizes.column,
    paddingHorizontal: space.lg,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.default,
    backgroundColor: colors.heading,
    boxShadow: shadows.floating,
  },
  words: { flex: 1 },
});
