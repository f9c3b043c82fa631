import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** What this device has already told the person, so that it never says anything twice. */
interface AlertHistory {
  /** The ids of the unread notifications that have been delivered. */
  delivered: string[];
  /** The bookings whose reminder the phone itself gives. */
  remindedHere: string[];
  askedPermission: boolean;
}

const initialState: AlertHistory = {
  delivered: [],
  remindedHere: [],
  askedPermission: false,
};

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    notificationsDelivered(state, { payload }: PayloadAction<string[]>) {
      state.delivered = payload;
    },
    remindersScheduled(state, { payload }: PayloadAction<string[]>) {
      state.remindedHere = payload;
    },
    permissionAsked(state) {
      state.askedPermission = true;
    },
  },
});

export const { notificationsDelivered, remindersScheduled, permissionAsked } =
  alertsSlice.actions;
