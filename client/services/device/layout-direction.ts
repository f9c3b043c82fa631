import type { Locale } from '@venue-booking/core';
import { reloadAppAsync } from 'expo';
import * as Updates from 'expo-updates';
import { I18nManager } from 'react-native';

/** The system's own parts, such as the back gesture, turn around only after a reload. */
export function setLayoutDirection(locale: Locale): { needsReload: boolean } {
  const rightToLeft = locale === 'ar';
  // Forbidding it is what keeps English left to right on an Arabic phone.
  I18nManager.allowRTL(rightToLeft);
  I18nManager.forceRTL(rightToLeft);
  return { needsReload: I18nManager.isRTL !== rightToLeft };
}

export function reloadApp(): Promise<void> {
  // expo-updates refuses to reload in development and in Expo Go.
  return Updates.reloadAsync().catch(() => reloadAppAsync());
}
