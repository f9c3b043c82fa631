import { useAnnouncements } from '@/hooks/notifications/use-announcements';
import { usePermissionPrompt } from '@/hooks/notifications/use-permission-prompt';
import { useReadOnSight } from '@/hooks/notifications/use-read-on-sight';
import { useReminders } from '@/hooks/notifications/use-reminders';
import { useSystemBadge } from '@/hooks/notifications/use-system-badge';
import { useAccountSync } from '@/hooks/use-account-sync';
import { useLiveUpdates } from '@/hooks/use-live-updates';
import { useOfflineStart } from '@/hooks/use-offline-start';

import { useTicketsReady } from './customer/ticket/use-tickets-ready';

/** Runs what must go on whichever screen is open, apart from the screens so that it never renders them. */
export function BackgroundWork(): null {
  useAccountSync();
  useLiveUpdates();
  useAnnouncements();
  useReadOnSight();
  useSystemBadge();
  usePermissionPrompt();
  useReminders();
  useTicketsReady();
  useOfflineStart();
  return null;
}
