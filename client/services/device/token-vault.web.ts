const KEY = 'session-token';

// A browser has no keychain; the content security policy keeps other scripts away from this.
export const tokenVault = {
  read: async (): Promise<string | null> => localStorage.getItem(KEY),
  write: async (token: string | null): Promise<void> =>
    token === null
      ? localStorage.removeItem(KEY)
      : localStorage.setItem(KEY, token),
};
