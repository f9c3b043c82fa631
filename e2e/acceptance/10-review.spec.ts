import { button, choice } from '../support/controls';
import { bookingCard } from '../support/customer';
import { expect, test } from '../support/journey';

test('check 10: a review counts once, and a second is blocked', async ({
  open,
  standIn,
}) => {
  const { venue, staff } = await standIn.registerVenue();
  const customer = await standIn.signIn();
  const { id } = await customer.book(venue, '2027-01-06 10:00');
  await staff.post(`/staff/bookings/${id}/accept`);
  await staff.post(`/staff/bookings/${id}/complete`);

  const page = await open('/bookings', { as: customer });
  await page.getByRole('tab', { name: 'Past' }).click();
  await button(page, 'Write review').click();
  await choice(page, '5 stars').click();
  await page.getByLabel('Your review').fill('Sharp and on time.');
  await button(page, 'Submit review').click();

  await expect(page.getByText('Thank you for your review')).toBeVisible();
  await expect(bookingCard(page)).toBeVisible();
  await expect(button(page, 'Write review')).toHaveCount(0);

  await page.goto(`/bookings/${id}/review`);
  await expect(page.getByText('You have already reviewed')).toBeVisible();
  await expect(
    customer.post('/reviews', { bookingId: id, stars: 1 }),
  ).rejects.toThrow('already_reviewed');
  expect(await customer.get(`/venues/${venue.id}`)).toMatchObject({
    ratingCount: venue.ratingCount + 1,
    ratingAvg: 5,
  });
});
