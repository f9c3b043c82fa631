import { locatedAt, sampleVenueId, venueCard } from './support/browsing';
import { inspect } from './support/inspect';
import { expect, LOCALES, test } from './support/journey';

for (const locale of LOCALES) {
  const say = (en, ar) => (locale === 'ar' ? ar : en);
  const button = (page, en, ar) =>
    page.getByRole('button', { name: say(en, ar) });

  test(`the first launch and Home read well in ${locale}`, async ({
    open,
    standIn,
  }) => {
    await standIn.reset({ sample: true });
    const page = await open('/', { locale, firstLaunch: true });
    await button(page, 'English', 'العربية').waitFor();
    await inspect(page, 'first-language');
    await button(page, 'English', 'العربية').click();
    await inspect(page, 'first-location');

    await button(page, 'Allow location', 'السماح بتحديد الموقع').click();
    const riyadh = page.getByRole('radio', { name: say('Riyadh', 'الرياض') });
    await riyadh.waitFor();
    await inspect(page, 'city-picker');
    await riyadh.click();
    await expect(venueCard(page).first()).toBeVisible();
    await inspect(page, 'home');

    await page.getByRole('searchbox').fill(say('zzz', 'ظظظ'));
    await button(page, 'Show all venues', 'عرض كل المنشآت').waitFor();
    await inspect(page, 'home-no-match');
  });

  test(`the map and a venue read well in ${locale}`, async ({
    open,
    standIn,
  }) => {
    await standIn.reset({ sample: true });
    const page = await open('/map', { locale, ...locatedAt(24.7, 46.68) });
    await page.getByRole('application').getByRole('button').first().waitFor();
    await inspect(page, 'map');
    await button(page, 'venues in this area', /منش.* في هذه المنطقة/).click();
    await inspect(page, 'map-card');

    await page.goto(`/venues/${sampleVenueId(1)}`);
    await button(page, 'See the queue', 'عرض قائمة الانتظار').waitFor();
    await inspect(page, 'venue-queue');

    await page.setViewportSize({ width: 390, height: 1400 });
    await page.goto(`/venues/${sampleVenueId(2)}`);
    for (const [tab, name] of [
      ['services', say('Services', 'الخدمات')],
      ['hours', say('Hours', 'ساعات العمل')],
      ['reviews', say('Reviews', 'التقييمات')],
    ]) {
      await page.getByRole('tab', { name }).click();
      await inspect(page, `venue-${tab}`);
    }
  });
}
