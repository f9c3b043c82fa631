import { createReducer } from '@reduxjs/toolkit';
import {
  distanceM,
  nameMatches,
  type Position,
  type VenueSummary,
} from '@venue-booking/core';

import { itemsOf } from '@/services/api/api';
import { browsingApi, type VenueFilters } from '@/services/api/browsing';

const MOST_SAVED = 100;

/** The last unfiltered list, which Home shows and searches while the server cannot be reached. */
export const savedVenuesReducer = createReducer<VenueSummary[]>([], (builder) =>
  builder.addMatcher(
    browsingApi.endpoints.venues.matchFulfilled,
    (saved, { payload, meta }) => {
      const { q, category } = meta.arg.originalArgs;
      return q || category ? saved : itemsOf(payload).slice(0, MOST_SAVED);
    },
  ),
);

/** Answers as the server would, but from venue names alone. */
export function searchSaved(
  saved: readonly VenueSummary[],
  origin: Position,
  { q = '', category }: VenueFilters,
): VenueSummary[] {
  return saved
    .filter((venue) => !category || venue.category === category)
    .filter((venue) => nameMatches(venue.name, q))
    .map((venue) => ({ ...venue, distanceM: distanceM(origin, venue) }))
    .sort((a, b) => a.distanceM - b.distanceM);
}
