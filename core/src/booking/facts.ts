import type { Booking } from '../api/bookings';
import type { BookingFacts } from './deadlines';

/** Reads a booking as the API sent it, so that the app can ask the same rules as the server. */
export function factsOf(booking: Booking): BookingFacts {
  return {
    status: booking.status,
    start: Date.parse(booking.start),
    end: Date.parse(booking.end),
    proposedStart:
      booking.proposedStart === null ? null : Date.parse(booking.proposedStart),
    createdAt: Date.parse(booking.createdAt),
    timeZone: booking.venue.timeZone,
  };
}
