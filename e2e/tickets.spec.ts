import { button } from './support/controls';
import {
  appSaved,
  bookingCard,
  deviceStorage,
  readTicketCode,
  shown,
} from './support/customer';
import { expect, signInOnScreen, test } from './support/journey';
import { confirmedBooking } from './support/scenes';
import { riyadh } from './support/stand-in';

const OFFLINE = /ERR_INTERNET_DISCONNECTED|WebSocket/;

const LEAVINGS = {
  async 'signs out'(page) {
    await page.getByRole('tab', { name: 'Profile' }).click();
    await button(page, 'Sign out').click();
    await button(page, 'Sign in').waitFor();
    await page.getByRole('tab', { name: 'Bookings' }).click();
  },
  async 'gets a 401'(page, person) {
    await person.post('/auth/sign-out');
    await page.reload();
  },
};

for (const [leaves, leave] of Object.entries(LEAVINGS)) {
  test(`after A ${leaves}, an offline start shows B's ticket and nothing of A's`, async ({
    open,
    standIn,
  }) => {
    const salon = await standIn.registerVenue();
    const amal = await standIn.signIn({ name: 'Amal' });
    const badr = await standIn.signIn({ name: 'Badr' });
    const hers = await confirmedBooking(salon, amal, '2027-01-06 17:00');
    await standIn.setClock(riyadh('2027-01-06 09:01'));
    const page = await open('/bookings', {
      as: amal,
      serviceWorkers: 'allow',
      expectedErrors: new RegExp(`401|${OFFLINE.source}`),
    });
    await expect.poll(() => deviceStorage(page)).toContain(hers.ticketCode);

    await leave(page, amal);
    await signInOnScreen(page, standIn, badr.phone);
    await expect(shown(page, 'No upcoming bookings')).toBeVisible();
    const his = await confirmedBooking(salon, badr, '2027-01-06 18:00');
    await expect.poll(() => deviceStorage(page)).toContain(his.ticketCode);
    await appSaved(page);

    await page.context().setOffline(true);
    await page.reload();
    await expect(bookingCard(page)).toHaveText([/Badr/]);
    await button(page, 'Show e-ticket').click();
    expect(await readTicketCode(page)).toBe(`bk:${his.id}:${his.ticketCode}`);
    const kept = await deviceStorage(page);
    for (const trace of ['Amal', amal.phone, hers.id, hers.ticketCode])
      expect(kept).not.toContain(trace);
  });
}

test('a scanned ticket reads as used, and leaves the device', async ({
  open,
  standIn,
}) => {
  const salon = await standIn.registerVenue();
  const customer = await standIn.signIn();
  const { id, ticketCode } = await confirmedBooking(
    salon,
    customer,
    '2027-01-06 10:00',
  );
  const page = await open(`/bookings/${id}/ticket`, { as: customer });
  await salon.staff.post('/staff/scan', {
    payload: await readTicketCode(page),
  });

  await expect(shown(page, 'This ticket has been used')).toBeVisible();
  await expect.poll(() => deviceStorage(page)).not.toContain(ticketCode);
});

test('the saved app stands in only for a server that fails, and holds nothing of the API', async ({
  open,
  standIn,
}) => {
  await standIn.registerVenue();
  const page = await open('/', {
    as: await standIn.signIn(),
    serviceWorkers: 'allow',
  });
  await appSaved(page);
  const saved = await page.evaluate(async () => {
    const stores = await Promise.all(
      (await caches.keys()).map((name) => caches.open(name)),
    );
    const keys = await Promise.all(stores.map((store) => store.keys()));
    return keys.flat().map(({ url }) => new URL(url).pathname);
  });
  expect(saved).toContain('/index.html');
  expect(saved.filter((path) => path.startsWith('/api'))).toEqual([]);

  let status = 200;
  await page.context().route(`${standIn.url}/`, (route) =>
    route.fulfill({
      status,
      contentType: 'text/html',
      body: '<link rel="icon" href="data:,"><h1>A newer release</h1>',
    }),
  );
  await page.reload();
  await expect(page.getByRole('heading')).toHaveText('A newer release');

  const venueCard = page.getByRole('button', { name: /^Palm Salon/ });
  status = 502;
  await page.reload();
  await expect(venueCard).toBeVisible();

  // A server that never answers.
  await page.context().route(`${standIn.url}/`, () => {});
  await page.reload();
  await expect(venueCard).toBeVisible();
});
