import { formPath } from '../support/customer';
import { expect, test } from '../support/journey';

const boxOf = (locator) => locator.boundingBox();

test('check 11: Arabic mirrors the layout, and the strip has Hijri dates beneath Gregorian ones', async ({
  open,
  standIn,
}) => {
  const { venue } = await standIn.registerVenue();
  const page = await open('/profile', { as: await standIn.signIn() });
  const tab = (name) => boxOf(page.getByRole('tab', { name }));
  expect((await tab('Home')).x).toBeLessThan((await tab('Profile')).x);

  await page.getByRole('radio', { name: 'العربية' }).click();
  expect((await tab('الرئيسية')).x).toBeGreaterThan((await tab('حسابي')).x);

  await page.goto(formPath(venue));
  const thursday = page.getByRole('radio', {
    name: 'الخميس 7 يناير 2027، الموافق 29 رجب 1448 هـ',
  });
  const friday = page.getByRole('radio', { name: 'الجمعة 8 يناير' });
  expect((await boxOf(thursday)).x).toBeGreaterThan((await boxOf(friday)).x);
  expect(
    (await boxOf(page.getByRole('button', { name: 'رجوع' }))).x,
  ).toBeGreaterThan(300);

  const gregorian = await boxOf(thursday.getByText('يناير'));
  const hijri = await boxOf(thursday.getByText('29 رجب'));
  expect(hijri.y).toBeGreaterThanOrEqual(gregorian.y + gregorian.height);
});
