import { useEffect } from 'react';

import { followUpdates } from '@/services/live/live-updates';

import { useOnline } from './use-online';
import { useAppDispatch, useAppSelector } from './use-store';

/** Keeps a signed-in person's screens current. It goes on in a hidden browser tab, where staff await requests. */
export function useLiveUpdates(): void {
  const dispatch = useAppDispatch();
  const token = useAppSelector((state) => state.token);
  const online = useOnline();

  useEffect(() => {
    if (token && online) return followUpdates(dispatch, token);
  }, [dispatch, token, online]);
}
