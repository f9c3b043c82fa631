import { locatedAt, threeVenues, venueCard } from './support/browsing';
import { button } from './support/controls';
import { inspect } from './support/inspect';
import { expect, test } from './support/journey';

async function answerFirstLaunch(page, answer) {
  await button(page, 'English').click();
  await button(page, answer).click();
}

test('allowing location sorts Home by distance, and the next launch follows the device', async ({
  open,
  standIn,
}) => {
  await threeVenues(standIn);
  const page = await open('/', {
    firstLaunch: true,
    ...locatedAt(24.731234, 46.701234),
  });
  const listed = page.waitForRequest(/api\/venues/);
  await answerFirstLaunch(page, 'Allow location');

  await expect(page.getByRole('heading', { name: 'Near you' })).toBeVisible();
  await expect(venueCard(page)).toContainText([
    /Ahmad Clinic.*150 m/,
    /Palm Salon.*4\.0 km/,
    'Coast Barber',
  ]);
  expect(new URL((await listed).url()).search).toBe('?lat=24.731&lng=46.701');

  await page.context().setGeolocation({ latitude: 21.5, longitude: 39.2 });
  await page.reload();
  await expect(venueCard(page).first()).toContainText('Coast Barber');
});

test('denying location gives the city picker, and the city is remembered', async ({
  open,
  standIn,
}) => {
  await threeVenues(standIn);
  const page = await open('/', { firstLaunch: true });
  await answerFirstLaunch(page, 'Allow location');

  await expect(page.getByText('Location is turned off')).toBeVisible();
  await page.getByRole('searchbox', { name: 'Search cities' }).fill('جده');
  await page.getByRole('dialog').getByRole('radio', { name: 'Jeddah' }).click();
  await expect(venueCard(page).first()).toContainText('Coast Barber');

  await page.reload();
  await expect(
    page.getByRole('heading', { name: 'Near Jeddah' }),
  ).toBeVisible();
  await button(page, 'Show the map').click();
  await expect(
    page.getByRole('application').getByRole('button'),
  ).toHaveAccessibleName('Coast Barber');
});

test('with neither a location nor a city, the time zone suggests one, and far venues still show', async ({
  open,
  standIn,
}) => {
  await threeVenues(standIn);
  const page = await open('/', {
    firstLaunch: true,
    timezoneId: 'Africa/Cairo',
  });
  await answerFirstLaunch(page, 'Choose a city instead');
  await button(page, 'Close').click();

  await expect(page.getByRole('heading', { name: 'Near Cairo' })).toBeVisible();
  await expect(page.getByText('There is nothing close by yet')).toBeVisible();
  await expect(venueCard(page).first()).toContainText(
    'until 21:00 Riyadh time',
  );
});

test('no fix gives a message, the picker and a retry', async ({
  open,
  standIn,
}) => {
  await threeVenues(standIn);
  const page = await open('/', {
    firstLaunch: true,
    permissions: ['geolocation'],
  });
  await page.context().setGeolocation(null);
  await answerFirstLaunch(page, 'Allow location');

  await expect(
    page.getByText('We could not find your location.'),
  ).toBeVisible();
  await expect(venueCard(page)).toHaveCount(3);
  await inspect(page, 'home-no-fix');
  await button(page, 'Choose a city').click();
  await button(page, 'Close').click();

  await page.context().setGeolocation({ latitude: 21.5, longitude: 39.2 });
  await button(page, 'Try again').click();
  await expect(venueCard(page).first()).toContainText('Coast Barber');
  await expect(page.getByText('We could not find your location.')).toBeHidden();
});

for (const [locale, name, direction, back, welcome] of [
  ['en-GB', 'Palm Salon', 'ltr', 'Back', 'Book without phoning'],
  ['ar-SA', 'صالون النخيل', 'rtl', 'رجوع', 'احجز دون مكالمات'],
]) {
  test(`a shared link opens its venue on a first visit in ${locale}`, async ({
    open,
    standIn,
  }) => {
    const { venue } = await standIn.registerVenue();
    const page = await open(`/venues/${venue.id}`, {
      firstLaunch: true,
      locale,
    });

    await expect(page.getByRole('heading', { name })).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('dir', direction);
    await expect(page).toHaveTitle(new RegExp(`^${name}`));

    await button(page, back).click();
    await expect(page.getByRole('heading', { name: welcome })).toBeVisible();
  });
}

test('a fresh start reaches a sent request in 7 taps and 3 fields', async ({
  open,
  standIn,
}) => {
  await standIn.registerVenue();
  const page = await open('/', {
    firstLaunch: true,
    ...locatedAt(24.7, 46.68),
  });
  await page.evaluate(() => {
    window.effort = { taps: 0, fields: new Set() };
    addEventListener('pointerup', () => window.effort.taps++, true);
    addEventListener(
      'input',
      ({ target }) => window.effort.fields.add(target.ariaLabel),
      true,
    );
  });

  await answerFirstLaunch(page, 'Allow location');
  await venueCard(page, 'Palm Salon').click();
  await page.getByRole('button', { name: /^Haircut, .* at 11:00$/ }).click();
  // Both sign-in fields take the focus by themselves.
  await expect(
    page.getByRole('textbox', { name: 'Mobile number' }),
  ).toBeFocused();
  await page.keyboard.type('0501234567');
  await button(page, 'Send code').click();
  await expect(
    page.getByRole('textbox', { name: 'Verification code' }),
  ).toBeFocused();
  await page.keyboard.type(await standIn.codeFor('+966501234567'));
  await expect(page.getByRole('radio', { name: '11:00' })).toBeChecked();
  await page.getByRole('textbox', { name: 'Your name' }).click();
  await page.keyboard.type('Noura');
  await button(page, 'Send request').click();

  await expect(
    page.getByRole('heading', { name: 'My bookings' }),
  ).toBeVisible();
  await expect(page.getByText('Pending', { exact: true })).toBeVisible();
  const { taps, fields } = await page.evaluate(() => ({
    ...window.effort,
    fields: [...window.effort.fields],
  }));
  expect(taps).toBeLessThanOrEqual(7);
  expect(fields).toEqual(['Mobile number', 'Verification code', 'Your name']);
});
