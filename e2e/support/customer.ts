import { expect } from '@playwright/test';
import jsQR from 'jsqr';
import sharp from 'sharp';

import { button, choice } from './controls';
import { HAIRCUT } from './stand-in';

/* What a customer does, on a page in English. */

export const RESTAURANT = {
  name: { ar: 'مطعم الميناء', en: 'Harbour Grill' },
  category: 'restaurant',
  services: [
    {
      ...HAIRCUT,
      name: { ar: 'طاولة', en: 'Table' },
      capacityPerSlot: 4,
    },
  ],
};

export const formPath = (venue) =>
  `/venues/${venue.id}/book/${venue.services[0].id}`;

export const dayTile = (page, day) =>
  page.getByRole('radio', { name: `, ${day}` });

export const bookingCard = (page, text = 'Palm Salon') =>
  page.getByRole('article').filter({ hasText: text });

/** Text on the screen in front. Those beneath it in the stack are still in the document. */
export const shown = (page, text) =>
  page.getByText(text).and(page.locator(':not([aria-hidden=true] *):visible'));

export const badge = (within, status) =>
  within.getByText(status, { exact: true }).filter({ visible: true });

export async function sendRequest(page, time?) {
  if (time) await choice(page, time).click();
  await button(page, 'Send request').click();
  await expect(page.getByText('Request sent.')).toBeVisible();
}

/** Lets something happen on the server while the page's next call to `path` is on its way. */
export const justBefore = (page, path, happen) =>
  page.route(`**${path}`, (route) => happen().then(() => route.continue()), {
    times: 1,
  });

/** Reads the ticket's QR code from the screen's pixels, as a camera would. */
export async function readTicketCode(page) {
  const picture = await page
    .getByRole('img', { name: 'QR code of your ticket' })
    .screenshot();
  const { data, info } = await sharp(picture)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}

/** Waits until the browser could start the app without a connection. */
export const appSaved = (page) =>
  expect
    .poll(
      () => page.evaluate(() => navigator.serviceWorker.controller?.state),
      {
        timeout: 60_000,
      },
    )
    .toBe('activated');

export const deviceStorage = (page) =>
  page.evaluate(() => JSON.stringify(localStorage));
