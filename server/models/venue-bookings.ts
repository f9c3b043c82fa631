import {
  type BookingStatus,
  HOLDING_STATUSES,
  type Instant,
  type Span,
} from '@venue-booking/core';
import { sql } from 'kysely';

import { isReviewed } from './bookings';
import { bookingOverlaps, hasNotLapsed } from './holds';
import { isPast, type PageRequest } from './keyset';
import { rowStatement, statement } from './statement';
import type { Db } from './tables';

interface VenueAt {
  venueId: string;
  now: Instant;
}

const AGENDA_STATUSES = [...HOLDING_STATUSES, 'no_show'] as const;

function withCustomer(db: Db, venueId: string) {
  return db
    .selectFrom('bookings')
    .innerJoin('users', 'users.id', 'bookings.customerId')
    .selectAll('bookings')
    .select(['displayName', 'phone', isReviewed])
    .where('bookings.venueId', '=', venueId);
}

export const findVenueBooking = rowStatement(
  (db, { id, venueId }: { id: string; venueId: string }) =>
    withCustomer(db, venueId).where('bookings.id', '=', id),
);

export type VenueBookingRow = NonNullable<
  Awaited<ReturnType<typeof findVenueBooking>>
>;

/** Those awaiting an answer in either of two statuses, the first to lapse first. */
export const awaitingBookings = statement(
  (
    db,
    params: VenueAt & PageRequest & Record<'either' | 'or', BookingStatus>,
  ) =>
    withCustomer(db, params.venueId)
      .where('expiresAt', '>', params.now)
      .where('status', 'in', [params.either, params.or])
      .where(isPast(['expiresAt', 'bookings.id'], 'asc', params))
      .orderBy('expiresAt')
      .orderBy('bookings.id')
      .limit(params.limit),
);

interface Filter extends VenueAt {
  statuses: BookingStatus[] | undefined;
  startsWithin: Span | undefined;
  orderBy: 'start' | 'expiresAt';
}

export function filteredBookings(
  db: Db,
  { venueId, now, statuses, startsWithin, orderBy }: Filter,
  page: PageRequest,
): Promise<VenueBookingRow[]> {
  const statusNow = sql<BookingStatus>`case when ${hasNotLapsed(now)} then status else 'expired' end`;
  let query = withCustomer(db, venueId);
  if (statuses) query = query.where(statusNow, 'in', statuses);
  if (startsWithin)
    query = query
      .where('start', '>=', startsWithin.start)
      .where('start', '<', startsWithin.end);
  return query
    .where(isPast([orderBy, 'bookings.id'], 'asc', page))
    .orderBy(orderBy)
    .orderBy('bookings.id')
    .limit(page.limit)
    .execute();
}

export const countPending = rowStatement((db, { venueId, now }: VenueAt) =>
  db
    .selectFrom('bookings')
    .select((eb) => eb.fn.countAll<number>().as('pending'))
    .where('venueId', '=', venueId)
    .where('expiresAt', '>', now)
    .where('status', '=', 'pending'),
);

export const agendaBookings = statement((db, params: VenueAt & Span) =>
  withCustomer(db, params.venueId)
    .where(bookingOverlaps(params.start, params.end))
    .where('status', 'in', AGENDA_STATUSES)
    .where(hasNotLapsed(params.now))
    .orderBy('start')
    .orderBy('bookings.id'),
);

export const agendaStarts = statement((db, params: VenueAt & Span) =>
  db
    .selectFrom('bookings')
    .select('start')
    .where('venueId', '=', params.venueId)
    .where('start', '>=', params.start)
    .where('start', '<', params.end)
    .where('status', 'in', AGENDA_STATUSES)
    .where(hasNotLapsed(params.now)),
);
