import {
  bookingRequest,
  bookingsQuery,
  proposalAcceptance,
} from '@venue-booking/core/schemas';

import { requestBooking } from '../services/booking-request';
import {
  acceptProposal,
  getBooking,
  listBookings,
  withdraw,
} from '../services/customer-bookings';
import { route } from './route';

export const bookingRoutes = [
  route('POST /bookings', {
    summary: 'Send a booking request',
    access: 'user',
    status: 201,
    body: bookingRequest,
    handle: (context, { body }) => requestBooking(context, body),
  }),
  route('GET /bookings', {
    summary:
      'Own bookings: upcoming ones soonest first, any others latest first',
    access: 'user',
    query: bookingsQuery,
    handle: (context, { query }) => listBookings(context, query),
  }),
  route('GET /bookings/:id', {
    summary: 'One own booking, with its history',
    access: 'user',
    handle: (context, { params }) => getBooking(context, params.id),
  }),
  route('POST /bookings/:id/accept-proposal', {
    summary: 'Accept the time that the venue proposed',
    access: 'user',
    body: proposalAcceptance,
    handle: (context, { params, body }) =>
      acceptProposal(context, params.id, body.proposedStart),
  }),
  route('POST /bookings/:id/decline-proposal', {
    summary: 'Decline the time that the venue proposed',
    access: 'user',
    handle: (context, { params }) =>
      withdraw(context, params.id, 'decline_proposal'),
  }),
  route('POST /bookings/:id/cancel', {
    summary: 'Cancel a request, or a confirmed booking until 2 hours before it',
    access: 'user',
    handle: (context, { params }) => withdraw(context, params.id, 'cancel'),
  }),
];
