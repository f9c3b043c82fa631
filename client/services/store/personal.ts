import { combineReducers, type UnknownAction } from '@reduxjs/toolkit';

import { alertsSlice } from './alerts';
import { signedOut, userReceived, userReducer } from './session';
import { sideReducer } from './side';
import { ticketsSlice } from './tickets';
import { venueDraftReducer } from './venue-draft';

const slices = combineReducers({
  alerts: alertsSlice.reducer,
  side: sideReducer,
  tickets: ticketsSlice.reducer,
  user: userReducer,
  venueDraft: venueDraftReducer,
});

type Personal = ReturnType<typeof slices>;

/** All that the device holds for one person. It goes when they sign out or someone else signs in. */
export function personalReducer(
  state: Personal | undefined,
  action: UnknownAction,
): Personal {
  const personLeft =
    signedOut.match(action) ||
    (userReceived.match(action) && action.payload.id !== state?.user?.id);
  return slices(personLeft ? undefined : state, action);
}
