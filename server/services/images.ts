import { LIMITS } from '@venue-booking/core';
import sharp, { type Sharp } from 'sharp';

import type { Row } from '../models/tables';
import { invalidInput } from './refusal';

export type PhotoSizes = Pick<Row<'photos'>, 'card' | 'detail'>;

export const PHOTO_TYPE = 'image/webp';

const CARD_SIDE = 320;
const DETAIL_SIDE = 1280;
const ENCODING = { quality: 80, effort: 2 };

/** JPEG, PNG and WebP, by their first bytes. Nothing else reaches a decoder. */
const SIGNATURE = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

// Each picture is decoded once, so keeping it would only hold memory.
sharp.cache(false);

/** A square for lists and a larger picture for the venue's page: upright, in sRGB, with no metadata. */
export async function photoSizes(image: Sharp): Promise<PhotoSizes> {
  const { data, info } = await image
    .autoOrient()
    .resize(DETAIL_SIDE, DETAIL_SIDE, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  const pixels = sharp(data, { raw: { width, height, channels } });
  const [card, detail] = await Promise.all([
    pixels.clone().resize(CARD_SIDE, CARD_SIDE).webp(ENCODING).toBuffer(),
    pixels.webp(ENCODING).toBuffer(),
  ]);
  return { card, detail };
}

function damaged(): never {
  throw invalidInput({ photo: 'damaged_image' });
}

/** Goes by what the file holds, never by its name or declared type. */
export async function readPhoto(file: Buffer): Promise<PhotoSizes> {
  if (!SIGNATURE.test(file.toString('hex', 0, 12)))
    throw invalidInput({ photo: 'unsupported_image' });

  const image = sharp(file, { failOn: 'error', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(damaged);
  if (width * height > LIMITS.photoPixels)
    throw invalidInput({ photo: 'too_big' });
  return photoSizes(image).catch(damaged);
}
