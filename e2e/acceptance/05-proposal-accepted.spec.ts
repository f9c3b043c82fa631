import { button } from '../support/controls';
import { badge, bookingCard } from '../support/customer';
import { expect, test } from '../support/journey';
import { proposeTime } from '../support/staff';
import { riyadh } from '../support/stand-in';

test('check 5: staff propose 18:30, and accepting confirms 18:30', async ({
  open,
  standIn,
}) => {
  const { venue, staff } = await standIn.registerVenue();
  const customer = await standIn.signIn();
  const { id } = await customer.book(venue, '2027-01-07 17:00');
  const page = await open('/bookings', { as: customer });
  const card = bookingCard(page);
  await expect(badge(card, 'Pending')).toBeVisible();

  await proposeTime(await open('/staff', { as: staff }), '18:30');

  await expect(badge(card, 'Proposed')).toBeVisible();
  await expect(card.getByLabel('You asked for')).toContainText('17:00');
  await expect(card.getByLabel('New time')).toContainText('18:30');
  await button(page, 'Accept new time').click();

  await expect(badge(card, 'Confirmed')).toBeVisible();
  await expect(card).toContainText('Thursday, 7 January 2027 · 18:30');
  expect(await customer.get(`/bookings/${id}`)).toMatchObject({
    status: 'confirmed',
    start: riyadh('2027-01-07 18:30'),
  });
});
