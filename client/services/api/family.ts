import type { FamilyMember, Page } from '@venue-booking/core';
import type { newFamilyMember } from '@venue-booking/core/schemas';
import type { InferOutput } from 'valibot';

import { api } from './api';

type MemberDetails = InferOutput<typeof newFamilyMember>;

const memberPath = (id: string): string => `/me/family/${id}`;

export const {
  useFamilyQuery,
  useSaveFamilyMemberMutation,
  useRemoveFamilyMemberMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    family: build.query<FamilyMember[], void>({
      query: () => '/me/family',
      transformResponse: (page: Page<FamilyMember>) => page.items,
      providesTags: ['Family'],
    }),
    /** Changes the member with this id, or adds one when there is none. */
    saveFamilyMember: build.mutation<
      FamilyMember,
      MemberDetails & { id?: string }
    >({
      query: ({ id, ...body }) =>
        id
          ? { url: memberPath(id), method: 'PATCH', body }
          : { url: '/me/family', method: 'POST', body },
      invalidatesTags: ['Family'],
    }),
    removeFamilyMember: build.mutation<null, string>({
      query: (id) => ({ url: memberPath(id), method: 'DELETE' }),
      invalidatesTags: ['Family', 'Bookings'],
    }),
  }),
});
