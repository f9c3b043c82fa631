import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { type ReactElement, type ReactNode, type Ref, use } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  type ScrollView,
  type StyleProp,
  View,
  type ViewStyle,
} from 'react-native';

import { useHardwareBack } from '@/hooks/use-hardware-back';
import { useLanguage } from '@/hooks/use-language';
import { useSafePadding } from '@/hooks/use-safe-padding';

import { BrowserTitle } from './browser-title';
import { FormScrollView } from './form-scroll-view';
import { IconButton } from './icon-button';
import { Row } from './layout';
import { OfflineBanner } from './offline-banner';
import { styles } from './screen-styles';
import { Text } from './text';

interface ScreenProps {
  title: string;
  /** The browser tab's title, when it should differ. */
  documentTitle?: string;
  /** For a page whose content carries its own heading. */
  hideTitle?: boolean;
  /** Replaces the usual step back, for the arrow and Android's button; null hides the arrow. */
  onBack?: (() => void) | null;
  actions?: ReactNode;
  /** Pinned under the content, and above the keyboard. */
  footer?: ReactNode;
  grey?: boolean;
  /** Staff and business pages use a desktop's width. */
  wide?: boolean;
  /** False when the child is a list or a map that fills the screen and scrolls by itself. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** The centred column and its gutters, for a list's `contentContainerStyle`. */
export function contentStyle(wide = false): StyleProp<ViewStyle> {
  return [styles.column, wide && styles.columnWide, styles.content];
}

/** The frame of every page: safe areas, header, offline banner, scrolling body and pinned footer. */
export function Screen({
  title,
  documentTitle = title,
  hideTitle,
  onBack,
  actions,
  footer,
  grey,
  wide,
  scroll = true,
  scrollRef,
  children,
}: ScreenProps): ReactElement {
  const { t } = useLanguage();
  const navigation = use(NavigationContext);
  const inTabs = use(BottomTabBarHeightContext) !== undefined;
  const safePadding = useSafePadding();
  const column = [styles.column, wide && styles.columnWide];
  // A phone that reopened on the staff's side has nothing beneath it.
  const stepBack = (): void =>
    navigation?.canGoBack()
      ? navigation.goBack()
      : navigation?.reset({ routes: [{ name: 'Customer' }] });
  const usualBack = inTabs ? null : stepBack;
  const handleBack = onBack === undefined ? usualBack : onBack;
  useHardwareBack(onBack);

  return (
    <View style={[styles.screen, safePadding, inTabs && styles.screenInTabs]}>
      {Platform.OS === 'web' && navigation && (
        <BrowserTitle title={documentTitle} />
      )}
      {/* Android draws edge to edge, so it too leaves the keyboard to the app. */}
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        <View style={handleBack && !hideTitle && styles.headerRule}>
          <Row
            gap="xs"
            style={[column, handleBack ? styles.header : styles.tabHeader]}
          >
            {handleBack && (
              <IconButton
                icon="arrow-left"
                label={t('common.back')}
                onPress={handleBack}
              />
            )}
            <View style={styles.title}>
              {!hideTitle && (
                <Text
                  variant={handleBack ? 'section' : 'title'}
                  role="heading"
                  aria-level={1}
                  userText
                >
                  {title}
                </Text>
              )}
            </View>
            {actions}
          </Row>
        </View>
        <OfflineBanner />
        {scroll ? (
          <FormScrollView
            ref={scrollRef}
            style={[styles.body, grey && styles.bodyGrey]}
            contentContainerStyle={contentStyle(wide)}
          >
            {children}
          </FormScrollView>
        ) : (
          <View style={[styles.body, grey && styles.bodyGrey]}>{children}</View>
        )}
        {Boolean(footer) && (
          <View style={styles.footerRule}>
            <View style={[column, styles.footer]}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}
