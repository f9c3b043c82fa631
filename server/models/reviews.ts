import { isPast, type PageRequest } from './keyset';
import { statement } from './statement';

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
