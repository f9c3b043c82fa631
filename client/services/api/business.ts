import {
  type OwnedVenue,
  type Service,
  type StaffBookingPage,
  type Team,
  type Venue,
} from '@venue-booking/core';
import type {
  newService,
  NewVenue,
  venueChange,
} from '@venue-booking/core/schemas';
import type { InferOutput } from 'valibot';

import {
  selectUser,
  type SessionState,
  userReceived,
} from '@/services/store/session';

import { api, everyPage } from './api';

export type VenueChange = InferOutput<typeof venueChange>;

/** What customers and staff see of a venue follows from what its owner sets. */
const SHOWS_VENUE = ['Venues', 'Slots', 'StaffBookings'] as const;

export const businessApi = api.injectEndpoints({
  endpoints: (build) => ({
    registerVenue: build.mutation<Venue, NewVenue>({
      query: (body) => ({ url: '/business/venue', method: 'POST', body }),
      invalidatesTags: ['Me', 'Venues'],
      // The inbox opens next, sooner than the account can be fetched again.
      async onQueryStarted(_body, { dispatch, getState, queryFulfilled }) {
        const answer = await queryFulfilled.catch(() => null);
        const user = selectUser(getState() as unknown as SessionState);
        if (!answer || !user) return;
        const venueId = answer.data.id;
        dispatch(
          userReceived({ ...user, role: 'staff', isOwner: true, venueId }),
        );
      },
    }),
    ownedVenue: build.query<OwnedVenue, void>({
      query: () => '/business/venue',
      providesTags: ['Venues'],
    }),
    changeVenue: build.mutation<OwnedVenue, VenueChange>({
      query: (body) => ({ url: '/business/venue', method: 'PATCH', body }),
      invalidatesTags: SHOWS_VENUE,
      // Special hours are saved as a whole list, so the next edit must start from this one.
      async onQueryStarted(_body, { dispatch, queryFulfilled }) {
        const answer = await queryFulfilled.catch(() => null);
        if (answer)
          dispatch(
            businessApi.util.updateQueryData(
              'ownedVenue',
              undefined,
              () => answer.data,
            ),
          );
      },
    }),
    saveService: build.mutation<
      Service,
      InferOutput<typeof newService> & { id?: string }
    >({
      query: ({ id, ...body }) =>
        id
          ? { url: `/business/services/${id}`, method: 'PATCH', body }
          : { url: '/business/services', method: 'POST', body },
      invalidatesTags: SHOWS_VENUE,
    }),
    retireService: build.mutation<null, string>({
      query: (id) => ({ url: `/business/services/${id}`, method: 'DELETE' }),
      invalidatesTags: SHOWS_VENUE,
    }),
    removePhoto: build.mutation<null, string>({
      query: (id) => ({ url: `/business/photos/${id}`, method: 'DELETE' }),
      invalidatesTags: ['Venues'],
    }),
    /** Every booking that holds a place, from all of the list's pages. */
    heldBookings: build.query<StaffBookingPage, void>({
      queryFn: (_argument, _context, _options, send) =>
        everyPage<StaffBookingPage>(send, '/staff/bookings', {
          status: 'pending,confirmed',
        }),
      providesTags: ['StaffBookings'],
    }),
    team: build.query<Team, void>({
      query: () => '/business/team',
      providesTags: ['Team'],
    }),
    invite: build.mutation<unknown, { phone: string }>({
      query: (body) => ({
        url: '/business/team/invitations',
        method: 'POST',
        body,
      }),
      invalidatesTags: ['Team'],
    }),
    removeFromTeam: build.mutation<null, { list: keyof Team; id: string }>({
      query: ({ list, id }) => ({
        url: `/business/team/${list}/${id}`,
        method: 'DELETE',
      }),
      invalidatesTags: ['Team'],
    }),
  }),
});

export const {
  useRegisterVenueMutation,
  useOwnedVenueQuery,
  useChangeVenueMutation,
  useSaveServiceMutation,
  useRetireServiceMutation,
  useRemovePhotoMutation,
  useHeldBookingsQuery,
  useTeamQuery,
  useInviteMutation,
  useRemoveFromTeamMutation,
} = businessApi;
