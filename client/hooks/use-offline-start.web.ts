import { SECOND } from '@venue-booking/core';
import { useEffect, useState } from 'react';

import { useAppSelector } from './use-store';

const QUIET_SPELL = 3 * SECOND;

/** Has the browser save the app, once the first screen has finished loading and left the network free. */
export function useOfflineStart(): void {
  const [asked, setAsked] = useState(false);
  const due = useAppSelector(
    ({ api, online }) =>
      !asked &&
      online &&
      Object.values(api.queries).every((query) => query?.status !== 'pending'),
  );

  useEffect(() => {
    // Expo's development server has no worker, and plain HTTP may not run one.
    if (!due || __DEV__ || !('serviceWorker' in navigator)) return;
    const timer = setTimeout(() => {
      setAsked(true);
      // Some private windows refuse; the app then needs a connection to start.
      navigator.serviceWorker
        .register('/service-worker.js')
        .catch(() => undefined);
    }, QUIET_SPELL);
    return () => clearTimeout(timer);
  }, [due]);
}
