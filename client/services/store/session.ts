import { createAction, createReducer, isAnyOf } from '@reduxjs/toolkit';
import type { User } from '@venue-booking/core';

export const tokenReceived = createAction<string>('session/tokenReceived');
export const userReceived = createAction<User>('session/userReceived');
/** The server answered 401. The person's data stays, in case they sign in again. */
export const sessionExpired = createAction('session/expired');
export const signedOut = createAction('session/signedOut');

/** Lives in memory here and in the secure store, and never with the rest of the persisted state. */
export const tokenReducer = createReducer<string | null>(null, (builder) =>
  builder
    .addCase(tokenReceived, (_token, { payload }) => payload)
    .addMatcher(isAnyOf(sessionExpired, signedOut), () => null),
);

export const userReducer = createReducer<User | null>(null, (builder) =>
  builder.addCase(userReceived, (_user, { payload }) => payload),
);

export interface SessionState {
  token: string | null;
  personal: { user: User | null };
}

export const selectUser = (state: SessionState): User | null =>
  state.personal.user;

export function selectSessionStatus(
  state: SessionState,
): 'guest' | 'signedIn' | 'expired' {
  if (!selectUser(state)) return 'guest';
  return state.token ? 'signedIn' : 'expired';
}
