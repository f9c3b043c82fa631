import type {
  HeldNumber,
  Items,
  QueuePlace,
  QueueState,
} from '@venue-booking/core';

import { api } from './api';

const queuePath = (venueId: string): string =>
  `/queue/${encodeURIComponent(venueId)}`;

export const queueApi = api.injectEndpoints({
  endpoints: (build) => ({
    queue: build.query<QueueState, string>({
      query: queuePath,
      providesTags: ['Queue'],
    }),
    heldNumbers: build.query<Items<HeldNumber>, void>({
      query: () => '/me/queue',
      providesTags: ['Queue'],
    }),
    takeNumber: build.mutation<QueuePlace, string>({
      query: (venueId) => ({
        url: `${queuePath(venueId)}/take`,
        method: 'POST',
      }),
      invalidatesTags: ['Queue'],
    }),
    leaveQueue: build.mutation<QueuePlace, string>({
      query: (venueId) => ({
        url: `${queuePath(venueId)}/leave`,
        method: 'POST',
      }),
      invalidatesTags: ['Queue'],
    }),
  }),
});

export const {
  useQueueQuery,
  useHeldNumbersQuery,
  useTakeNumberMutation,
  useLeaveQueueMutation,
} = queueApi;
