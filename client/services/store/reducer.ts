import { combineReducers } from '@reduxjs/toolkit';

import { api } from '@/services/api/api';

import { onlineReducer } from './network';
import { personalReducer } from './personal';
import { tokenReducer } from './session';
import { settingsSlice } from './settings';

export const rootReducer = combineReducers({
  api: api.reducer,
  online: onlineReducer,
  personal: personalReducer,
  settings: settingsSlice.reducer,
  token: tokenReducer,
});

export type RootState = ReturnType<typeof rootReducer>;

export const PERSISTED: (keyof RootState)[] = ['personal', 'settings'];
