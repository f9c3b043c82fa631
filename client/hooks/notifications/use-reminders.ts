import { useEffect } from 'react';

import { alerts } from '@/services/device/alerts';
import { useAlertPermissionQuery } from '@/services/notifications/permission';
import { remindersFor } from '@/services/notifications/reminders';
import { remindersScheduled } from '@/services/store/alerts';
import { selectTickets } from '@/services/store/tickets';

import { useLanguage } from '../use-language';
import { useUser } from '../use-session';
import { useAppDispatch, useAppSelector } from '../use-store';

/** Keeps the phone's scheduled reminders in step with the tickets that it holds. */
export function useReminders(): void {
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const tickets = useAppSelector(selectTickets);
  const notificationsOn = useUser()?.notificationsOn;
  const { data: permission } = useAlertPermissionQuery();

  useEffect(() => {
    if (!permission) return;
    const wanted = notificationsOn && permission === 'granted';
    const reminders = wanted ? remindersFor(tickets, language) : [];

    let current = true;
    void alerts.setReminders(reminders).then((scheduled) => {
      const kept = reminders.map(({ id }) => id);
      if (current) dispatch(remindersScheduled({ scheduled, kept }));
    });
    return () => {
      current = false;
    };
  }, [dispatch, tickets, language, notificationsOn, permission]);
}
