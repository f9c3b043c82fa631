import { locatedAt, threeVenues, venueCard } from '../support/browsing';
import { expect, signInOnScreen, test } from '../support/journey';

test('check 1: on a fresh install, Book leads through sign-in to the same booking form', async ({
  open,
  standIn,
}) => {
  const { clinic } = await threeVenues(standIn);
  const page = await open('/', {
    firstLaunch: true,
    ...locatedAt(24.7, 46.68),
  });
  await page.getByRole('button', { name: 'English' }).click();
  await page.getByRole('button', { name: 'Allow location' }).click();
  await venueCard(page, 'Ahmad Clinic').click();
  await page.getByRole('button', { name: 'Book Teeth cleaning' }).click();

  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await expect(page.getByText('Sign in to send your request')).toBeVisible();
  await signInOnScreen(page, standIn);

  await expect(
    page.getByRole('heading', { name: 'Request a booking' }),
  ).toBeVisible();
  await expect(page).toHaveURL(
    `/venues/${clinic.id}/book/${clinic.services[0].id}`,
  );
  await expect(
    page.getByText('Teeth cleaning').filter({ visible: true }).first(),
  ).toBeVisible();
});
