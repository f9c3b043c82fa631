import type { QueuePlace } from '@venue-booking/core';

import type { T } from '@/services/language/translate';

/** Where a number stands: how many are ahead of it, or that it has been called. */
export function standingOf(
  { number, status, peopleAhead }: QueuePlace,
  nowServing: number | null,
  t: T,
): string {
  if (status !== 'called') return t('queue.ahead', { count: peopleAhead });
  return number === nowServing ? t('queue.yourTurn') : t('queue.youAreNext');
}
