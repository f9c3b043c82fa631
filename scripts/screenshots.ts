import type { Page } from '@playwright/test';
import { type Locale, LOCALES, type Venue } from '@venue-booking/core';
import sharp from 'sharp';

import { phoneBrowser } from '../e2e/support/device-state';
import { type SampleApp, withSampleApp } from './sample-app';

const SCALE = 2;
const WIDTH = 390 * SCALE;
const HEIGHT = 844 * SCALE;
const GAP = 20 * SCALE;

type Person = Awaited<ReturnType<SampleApp['standIn']['signIn']>>;

interface Scene {
  path: string;
  as?: Person;
  prepare?(page: Page): Promise<void>;
}

async function scenesOf({ standIn }: SampleApp): Promise<Scene[]> {
  // An empty name keeps the sample account's own.
  const customer = await standIn.signIn({ phone: '+966555000001', name: '' });
  const staff = await standIn.signIn({ phone: '+966555000102', name: '' });
  for (const person of [customer, staff]) {
    const { items } = await person.get('/notifications');
    await person.post('/notifications/read', {
      ids: items.map(({ id }: { id: string }) => id),
    });
  }

  const venue: Venue = await staff.get('/staff/venue');
  return [
    { path: '/' },
    { path: `/venues/${venue.id}` },
    {
      path: `/venues/${venue.id}/book/${venue.services[0]?.id}`,
      as: customer,
      prepare: (page) => page.getByRole('radio', { name: '10:30' }).click(),
    },
    { path: '/bookings', as: customer },
    { path: '/staff', as: staff },
  ];
}

async function capture(
  { browser, standIn }: SampleApp,
  locale: Locale,
  { path, as, prepare }: Scene,
): Promise<Buffer> {
  const page = await browser.newPage({
    ...phoneBrowser(standIn.url, { locale, as }),
    deviceScaleFactor: SCALE,
  });
  await page.goto(path, { waitUntil: 'networkidle' });
  await page.getByRole('heading').first().waitFor();
  await prepare?.(page);
  await page.waitForTimeout(2000);
  const picture = await page.screenshot();
  await page.close();
  return picture;
}

await withSampleApp(async (app) => {
  const scenes = await scenesOf(app);
  for (const locale of LOCALES) {
    const pictures: Buffer[] = [];
    for (const scene of scenes)
      pictures.push(await capture(app, locale, scene));
    if (locale === 'ar') pictures.reverse();

    const width = pictures.length * (WIDTH + GAP) + GAP;
    await sharp({
      create: {
        width,
        height: HEIGHT + 2 * GAP,
        channels: 3,
        background: '#E5E7EB',
      },
    })
      .composite(
        pictures.map((input, index) => ({
          input,
          top: GAP,
          left: GAP + index * (WIDTH + GAP),
        })),
      )
      .webp()
      .toFile(`docs/screenshots/${locale}.webp`);
  }
});
