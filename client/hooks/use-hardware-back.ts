import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Gives Android's back button to a step inside a screen, for as long as that screen is in front. */
export function useHardwareBack(onBack: (() => void) | null | undefined): void {
  const navigation = use(NavigationContext);
  const wanted = Boolean(onBack) && Platform.OS === 'android';

  const handlePress = useEffectEvent((): boolean => {
    if (navigation?.isFocused() === false) return false;
    onBack?.();
    return true;
  });

  useEffect(() => {
    if (!wanted) return;
    const listening = BackHandler.addEventListener('hardwareBackPress', () =>
      handlePress(),
    );
    return () => listening.remove();
  }, [wanted]);
}
