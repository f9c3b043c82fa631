import { test } from '../support/camera';
import { expect } from '../support/journey';
import { confirmedBooking } from '../support/scenes';

test('check 8: another venue’s ticket is not valid here, and keeps its status', async ({
  open,
  standIn,
  holdUp,
}) => {
  const [here, elsewhere] = [
    await standIn.registerVenue(),
    await standIn.registerVenue(),
  ];
  const customer = await standIn.signIn();
  const booking = await confirmedBooking(
    elsewhere,
    customer,
    '2027-01-06 10:00',
  );
  holdUp(booking);

  const page = await open('/staff', { as: here.staff, expectedErrors: /422/ });
  await page.getByRole('button', { name: 'Scan ticket' }).click();

  await expect(page.getByRole('alert')).toContainText('Ticket not valid here');
  await expect(page.getByText('Noura Hassan')).toHaveCount(0);
  expect(await customer.get(`/bookings/${booking.id}`)).toEqual(booking);
});
