import { useAnnouncements } from '@/hooks/notifications/use-announcements';
import { usePermissionPrompt } from '@/hooks/notifications/use-permission-prompt';
import { useReadOnSight } from '@/hooks/notifications/use-read-on-sight';
import { useReminders } from '@/hooks/notifications/use-reminders';
import { useSystemBadge } from '@/hooks/notifications/use-system-badge';
import { useAccountSync } from '@/hooks/use-account-sync';
import { useLiveUpdates } from '@/hooks/use-live-updates';
import { useUpcomingBookings } from '@/hooks/use-upcoming-bookings';

import { useOfflineStart } from './use-offline-start';

/** Runs what must go on whichever screen is open, apart from the screens so that it never renders them. */
export function BackgroundWork(): null {
  useAccountSync();
  useLiveUpdates();
  useAnnouncements();
  useReadOnSight();
  useSystemBadge();
  usePermissionPrompt();
  useReminders();
  // Following them from here saves each ticket as soon as it is confirmed.
  useUpcomingBookings();
  useOfflineStart();
  return null;
}
