import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Clears the status bar, the home bar and, on a phone that is held sideways, the notch. */
export function useSafePadding(): ViewStyle {
  const { top, bottom, left, right } = useSafeAreaInsets();
  return {
    paddingTop: top,
    paddingBottom: bottom,
    // The same on both sides, as Arabic swaps left and right but the notch stays put.
    paddingHorizontal: Math.max(left, right),
  };
}
