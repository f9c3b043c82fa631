import {
  decline,
  proposal,
  scan,
  staffBookingsQuery,
  staffCancellation,
} from '@venue-booking/core/schemas';

import {
  getVenueBooking,
  listAlternatives,
  listVenueBookings,
} from '../services/inbox';
import {
  accept,
  answer,
  propose,
  scanTicket,
  turnDown,
} from '../services/staff-answers';
import { getStaffVenue } from '../services/venues';
import { route } from './route';

export const staffRoutes = [
  route('GET /staff/venue', {
    summary: "The caller's venue, even while it is paused",
    access: 'staff',
    handle: getStaffVenue,
  }),
  route('GET /staff/bookings', {
    summary:
      "The venue's bookings: those awaiting an answer most urgent first, any others by start",
    access: 'staff',
    query: staffBookingsQuery,
    handle: (context, { query }) => listVenueBookings(context, query),
  }),
  route('GET /staff/bookings/:id', {
    summary: "One of the venue's bookings",
    access: 'staff',
    handle: (context, { params }) => getVenueBooking(context, params.id),
  }),
  route('GET /staff/bookings/:id/alternatives', {
    summary: 'The free times nearest to the one asked for',
    access: 'staff',
    handle: (context, { params }) => listAlternatives(context, params.id),
  }),
  route('POST /staff/bookings/:id/accept', {
    summary: 'Accept a request',
    access: 'staff',
    handle: (context, { params }) => accept(context, params.id),
  }),
  route('POST /staff/bookings/:id/decline', {
    summary: 'Decline a request, or withdraw a proposal',
    access: 'staff',
    body: decline,
    handle: (context, { params, body }) =>
      turnDown(context, params.id, 'decline', body.reason, body.seenProposal),
  }),
  route('POST /staff/bookings/:id/propose', {
    summary: 'Propose another time, or replace a proposal',
    access: 'staff',
    body: proposal,
    handle: (context, { params, body }) =>
      propose(context, params.id, body.start, body.seenProposal),
  }),
  route('POST /staff/bookings/:id/cancel', {
    summary: 'Cancel a confirmed booking before its start',
    access: 'staff',
    body: staffCancellation,
    handle: (context, { params, body }) =>
      turnDown(context, params.id, 'cancel', body.reason),
  }),
  route('POST /staff/bookings/:id/complete', {
    summary: 'Mark a booking completed, from its day on',
    access: 'staff',
    handle: (context, { params }) => answer(context, params.id, 'complete'),
  }),
  route('POST /staff/bookings/:id/no-show', {
    summary: 'Mark a no-show, from 30 minutes after the start',
    access: 'staff',
    handle: (context, { params }) => answer(context, params.id, 'no_show'),
  }),
  route('POST /staff/scan', {
    summary: "Complete a booking by its ticket's QR text",
    access: 'staff',
    body: scan,
    handle: (context, { body }) => scanTicket(context, body.payload),
  }),
];
