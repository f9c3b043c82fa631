import type { Booking } from '@venue-booking/core';

import { useUpcomingBookings } from '@/hooks/use-upcoming-bookings';
import {
  type NewBooking,
  useRequestBookingMutation,
} from '@/services/api/bookings';
import { failureOf, isInconclusive } from '@/services/api/failure';

const answers = (request: NewBooking, booking: Booking): boolean =>
  booking.status === 'pending' &&
  booking.serviceId === request.serviceId &&
  booking.familyMemberId === request.familyMemberId &&
  Date.parse(booking.start) === Date.parse(request.start);

/** Sends a request. When its reply is lost, finding it among the customer's bookings counts as the reply. */
export function useSendRequest() {
  const [send, { data, error, originalArgs: request, isLoading }] =
    useRequestBookingMutation();
  const { bookings } = useUpcomingBookings();

  const unanswered = error && isInconclusive(failureOf(error));
  const sent =
    request && unanswered
      ? bookings.find((booking) => answers(request, booking))
      : data;

  return {
    send,
    sent,
    /** The time on its way to the server, which the list of times may already show as taken. */
    inFlight: request && (isLoading || sent) ? Date.parse(request.start) : null,
  };
}
