import { button, choice } from '../support/controls';
import {
  badge,
  bookingCard,
  formPath,
  RESTAURANT,
  sendRequest,
} from '../support/customer';
import { expect, test } from '../support/journey';

test('check 3: a party of 0 is rejected, and 4 outdoors is pending', async ({
  open,
  standIn,
}) => {
  const { venue } = await standIn.registerVenue(RESTAURANT);
  const customer = await standIn.signIn();
  const page = await open(formPath(venue), { as: customer });

  await page.getByLabel('Party size').fill('0');
  await choice(page, '19:00').click();
  await button(page, 'Send request').click();
  await expect(
    page.getByText('Enter a party size from 1 to 20.'),
  ).toBeInViewport();
  expect((await customer.get('/bookings')).items).toEqual([]);

  await page.getByLabel('Party size').fill('4');
  await choice(page, 'Outdoor').click();
  await sendRequest(page);

  const card = bookingCard(page, 'Harbour Grill');
  await expect(badge(card, 'Pending')).toBeVisible();
  await expect(card).toContainText('4 guests · Outdoor');
  expect((await customer.get('/bookings')).items).toMatchObject([
    { status: 'pending', partySize: 4, seating: 'outdoor' },
  ]);
});
