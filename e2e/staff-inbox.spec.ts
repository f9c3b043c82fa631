import { expect, test } from './support/journey';
import {
  acceptRequest,
  declineRequest,
  proposeTime,
  requestCard,
} from './support/staff';
import { riyadh } from './support/stand-in';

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
