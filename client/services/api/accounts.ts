import {
  type CodeSent,
  type Deletion,
  type Locale,
  SECOND,
  type SignedIn,
  type User,
} from '@venue-booking/core';
import type { profileChange } from '@venue-booking/core/schemas';
import type { InferInput } from 'valibot';

import {
  signedOut,
  tokenReceived,
  userReceived,
} from '@/services/store/session';

import { api } from './api';

interface Lifecycle<Data> {
  dispatch(action: { type: string }): unknown;
  queryFulfilled: Promise<{ data: Data }>;
}

/** Keeps the device's copy of the user in step with any answer that holds one. */
export async function rememberUser(
  _argument: unknown,
  { dispatch, queryFulfilled }: Lifecycle<User>,
): Promise<void> {
  const answer = await queryFulfilled.catch(() => null);
  if (answer) dispatch(userReceived(answer.data));
}

const accountsApi = api.injectEndpoints({
  endpoints: (build) => ({
    requestCode: build.mutation<CodeSent, { phone: string; locale: Locale }>({
      query: (body) => ({ url: '/auth/otp/request', method: 'POST', body }),
    }),
    verifyCode: build.mutation<
      SignedIn,
      { phone: string; code: string; locale: Locale }
    >({
      query: (body) => ({ url: '/auth/otp/verify', method: 'POST', body }),
      async onQueryStarted(_body, { dispatch, queryFulfilled }) {
        const answer = await queryFulfilled.catch(() => null);
        if (!answer) return;
        dispatch(tokenReceived(answer.data.token));
        dispatch(userReceived(answer.data.user));
      },
    }),
    signOut: build.mutation<null, void>({
      async queryFn(_argument, { dispatch }, _options, send) {
        // The device forgets the person whether or not the server could be told.
        await send({
          url: '/auth/sign-out',
          method: 'POST',
          timeout: 2 * SECOND,
        });
        dispatch(signedOut());
        return { data: null };
      },
    }),
    deleteAccount: build.mutation<null, void>({
      query: () => ({ url: '/me', method: 'DELETE' }),
    }),
    deletion: build.query<Deletion, string>({
      query: (userId) => `/users/${userId}/deletion`,
      keepUnusedDataFor: 0,
    }),
    me: build.query<User, void>({
      query: () => '/me',
      providesTags: ['Me'],
      onQueryStarted: rememberUser,
    }),
    updateMe: build.mutation<User, InferInput<typeof profileChange>>({
      query: (body) => ({ url: '/me', method: 'PATCH', body }),
      invalidatesTags: (user) => (user ? ['Me'] : []),
      onQueryStarted: rememberUser,
    }),
  }),
});

export const {
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useSignOutMutation,
  useDeleteAccountMutation,
  useDeletionQuery,
  useMeQuery,
  useUpdateMeMutation,
} = accountsApi;
