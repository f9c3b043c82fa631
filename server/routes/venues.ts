import {
  daysQuery,
  pageQuery,
  slotsQuery,
  venuesQuery,
} from '@venue-booking/core/schemas';

import { listDays, listNextSlots, listSlots } from '../services/availability';
import { listVenues } from '../services/venue-list';
import { getVenue, listReviews } from '../services/venues';
import { route } from './route';

export const venueRoutes = [
  route('GET /venues', {
    summary: 'Active venues, nearest first',
    access: 'public',
    query: venuesQuery,
    handle: (context, { query }) => listVenues(context, query),
  }),
  route('GET /venues/:id', {
    summary: 'A venue with its hours, photos, services and newest reviews',
    access: 'public',
    handle: (context, { params }) => getVenue(context, params.id),
  }),
  route('GET /venues/:id/reviews', {
    summary: "A venue's reviews, newest first",
    access: 'public',
    query: pageQuery,
    handle: (context, { params, query }) =>
      listReviews(context, params.id, query),
  }),
  route('GET /venues/:id/slots', {
    summary: "A service's slots on a date, free or taken",
    access: 'public',
    query: slotsQuery,
    handle: (context, { params, query }) =>
      listSlots(context, params.id, query),
  }),
  route('GET /venues/:id/days', {
    summary: 'How many slots of a service are free on each of a run of dates',
    access: 'public',
    query: daysQuery,
    handle: (context, { params, query }) => listDays(context, params.id, query),
  }),
  route('GET /venues/:id/next-slots', {
    summary: "Each service's first few free times",
    access: 'public',
    handle: (context, { params }) => listNextSlots(context, params.id),
  }),
];
