import {
  type DayAvailability,
  lastBookableDate,
  type LocalDate,
  localDateAt,
} from '@venue-booking/core';

import { type ServiceAtVenue, useDaysQuery } from '@/services/api/venues';

import { useNow } from './use-now';

export interface Availability {
  /** The whole booking window, from the venue's today. Undefined until it has loaded. */
  days: DayAvailability[] | undefined;
  /** The first day with a free time, or today when there is none. */
  firstFree: LocalDate | undefined;
  query: { error?: unknown; isFetching: boolean; refetch(): unknown };
}

export function useAvailability(
  service: ServiceAtVenue,
  timeZone: string,
): Availability {
  const now = useNow();
  const query = useDaysQuery({
    ...service,
    first: localDateAt(now, timeZone),
    last: lastBookableDate(now, timeZone),
  });
  const days = query.data;
  return {
    days,
    firstFree: (days?.find((day) => day.freeSlots > 0) ?? days?.[0])?.date,
    query,
  };
}
