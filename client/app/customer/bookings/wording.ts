import type { Booking, HistoryEntry } from '@venue-booking/core';

import type { T } from '@/services/language/translate';

/** What happened, told to the customer. */
export function describeEvent(
  t: T,
  { action, actor }: Pick<HistoryEntry, 'action' | 'actor'>,
): string {
  const byVenue = action === 'cancel' && actor === 'staff';
  return t(`booking.event.${byVenue ? 'venue_cancel' : action}`);
}

/** "4 guests · Outdoor", or null when the booking is not for a table. */
export function describeTable(
  t: T,
  { partySize, seating }: Pick<Booking, 'partySize' | 'seating'>,
): string | null {
  return partySize === null || seating === null
    ? null
    : `${t('terms.guests', { count: partySize })} · ${t(`terms.seating.${seating}`)}`;
}
