import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import {
  type Booking,
  type BookingPage,
  type IsoInstant,
  type Review,
} from '@venue-booking/core';
import type { bookingRequest, newReview } from '@venue-booking/core/schemas';
import type { InferInput } from 'valibot';

import type { RootState } from '@/services/store/reducer';
import { selectUser } from '@/services/store/session';
import {
  bookingReceived,
  upcomingReceived,
  withBooking,
} from '@/services/store/tickets';

import { api, byCursor, type Cursor, everyPage } from './api';

export type NewBooking = InferInput<typeof bookingRequest>;

type Dispatch = ThunkDispatch<RootState, unknown, UnknownAction>;

interface Lifecycle<Data> {
  dispatch: Dispatch;
  getState(): unknown;
  queryFulfilled: Promise<{ data: Data }>;
}

/** Acts on a call's answer, unless the person who asked has left the device meanwhile. */
function onAnswer<Data>(keep: (data: Data, dispatch: Dispatch) => void) {
  return async (
    _argument: unknown,
    { dispatch, getState, queryFulfilled }: Lifecycle<Data>,
  ): Promise<void> => {
    const userId = (): string | undefined =>
      selectUser(getState() as RootState)?.id;
    const asker = userId();
    const answer = await queryFulfilled.catch(() => null);
    if (answer && userId() === asker) keep(answer.data, dispatch);
  };
}

const bookingPath = (bookingId: string): string =>
  `/bookings/${encodeURIComponent(bookingId)}`;

const queries = api.injectEndpoints({
  endpoints: (build) => ({
    /** Every page at once, as each ticket among them must reach the device. */
    upcomingBookings: build.query<BookingPage, void>({
      queryFn: (_argument, _context, _options, send) =>
        everyPage<BookingPage>(send, '/bookings', { tab: 'upcoming' }),
      providesTags: ['Bookings'],
      onQueryStarted: onAnswer<BookingPage>(({ items }, dispatch) =>
        dispatch(upcomingReceived(items)),
      ),
    }),
    pastBookings: build.infiniteQuery<BookingPage, void, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ pageParam }) => ({
        url: '/bookings',
        params: { tab: 'past', cursor: pageParam ?? undefined },
      }),
      providesTags: ['Bookings'],
    }),
    booking: build.query<Booking, string>({
      query: bookingPath,
      providesTags: ['Bookings'],
      onQueryStarted: onAnswer<Booking>((booking, dispatch) =>
        dispatch(bookingReceived(booking)),
      ),
    }),
  }),
});

/** A change shows at once. A refused one means that the screen was stale, so both refetch. */
const changesBooking = {
  invalidatesTags: ['Bookings', 'Slots'] as const,
  onQueryStarted: onAnswer<Booking>((booking, dispatch) => {
    const { updateQueryData } = queries.util;
    dispatch(bookingReceived(booking));
    dispatch(updateQueryData('booking', booking.id, () => booking));
    dispatch(
      updateQueryData('upcomingBookings', undefined, (page) => ({
        ...page,
        items: withBooking(page.items, booking),
      })),
    );
  }),
};

export const bookingsApi = queries.injectEndpoints({
  endpoints: (build) => ({
    requestBooking: build.mutation<Booking, NewBooking>({
      query: (body) => ({ url: '/bookings', method: 'POST', body }),
      ...changesBooking,
    }),
    acceptProposal: build.mutation<
      Booking,
      { id: string; proposedStart: IsoInstant }
    >({
      query: ({ id, proposedStart }) => ({
        url: `${bookingPath(id)}/accept-proposal`,
        method: 'POST',
        body: { proposedStart },
      }),
      ...changesBooking,
    }),
    declineProposal: build.mutation<Booking, string>({
      query: (id) => ({
        url: `${bookingPath(id)}/decline-proposal`,
        method: 'POST',
      }),
      ...changesBooking,
    }),
    cancelBooking: build.mutation<Booking, string>({
      query: (id) => ({ url: `${bookingPath(id)}/cancel`, method: 'POST' }),
      ...changesBooking,
    }),
    writeReview: build.mutation<Review, InferInput<typeof newReview>>({
      query: (body) => ({ url: '/reviews', method: 'POST', body }),
      invalidatesTags: ['Bookings', 'Venues'],
    }),
  }),
});

export const {
  useUpcomingBookingsQuery,
  usePastBookingsInfiniteQuery,
  useBookingQuery,
  useRequestBookingMutation,
  useAcceptProposalMutation,
  useDeclineProposalMutation,
  useCancelBookingMutation,
  useWriteReviewMutation,
} = bookingsApi;
