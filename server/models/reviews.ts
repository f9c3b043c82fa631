import { isPast, type PageRequest } from './keyset';
import { statement } from './statement';
import type { Db, Row } from './tables';

/** Newest first. */
export function selectReviews(db: Db, venueId: string) {
  return db
    .selectFrom('reviews')
    .innerJoin('users', 'users.id', 'reviews.customerId')
    .select(['reviews.id', 'stars', 'text', 'reviews.createdAt'])
    .select(['displayName', 'deletedAt'])
    .where('reviews.venueId', '=', venueId)
    .orderBy('reviews.createdAt', 'desc')
    .orderBy('reviews.id', 'desc');
}

export const reviewsOf = statement(
  (db, params: PageRequest & { venueId: string }) =>
    selectReviews(db, params.venueId)
      .where(isPast(['reviews.createdAt', 'reviews.id'], 'desc', params))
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
