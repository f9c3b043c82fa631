import { createAction, createReducer } from '@reduxjs/toolkit';

export const connectionChanged = createAction<boolean>(
  'network/connectionChanged',
);

export const onlineReducer = createReducer(true, (builder) =>
  builder.addCase(connectionChanged, (_online, { payload }) => payload),
);
