import { threeVenues, venueCard } from './support/browsing';
import { button } from './support/controls';
import { inspect } from './support/inspect';
import { expect, test } from './support/journey';

const LOST_CALLS = /Failed to load resource/;
const pin = (page, name) =>
  page.getByRole('application').getByRole('button', { name });

test('search and categories narrow the list, and an empty result offers a way out', async ({
  open,
  standIn,
}) => {
  await threeVenues(standIn);
  const page = await open('/');
  const search = page.getByRole('searchbox');
  await expect(venueCard(page, 'Palm Salon')).toContainText(
    /1\.6 km.*Open · until 21:00.*Barber.*From SAR\s40\.00/,
  );

  for (const [typed, found] of [
    ['احمد عياده', 'Ahmad Clinic'],
    ['ساحل', 'Coast Barber'],
    ['CLEANING teeth', 'Ahmad Clinic'],
  ]) {
    await search.fill(typed);
    await expect(venueCard(page)).toHaveText([new RegExp(found)]);
  }

  await page.getByRole('radio', { name: 'Barber' }).click();
  await button(page, 'Search all categories').click();
  await expect(venueCard(page)).toHaveText([/Ahmad Clinic/]);

  await search.fill('%');
  await button(page, 'Show all venues').click();
  await expect(search).toHaveValue('');
  await expect(venueCard(page)).toHaveCount(3);
});

test('the list goes on to its end, and a page that fails can be tried again', async ({
  open,
  standIn,
}) => {
  await standIn.reset({ sample: true });
  const { items } = await standIn.guest.get(
    '/venues?lat=24.7136&lng=46.6753&limit=100',
  );
  const page = await open('/privacy', { expectedErrors: LOST_CALLS });
  await page.route(/cursor=/, (route) => route.fulfill({ status: 503 }), {
    times: 1,
  });
  // As on a slow device that is being scrolled, where the browser is never idle.
  await page.addInitScript(() => (window.requestIdleCallback = () => 1));
  await page.goto('/');
  await expect(venueCard(page).first()).toContainText('Sample');

  const scrollTo = (target) =>
    expect(async () => {
      await page.mouse.move(200, 500);
      await page.mouse.wheel(0, 4000);
      await expect(target).toBeInViewport({ timeout: 300 });
    }).toPass({ intervals: [0] });
  await scrollTo(page.getByText('More could not be loaded.'));
  await button(page, 'Try again').click();
  await scrollTo(venueCard(page, items.at(-1).name.en));
});

test('the map shows pins for its area and category, a card on tap, and searches where it is moved to', async ({
  open,
  standIn,
}) => {
  await threeVenues(standIn);
  const page = await open('/');
  await button(page, 'Show the map').click();
  await expect(button(page, '2 venues in this area')).toBeVisible();
  await expect(page.getByText('Made with Natural Earth')).toBeVisible();
  await expect(button(page, 'Search this area')).toBeHidden();

  await page.getByRole('radio', { name: 'Car care' }).click();
  await expect(page.getByText('Nothing matches')).toBeVisible();
  await page.reload();
  await expect(page.getByRole('radio', { checked: true })).toBeInViewport();
  await page.getByRole('radio', { name: 'Barber' }).click();
  await expect(pin(page)).toHaveAccessibleName('Palm Salon');

  const { x, y } = await page.getByRole('application').boundingBox();
  for (let drag = 0; drag < 2; drag++) {
    await page.mouse.move(x + 20, y + 120);
    await page.mouse.down();
    await page.mouse.move(x + 370, y + 120, { steps: 5 });
    await page.mouse.up();
  }
  await expect(async () => {
    await button(page, 'Search this area').click();
    await expect(page.getByText('No venues in this area.')).toBeVisible({
      timeout: 2000,
    });
  }).toPass();
  await button(page, 'Show the nearest').last().click();

  await pin(page, 'Palm Salon').click();
  await venueCard(page, 'Palm Salon').click();
  await expect(page.getByRole('heading', { name: 'Palm Salon' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(pin(page, 'Palm Salon')).toBeInViewport();

  await button(page, 'Show the list').click();
  await expect(venueCard(page)).toHaveText([/Palm Salon/, /Coast Barber/]);
});

test('venues at one address share a pin, whose card steps through them, and their names stay text', async ({
  open,
  standIn,
}) => {
  const name = '<img src=x> Spa';
  await standIn.registerVenue({ name: { ar: name, en: name } });
  await standIn.registerVenue({ lat: 24.69999 });
  const page = await open('/map');

  await pin(page, /<img src=x> Spa.* and 1 more/).click();
  await expect(venueCard(page)).toContainText(name);
  await button(page, 'Next venue').click();
  await expect(venueCard(page)).toContainText('Palm Salon');
});

test('a chosen pin slides clear of its card', async ({ open, standIn }) => {
  await standIn.registerVenue({ lat: 24.68, lng: 46.6753 });
  const page = await open('/map');
  await pin(page, 'Palm Salon').click();

  const card = await venueCard(page).boundingBox();
  await expect
    .poll(async () => (await pin(page).boundingBox()).y + 44)
    .toBeLessThan(card.y);
});

test('the map library comes only with the map, and tiles only when the operator has some', async ({
  open,
  standIn,
}) => {
  await standIn.registerVenue();
  const page = await open('/');
  await venueCard(page).waitFor();
  const fetched = () =>
    page.evaluate(() =>
      performance
        .getEntriesByType('resource')
        .map(({ name }) => name)
        .join(),
    );
  expect(await fetched()).not.toContain('leaflet');

  await page.route('**/api/config', (route) =>
    route.fulfill({
      json: {
        publicUrl: null,
        mapTileUrl: `${standIn.url}/tiles/{z}/{x}/{y}.svg`,
        mapTileCredit: '© <b>Mappers</b> 2027',
        mapTileCreditUrl: 'https://mappers.example/licence',
      },
    }),
  );
  await page.route('**/tiles/**', (route) =>
    route.fulfill({
      contentType: 'image/svg+xml',
      body: '<svg xmlns="http://www.w3.org/2000/svg"/>',
    }),
  );
  await button(page, 'Show the map').click();
  await expect(page.locator('img[src*="/tiles/"]').first()).toBeVisible();
  await expect(page.getByText('Made with Natural Earth')).toBeHidden();
  await expect(
    page.getByRole('link', { name: '© <b>Mappers</b> 2027' }),
  ).toHaveAttribute('href', 'https://mappers.example/licence');
  expect(await fetched()).toContain('leaflet');
});

test('back, forward and reload keep the search and the venue', async ({
  open,
  standIn,
}) => {
  const { clinic } = await threeVenues(standIn);
  const page = await open('/?category=nonsense');
  await expect(venueCard(page)).toHaveCount(3);
  await page.getByRole('searchbox').fill('teeth');
  await expect(venueCard(page)).toHaveCount(1);
  await venueCard(page).click();
  await expect(page).toHaveURL(`/venues/${clinic.id}`);

  await page.goBack();
  await expect(page.getByRole('searchbox')).toHaveValue('teeth');
  await page.goForward();
  await expect(button(page, 'Book Teeth cleaning')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Book Teeth cleaning')).toBeVisible();
  await page.goBack();
  await page.reload();
  await expect(page.getByRole('searchbox')).toHaveValue('teeth');
  await expect(venueCard(page)).toHaveText([/Ahmad Clinic/]);
});

test('without the server, the last list shows under the banner and can still be searched', async ({
  open,
  standIn,
}) => {
  await threeVenues(standIn);
  const page = await open('/', { expectedErrors: LOST_CALLS });
  await expect(venueCard(page)).toHaveCount(3);
  await page.waitForFunction(() =>
    localStorage['persist:venue-booking'].includes('Palm Salon'),
  );

  await page.context().route('**/api/**', (route) => route.abort());
  await page.reload();
  await expect(page.getByText('You are offline')).toBeVisible();
  await expect(venueCard(page)).toHaveCount(3);
  await inspect(page, 'home-offline');
  await button(page, 'Riyadh Change').click();
  await page.getByRole('radio', { name: 'Jeddah' }).click();
  await expect(venueCard(page).first()).toContainText(/Coast Barber.*1\.1 km/);
  await page.getByRole('searchbox').fill('نخيل');
  await expect(venueCard(page)).toHaveText([/Palm Salon/]);

  await venueCard(page).click();
  await expect(button(page, 'Try again')).toBeVisible();
  await page.context().unroute('**/api/**');
  await expect(button(page, 'Book Haircut')).toBeVisible();
});

test('a slow or failed list shows a retry, over the saved list when there is one', async ({
  open,
  standIn,
}) => {
  await threeVenues(standIn);
  await standIn.fault('GET', '/api/venues', 'timeout');
  const page = await open('/', { expectedErrors: LOST_CALLS });
  await expect(page.getByText('The server is taking too long')).toBeVisible({
    timeout: 30_000,
  });
  await button(page, 'Try again').click();
  await expect(venueCard(page)).toHaveCount(3);

  await page.route(/api\/venues/, (route) => route.fulfill({ status: 502 }), {
    times: 1,
  });
  await page.getByRole('radio', { name: 'Barber' }).click();
  await expect(page.getByText('This is the last one saved.')).toBeVisible();
  await expect(venueCard(page)).toHaveCount(2);
  await button(page, 'Try again').click();
  await expect(page.getByText('This is the last one saved.')).toBeHidden();
});
