import { statement } from './statement';
import type { Db, Row } from './tables';

export type PhotoSize = 'card' | 'detail';

/** Oldest first; the first is the venue's cover. */
export function selectPhotoIds(db: Db, venueId: string) {
  return db
    .selectFrom('photos')
    .select('id')
    .where('venueId', '=', venueId)
    .orderBy('id');
}

export const photoIdsOf = statement((db, { venueId }: { venueId: string }) =>
  selectPhotoIds(db, venueId),
);

export async function findPhoto(
  db: Db,
  id: string,
  size: PhotoSize,
): Promise<Buffer | undefined> {
  const photo = await db
    .selectFrom('photos')
    .select(size)
    .where('id', '=', id)
    .executeTakeFirst();
  return photo?.[size];
}

export async function insertPhotos(
  db: Db,
  photos: Row<'photos'>[],
): Promise<void> {
  await db.insertInto('photos').values(photos).execute();
}

export function deletePhoto(
  db: Db,
  { id, venueId }: { id: string; venueId: string },
): Promise<{ id: string } | undefined> {
  return db
    .deleteFrom('photos')
    .where('id', '=', id)
    .where('venueId', '=', venueId)
    .returning('id')
    .executeTakeFirst();
}
