import { button } from './support/controls';
import { expect, test } from './support/journey';
import { confirmedBooking } from './support/scenes';
import { everyDay, riyadh } from './support/stand-in';

test('the agenda offers complete, no-show and cancel only when each is allowed', async ({
  open,
  standIn,
}) => {
  const salon = await standIn.registerVenue();
  const customer = await standIn.signIn();
  const ids = [];
  for (const time of ['06 10:00', '06 12:00', '14 12:00'])
    ids.push((await confirmedBooking(salon, customer, `2027-01-${time}`)).id);
  await standIn.setClock(riyadh('2027-01-06 10:30'));
  const page = await open('/staff/agenda', { as: salon.staff });
  const offered = page
    .getByRole('dialog')
    .getByRole('button', { name: /Cancel booking|No-show|Complete/ });
  await expect(page.getByRole('radio', { checked: true })).toHaveAccessibleName(
    /6 January.*28 Rajab.*2 bookings/,
  );

  await button(page, /^10:00.*Noura/).click();
  await expect(offered).toHaveText([/No-show/, /Complete/]);
  await offered.first().click();
  await button(page, 'Mark as no-show').click();
  await expect(button(page, /^10:00.*Noura/)).toContainText('No-show');

  await button(page, /^12:00.*Noura/).click();
  await expect(offered).toHaveText([/Cancel booking/, /Complete/]);
  await offered.last().click();
  await expect(button(page, /^12:00.*Noura/)).toContainText('Completed');

  await button(page, 'Next week').click();
  await page.getByRole('radio', { name: '14 January' }).click();
  await button(page, /^12:00.*Noura/).click();
  await expect(offered).toHaveText([/Cancel booking/]);
  await offered.click();
  const confirm = button(
    page.getByRole('dialog', { name: 'Cancel this booking?' }),
    'Cancel booking',
  );
  await confirm.click();
  await expect(page.getByRole('alert')).toContainText('Choose a reason');
  await page
    .getByRole('radio', { name: 'Our staff are not available' })
    .click();
  await confirm.click();
  await expect(button(page, /^12:00 Free/)).toBeVisible();

  expect(
    await Promise.all(ids.map((id) => customer.get(`/bookings/${id}`))),
  ).toMatchObject([
    { status: 'no_show' },
    { status: 'completed' },
    { status: 'cancelled', declineReason: 'staff_unavailable' },
  ]);
});

test('blocked time cannot be booked until the block is removed', async ({
  open,
  standIn,
}) => {
  const { venue, staff } = await standIn.registerVenue();
  const customer = await standIn.signIn();
  const page = await open('/staff/agenda', { as: staff });

  await button(page, /^11:00 Free/).click();
  await button(page, 'Block 11:00 – 12:00').click();
  await expect(button(page, /^11:00.*Walk-in Haircut/)).toBeVisible();
  await expect(customer.book(venue, '2027-01-06 11:00')).rejects.toThrow(
    'slot taken',
  );

  await button(page, /^14:00 Free/).click();
  await page.getByRole('radio', { name: 'Break' }).click();
  await page.getByRole('radio', { name: 'Choose the end' }).click();
  const until = page.getByRole('group', { name: 'Until' }).getByRole('textbox');
  await until.fill('13:00');
  await expect(page.getByRole('alert')).toContainText('must come after');
  await until.fill('15:20');
  await button(page, 'Block 14:00 – 15:20').click();
  await expect(button(page, /^14:00.*Break Whole venue/)).toBeVisible();
  await expect(button(page, /^15:20 Free until 16:00/)).toBeVisible();

  await button(page, /Walk-in/).click();
  await button(page, 'Remove block').click();
  await expect(button(page, /^11:00 Free/)).toBeVisible();
  await customer.book(venue, '2027-01-06 11:00');
  await expect(button(page, /^11:00.*Noura.*Pending/)).toBeVisible();
});

test('a booking after midnight follows its evening, and is flagged once the hours leave it out', async ({
  open,
  standIn,
}) => {
  const salon = await standIn.registerVenue({
    hours: everyDay('20:00', '02:00'),
  });
  await confirmedBooking(salon, await standIn.signIn(), '2027-01-08 01:00');
  const page = await open('/staff/agenda?date=2027-01-07', {
    as: salon.staff,
    timezoneId: 'America/Sao_Paulo',
  });

  const late = page.getByRole('group', { name: 'After midnight' });
  await expect(late).toContainText('Friday, 8 January 2027 · 30 Rajab 1448');
  await expect(late.getByRole('button')).toHaveText([
    /^00:00Free/,
    /^01:00.*Noura/,
  ]);

  await salon.staff.patch('/business/venue', {
    hours: everyDay('09:00', '21:00'),
  });
  await page.goto('/staff/agenda?date=2027-01-08');
  await expect(button(page, /^01:00.*Noura/)).toContainText(
    'Outside opening hours',
  );
});

test('without a camera, Scan leads to the agenda', async ({
  open,
  standIn,
}) => {
  const { staff } = await standIn.registerVenue();
  const page = await open('/staff/profile', { as: staff });
  await button(page, 'Scan ticket').click();
  await button(page, 'Open the agenda').click();

  await expect(button(page, /^09:00 Free/)).toBeVisible();
  await expect(page.getByRole('tab')).toHaveText([
    /Inbox/,
    /Agenda/,
    /Profile/,
  ]);
});

test('the queue console gives numbers and calls them in turn', async ({
  open,
  standIn,
}) => {
  const { venue, staff } = await standIn.registerVenue({
    category: 'lab',
    acceptsQueue: true,
  });
  const page = await open('/staff/queue', { as: staff });
  const shows = (name) =>
    expect(page.getByRole('status', { name })).toBeVisible();
  await expect(button(page, 'Call next')).toBeDisabled();

  await (await standIn.signIn()).post(`/queue/${venue.id}/take`);
  await shows('Waiting: 1');
  await button(page, 'Give a number').click();
  await shows('Their number: 2');
  await button(page, 'Done').click();

  await button(page, 'Call next').dblclick();
  await expect(button(page, 'Call next')).toBeEnabled();
  await shows('Now serving: 1');
  await shows('Called next: 2');
  await button(page, 'Call next').click();
  await button(page, 'Finish number 2').click();
  await expect(page.getByText('The queue is empty')).toBeVisible();
});

test('what is over is folded away, but a visit left unmarked stays in view', async ({
  open,
  standIn,
}) => {
  const salon = await standIn.registerVenue();
  const customer = await standIn.signIn();
  await confirmedBooking(salon, customer, '2027-01-06 10:00');
  for (const time of ['11:00', '12:00', '13:00']) {
    const { id } = await confirmedBooking(
      salon,
      customer,
      `2027-01-06 ${time}`,
    );
    await salon.staff.post(`/staff/bookings/${id}/complete`);
  }
  await standIn.setClock(riyadh('2027-01-06 17:00'));
  const page = await open('/staff/agenda', { as: salon.staff });

  await expect(button(page, /Noura/)).toHaveText([/^10:00.*Confirmed/]);
  await button(page, 'Show earlier today (3)').click();
  await expect(button(page, /Noura/)).toHaveCount(4);
});
