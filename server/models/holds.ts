import {
  HOLDING_STATUSES,
  type Instant,
  LIMITS,
  MINUTE,
  type Span,
} from '@venue-booking/core';
import { type Expression, sql, type SqlBool } from 'kysely';

import { isAmong } from './dialect-sql';
import { statement } from './statement';

type Moment = Instant | Expression<unknown>;

const LONGEST_BOOKING = sql.lit(LIMITS.longestServiceMin * MINUTE);

/** Bounded on both sides of `start`, so that the index is read only around the span. */
export function bookingOverlaps(
  start: Moment,
  end: Moment,
): Expression<SqlBool> {
  return sql`bookings.start > cast(${start} as bigint) - ${LONGEST_BOOKING}
    and bookings.start < ${end} and bookings."end" > ${start}`;
}

export function hasNotLapsed(now: Instant): Expression<SqlBool> {
  return sql`(bookings."expiresAt" is null or bookings."expiresAt" > ${now})`;
}

/** The bookings and blocks that take a place at some time during the span. */
export const holdsDuring = statement(
  (
    db,
    { venueId, start, end, now }: Span & { venueId: string; now: Instant },
  ) =>
    db
      .selectFrom('blocks')
      .select(['id', 'serviceId', 'start', 'end'])
      .where('venueId', '=', venueId)
      .where('end', '>', start)
      .where('start', '<', end)
      .unionAll(
        db
          .selectFrom('bookings')
          .select(['id', 'serviceId', 'start', 'end'])
          .where('venueId', '=', venueId)
          .where(bookingOverlaps(start, end))
          .where('status', 'in', HOLDING_STATUSES)
          .where(hasNotLapsed(now)),
      ),
);

/** For each of these bookings, the other bookings and the blocks that overlap it. */
export const neighboursOf = statement(
  (db, { ids, now }: { ids: string; now: Instant }) => {
    const asked = db
      .selectFrom('bookings as asked')
      .where(isAmong(db, 'asked.id', ids));
    return asked
      .innerJoin('bookings', 'bookings.venueId', 'asked.venueId')
      .select(['asked.id', 'bookings.seating', 'bookings.partySize'])
      .where(bookingOverlaps(sql.ref('asked.start'), sql.ref('asked.end')))
      .whereRef('bookings.id', '!=', 'asked.id')
      .where('bookings.status', 'in', HOLDING_STATUSES)
      .where(hasNotLapsed(now))
      .unionAll(
        asked
          .innerJoin('blocks', 'blocks.venueId', 'asked.venueId')
          .select((eb) => [
            'asked.id',
            eb.lit(null).as('seating'),
            eb.lit(null).as('partySize'),
          ])
          .whereRef('blocks.end', '>', 'asked.start')
          .whereRef('blocks.start', '<', 'asked.end'),
      );
  },
);
