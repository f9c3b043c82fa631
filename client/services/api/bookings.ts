import type { Booking, BookingPage, BookingTab } from '@venue-booking/core';

import { api, byCursor, type Cursor } from './api';

const bookingPath = (bookingId: string): string =>
  `/bookings/${encodeURIComponent(bookingId)}`;

export const bookingsApi = api.injectEndpoints({
  endpoints: (build) => ({
    bookings: build.infiniteQuery<BookingPage, BookingTab, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg: tab, pageParam }) => ({
        url: '/bookings',
        params: { tab, cursor: pageParam ?? undefined },
      }),
      providesTags: ['Bookings'],
    }),
    booking: build.query<Booking, string>({
      query: bookingPath,
      providesTags: ['Bookings'],
    }),
  }),
});

export const { useBookingsInfiniteQuery, useBookingQuery } = bookingsApi;
