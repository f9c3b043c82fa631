import { button, choice } from '../support/controls';
import { bookingCard, formPath, sendRequest } from '../support/customer';
import { expect, test } from '../support/journey';

test('check 2: a booking for a new family member shows her name', async ({
  open,
  standIn,
}) => {
  const { venue } = await standIn.registerVenue();
  const page = await open(formPath(venue), { as: await standIn.signIn() });

  await button(page, 'Add family member').click();
  await page.getByLabel('Name', { exact: true }).fill('Sara');
  await choice(page, 'Daughter').click();
  await button(page, 'Save').click();
  await expect(choice(page, 'Sara')).toBeChecked();
  await sendRequest(page, '17:00');

  await expect(bookingCard(page)).toContainText('Sara');
  await expect(bookingCard(page)).not.toContainText('Noura');
});
