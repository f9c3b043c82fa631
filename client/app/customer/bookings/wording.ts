import type { HistoryEntry } from '@venue-booking/core';

import type { T } from '@/services/language/translate';

/** What happened, told to the customer. */
export function describeEvent(
  t: T,
  { action, actor }: Pick<HistoryEntry, 'action' | 'actor'>,
): string {
  const byVenue = action === 'cancel' && actor === 'staff';
  return t(`booking.event.${byVenue ? 'venue_cancel' : action}`);
}
