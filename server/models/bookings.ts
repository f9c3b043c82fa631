import { type Instant, UPCOMING_GRACE } from '@venue-booking/core';
import { type ExpressionBuilder, sql } from 'kysely';

import { type Direction, isPast, type PageRequest } from './keyset';
import { rowStatement, statement, writeStatement } from './statement';
import type { Db, Flag, Row, Tables } from './tables';

export type BookingRow = Row<'bookings'>;

type BookingsBuilder = ExpressionBuilder<Tables, 'bookings'>;

export const isReviewed = sql<Flag>`case when status = 'completed' then
  (select count(*) from reviews where "bookingId" = bookings.id) else 0 end`.as(
  'reviewed',
);

export const findBooking = rowStatement((db, { id }: { id: string }) =>
  db.selectFrom('bookings').selectAll().where('id', '=', id),
);

const changingColumns = (booking: BookingRow) => ({
  status: booking.status,
  start: booking.start,
  end: booking.end,
  proposedStart: booking.proposedStart,
  expiresAt: booking.expiresAt,
  remindAt: booking.remindAt,
  declineReason: booking.declineReason,
  history: booking.history,
  updatedAt: booking.updatedAt,
});

export const insertBooking = writeStatement((db, booking: BookingRow) =>
  db.insertInto('bookings').values({
    id: booking.id,
    customerId: booking.customerId,
    familyMemberId: booking.familyMemberId,
    venueId: booking.venueId,
    serviceId: booking.serviceId,
    personName: booking.personName,
    partySize: booking.partySize,
    seating: booking.seating,
    note: booking.note,
    ticketCode: booking.ticketCode,
    serviceNameAr: booking.serviceNameAr,
    serviceNameEn: booking.serviceNameEn,
    priceMinor: booking.priceMinor,
    currency: booking.currency,
    createdAt: booking.createdAt,
    ...changingColumns(booking),
  }),
);

export const saveBookingState = writeStatement((db, booking: BookingRow) =>
  db
    .updateTable('bookings')
    .set(changingColumns(booking))
    .where('id', '=', booking.id),
);

export const pendingRequestsOf = statement(
  (db, params: { customerId: string; now: Instant }) =>
    db
      .selectFrom('bookings')
      .select(['id', 'venueId', 'familyMemberId'])
      .where('customerId', '=', params.customerId)
      // A pending request lapses at its start at the latest, which spares reading the past.
      .where('start', '>', params.now)
      .where('status', '=', 'pending')
      .where('expiresAt', '>', params.now)
      .orderBy('start'),
);

function withVenue(db: Db) {
  return db
    .selectFrom('bookings')
    .innerJoin('venues', 'venues.id', 'bookings.venueId')
    .selectAll('bookings')
    .select(['nameAr', 'nameEn', 'category', 'address', 'addressAr'])
    .select(['phone', 'timeZone', 'coverPhotoId', isReviewed]);
}

interface CustomerAt {
  customerId: string;
  now: Instant;
}

export const findCustomerBooking = rowStatement(
  (db, params: { id: string; customerId: string }) =>
    withVenue(db)
      .where('bookings.id', '=', params.id)
      .where('customerId', '=', params.customerId),
);

export type CustomerBookingRow = NonNullable<
  Awaited<ReturnType<typeof findCustomerBooking>>
>;

function isUpcoming(eb: BookingsBuilder, now: Instant) {
  return eb.or([
    eb(eb.fn.coalesce('expiresAt', eb.lit(0)), '>', now),
    eb('status', '=', 'confirmed').and(
      eb('end', '+', eb.lit(UPCOMING_GRACE)),
      '>',
      now,
    ),
  ]);
}

function customerList(tab: 'upcoming' | 'past' | 'all', direction: Direction) {
  return statement((db, params: CustomerAt & PageRequest) =>
    withVenue(db)
      .where('customerId', '=', params.customerId)
      .$if(tab === 'upcoming', (query) =>
        query.where((eb) => isUpcoming(eb, params.now)),
      )
      .$if(tab === 'past', (query) =>
        query.where((eb) => eb.not(isUpcoming(eb, params.now))),
      )
      .where(isPast(['start', 'bookings.id'], direction, params))
      .orderBy('start', direction)
      .orderBy('bookings.id', direction)
      .limit(params.limit),
  );
}

export const CUSTOMER_LISTS = {
  upcoming: { direction: 'asc', read: customerList('upcoming', 'asc') },
  past: { direction: 'desc', read: customerList('past', 'desc') },
  all: { direction: 'desc', read: customerList('all', 'desc') },
} as const;

export const countCustomerBookings = rowStatement((db, params: CustomerAt) =>
  db
    .selectFrom('bookings')
    .select((eb) => [
      eb.fn.countAll<number>().as('total'),
      eb.fn
        .countAll<number>()
        .filterWhere(isUpcoming(eb, params.now))
        .as('upcoming'),
    ])
    .where('customerId', '=', params.customerId),
);

/** The next batch of bookings whose expiry or reminder has fallen due. */
export function bookingsDue(
  db: Db,
  column: 'expiresAt' | 'remindAt',
  now: Instant,
): Promise<Pick<BookingRow, 'id' | 'venueId'>[]> {
  return db
    .selectFrom('bookings')
    .select(['id', 'venueId'])
    .where(column, '<=', now)
    .orderBy(column)
    .limit(100)
    .execute();
}

/** A customer's or a venue's bookings that await an answer or have yet to start. */
export function openBookingsOf(
  db: Db,
  party: { customerId: string } | { venueId: string },
  now: Instant,
): Promise<BookingRow[]> {
  return db
    .selectFrom('bookings')
    .selectAll()
    .where((eb) => eb.and(party))
    .where((eb) =>
      eb('expiresAt', '>', now).or(
        eb('status', '=', 'confirmed').and('start', '>', now),
      ),
    )
    .orderBy('start')
    .execute();
}
