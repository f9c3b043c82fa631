import { type ReactElement, type ReactNode, useEffect } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLanguage } from '@/hooks/use-language';
import { useSessionStatus } from '@/hooks/use-session';
import { resumeToast } from '@/services/toast';
import { colors, radius, space } from '@/theme';

import { DirectionRoot } from './direction-root';
import { IconButton } from './icon-button';
import { Row } from './layout';
import { Text } from './text';
import { ToastHost } from './toast-host';

interface DialogProps {
  title: string;
  onClose(): void;
  /** Buttons, pinned under the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Open for as long as it is rendered. Keep its form's state in the parent, where it outlives a 401. */
export function Dialog({
  title,
  onClose,
  footer,
  children,
}: DialogProps): ReactElement | null {
  const { t } = useLanguage();
  const insets = useSafeAreaInsets();
  useEffect(() => resumeToast, []);
  // A modal would cover the sign-in screen that an expired session brings up.
  if (useSessionStatus() === 'expired') return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <DirectionRoot
        style={[
          styles.scrim,
          { paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
        <KeyboardAvoidingView behavior="padding" style={styles.centre}>
          <View style={styles.card}>
            <Row style={styles.header} justify="space-between">
              <Text variant="section" role="heading" aria-level={2}>
                {title}
              </Text>
              <IconButton
                icon="x"
                label={t('common.close')}
                onPress={onClose}
              />
            </Row>
            <ScrollView
              contentContainerStyle={styles.content}
              keyboardShouldPersistTaps="handled"
            >
              {children}
            </ScrollView>
            {Boolean(footer) && (
              <Row wrap style={styles.footer}>
                {footer}
              </Row>
            )}
          </View>
        </KeyboardAvoidingView>
        <ToastHost />
      </DirectionRoot>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    margin: space.md,
    pointerEvents: 'box-none',
  },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 440,
    borderRadius: radius.large,
    backgroundColor: colors.page,
  },
  header: {
    paddingTop: space.sm,
    paddingStart: space.lg,
    paddingEnd: space.xs,
  },
  content: { gap: space.lg, padding: space.lg, paddingTop: space.sm },
  footer: {
    padding: space.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
