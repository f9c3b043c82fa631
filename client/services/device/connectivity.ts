import NetInfo from '@react-native-community/netinfo';
import { SECOND } from '@venue-booking/core';
import { AppState } from 'react-native';

import { serverUrl } from '@/services/api/address';
import { api } from '@/services/api/api';
import { connectionChanged } from '@/services/store/network';
import type { AppStore } from '@/services/store/store';

/** Tells the store, and through it every query, when the connection or the app's focus changes. */
export function watchConnectivity(store: AppStore): () => void {
  // Online means that our own server answers; by default NetInfo would ask Google.
  NetInfo.configure({
    reachabilityUrl: serverUrl('/api/health'),
    reachabilityTest: async (response) => response.ok,
    reachabilityShortTimeout: 3 * SECOND,
    useNativeReachability: false,
  });

  const { onOnline, onOffline, onFocus, onFocusLost } = api.internalActions;
  const stopWatchingNetwork = NetInfo.addEventListener(
    ({ isInternetReachable }) => {
      if (
        isInternetReachable === null ||
        isInternetReachable === store.getState().online
      )
        return;
      store.dispatch(connectionChanged(isInternetReachable));
      store.dispatch(isInternetReachable ? onOnline() : onOffline());
    },
  );
  const focus = AppState.addEventListener('change', (status) =>
    store.dispatch(status === 'active' ? onFocus() : onFocusLost()),
  );

  return () => {
    stopWatchingNetwork();
    focus.remove();
  };
}
