import { createAction, createReducer } from '@reduxjs/toolkit';

import { selectUser, type SessionState } from './session';

/** The app's two sets of tabs, by their route names. */
type Side = 'Customer' | 'Staff';

export const sideUsed = createAction<Side>('side/used');

export const sideReducer = createReducer<Side | null>(null, (builder) =>
  builder.addCase(sideUsed, (_side, { payload }) => payload),
);

/** Where the app opens when no link says otherwise. */
export function selectOpeningSide(
  state: SessionState & { personal: { side: Side | null } },
): Side {
  return selectUser(state)?.role === 'staff'
    ? (state.personal.side ?? 'Staff')
    : 'Customer';
}
