import { isolate, type Notification } from '@venue-booking/core';

import type { Language } from '@/services/language/language';

/** What happened, in a line. */
export function headlineOf(
  { audience, kind, queueNumber }: Notification,
  { t }: Language,
): string {
  if (kind === 'cancelled' && audience === 'staff')
    return t('notifications.cancelledByCustomer');
  return t(`notifications.kinds.${kind}`, { number: queueNumber ?? '' });
}

/** Where and when, for a toast or an alert. It names no person or service, as a locked phone shows it. */
export function detailOf(
  {
    venueName,
    start,
    timeZone,
  }: Pick<Notification, 'venueName' | 'start' | 'timeZone'>,
  { dates, locale }: Language,
): string {
  const venue = isolate(venueName[locale]);
  if (start === null) return venue;
  const zoneNote = dates.zoneNote(start, timeZone);
  return `${venue} · ${dates.moment(start, timeZone)}${zoneNote ? ` (${zoneNote})` : ''}`;
}
