import type {
  Agenda,
  AgendaDay,
  Alternatives,
  AWAITING_STATUSES,
  Block,
  IsoInstant,
  Items,
  LocalDate,
  QueueConsole,
  StaffBooking,
  StaffBookingPage,
  Venue,
} from '@venue-booking/core';

import { api, byCursor, type Cursor } from './api';

/** What staff do to a booking, with what each must say. */
export type Answer =
  | { action: 'accept' | 'complete' | 'no_show' }
  | { action: 'decline' | 'cancel'; reason: string | null }
  | { action: 'propose'; start: IsoInstant };

export type AwaitingStatus = (typeof AWAITING_STATUSES)[number];

const bookingPath = (bookingId: string): string =>
  `/staff/bookings/${encodeURIComponent(bookingId)}`;

// A refusal refreshes these too, as it means that the screen was out of date.
const SCHEDULE = ['StaffBookings', 'Slots'] as const;

export const {
  useStaffVenueQuery,
  useInboxInfiniteQuery,
  useStaffBookingQuery,
  useLazyStaffBookingQuery,
  useAlternativesQuery,
  useAnswerMutation,
  useAgendaQuery,
  useAgendaDaysQuery,
  useAddBlockMutation,
  useRemoveBlockMutation,
  useScanMutation,
  useQueueConsoleQuery,
  useCallNextMutation,
  useGiveNumberMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    staffVenue: build.query<Venue, void>({
      query: () => '/staff/venue',
      providesTags: ['Venues'],
    }),
    inbox: build.infiniteQuery<StaffBookingPage, AwaitingStatus, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg: status, pageParam }) => ({
        url: '/staff/bookings',
        params: { status, cursor: pageParam ?? undefined },
      }),
      providesTags: ['StaffBookings'],
    }),
    staffBooking: build.query<StaffBooking, string>({
      query: bookingPath,
      providesTags: ['StaffBookings'],
      // It is asked for to learn the very latest, so an old copy is worse than none.
      keepUnusedDataFor: 0,
    }),
    alternatives: build.query<Alternatives, string>({
      query: (bookingId) => `${bookingPath(bookingId)}/alternatives`,
      providesTags: ['Slots'],
    }),
    answer: build.mutation<StaffBooking, Answer & { booking: StaffBooking }>({
      query: ({ booking, action, ...details }) => ({
        url: `${bookingPath(booking.id)}/${action.replace('_', '-')}`,
        method: 'POST',
        body: { ...details, seenProposal: booking.proposedStart },
      }),
      invalidatesTags: SCHEDULE,
    }),

    agenda: build.query<Agenda, LocalDate>({
      query: (date) => ({ url: '/staff/agenda', params: { date } }),
      providesTags: ['StaffBookings'],
    }),
    agendaDays: build.query<
      Items<AgendaDay>,
      { from: LocalDate; count: number }
    >({
      query: (params) => ({ url: '/staff/days', params }),
      providesTags: ['StaffBookings'],
    }),
    addBlock: build.mutation<Block, Omit<Block, 'id'>>({
      query: (body) => ({ url: '/staff/blocks', method: 'POST', body }),
      invalidatesTags: SCHEDULE,
    }),
    removeBlock: build.mutation<null, string>({
      query: (blockId) => ({
        url: `/staff/blocks/${blockId}`,
        method: 'DELETE',
      }),
      invalidatesTags: SCHEDULE,
    }),

    scan: build.mutation<StaffBooking, string>({
      query: (payload) => ({
        url: '/staff/scan',
        method: 'POST',
        body: { payload },
      }),
      invalidatesTags: ['StaffBookings'],
    }),

    queueConsole: build.query<QueueConsole, void>({
      query: () => '/staff/queue',
      providesTags: ['Queue'],
    }),
    callNext: build.mutation<QueueConsole, void>({
      query: () => ({ url: '/staff/queue/call-next', method: 'POST' }),
      invalidatesTags: ['Queue'],
    }),
    giveNumber: build.mutation<{ number: number }, void>({
      query: () => ({ url: '/staff/queue/give', method: 'POST' }),
      invalidatesTags: ['Queue'],
    }),
  }),
});
