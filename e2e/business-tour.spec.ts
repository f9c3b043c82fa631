import { button } from './support/controls';
import { inspect } from './support/inspect';
import { expect, LOCALES, test } from './support/journey';
import {
  choosePhotos,
  DESKTOP,
  fillDetails,
  fillServices,
  next,
  photo,
} from './support/website';

for (const locale of LOCALES) {
  test(`registering reads well in ${locale}`, async ({ open, standIn }) => {
    const page = await open('/business', {
      as: await standIn.signIn(),
      locale,
      arabicDigits: true,
      viewport: DESKTOP,
    });
    const start = button(page, /Register your venue|سجّل منشأتك/);
    await start.waitFor();
    await inspect(page, 'business-landing');

    await start.click();
    await next(page);
    await inspect(page, 'business-details-errors');
    await fillDetails(page);
    await page.getByRole('application').waitFor();
    await inspect(page, 'business-details');

    await next(page);
    await button(page, /Add shift: Sunday|إضافة فترة: الأحد/).click();
    await next(page);
    await inspect(page, 'business-hours');
    await button(page, /remove shift 2|حذف الفترة ٢/).click();
    await button(page, /Set Ramadan hours|تحديد ساعات رمضان/).click();
    await inspect(page, 'business-ramadan');
    await button(page, /^(Save|حفظ)$/).click();

    await next(page);
    await fillServices(page);
    await inspect(page, 'business-services');

    await next(page);
    const text = { ...(await photo('menu.txt')), mimeType: 'text/plain' };
    await choosePhotos(page, [await photo(), text]);
    await expect(page.getByRole('alert')).toBeVisible();
    await inspect(page, 'business-preview');

    await button(page, /Publish|نشر/).click();
    await button(page, /Start receiving|ابدأ استقبال/).waitFor();
    await inspect(page, 'business-live');
  });

  test(`the portal reads well in ${locale}`, async ({ open, standIn }) => {
    const { venue, staff: owner } = await standIn.registerVenue({
      specialHours: [
        { calendar: 'hijri', from: '10-01', to: '10-03', hours: [] },
      ],
    });
    await (await standIn.signIn()).book(venue, '2027-01-06 12:00');
    const invitation = await owner.post('/business/team/invitations', {
      phone: '0557654321',
    });
    const page = await open('/business', {
      as: owner,
      locale,
      viewport: DESKTOP,
    });

    async function visit(index, name) {
      await page.getByRole('tab').nth(index).click();
      await inspect(page, `portal-${name}`);
    }

    async function inspectDialog(opener, name) {
      await button(page, opener).click();
      await inspect(page, `portal-${name}`);
      await page.keyboard.press('Escape');
    }

    await visit(0, 'overview');
    await visit(1, 'details');
    await visit(2, 'hours');
    await visit(3, 'special-hours');
    await inspectDialog(/Other dates|تواريخ أخرى/, 'closure');
    await visit(4, 'services');
    await inspectDialog(/^(Edit|تعديل) /, 'service');
    await inspectDialog(/^(Retire|إيقاف) /, 'retire');
    await visit(5, 'photos');
    await visit(6, 'team');

    // Only the operator's command suspends a venue, and it cannot reach the stand-in's memory.
    const json = { ...(await owner.get('/business/venue')), suspended: true };
    await page.route('**/api/business/venue', (route) =>
      route.fulfill({ json }),
    );
    await page.goto('/business');
    await expect(page.getByRole('alert')).toContainText(/operator|مشغّل/);
    await expect(button(page, /Pause|Resume|إيقاف|استئناف/)).toHaveCount(0);
    await inspect(page, 'portal-suspended');

    const colleague = await standIn.signIn({ phone: '+966557654321' });
    const user = await colleague.post(
      `/me/invitations/${invitation.id}/accept`,
    );
    const theirs = await open('/business', {
      as: { ...colleague, user },
      locale,
    });
    await button(theirs, /inbox|فتح الطلبات/).waitFor();
    await inspect(theirs, 'business-colleague');
  });
}
