import {
  type AppConfig,
  datesFrom,
  type DayAvailability,
  daysBetween,
  type DaySlots,
  type Items,
  LIMITS,
  type LocalDate,
  type Venue,
} from '@venue-booking/core';

import { api } from './api';

export interface ServiceAtVenue {
  venueId: string;
  serviceId: string;
}

/** Ids can come from a link, so they are never trusted to be one path segment. */
export const venuePath = (venueId: string): string =>
  `/venues/${encodeURIComponent(venueId)}`;

export const {
  useConfigQuery,
  useVenueQuery,
  useSlotsQuery,
  useDaysQuery,
  usePrefetch,
} = api.injectEndpoints({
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
      DayAvailability[],
      ServiceAtVenue & { first: LocalDate; last: LocalDate }
    >({
      // The booking window is longer than one call may cover.
      async queryFn(
        { venueId, serviceId, first, last },
        _context,
        _options,
        send,
      ) {
        const count = LIMITS.daysPerCall;
        const starts = datesFrom(first, daysBetween(first, last) + 1).filter(
          (_date, index) => index % count === 0,
        );
        const answers = await Promise.all(
          starts.map((from) =>
            send({
              url: `${venuePath(venueId)}/days`,
              params: { serviceId, from, count },
            }),
          ),
        );

        const error = answers.find((answer) => answer.error)?.error;
        if (error) return { error };
        return {
          data: answers
            .flatMap(({ data }) => (data as Items<DayAvailability>).items)
            .filter(({ date }) => date <= last),
        };
      },
      providesTags: ['Slots'],
    }),
  }),
});
