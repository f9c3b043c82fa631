import { LIMITS, type NotificationPage } from '@venue-booking/core';

import { api, byCursor, type Cursor } from './api';

export const notificationsApi = api.injectEndpoints({
  endpoints: (build) => ({
    notifications: build.infiniteQuery<NotificationPage, void, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ pageParam }) => ({
        url: '/notifications',
        params: { cursor: pageParam ?? undefined },
      }),
      providesTags: ['Notifications'],
    }),
    unread: build.query<NotificationPage, void>({
      query: () => ({
        url: '/notifications',
        params: { unread: true, limit: LIMITS.largestPage },
      }),
      providesTags: ['Notifications'],
    }),
    markRead: build.mutation<Pick<NotificationPage, 'unread'>, string[]>({
      query: (ids) => ({
        url: '/notifications/read',
        method: 'POST',
        body: { ids },
      }),
      invalidatesTags: (answer) => (answer ? ['Notifications'] : []),
    }),
  }),
});

export const selectUnread = notificationsApi.endpoints.unread.select();

export const { useNotificationsInfiniteQuery, useMarkReadMutation } =
  notificationsApi;
