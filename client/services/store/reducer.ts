import { combineReducers } from '@reduxjs/toolkit';

import { api } from '@/services/api/api';

import { onlineReducer } from './network';
import { personalReducer } from './personal';
import { locatingReducer, placeReducer } from './place';
import { savedVenuesReducer } from './saved-venues';
import { tokenReducer } from './session';
import { settingsSlice } from './settings';

export const rootReducer = combineReducers({
  api: api.reducer,
  locating: locatingReducer,
  online: onlineReducer,
  personal: personalReducer,
  place: placeReducer,
  savedVenues: savedVenuesReducer,
  settings: settingsSlice.reducer,
  token: tokenReducer,
});

export type RootState = ReturnType<typeof rootReducer>;

export const PERSISTED: (keyof RootState)[] = [
  'personal',
  'place',
  'savedVenues',
  'settings',
];
