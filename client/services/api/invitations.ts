import type { Invitation, Items, User } from '@venue-booking/core';

import { rememberUser } from './accounts';
import { api } from './api';

export const {
  useInvitationsQuery,
  useAcceptInvitationMutation,
  useDeclineInvitationMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    invitations: build.query<Items<Invitation>, void>({
      query: () => '/me/invitations',
      providesTags: ['Me'],
    }),
    acceptInvitation: build.mutation<User, string>({
      query: (id) => ({ url: `/me/invitations/${id}/accept`, method: 'POST' }),
      onQueryStarted: rememberUser,
      invalidatesTags: ['Me'],
    }),
    declineInvitation: build.mutation<null, string>({
      query: (id) => ({ url: `/me/invitations/${id}`, method: 'DELETE' }),
      invalidatesTags: ['Me'],
    }),
  }),
});
