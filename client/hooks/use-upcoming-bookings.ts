import type { Booking } from '@venue-booking/core';

import { useUpcomingBookingsQuery } from '@/services/api/bookings';
import { selectTickets } from '@/services/store/tickets';

import { useUser } from './use-session';
import { useAppSelector } from './use-store';

/** The upcoming bookings; until the server has answered, the tickets saved on the device. */
export function useUpcomingBookings() {
  const query = useUpcomingBookingsQuery(undefined, { skip: !useUser() });
  const tickets = useAppSelector(selectTickets);
  const bookings: Booking[] = query.currentData?.items ?? tickets;
  return { bookings, query };
}
