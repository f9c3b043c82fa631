import { SECOND } from '@venue-booking/core';
import { useEffect, useState } from 'react';

import { useAppSelector } from '@/hooks/use-store';

import { loadLaterScreens } from './navigation/later-screen';

const QUIET_SPELL = SECOND;

async function saveApp(): Promise<void> {
  await loadLaterScreens();
  // Expo's development server has no worker, and plain HTTP may not run one.
  if (!__DEV__ && 'serviceWorker' in navigator)
    await navigator.serviceWorker.register('/service-worker.js');
}

/** Has the browser fetch and save the rest of the app, once the first screen has finished loading and left the network free. */
export function useOfflineStart(): void {
  const [asked, setAsked] = useState(false);
  const due = useAppSelector(
    ({ api, online }) =>
      !asked &&
      online &&
      Object.values(api.queries).every((query) => query?.status !== 'pending'),
  );

  useEffect(() => {
    if (!due) return;
    const timer = setTimeout(() => {
      setAsked(true);
      // Should this fail, each screen is fetched when it is opened, and needs a connection.
      saveApp().catch(() => undefined);
    }, QUIET_SPELL);
    return () => clearTimeout(timer);
  }, [due]);
}
