import { inspect } from './support/inspect';
import { expect, LOCALES, test } from './support/journey';

for (const locale of LOCALES) {
  test(`the sign-in screens read well in ${locale}`, async ({ open }) => {
    const page = await open('/bookings', { locale });
    await page.getByRole('textbox').fill('050 123 4567');
    await inspect(page, 'sign-in-phone');

    await page.getByRole('textbox').press('Enter');
    await page
      .getByRole('textbox', { name: /Verification code|رمز التحقق/ })
      .fill('00000');
    await expect(page.getByText('+966501234567')).toBeVisible();
    await inspect(page, 'sign-in-code');
  });
}
