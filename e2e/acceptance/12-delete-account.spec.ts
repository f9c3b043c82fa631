import { expect, SESSION_ENDING, test } from '../support/journey';

const WORDS = {
  en: {
    entry: 'Delete account',
    typed: 'delete ',
    confirm: 'Delete my account',
    profile: 'Profile',
    guest: 'You are browsing as a guest',
  },
  ar: {
    entry: 'حذف الحساب',
    typed: 'إحذف',
    confirm: 'احذف حسابي',
    profile: 'حسابي',
    guest: 'أنت تتصفح بصفة زائر',
  },
};

for (const [locale, words] of Object.entries(WORDS)) {
  test(`check 12: deleting the account cancels future bookings and signs out (${locale})`, async ({
    open,
    standIn,
  }) => {
    const { venue, staff } = await standIn.registerVenue();
    const customer = await standIn.signIn();
    const withinTwoHours = await customer.book(venue, '2027-01-06 10:00');
    await staff.post(`/staff/bookings/${withinTwoHours.id}/accept`);
    const pending = await customer.book(venue, '2027-01-08 17:00');

    const page = await open('/profile', {
      as: customer,
      locale,
      expectedErrors: SESSION_ENDING,
    });
    await page.getByRole('button', { name: words.entry }).click();
    await expect(
      page.getByRole('button', { name: words.confirm }),
    ).toBeDisabled();
    await page.getByRole('textbox').fill(words.typed);
    await page.getByRole('button', { name: words.confirm }).click();

    await page.getByRole('tab', { name: words.profile }).click();
    await expect(page.getByText(words.guest)).toBeVisible();
    await expect(customer.get('/me')).rejects.toThrow('401');
    for (const { id } of [withinTwoHours, pending]) {
      expect((await staff.get(`/staff/bookings/${id}`)).status).toBe(
        'cancelled',
      );
    }
  });
}
