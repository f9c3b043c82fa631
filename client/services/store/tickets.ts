import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Booking } from '@venue-booking/core';

const isConfirmed = (booking: Booking): boolean =>
  booking.status === 'confirmed';

/** The list with this booking in place of its older copy, soonest first. */
export function withBooking(list: Booking[], booking: Booking): Booking[] {
  return [...list.filter(({ id }) => id !== booking.id), booking].sort(
    (a, b) => Date.parse(a.start) - Date.parse(b.start),
  );
}

/** The confirmed bookings, kept on the device so that their tickets show with no connection. */
export const ticketsSlice = createSlice({
  name: 'tickets',
  initialState: [] as Booking[],
  reducers: {
    upcomingReceived: (_tickets, { payload }: PayloadAction<Booking[]>) =>
      payload.filter(isConfirmed),
    bookingReceived: (tickets, { payload }: PayloadAction<Booking>) =>
      withBooking(tickets, payload).filter(isConfirmed),
  },
});

export const { upcomingReceived, bookingReceived } = ticketsSlice.actions;

export const selectTickets = (state: {
  personal: { tickets: Booking[] };
}): Booking[] => state.personal.tickets;
