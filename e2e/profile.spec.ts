import { button } from './support/controls';
import { deviceStorage } from './support/customer';
import { inspect } from './support/inspect';
import {
  expect,
  LOCALES,
  SESSION_ENDING,
  signInOnScreen,
  test,
} from './support/journey';

test('a guest signs in from Profile, gives a name, and leaves nothing behind on signing out', async ({
  open,
  standIn,
}) => {
  const page = await open('/profile', { expectedErrors: SESSION_ENDING });
  await page.getByRole('button', { name: 'Sign in' }).click();
  await signInOnScreen(page, standIn);

  await page.getByRole('button', { name: 'Add your name' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('alert')).toHaveText('This is required.');
  await page
    .getByRole('textbox', { name: 'Your name' })
    .fill('  Layla   Omar ');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Layla Omar')).toBeVisible();
  await expect.poll(() => deviceStorage(page)).toContain('Layla Omar');
  const token = await page.evaluate(() =>
    localStorage.getItem('session-token'),
  );

  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('You are browsing as a guest')).toBeVisible();
  await expect
    .poll(() => deviceStorage(page))
    .not.toMatch(new RegExp(`Layla|501234567|${token}`));
  const me = await fetch(`${standIn.url}/api/me`, {
    headers: { Authorization: `Bearer ${token}` },
  });
  expect(me.status).toBe(401);
});

test('a browser’s other tab follows a sign-in and a sign-out, and undoes neither', async ({
  open,
  standIn,
}) => {
  const other = await open('/profile', { expectedErrors: SESSION_ENDING });
  await expect(other.getByText('You are browsing as a guest')).toBeVisible();
  const page = await other.context().newPage();
  await page.goto('/sign-in');
  await signInOnScreen(page, standIn);

  await expect(button(other, 'Sign out')).toBeVisible();
  await other.getByRole('radio', { name: 'العربية' }).click();
  await expect.poll(() => deviceStorage(page)).toMatch(/locale\W+ar/);
  await page.goto('/profile');
  await button(page, 'تسجيل الخروج').click();

  await expect(other.getByText('أنت تتصفح بصفة زائر')).toBeVisible();
  expect(await deviceStorage(other)).not.toContain('501234567');
});

test('language and digits change without a reload, reach the account, and are remembered', async ({
  open,
  standIn,
}) => {
  const customer = await standIn.signIn({ phone: '+966501234567' });
  const page = await open('/profile', { as: customer });
  await page.evaluate(() => (window.notReloaded = true));

  await page.getByRole('radio', { name: 'العربية' }).click();
  await page.getByRole('switch', { name: /الأرقام/ }).click();
  await expect(page.getByText('+٩٦٦٥٠١٢٣٤٥٦٧')).toBeVisible();
  expect(await page.evaluate(() => window.notReloaded)).toBe(true);
  await expect.poll(async () => (await customer.get('/me')).locale).toBe('ar');

  await page.reload();
  await expect(page.getByText('+٩٦٦٥٠١٢٣٤٥٦٧')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
});

test.describe('a session that ends around a deletion', () => {
  const DELETED = 'Your account has been deleted';

  async function openDeletion(open, standIn) {
    const customer = await standIn.signIn();
    const page = await open('/profile/delete', {
      as: customer,
      expectedErrors: new RegExp(`${SESSION_ENDING.source}|net::ERR_`),
    });
    await page.getByRole('textbox').fill('delete');
    return { customer, page };
  }

  async function expectFarewell(page) {
    await expect(page.getByText(DELETED)).toBeVisible();
    await expect(page).toHaveURL('/');
    await expect(page.getByText('Your session has ended')).toBeHidden();
    await expect.poll(() => deviceStorage(page)).not.toContain('Noura');
  }

  test('is confirmed when the reply was lost', async ({ open, standIn }) => {
    const { page } = await openDeletion(open, standIn);
    await standIn.fault('DELETE', '/api/me', 'drop-reply');
    await button(page, 'Delete my account').click();
    await expectFarewell(page);
  });

  test('is confirmed when another device deleted the account', async ({
    open,
    standIn,
  }) => {
    const { customer, page } = await openDeletion(open, standIn);
    await customer.delete('/me');
    await expectFarewell(page);
  });

  test('is not called one while the account stands', async ({
    open,
    standIn,
  }) => {
    const { customer, page } = await openDeletion(open, standIn);
    await standIn.fault('DELETE', '/api/me', '401');
    const asked = page.waitForResponse(/deletion$/);
    await button(page, 'Delete my account').click();
    await asked;

    await expect(page.getByText('Your session has ended')).toBeVisible();
    await standIn.setClock('2027-01-06T06:01:00Z');
    await signInOnScreen(page, standIn, customer.phone);
    await expect(page.getByRole('textbox')).toHaveValue('delete');
    await expect(page.getByText(DELETED)).toBeHidden();
  });
});

for (const locale of LOCALES) {
  test(`the profile pages read well in ${locale}`, async ({
    open,
    standIn,
  }) => {
    await inspect(await open('/profile', { locale }), 'profile-guest');
    await inspect(await open('/privacy', { locale }), 'privacy');
    await inspect(await open('/no/such/page', { locale }), 'not-found');

    const { staff } = await standIn.registerVenue();
    const customer = await standIn.signIn();
    await staff.post('/business/team/invitations', { phone: customer.phone });
    await inspect(
      await open('/profile/delete', { locale, as: staff }),
      'delete-account',
    );

    const page = await open('/profile', { locale, as: customer });
    await expect(
      page.getByRole('button', { name: /Accept invitation|قبول الدعوة/ }),
    ).toBeVisible();
    await inspect(page, 'profile');
    await page.getByRole('button', { name: /Change name|تغيير الاسم/ }).click();
    await inspect(page, 'profile-name');
  });
}
