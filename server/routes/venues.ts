import { pageQuery, venuesQuery } from '@venue-booking/core/schemas';

import { getVenue, listReviews, listVenues } from '../services/venues';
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
];
