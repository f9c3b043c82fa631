import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureStore } from '@reduxjs/toolkit';
import { AppState, Platform } from 'react-native';
import {
  type PersistConfig,
  persistReducer,
  persistStore,
} from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';

import { api } from '@/services/api/api';
import { tokenVault } from '@/services/device/token-vault';

import { followOtherTabs } from './other-tabs';
import { PERSISTED, rootReducer, type RootState } from './reducer';
import { sessionEffects } from './session-effects';
import { selectUser, tokenReceived } from './session';

/** Raise this, and give redux-persist a migration, whenever the shape of a persisted slice changes. */
const STORE_VERSION = 1;

const PERSISTENCE: PersistConfig<RootState> = {
  key: 'venue-booking',
  version: STORE_VERSION,
  storage: AsyncStorage,
  whitelist: PERSISTED,
  // With a timeout, slow storage would count as empty and then be overwritten.
  timeout: 0,
  stateReconciler: autoMergeLevel2,
};

function createStore() {
  return configureStore({
    reducer: persistReducer(PERSISTENCE, rootReducer),
    middleware: (defaults) =>
      defaults({ serializableCheck: false, immutableCheck: false })
        .prepend(sessionEffects.middleware)
        .concat(api.middleware),
  });
}

export type AppStore = ReturnType<typeof createStore> & {
  /** Resolves once the persisted state is written. */
  flush(): Promise<unknown>;
};

/** The store, holding what the device remembered. */
export async function openStore(): Promise<AppStore> {
  const store = createStore();
  const persistor = await new Promise<ReturnType<typeof persistStore>>(
    (resolve) => {
      const loading = persistStore(store, null, () => resolve(loading));
    },
  );

  // A keystore that cannot be read costs a sign-in, and not the launch.
  const token = await tokenVault.read().catch(() => null);
  // The iOS Keychain outlives a reinstall, so a token with no user is a previous install's.
  if (token && selectUser(store.getState()))
    store.dispatch(tokenReceived(token));
  else if (token) void tokenVault.write(null);

  // Writing is spread over timers, which a closing page or a suspended app never runs.
  AppState.addEventListener('change', () => void persistor.flush());
  if (Platform.OS === 'web') followOtherTabs(store, PERSISTENCE);

  return { ...store, flush: persistor.flush };
}
