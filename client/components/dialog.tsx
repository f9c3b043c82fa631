import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
} from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';

import { useLanguage } from '@/hooks/use-language';
import { useSafePadding } from '@/hooks/use-safe-padding';
import { useSessionStatus } from '@/hooks/use-session';
import { resumeToast } from '@/services/toast';
import { colors, radius, space } from '@/theme';

import { DirectionRoot } from './direction-root';
import { FormScrollView } from './form-scroll-view';
import { IconButton } from './icon-button';
import { Row } from './layout';
import { Text } from './text';
import { ToastHost } from './toast-host';

interface DialogProps {
  title: string;
  onClose(): void;
  /** Buttons, pinned under the scrolling content. */
  footer?: ReactNode;
  /** A second dialog, opened from this one. It must not go among the children. */
  above?: ReactNode;
  children: ReactNode;
}

const AboveDialog = createContext(false);

/** Open for as long as it is rendered. Keep its form's state in the parent, where it outlives a 401. */
export function Dialog({
  title,
  onClose,
  footer,
  above,
  children,
}: DialogProps): ReactElement | null {
  const { t } = useLanguage();
  const safePadding = useSafePadding();
  const isAboveDialog = use(AboveDialog);
  const expired = useSessionStatus() === 'expired';
  const screenInFront = useIsFocused();
  useEffect(() => resumeToast, []);
  // A modal would cover the sign-in that an expired session brings up, or the screen that a notification opens.
  if (expired || !screenInFront) return null;

  const layer = (
    <DirectionRoot
      style={[styles.scrim, safePadding]}
      onAccessibilityEscape={onClose}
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
            <IconButton icon="x" label={t('common.close')} onPress={onClose} />
          </Row>
          <FormScrollView contentContainerStyle={styles.content}>
            {children}
          </FormScrollView>
          {Boolean(footer) && (
            <Row wrap style={styles.footer}>
              {footer}
            </Row>
          )}
        </View>
      </KeyboardAvoidingView>
      <ToastHost />
    </DirectionRoot>
  );

  // When two modals close at once, iOS dismisses only the upper, and the app stays frozen behind the other.
  if (isAboveDialog && Platform.OS === 'ios') {
    return (
      <View accessibilityViewIsModal style={StyleSheet.absoluteFill}>
        {layer}
      </View>
    );
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      {layer}
      <AboveDialog value>{above}</AboveDialog>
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
