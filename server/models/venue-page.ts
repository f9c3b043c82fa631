import { rowsAsJson } from './dialect-sql';
import { selectPhotoIds } from './photos';
import { type ReviewRow, selectReviews } from './reviews';
import { selectServices, type ServiceRow } from './services';
import { rowStatement } from './statement';
import type { Db } from './tables';

const NEWEST_REVIEWS = 5;

const readPage = rowStatement((db, { id }: { id: string }) =>
  db
    .selectFrom('venues')
    .selectAll()
    .select([
      rowsAsJson(db, selectPhotoIds(db, id)).as('photos'),
      rowsAsJson(db, selectServices(db, id)).as('services'),
      rowsAsJson(db, selectReviews(db, id).limit(NEWEST_REVIEWS)).as('reviews'),
    ])
    .where('id', '=', id),
);

/** A venue with all that its page shows, in one query. */
export async function findVenuePage(db: Db, id: string) {
  const venue = await readPage(db, { id });
  return (
    venue && {
      venue,
      photos: JSON.parse(venue.photos) as { id: string }[],
      services: JSON.parse(venue.services) as ServiceRow[],
      reviews: JSON.parse(venue.reviews) as ReviewRow[],
    }
  );
}
