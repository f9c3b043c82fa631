import { LIMITS, type Photo } from '@venue-booking/core';

import {
  deletePhoto,
  findPhoto,
  insertPhotos,
  photoIdsOf,
  type PhotoSize,
} from '../models/photos';
import { newId } from '../models/tables';
import { lockVenue, republishVenue } from '../models/venues';
import type { AsStaff, Context, Writing } from './context';
import type { PhotoSizes } from './images';
import { found, Refusal } from './refusal';
import { photoView } from './venue-views';

export async function getPhoto(
  { db }: Context,
  id: string,
  size: PhotoSize,
): Promise<Buffer> {
  return found(await findPhoto(db, id, size));
}

export async function addPhoto(
  { db, user: { venueId } }: Writing & AsStaff,
  sizes: PhotoSizes,
): Promise<Photo> {
  await lockVenue(db, { id: venueId });
  const photos = await photoIdsOf(db, { venueId });
  if (photos.length >= LIMITS.photos) throw new Refusal('limit_reached');

  const id = newId();
  await insertPhotos(db, [{ id, venueId, ...sizes }]);
  await republishVenue(db, venueId);
  return photoView(id);
}

export async function removePhoto(
  { db, user: { venueId } }: Writing & AsStaff,
  id: string,
): Promise<void> {
  found(await deletePhoto(db, { id, venueId }));
  await republishVenue(db, venueId);
}
