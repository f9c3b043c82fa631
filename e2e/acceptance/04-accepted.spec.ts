import { button } from '../support/controls';
import { badge, bookingCard, readTicketCode } from '../support/customer';
import { expect, test } from '../support/journey';
import { acceptRequest } from '../support/staff';

test('check 4: staff accept, and the customer is told and holds a ticket', async ({
  open,
  standIn,
}) => {
  const { venue, staff } = await standIn.registerVenue();
  const customer = await standIn.signIn();
  const { id } = await customer.book(venue, '2027-01-07 17:00');
  const page = await open('/bookings', { as: customer });
  await expect(badge(bookingCard(page), 'Pending')).toBeVisible();

  await Promise.all([
    expect(page.getByText('Your request was accepted')).toBeVisible({
      timeout: 60_000,
    }),
    acceptRequest(await open('/staff', { as: staff })),
  ]);

  await expect(badge(bookingCard(page), 'Confirmed')).toBeVisible();
  await button(page, 'Show e-ticket').click();
  const { ticketCode } = await customer.get(`/bookings/${id}`);
  expect(await readTicketCode(page)).toBe(`bk:${id}:${ticketCode}`);
  expect((await customer.get('/notifications')).items).toMatchObject([
    { kind: 'accepted', bookingId: id },
  ]);
});
