import { button } from './support/controls';
import { expect, signInOnScreen, test } from './support/journey';
import { colleagueOf } from './support/scenes';
import {
  acceptRequest,
  declineRequest,
  proposeTime,
  requestCard,
} from './support/staff';
import { riyadh } from './support/stand-in';
import { DESKTOP } from './support/website';

async function oneRequest(standIn) {
  const { venue, staff } = await standIn.registerVenue();
  const customer = await standIn.signIn();
  const { id } = await customer.book(venue, '2027-01-07 17:00');
  const stored = () => customer.get(`/bookings/${id}`);
  return { venue, staff, customer, id, stored };
}

test('staff answer the most urgent request first, by accepting or declining', async ({
  open,
  standIn,
}) => {
  const { venue, staff, stored } = await oneRequest(standIn);
  const omar = await standIn.signIn({ name: 'Omar Saleh' });
  const urgent = await omar.book(venue, '2027-01-06 10:00', {
    note: '<b>Short</b> at the sides',
  });
  const page = await open('/staff', { as: staff });

  const first = page.getByRole('group').first();
  await expect(first).toContainText('Omar Saleh');
  await expect(first).toContainText('Answer within 1 hr');
  await expect(first).toContainText('28 Rajab 1448');
  await expect(first).toContainText('<b>Short</b> at the sides');
  await expect(page).toHaveTitle(/^\(2\) Inbox/);

  await acceptRequest(page, { person: 'Omar Saleh' });
  expect((await omar.get(`/bookings/${urgent.id}`)).status).toBe('confirmed');

  await declineRequest(page, { reason: 'We are fully booked' });
  expect(await stored()).toMatchObject({
    status: 'declined',
    declineReason: 'fully_booked',
  });
  await expect(page.getByText('All caught up')).toBeVisible();
  await expect(page).toHaveTitle(/^Inbox/);
});

test('a long inbox shows more on request, also after a failed try', async ({
  open,
  standIn,
}) => {
  const { venue, staff } = await standIn.registerVenue();
  for (let day = 10; day <= 30; day++) {
    const customer = await standIn.signIn({ name: `Guest ${day}` });
    await customer.book(venue, `2027-01-${day} 17:00`);
  }
  const page = await open('/staff', {
    as: staff,

    expectedErrors: /ERR_FAILED/,
  });
  const cards = requestCard(page, 'Guest');
  await expect(cards).toHaveCount(20);
  await expect(page).toHaveTitle(/^\(21\) Inbox/);

  await page.route(/cursor=/, (route) => route.abort(), { times: 1 });
  await button(page, 'Show more').click();
  await expect(page.getByText('could not be refreshed')).toBeVisible();
  await button(page, 'Show more').click();
  await expect(cards).toHaveCount(21);
  await expect(button(page, 'Show more')).toBeHidden();

  await acceptRequest(page, { person: 'Guest 30' });
  await expect(cards).toHaveCount(20);
});

test('a proposal stays in view, and can be replaced and withdrawn', async ({
  open,
  standIn,
}) => {
  const { staff, stored } = await oneRequest(standIn);
  const page = await open('/staff', { as: staff });

  await page.getByRole('button', { name: 'New time' }).click();
  await page.getByRole('button', { name: /Propose 7 January.* 16:00/ }).click();
  await expect(page.getByText('New time proposed to')).toBeVisible();
  await expect(page.getByText('Waiting for the customer')).toBeVisible();
  expect((await stored()).proposedStart).toBe(riyadh('2027-01-07 16:00'));

  await proposeTime(page, '11:15', { day: '9 January' });
  await expect(requestCard(page).last()).toContainText(
    /Saturday, 9 January 2027 · 11:15.*1 Sha’ban 1448.*Asked for 7 January/,
  );

  await page.getByRole('button', { name: 'Withdraw' }).click();
  await page.getByRole('radio', { name: 'Another reason' }).click();
  await page.getByLabel('Message to the customer').fill('The chair broke');
  await page.getByRole('button', { name: 'Withdraw proposal' }).click();
  await expect(page.getByText('Waiting for the customer')).toBeHidden();
  expect(await stored()).toMatchObject({
    status: 'declined',
    declineReason: 'The chair broke',
  });
});

for (const timezoneId of ['America/Sao_Paulo', 'Asia/Dubai']) {
  test(`staff in ${timezoneId} see and pick times on the venue’s clock`, async ({
    open,
    standIn,
  }) => {
    const { staff, stored } = await oneRequest(standIn);
    const page = await open('/staff', { as: staff, timezoneId });
    await expect(requestCard(page)).toContainText(
      /7 January 2027 · 17:00.*Riyadh time/,
    );

    await proposeTime(page, '18:30');
    expect((await stored()).proposedStart).toBe('2027-01-07T15:30:00.000Z');
  });
}

test('a new request arrives by itself, chimes and is counted in the tab’s title', async ({
  open,
  standIn,
}) => {
  const { venue, staff } = await oneRequest(standIn);
  const page = await open('/staff', { as: staff });
  await page.getByRole('tab', { name: 'Agenda' }).click();
  await expect(page).toHaveTitle(/^\(1\) Agenda/);
  await page.evaluate(() => {
    const { start } = OscillatorNode.prototype;
    OscillatorNode.prototype.start = function (when) {
      window.chimed = true;
      start.call(this, when);
    };
  });

  const omar = await standIn.signIn({ name: 'Omar Saleh' });
  await omar.book(venue, '2027-01-08 10:00');

  await expect(page).toHaveTitle(/^\(2\) Agenda/);
  await page.waitForFunction(() => window.chimed);
  await page.getByRole('tab', { name: 'Inbox, 2 new' }).click();
  await expect(requestCard(page, 'Omar Saleh')).toBeVisible();
});

test('the desktop inbox opens in a browser that does not report clicks', async ({
  open,
  standIn,
}) => {
  const { staff } = await oneRequest(standIn);
  const page = await open('/privacy', { as: staff, viewport: DESKTOP });
  await page.addInitScript(() => delete Navigator.prototype.userActivation);
  await page.goto('/staff');
  await expect(requestCard(page, 'Noura Hassan')).toBeVisible();
});

test('an open dialog gives way when a colleague answers first', async ({
  open,
  standIn,
}) => {
  const { staff, id } = await oneRequest(standIn);
  const colleague = await colleagueOf(standIn, staff);
  const page = await open('/staff', { as: staff });
  await page.getByRole('button', { name: 'Decline' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();

  await colleague.post(`/staff/bookings/${id}/accept`);

  await expect(
    page.getByText('A colleague has already accepted').first(),
  ).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByText('All caught up')).toBeVisible();
});

test('an answer that crosses a colleague’s changes nothing, and says so', async ({
  open,
  standIn,
}) => {
  const { staff, id, stored } = await oneRequest(standIn);
  const colleague = await colleagueOf(standIn, staff);
  const page = await open('/staff', { as: staff, expectedErrors: /409/ });
  await page.route('**/decline', async (route) => {
    await colleague.post(`/staff/bookings/${id}/propose`, {
      start: riyadh('2027-01-07 19:00'),
    });
    await route.continue();
  });

  await declineRequest(page);

  await expect(
    page.getByRole('button', { name: 'A colleague has already proposed' }),
  ).toBeVisible();
  expect((await stored()).status).toBe('proposed');
});

test('a time that cannot be offered says why, and a full one leads to a proposal', async ({
  open,
  standIn,
}) => {
  const { staff, stored } = await oneRequest(standIn);
  await staff.post('/staff/blocks', {
    start: riyadh('2027-01-07 17:00'),
    end: riyadh('2027-01-07 19:00'),
  });
  const page = await open('/staff', { as: staff, expectedErrors: /409/ });

  await page.getByRole('button', { name: 'Accept' }).click();
  const time = page.getByRole('textbox', { name: 'Time' });
  await time.fill('20:30');
  await expect(page.getByRole('alert')).toContainText('09:00 – 21:00');
  await time.fill('2590');
  await time.blur();
  await expect(page.getByRole('alert')).toContainText('24-hour clock');

  await time.fill('١٨٣٠');
  await page
    .getByRole('button', { name: 'Propose 18:30', exact: true })
    .click();
  await expect(page.getByRole('alert')).toContainText('Slot taken');
  expect((await stored()).status).toBe('pending');
});

test('staff who sign in land in the inbox, and lose it when removed from the team', async ({
  open,
  standIn,
}) => {
  const { staff, stored } = await oneRequest(standIn);
  const colleague = await colleagueOf(standIn, staff);
  await standIn.setClock(riyadh('2027-01-06 09:05'));
  const page = await open('/sign-in', { expectedErrors: /403/ });
  await signInOnScreen(page, standIn, colleague.phone);
  await expect(requestCard(page)).toBeVisible();

  await staff.delete(`/business/team/members/${colleague.user.id}`);
  await page.reload();
  await expect(page.getByText('You are not on a venue’s team')).toBeVisible();
  await expect(requestCard(page)).toHaveCount(0);

  await staff.post('/business/team/invitations', { phone: colleague.phone });
  await page.reload();
  await page.getByRole('button', { name: /^Join|^Accept/ }).click();
  await acceptRequest(page);
  expect((await stored()).status).toBe('confirmed');
});
