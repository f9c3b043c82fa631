import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, startTransition, useEffect, useState } from 'react';
import { Dimensions, StyleSheet } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { GestureRoot } from '@/components/gesture-root';
import { watchConnectivity } from '@/services/device/connectivity';
import { crashReports } from '@/services/device/crash-reports';
import type { AppStore } from '@/services/store/store';

import { launch } from './launch';
import { Shell } from './shell';

/** A browser tells its insets only later, and nothing renders until there are some. */
const NO_INSETS = {
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
  frame: { x: 0, y: 0, ...Dimensions.get('window') },
};

void crashReports.start();
void SplashScreen.preventAutoHideAsync();

/** Holds the splash screen until the fonts and the saved state are in. */
export function App(): ReactElement | null {
  const [store, setStore] = useState<AppStore | null>(null);

  useEffect(() => {
    // A transition renders in slices, between which the first answers can arrive.
    void launch().then((opened) => startTransition(() => setStore(opened)));
  }, []);

  useEffect(() => {
    if (!store) return;
    SplashScreen.hide();
    return watchConnectivity(store);
  }, [store]);

  return (
    store && (
      <GestureRoot style={styles.app}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics ?? NO_INSETS}>
          <Provider store={store}>
            <Shell />
          </Provider>
        </SafeAreaProvider>
      </GestureRoot>
    )
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
});
