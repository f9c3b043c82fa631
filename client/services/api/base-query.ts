import NetInfo from '@react-native-community/netinfo';
import {
  type BaseQueryFn,
  type FetchArgs,
  fetchBaseQuery,
  type FetchBaseQueryError,
} from '@reduxjs/toolkit/query';
import { SECOND } from '@venue-booking/core';

import { correctClock } from '@/services/clock';
import { sessionExpired, type SessionState } from '@/services/store/session';

import { serverUrl } from './address';
import { type Failure, failureOf, isInconclusive } from './failure';
import { beginWrite } from './idempotency';

const send = fetchBaseQuery({
  baseUrl: serverUrl('/api'),
  timeout: 10 * SECOND,
});

function failureFrom(error: FetchBaseQueryError, request?: Request): Failure {
  // Not TIMEOUT_ERROR, which rests on the abort's reason: a phone's `fetch` drops that.
  if (request?.signal.aborted) return { code: 'timeout' };
  return error.status === 'FETCH_ERROR'
    ? { code: 'unreachable' }
    : failureOf(error.data);
}

/** Every call to the API: adds the token and, to a write, its idempotency key. */
export const baseQuery: BaseQueryFn<
  string | FetchArgs,
  unknown,
  Failure
> = async (args, context, options) => {
  const request = typeof args === 'string' ? { url: args } : args;
  const currentToken = (): string | null =>
    (context.getState() as SessionState).token;
  const token = currentToken();
  const write = token && request.method ? beginWrite(request) : null;

  const headers = {
    Authorization: token ? `Bearer ${token}` : undefined,
    'Idempotency-Key': write?.key,
  };
  const { data, error, meta } = await send(
    { ...request, headers },
    context,
    options,
  );

  const serverTime = meta?.response?.headers.get('Date');
  if (serverTime) correctClock(Date.parse(serverTime));

  const failure = error && failureFrom(error, meta?.request);
  if (!failure) write?.succeeded();
  else if (!isInconclusive(failure)) write?.refused();
  if (failure?.code === 'unreachable') void NetInfo.refresh();
  // A late answer to an old token says nothing about the present one.
  if (failure?.code === 'unauthorized' && token === currentToken())
    context.dispatch(sessionExpired());

  return failure ? { error: failure } : { data };
};
