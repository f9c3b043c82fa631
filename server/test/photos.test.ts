import { once } from 'node:events';
import { request } from 'node:http';
import { crc32 } from 'node:zlib';

import { LIMITS } from '@venue-booking/core';
import sharp from 'sharp';
import supertest from 'supertest';
import { describe, expect, test } from 'vitest';

import { type Api, describeApi, startApi } from './support/api';
import { outcome, tally } from './support/client';
import { picture, upload } from './support/pictures';

async function download(api: Api, path: string): Promise<Buffer> {
  return (
    await supertest(api.url).get(path).expect('Content-Type', 'image/webp')
  ).body;
}

/** The colours a little inside the first and the last corner. */
async function corners(image: Buffer): Promise<string[]> {
  const { data } = await sharp(image)
    .resize(8, 8, { fit: 'fill' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const name = ([red, green, blue]: Buffer) =>
    Math.min(red, green, blue) > 240 ? 'white' : red > blue ? 'red' : 'blue';
  return [name(data), name(data.subarray(-3))];
}

/** A PNG whose header claims a size, with no pixels to match. */
async function pngClaiming(
  width: number,
  height: number,
  progressive = false,
): Promise<Buffer> {
  const png = await picture().png({ progressive }).toBuffer();
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

const firstHalf = (file: Buffer) => file.subarray(0, file.length / 2);

describeApi("a venue's photos", (start) => {
  test('the first is the cover, and the next takes over when it is removed', async () => {
    const api = await start();
    const { id, owner } = await api.venue();
    const file = await picture(4000, 3000).jpeg().toBuffer();
    const first = (await upload(owner, file).expect(201)).body;
    const second = (await upload(owner, file).expect(201)).body;

    expect((await api.guest.get(`/venues/${id}`)).body.photos).toEqual([
      first,
      second,
    ]);
    expect(
      await sharp(await download(api, first.cardUrl)).metadata(),
    ).toMatchObject({ width: 320, height: 320 });
    expect(
      await sharp(await download(api, first.detailUrl)).metadata(),
    ).toMatchObject({ width: 1280, height: 960 });

    await owner.delete(`/business/photos/${first.id}`).expect(204);
    expect((await api.guest.get('/venues')).body.items[0].photo).toEqual(
      second,
    );
    await supertest(api.url).get(first.cardUrl).expect(404);
  });

  test("fetching photos spends none of an address's other requests", async () => {
    const api = await start({ settings: { RATE_LIMIT_PER_MINUTE: '2' } });
    const { body } = await upload(
      (await api.venue()).owner,
      await picture().png().toBuffer(),
    );
    const fetches = await Promise.all(
      [1, 2, 3].map(() => supertest(api.url).get(body.cardUrl)),
    );
    expect(tally(fetches)).toEqual({ 200: 2, '429 rate_limited': 1 });
    await api.guest.get('/venues').expect(200);
  });

  test('a venue holds ten, and a retried upload counts once', async () => {
    const api = await start();
    const { owner } = await api.venue();
    const file = await picture().png().toBuffer();
    const retried = await Promise.all(
      [1, 2].map(() =>
        upload(owner, file).set('Idempotency-Key', 'once').expect(201),
      ),
    );
    expect(retried[1].body).toEqual(retried[0].body);

    const more = await Promise.all(
      Array.from({ length: LIMITS.photos }, () => upload(owner, file)),
    );
    expect(tally(more)).toEqual({
      201: LIMITS.photos - 1,
      '409 limit_reached': 1,
    });
  });
});

describe('photos as they come from phones', () => {
  async function stored(file: Buffer, name?: string): Promise<Buffer> {
    const api = await startApi('sqlite');
    const { body } = await upload((await api.venue()).owner, file, name).expect(
      201,
    );
    return download(api, body.detailUrl);
  }

  test.each([
    ['a progressive JPEG', () => picture().jpeg({ progressive: true })],
    ['a CMYK JPEG', () => picture().toColourspace('cmyk').jpeg()],
    ['a Display P3 JPEG', () => picture().withIccProfile('p3').jpeg()],
    ['a 16-bit PNG', () => picture().toColourspace('rgb16').png()],
    ['a PNG with a palette', () => picture().png({ palette: true })],
    ['a WebP', () => picture().webp()],
    ['a panorama', () => picture(16_000, 400).jpeg()],
  ])('%s keeps its colours, whatever the file is called', async (_, make) => {
    expect(
      await corners(await stored(await make().toBuffer(), 'صورة.heic')),
    ).toEqual(['red', 'blue']);
  });

  test('one taken sideways is turned upright, and loses its metadata', async () => {
    const file = await picture()
      .withMetadata({ orientation: 8 })
      .withExifMerge({
        IFD0: { Make: 'Phone' },
        IFD3: { GPSLatitude: '24/1 42/1 0/1' },
      })
      .jpeg()
      .toBuffer();
    const photo = await stored(file);
    const { width, height, exif, icc, xmp } = await sharp(photo).metadata();
    expect({ width, height, exif, icc, xmp }).toEqual({
      width: 200,
      height: 400,
    });
    expect(await corners(photo)).toEqual(['blue', 'red']);
  });

  test.each([
    ['colour', () => picture().ensureAlpha(0)],
    ['grey', () => picture().toColourspace('b-w').ensureAlpha(0)],
  ])('what is transparent in a %s PNG becomes white', async (_, make) => {
    expect(await corners(await stored(await make().png().toBuffer()))).toEqual([
      'white',
      'white',
    ]);
  });

  test.each([
    [
      'a HEIC',
      'unsupported_image',
      async () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1'),
    ],
    ['a GIF', 'unsupported_image', () => picture().gif().toBuffer()],
    [
      'an SVG',
      'unsupported_image',
      async () =>
        Buffer.from(
          '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
        ),
    ],
    ['an empty file', 'unsupported_image', async () => Buffer.alloc(0)],
    [
      'half a JPEG',
      'damaged_image',
      async () => firstHalf(await picture(2000, 2000).jpeg().toBuffer()),
    ],
    [
      'half a PNG',
      'damaged_image',
      async () => firstHalf(await picture(2000, 2000).png().toBuffer()),
    ],
    [
      'half a WebP',
      'damaged_image',
      async () => firstHalf(await picture().webp().toBuffer()),
    ],
    ['a PNG of 900 megapixels', 'too_big', () => pngClaiming(30_000, 30_000)],
    [
      'an interlaced PNG of 100',
      'too_big',
      () => pngClaiming(10_000, 10_000, true),
    ],
    ['a PNG five million wide', 'too_big', () => pngClaiming(5_000_000, 20)],
  ])('%s is refused as %s', async (_, code, make) => {
    const { owner } = await (await startApi('sqlite')).venue();
    expect((await upload(owner, await make()).expect(400)).body.fields).toEqual(
      { photo: code },
    );
  });

  test('a session has ten uploads under way at most, and one that is abandoned frees its place', async () => {
    const api = await startApi('sqlite');
    const [{ owner }, other] = [await api.venue(), await api.venue()];
    const headers = {
      authorization: `Bearer ${owner.token}`,
      'content-type': 'multipart/form-data; boundary=x',
      expect: '100-continue',
    };
    const stalled = Array.from({ length: LIMITS.photos }, () =>
      request(`${api.url}/api/business/photos`, { method: 'POST', headers }).on(
        'error',
        () => {},
      ),
    );
    // The server answers "100 Continue" as it takes a request up.
    await Promise.all(stalled.map((sending) => once(sending, 'continue')));
    const attempt = async (user) =>
      outcome(await upload(user, Buffer.from('text')));

    await expect
      .poll(() => attempt(owner), { timeout: 20_000 })
      .toBe('429 rate_limited');
    expect(await attempt(other.owner)).toBe('400 invalid_input');
    for (const sending of stalled) sending.destroy();
    await expect
      .poll(() => attempt(owner), { timeout: 20_000 })
      .toBe('400 invalid_input');
  });

  test('15 MB is taken, and a byte more is not', async () => {
    const { owner } = await (await startApi('sqlite')).venue();
    const jpeg = await picture().jpeg().toBuffer();
    await upload(owner, Buffer.concat([jpeg], LIMITS.photoBytes)).expect(201);
    expect(
      outcome(
        await upload(owner, Buffer.concat([jpeg], LIMITS.photoBytes + 1)),
      ),
    ).toBe('413 too_large');
  });
});
