import { isPast, type PageRequest } from './keyset';
import { statement } from './statement';
import type { Db, Row } from './tables';

/** Newest first. */
export const reviewsOf = statement(
  (db, params: PageRequest & { venueId: string }) =>
    db
      .selectFrom('reviews')
      .innerJoin('users', 'users.id', 'reviews.customerId')
      .select(['reviews.id', 'stars', 'text', 'reviews.createdAt'])
      .select(['displayName', 'deletedAt'])
      .where('reviews.venueId', '=', params.venueId)
      .where(isPast(['reviews.createdAt', 'reviews.id'], 'desc', params))
      .orderBy('reviews.createdAt', 'desc')
      .orderBy('reviews.id', 'desc')
      .limit(params.limit),
);

export type ReviewRow = Awaited<ReturnType<typeof reviewsOf>>[number];

/** Finds nothing where the booking has its review already. */
export function insertReview(
  db: Db,
  review: Row<'reviews'>,
): Promise<Row<'reviews'> | undefined> {
  return db
    .insertInto('reviews')
    .values(review)
    .onConflict((conflict) => conflict.column('bookingId').doNothing())
    .returningAll()
    .executeTakeFirst();
}
