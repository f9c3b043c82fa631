import type { Instant } from '@venue-booking/core';
import { useSyncExternalStore } from 'react';

import { currentMinute, watchClock } from '@/services/clock';

/** The server's time, to the minute. The component renders again as it moves. */
export function useNow(): Instant {
  return useSyncExternalStore(watchClock, currentMinute);
}
