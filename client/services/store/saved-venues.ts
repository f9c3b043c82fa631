import { createReducer } from '@reduxjs/toolkit';
import type { VenueSummary } from '@venue-booking/core';

import { itemsOf } from '@/services/api/api';
import { browsingApi } from '@/services/api/browsing';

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
