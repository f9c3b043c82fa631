import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** What this device has already told the person, so that it never says anything twice. */
interface AlertHistory {
  /** The ids of the unread notifications that have been delivered. */
  delivered: string[];
  /** The ids of the reminders that the phone itself has given, or will. */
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
    remindersScheduled(
      state,
      {
        payload: { scheduled, kept },
      }: PayloadAction<{ scheduled: string[]; kept: string[] }>,
    ) {
      const given = (id: string): boolean =>
        scheduled.includes(id) || state.remindedHere.includes(id);
      state.remindedHere = kept.filter(given);
    },
    permissionAsked(state) {
      state.askedPermission = true;
    },
  },
});

export const { notificationsDelivered, remindersScheduled, permissionAsked } =
  alertsSlice.actions;
