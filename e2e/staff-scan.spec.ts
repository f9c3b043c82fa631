import { test } from './support/camera';
import { inspect } from './support/inspect';
import { expect } from './support/journey';
import { confirmedBooking } from './support/scenes';

async function ticketFor(standIn, time) {
  const salon = await standIn.registerVenue();
  const customer = await standIn.signIn();
  const booking = await confirmedBooking(salon, customer, time);
  const status = async () =>
    (await customer.get(`/bookings/${booking.id}`)).status;
  return { staff: salon.staff, booking, status };
}

test('a ticket checks its holder in once, even when the reply is lost', async ({
  open,
  standIn,
  holdUp,
}) => {
  const { staff, booking, status } = await ticketFor(
    standIn,
    '2027-01-06 10:00',
  );
  holdUp(booking);
  const page = await open('/staff', {
    as: staff,
    expectedErrors: /409|ERR_FAILED/,
  });
  await page.route(
    '**/api/staff/scan',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

  await page.getByRole('button', { name: 'Scan ticket' }).click();
  await expect(page.getByRole('alert')).toContainText('could not be checked');
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByRole('alert')).toHaveText(/Checked in/);
  await expect(page.getByText('Noura Hassan')).toBeVisible();
  expect(await status()).toBe('completed');
  await inspect(page, 'scan-valid');

  await page.getByRole('button', { name: 'Scan next ticket' }).click();
  await inspect(page, 'scan-aim');

  await page.reload();
  await expect(page.getByRole('alert')).toContainText('already been used');
  await expect(page.getByText('Noura Hassan')).toBeVisible();
});

test('tomorrow’s ticket is refused with its date, in Arabic', async ({
  open,
  standIn,
  holdUp,
}) => {
  const { staff, booking, status } = await ticketFor(
    standIn,
    '2027-01-07 10:00',
  );
  holdUp(booking);
  const page = await open('/staff/scan', {
    as: staff,
    locale: 'ar',
    expectedErrors: /409/,
  });

  await expect(page.getByRole('alert')).toContainText('في يوم حجزها فقط');
  await expect(page.getByText('29 رجب 1448')).toBeVisible();
  expect(await status()).toBe('confirmed');
  await inspect(page, 'scan-wrong-day');
});
