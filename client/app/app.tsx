import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { GestureRoot } from '@/components/gesture-root';
import { watchConnectivity } from '@/services/device/connectivity';
import { crashReports } from '@/services/device/crash-reports';
import { loadFonts } from '@/services/device/fonts';
import { type AppStore, openStore } from '@/services/store/store';

import { Shell } from './shell';

void crashReports.start();
void SplashScreen.preventAutoHideAsync();

/** Holds the splash screen until the fonts and the saved state are in. */
export function App(): ReactElement | null {
  const [store, setStore] = useState<AppStore | null>(null);

  useEffect(() => {
    // The system's fonts are better than a splash screen that never goes.
    const fonts = loadFonts().catch(crashReports.record);
    void Promise.all([openStore(), fonts]).then(([opened]) => setStore(opened));
  }, []);

  useEffect(() => {
    if (!store) return;
    SplashScreen.hide();
    return watchConnectivity(store);
  }, [store]);

  return (
    store && (
      <GestureRoot style={styles.app}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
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
