import { useEffect } from 'react';

import { loadLaterScreens } from './navigation/later-screen';

/** A release holds the whole app, but Expo Go fetches the later screens, which it could not do once offline. */
export function useOfflineStart(): void {
  useEffect(() => void loadLaterScreens().catch(() => undefined), []);
}
