import NetInfo from '@react-native-community/netinfo';
import { MINUTE, SECOND } from '@venue-booking/core';
import { AppState, Platform } from 'react-native';

import { serverUrl } from '@/services/api/address';
import { api } from '@/services/api/api';
import { connectionChanged } from '@/services/store/network';
import type { AppStore } from '@/services/store/store';

const ANSWER_WITHIN = 15 * SECOND;
const ASK_AGAIN = { online: MINUTE, offline: 3 * SECOND };

function serverAnswers(): Promise<boolean> {
  return fetch(serverUrl('/api/health'), {
    method: 'HEAD',
    signal: AbortSignal.timeout(ANSWER_WITHIN),
  }).then(
    // Guests behind one carrier's address may be rate limited, and are still online.
    ({ status }) => status < 500,
    () => false,
  );
}

/**
 * Online means that our own server answers. NetInfo's `isInternetReachable` will not do, as on
 * Android it mixes in whether Google answers, however it is configured.
 */
function watchServer(listener: (online: boolean) => void): () => void {
  let asking: Promise<boolean> | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function ask(): Promise<void> {
    if (asking) return;
    clearTimeout(timer);
    const question = (asking = serverAnswers());
    const online = await question;
    if (asking !== question) return;
    asking = null;
    timer = setTimeout(ask, online ? ASK_AGAIN.online : ASK_AGAIN.offline);
    listener(online);
  }

  function stopAsking(): void {
    asking = null;
    clearTimeout(timer);
  }

  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopListening = NetInfo.addEventListener(({ isConnected }) => {
    // A computer with no network can still reach a server that runs on it.
    if (isConnected !== false || Platform.OS === 'web') return void ask();
    stopAsking();
    listener(false);
  });

  return () => {
    stopListening();
    stopAsking();
  };
}

/** Tells the store, and through it every query, when the connection or the app's focus changes. */
export function watchConnectivity(store: AppStore): () => void {
  const { onOnline, onOffline, onFocus, onFocusLost } = api.internalActions;

  const stopWatchingServer = watchServer((online) => {
    if (online === store.getState().online) return;
    store.dispatch(connectionChanged(online));
    store.dispatch(online ? onOnline() : onOffline());
  });
  const focus = AppState.addEventListener('change', (status) => {
    store.dispatch(status === 'active' ? onFocus() : onFocusLost());
    // iOS tells a sleeping app nothing of the network.
    if (status === 'active') void NetInfo.refresh();
  });

  return () => {
    stopWatchingServer();
    focus.remove();
  };
}
