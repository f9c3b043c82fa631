import { useEffect, useRef } from 'react';

import { selectUnread } from '@/services/api/notifications';
import { alerts } from '@/services/device/alerts';
import { alertIdOf } from '@/services/notifications/announce';
import { useAlertPermissionQuery } from '@/services/notifications/permission';

import { useUser } from '../use-session';
import { useAppSelector } from '../use-store';

/** Keeps the app icon's count, and the alerts that the system lists, to what is still unread. */
export function useSystemBadge(): void {
  const wanted = useUser()?.notificationsOn ?? false;
  const page = useAppSelector((state) => selectUnread(state).data);
  const { data: permission } = useAlertPermissionQuery();
  const listed = useRef<string[]>([]);

  // Until the server has answered, the icon keeps the count that it had.
  const count = wanted ? page?.unread : 0;
  useEffect(() => {
    if (count === undefined || permission !== 'granted') return;
    void alerts.setBadge(count);
    if (count === 0) void alerts.dismissAll();
  }, [count, permission]);

  useEffect(() => {
    const stillUnread = page?.items.map(alertIdOf) ?? [];
    for (const id of listed.current)
      if (!stillUnread.includes(id)) void alerts.dismiss(id);
    listed.current = stillUnread;
  }, [page]);
}
