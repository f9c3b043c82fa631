import { rowStatement, statement } from '../statement';
import type { VenueRow } from '../venues';

/** Changes to venues are numbered in the order of their commits, and each venue keeps its last. */
export type Revision = Pick<VenueRow, 'id' | 'revision'>;

export const latestRevision = rowStatement((db) =>
  db
    .selectFrom('venues')
    .select(['id', 'revision'])
    .orderBy('revision', 'desc')
    .limit((eb) => eb.lit(1)),
);

/** Only what decides whether a search finds each venue. */
export const revisionsAfter = statement(
  (db, params: { revision: number; limit: number }) =>
    db
      .selectFrom('venues')
      .select(['id', 'revision', 'paused', 'suspended', 'closed'])
      .select(['lat', 'lng', 'category', 'searchText'])
      .where('revision', '>', params.revision)
      .orderBy('revision')
      .limit(params.limit),
);
