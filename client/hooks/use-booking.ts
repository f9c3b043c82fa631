import type { Booking } from '@venue-booking/core';

import { useBookingQuery } from '@/services/api/bookings';

import { useUpcomingBookings } from './use-upcoming-bookings';

/** One booking. The list or a saved ticket stands in at once, and for as long as the server does not answer. */
export function useBooking(bookingId: string) {
  const query = useBookingQuery(bookingId);
  const listed = useUpcomingBookings().bookings.find(
    ({ id }) => id === bookingId,
  );
  const fetched = query.currentData;
  const listIsNewer =
    listed && fetched && listed.history.length > fetched.history.length;
  const booking: Booking | undefined = listIsNewer
    ? listed
    : (fetched ?? listed);
  return { booking, query };
}
