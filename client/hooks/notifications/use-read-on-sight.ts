import { useEffect } from 'react';

import {
  selectUnread,
  useMarkReadMutation,
} from '@/services/api/notifications';
import { navigationRef } from '@/services/navigation';
import { selectInForeground } from '@/services/notifications/announce';
import { currentView, isShownBy } from '@/services/notifications/destinations';

import { useSessionStatus } from '../use-session';
import { useAppSelector } from '../use-store';
import { useUnread } from './use-unread';

/** A notification is read once its subject has been on screen. A toast is too easily missed to count. */
export function useReadOnSight(): void {
  const unread = useUnread();
  const signedIn = useSessionStatus() === 'signedIn';
  const watching = useAppSelector(selectInForeground) && signedIn;
  // Each poll tries again, should the last attempt have failed.
  const polledAt = useAppSelector(
    (state) => selectUnread(state).fulfilledTimeStamp,
  );
  const [markRead] = useMarkReadMutation();

  useEffect(() => {
    if (!watching) return;

    function markSeen(): void {
      const view = currentView();
      const seen = unread.filter((each) => view && isShownBy(view, each));
      if (seen.length > 0) void markRead(seen.map(({ id }) => id));
    }

    markSeen();
    return navigationRef.addListener('state', markSeen);
  }, [unread, polledAt, watching, markRead]);
}
