import type {
  AppConfig,
  DayAvailability,
  DaySlots,
  Items,
  LocalDate,
  Venue,
} from '@venue-booking/core';

import { api } from './api';

export interface ServiceAtVenue {
  venueId: string;
  serviceId: string;
}

/** Ids can come from a link, so they are never trusted to be one path segment. */
export const venuePath = (venueId: string): string =>
  `/venues/${encodeURIComponent(venueId)}`;

export const { useConfigQuery, useVenueQuery, useSlotsQuery, useDaysQuery } =
  api.injectEndpoints({
    endpoints: (build) => ({
      config: build.query<AppConfig, void>({ query: () => '/config' }),
      venue: build.query<Venue, string>({
        query: venuePath,
        providesTags: ['Venues'],
      }),
      slots: build.query<DaySlots, ServiceAtVenue & { date: LocalDate }>({
        query: ({ venueId, ...params }) => ({
          url: `${venuePath(venueId)}/slots`,
          params,
        }),
        providesTags: ['Slots'],
      }),
      days: build.query<
        Items<DayAvailability>,
        ServiceAtVenue & { from: LocalDate; count: number }
      >({
        query: ({ venueId, ...params }) => ({
          url: `${venuePath(venueId)}/days`,
          params,
        }),
        providesTags: ['Slots'],
      }),
    }),
  });
