import { button } from '../support/controls';
import {
  appSaved,
  deviceStorage,
  readTicketCode,
  shown,
} from '../support/customer';
import { expect, test } from '../support/journey';
import { confirmedBooking } from '../support/scenes';

test('check 7: a ticket that was never opened shows after a reload offline', async ({
  open,
  standIn,
}) => {
  const salon = await standIn.registerVenue();
  const customer = await standIn.signIn();
  const { id, ticketCode } = await confirmedBooking(
    salon,
    customer,
    '2027-01-06 17:00',
  );

  const page = await open('/', {
    as: customer,
    serviceWorkers: 'allow',
    expectedErrors: /ERR_INTERNET_DISCONNECTED|WebSocket/,
  });
  await expect.poll(() => deviceStorage(page)).toContain(ticketCode);
  await appSaved(page);

  await page.context().setOffline(true);
  await page.reload();
  await page.getByRole('tab', { name: 'Bookings' }).click();
  await expect(shown(page, 'You are offline')).toBeVisible();
  await button(page, 'Show e-ticket').click();
  expect(await readTicketCode(page)).toBe(`bk:${id}:${ticketCode}`);

  await page.reload();
  expect(await readTicketCode(page)).toBe(`bk:${id}:${ticketCode}`);
  for (const fact of [
    'Palm Salon',
    'Haircut',
    'Noura Hassan',
    '17:00',
    'Wednesday, 6 January 2027',
    '28 Rajab 1448 AH',
  ])
    await expect(shown(page, fact)).toBeVisible();
});
