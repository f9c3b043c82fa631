import type { Notification } from '@venue-booking/core';

import { selectUnread } from '@/services/api/notifications';

import { useAppSelector } from '../use-store';

const NONE: Notification[] = [];

/** The unread notifications, newest first, as the push gateway last fetched them. */
export function useUnread(): Notification[] {
  return useAppSelector((state) => selectUnread(state).data?.items ?? NONE);
}
