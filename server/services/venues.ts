import {
  centreOf,
  type Page,
  type Review,
  searchWords,
  type Venue,
  type VenueSummary,
} from '@venue-booking/core';
import type { venuesQuery } from '@venue-booking/core/schemas';
import type { InferOutput } from 'valibot';

import { photoIdsOf } from '../models/photos';
import { reviewsOf } from '../models/reviews';
import { servicesOf } from '../models/services';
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
  venueSummary,
} from './venue-views';

const NEWEST_REVIEWS = 5;

/** Where a list starts from when its query names neither a position nor an area. */
const RIYADH = { lat: 24.7136, lng: 46.6753 };

/** To customers, a venue that is paused, suspended or closed does not exist. */
export function active<Row extends Parameters<typeof isActive>[0]>(
  venue: Row | undefined,
): Row {
  if (!venue || !isActive(venue)) throw new Refusal('not_found');
  return venue;
}

export async function listVenues(
  { runtime, now }: Context,
  query: InferOutput<typeof venuesQuery>,
): Promise<Page<VenueSummary>> {
  const { lat, lng, category, bbox: bounds, q } = query;
  const position = lat === undefined || lng === undefined ? null : { lat, lng };
  const origin = position ?? (bounds ? centreOf(bounds) : RIYADH);
  const matches = await runtime.venueIndex.search(
    { origin, category, bounds, words: searchWords(q ?? '') },
    pageRequest(query, 'asc'),
  );
  const { items, nextCursor } = pageOf(matches, query, ({ key }) => key);
  return {
    items: items.map(({ venue, key }) =>
      venueSummary(venue, position && key, now),
    ),
    nextCursor,
  };
}

/** The whole of a venue, active or not. */
export async function describeVenue(
  { db }: Context,
  venue: VenueRow,
): Promise<Venue> {
  const venueId = venue.id;
  const photos = await photoIdsOf(db, { venueId });
  const services = await servicesOf(db, { venueId });
  const reviews = await reviewsOf(db, {
    venueId,
    ...pageRequest({ limit: NEWEST_REVIEWS - 1 }, 'desc'),
  });
  return Object.assign(venueListing(venue), scheduleOf(venue), {
    maxConcurrent: venue.maxConcurrent,
    photos: photos.map(({ id }) => photoView(id)),
    services: services.map(serviceView),
    reviews: reviews.map(reviewView),
  });
}

export async function getVenue(context: Context, id: string): Promise<Venue> {
  return describeVenue(context, active(await findVenue(context.db, { id })));
}

export async function getStaffVenue(
  context: Context & AsStaff,
): Promise<Venue> {
  return describeVenue(context, await workplace(context));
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
