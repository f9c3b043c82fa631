import type {
  HeldNumber,
  Items,
  QueuePlace,
  QueueState,
} from '@venue-booking/core';

import { api } from './api';

const queuePath = (venueId: string): string =>
  `/queue/${encodeURIComponent(venueId)}`;

/** Shows the answer at once, so that the button just pressed is not offered again. */
async function showPlace(
  venueId: string,
  {
    dispatch,
    queryFulfilled,
  }: {
    dispatch(action: unknown): unknown;
    queryFulfilled: Promise<{ data: QueuePlace }>;
  },
): Promise<void> {
  const answer = await queryFulfilled.catch(() => null);
  if (!answer) return;
  const mine = answer.data.status === 'left' ? null : answer.data;
  dispatch(
    queueApi.util.updateQueryData('queue', venueId, (queue) => ({
      ...queue,
      mine,
    })),
  );
}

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
      onQueryStarted: showPlace,
    }),
    leaveQueue: build.mutation<QueuePlace, string>({
      query: (venueId) => ({
        url: `${queuePath(venueId)}/leave`,
        method: 'POST',
      }),
      invalidatesTags: ['Queue'],
      onQueryStarted: showPlace,
    }),
  }),
});

export const {
  useQueueQuery,
  useHeldNumbersQuery,
  useTakeNumberMutation,
  useLeaveQueueMutation,
} = queueApi;
