import sharp, { type Sharp } from 'sharp';

import type { Client } from './client';

/** Red on its left half and blue on its right. */
export function picture(width = 400, height = 200): Sharp {
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"><rect width="100%" height="100%" fill="blue"/><rect width="50%" height="100%" fill="red"/></svg>`,
    ),
  ).removeAlpha();
}

export function upload(owner: Client, file: Buffer, name = 'photo.jpg') {
  return owner.post('/business/photos').attach('photo', file, name);
}
