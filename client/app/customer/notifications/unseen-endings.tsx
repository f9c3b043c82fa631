import type { ReactElement } from 'react';

import { useUnread } from '@/hooks/notifications/use-unread';
import { isEnding } from '@/services/notifications/destinations';

import { NotificationCard } from './notification-card';

/** A declined, expired or cancelled booking leaves Upcoming. This stays in its place until it is opened. */
export function UnseenEndings(): ReactElement {
  return (
    <>
      {useUnread()
        .filter(isEnding)
        .map((ending) => (
          <NotificationCard key={ending.id} notification={ending} isNew />
        ))}
    </>
  );
}
