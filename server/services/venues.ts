import type { Page, Review, Venue } from '@venue-booking/core';

import { reviewsOf } from '../models/reviews';
import { findVenuePage } from '../models/venue-page';
import {
  findVenue,
  isActive,
  lockVenue,
  scheduleOf,
  type VenueRow,
} from '../models/venues';
import type { AsStaff, Context, Writing } from './context';
import { pageOf, type PageQuery, pageRequest } from './paging';
import { found, Refusal } from './refusal';
import {
  photoView,
  reviewView,
  serviceView,
  venueListing,
} from './venue-views';

/** To customers, a venue that is paused, suspended or closed does not exist. */
export function active<Row extends Parameters<typeof isActive>[0]>(
  venue: Row | undefined,
): Row {
  if (!venue || !isActive(venue)) throw new Refusal('not_found');
  return venue;
}

/** The whole of a venue, active or not. */
export async function describeVenue(
  { db }: Context,
  id: string,
): Promise<Venue> {
  const { venue, photos, services, reviews } = found(
    await findVenuePage(db, id),
  );
  return Object.assign(venueListing(venue), scheduleOf(venue), {
    maxConcurrent: venue.maxConcurrent,
    photos: photos.map(({ id }) => photoView(id)),
    services: services.map(serviceView),
    reviews: reviews.map(reviewView),
  });
}

export async function getVenue(context: Context, id: string): Promise<Venue> {
  const venue = await describeVenue(context, id);
  if (!venue.active) throw new Refusal('not_found');
  return venue;
}

export function getStaffVenue(context: Context & AsStaff): Promise<Venue> {
  return describeVenue(context, context.user.venueId);
}

export async function listReviews(
  { db }: Context,
  venueId: string,
  query: PageQuery,
): Promise<Page<Review>> {
  active(await findVenue(db, { id: venueId }));
  const rows = await reviewsOf(db, { venueId, ...pageRequest(query, 'desc') });
  const { items, nextCursor } = pageOf(rows, query, (row) => row.createdAt);
  return { items: items.map(reviewView), nextCursor };
}

/** The venue that the caller works at, active or not. */
export async function workplace({
  db,
  user,
}: Context & AsStaff): Promise<VenueRow> {
  return found(await findVenue(db, { id: user.venueId }));
}

export async function lockWorkplace({
  db,
  user,
}: Writing & AsStaff): Promise<VenueRow> {
  return found(await lockVenue(db, { id: user.venueId }));
}
