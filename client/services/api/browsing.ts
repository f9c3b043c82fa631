import {
  bboxOf,
  type Bounds,
  type Category,
  type Items,
  LIMITS,
  type NextSlots,
  type Page,
  type Position,
  type Review,
  type VenueSummary,
} from '@venue-booking/core';

import { api, byCursor, type Cursor } from './api';
import { venuePath } from './venues';

export interface VenueFilters {
  q?: string;
  category?: Category;
}

type VenueSearch = VenueFilters & Position;

export const browsingApi = api.injectEndpoints({
  endpoints: (build) => ({
    venues: build.infiniteQuery<Page<VenueSummary>, VenueSearch, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg, pageParam }) => ({
        url: '/venues',
        params: { ...queryArg, cursor: pageParam ?? undefined },
      }),
      providesTags: ['Venues'],
    }),
    venuesInArea: build.query<
      Page<VenueSummary>,
      VenueSearch & { area: Bounds }
    >({
      query: ({ area, ...search }) => ({
        url: '/venues',
        params: { ...search, bbox: bboxOf(area), limit: LIMITS.largestPage },
      }),
      providesTags: ['Venues'],
    }),
    nextSlots: build.query<Items<NextSlots>, string>({
      query: (venueId) => `${venuePath(venueId)}/next-slots`,
      providesTags: ['Slots'],
    }),
    reviews: build.infiniteQuery<Page<Review>, string, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg: venueId, pageParam }) => ({
        url: `${venuePath(venueId)}/reviews`,
        params: { cursor: pageParam ?? undefined },
      }),
      providesTags: ['Venues'],
    }),
  }),
});

export const {
  useVenuesInfiniteQuery,
  useVenuesInAreaQuery,
  useNextSlotsQuery,
  useReviewsInfiniteQuery,
} = browsingApi;
