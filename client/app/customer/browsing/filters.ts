import { CATEGORIES, LIMITS } from '@venue-booking/core';

import type { VenueFilters } from '@/services/api/browsing';
import type { FilterParams } from '@/services/navigation';

/** An address can hold anything, so what is not a filter is dropped. */
export function filtersIn(params: FilterParams): VenueFilters {
  const typed = typeof params?.q === 'string' ? params.q : '';
  return {
    q: typed.slice(0, LIMITS.searchQuery).trim() || undefined,
    category: CATEGORIES.find((category) => category === params?.category),
  };
}
