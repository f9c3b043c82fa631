import { statement } from './statement';

/** Oldest first; the first is the venue's cover. */
export const photoIdsOf = statement((db, { venueId }: { venueId: string }) =>
  db
    .selectFrom('photos')
    .select('id')
    .where('venueId', '=', venueId)
    .orderBy('id'),
);
