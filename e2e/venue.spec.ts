import { sampleVenueId } from './support/browsing';
import { button, tab } from './support/controls';
import { expect, test } from './support/journey';
import { everyDay, riyadh } from './support/stand-in';

test('a guest sees the next free times, on the venue’s clock', async ({
  open,
  standIn,
}) => {
  const { venue } = await standIn.registerVenue();
  await standIn.setClock(riyadh('2027-01-06 18:30'));
  await (await standIn.signIn()).book(venue, '2027-01-06 19:00');
  const page = await open(`/venues/${venue.id}`, {
    timezoneId: 'America/Sao_Paulo',
  });

  await expect(page.getByRole('button', { name: /^Haircut, / })).toHaveText([
    '20:00',
    '09:00',
    '10:00',
  ]);
  await expect(page.getByText(/Today.*6 January.*28 Rajab/)).toBeVisible();
  await expect(page.getByText(/Tomorrow.*7 January.*29 Rajab/)).toBeVisible();
  await expect(page.getByText('Riyadh time', { exact: true })).toBeVisible();
});

test('special hours are announced in both calendars, and then hold', async ({
  open,
  standIn,
}) => {
  const { venue } = await standIn.registerVenue({
    specialHours: [
      {
        calendar: 'hijri',
        from: '09-01',
        to: '09-30',
        hours: everyDay('21:00', '03:00'),
      },
      { calendar: 'hijri', from: '10-01', to: '10-03', hours: [] },
    ],
  });
  const page = await open(`/venues/${venue.id}`);
  const card = (title) =>
    page.getByRole('heading', { name: title }).locator('../..');

  await expect(
    page.getByText('Special hours from 8 February, 1 Ramadan'),
  ).toBeVisible();
  await tab(page, 'Hours').click();
  await expect(card('Today')).toContainText('09:00 – 21:00');
  await expect(card('Ramadan')).toContainText(
    /Coming soon.*8 February.*8 March 2027.*1 Ramadan.*29 Ramadan 1448.*21:00 – 03:00/,
  );
  await expect(card('Eid al-Fitr')).toBeHidden();

  await standIn.setClock(riyadh('2027-02-10 12:00'));
  await page.reload();
  await expect(page.getByText('Closed · opens 21:00').last()).toBeVisible();
  await tab(page, 'Hours').click();
  await expect(card('Today')).toContainText('21:00 – 03:00');
  await expect(card('Ramadan')).toContainText('In force now');
  await expect(card('Eid al-Fitr')).toContainText(/9 March.*11 March.*Closed/);
});

test('reviews come a page at a time, to the last', async ({
  open,
  standIn,
}) => {
  await standIn.reset({ sample: true });
  const { id, ratingCount } = await standIn.guest.get(
    `/venues/${sampleVenueId(2)}`,
  );
  const page = await open(`/venues/${id}`);
  await tab(page, 'Reviews').click();

  for (let shown = 20; shown < ratingCount; shown += 20) {
    await expect(page.getByRole('article')).toHaveCount(shown);
    await button(page, 'Show more reviews').click();
  }
  expect(ratingCount).toBeGreaterThan(20);
  await expect(page.getByRole('article')).toHaveCount(ratingCount);
  await expect(button(page, 'Show more reviews')).toBeHidden();
});

test('sharing copies the venue’s address, on the operator’s public one when it is set', async ({
  open,
  standIn,
}) => {
  const { venue } = await standIn.registerVenue();
  const page = await open(`/venues/${venue.id}`, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  async function sharedLink() {
    await button(page, 'Share').click();
    await expect(page.getByText('Link copied')).toBeVisible();
    return page.evaluate(() => navigator.clipboard.readText());
  }
  expect(await sharedLink()).toBe(`${standIn.url}/venues/${venue.id}`);

  await page.route('**/api/config', (route) =>
    route.fulfill({
      json: { publicUrl: 'https://book.example/', mapTileUrl: null },
    }),
  );
  await page.reload();
  await expect.poll(sharedLink).toBe(`https://book.example/venues/${venue.id}`);
});

test('a link to a paused venue leads on to the others', async ({
  open,
  standIn,
}) => {
  const { venue, staff } = await standIn.registerVenue();
  await staff.patch('/business/venue', { paused: true });
  const page = await open(`/venues/${venue.id}`, { expectedErrors: /404/ });

  await expect(page.getByText('This venue is not available')).toBeVisible();
  await button(page, 'Browse other venues').click();
  await expect(page.getByText('No venues yet')).toBeVisible();
});
