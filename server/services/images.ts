import sharp, { type Metadata, type Sharp } from 'sharp';

import type { Row } from '../models/tables';
import { invalidInput } from './refusal';

export type PhotoSizes = Pick<Row<'photos'>, 'card' | 'detail'>;

export const PHOTO_TYPE = 'image/webp';

const CARD_SIDE = 320;
const DETAIL_SIDE = 1280;
const LONGEST_SIDE = 32_000;
const MOST_PIXELS = 210_000_000;
const MOST_PIXELS_HELD = 52_000_000;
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

/** A plain JPEG or PNG is shrunk a few rows at a time. Any other is held whole in memory first. */
function isTooBig({ width, height, format, isProgressive }: Metadata): boolean {
  const most =
    isProgressive || format === 'webp' ? MOST_PIXELS_HELD : MOST_PIXELS;
  return width * height > most || Math.max(width, height) > LONGEST_SIDE;
}

function damaged(): never {
  throw invalidInput({ photo: 'damaged_image' });
}

/** Goes by what the file holds, never by its name or declared type. */
export async function readPhoto(file: Buffer): Promise<PhotoSizes> {
  if (!SIGNATURE.test(file.toString('hex', 0, 12)))
    throw invalidInput({ photo: 'unsupported_image' });

  const image = sharp(file, { failOn: 'error', limitInputPixels: false });
  if (isTooBig(await image.metadata().catch(damaged)))
    throw invalidInput({ photo: 'too_big' });
  return photoSizes(image).catch(damaged);
}
