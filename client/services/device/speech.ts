import { AccessibilityInfo, Platform } from 'react-native';

/** Has VoiceOver read out news. Android and browsers do so by themselves, from `aria-live`. */
export function speak(message: string): void {
  if (Platform.OS === 'ios')
    AccessibilityInfo.announceForAccessibility(message);
}
