import * as SecureStore from 'expo-secure-store';

const KEY = 'session-token';

export const tokenVault = {
  read: (): Promise<string | null> => SecureStore.getItemAsync(KEY),
  write: (token: string | null): Promise<void> =>
    token === null
      ? SecureStore.deleteItemAsync(KEY)
      : SecureStore.setItemAsync(KEY, token),
};
