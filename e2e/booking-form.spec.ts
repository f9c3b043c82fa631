import { button, choice } from './support/controls';
import {
  badge,
  bookingCard,
  dayTile,
  formPath,
  justBefore,
  RESTAURANT,
  sendRequest,
  shown,
} from './support/customer';
import { expect, signInOnScreen, test } from './support/journey';
import { everyDay, HAIRCUT, riyadh } from './support/stand-in';

const note = (page) => page.getByLabel('Note for the venue');
const bookingsOf = async (customer) =>
  (await customer.get('/bookings?tab=upcoming')).items;

test('four taps lead from Home to a sent request, and on to another person at the next time', async ({
  open,
  standIn,
}) => {
  const { venue } = await standIn.registerVenue();
  const customer = await standIn.signIn();
  await customer.post('/me/family', { name: 'Sara', relation: 'daughter' });
  await (await standIn.signIn()).book(venue, '2027-01-06 18:00');
  const page = await open('/', { as: customer });

  await page.getByRole('button', { name: /^Palm Salon/ }).click();
  await button(page, 'Book Haircut').click();
  await choice(page, '17:00').click();
  await expect(shown(page, 'Wed, 6 Jan · 17:00')).toBeInViewport();
  await expect(shown(page, 'SAR 40.00').last()).toBeInViewport();
  await button(page, 'Send request').click();
  await expect(bookingCard(page)).toContainText('8 hr left to answer');

  await button(page, 'Book another person').click();
  await expect(choice(page, 'Sara')).toBeChecked();
  await expect(choice(page, '19:00')).toBeChecked();
  await sendRequest(page);
  expect(await bookingsOf(customer)).toMatchObject([
    { personName: 'Noura Hassan', start: riyadh('2027-01-06 17:00') },
    { personName: 'Sara', start: riyadh('2027-01-06 19:00') },
  ]);

  await page.goBack();
  await expect(button(page, 'Send request')).toHaveCount(0);
});

test('the form opens on the first free day, and marks the full and closed ones', async ({
  open,
  standIn,
}) => {
  const { venue } = await standIn.registerVenue({
    hours: everyDay('11:00', '13:00').filter(({ day }) => day !== 5),
  });
  for (const time of ['11:00', '12:00'])
    await (await standIn.signIn()).book(venue, `2027-01-07 ${time}`);
  await standIn.setClock(riyadh('2027-01-06 14:00'));
  const page = await open(formPath(venue), { as: await standIn.signIn() });

  await expect(dayTile(page, '9 January')).toBeChecked();
  await expect(dayTile(page, '7 January')).toContainText('Full');
  await expect(dayTile(page, '8 January')).toContainText('Closed');
  await expect(page.getByRole('radiogroup', { name: 'Morning' })).toHaveText(
    '11:00',
  );
  await expect(page.getByRole('radiogroup', { name: 'Afternoon' })).toHaveText(
    '12:00',
  );

  await dayTile(page, '7 January').click();
  await button(page, 'Go to the next free day').click();
  await expect(dayTile(page, '9 January')).toBeChecked();
  await button(page, 'Send request').click();
  await expect(shown(page, 'Choose a time to send')).toBeInViewport();
});

test('a time after midnight follows its evening, and is booked under its own date', async ({
  open,
  standIn,
}) => {
  const { venue } = await standIn.registerVenue({
    hours: [{ day: 4, open: '20:00', close: '02:00' }],
  });
  const page = await open(formPath(venue), { as: await standIn.signIn() });

  await expect(dayTile(page, '7 January')).toBeChecked();
  await expect(
    page.getByRole('radiogroup', { name: 'After midnight' }),
  ).toHaveText('00:0001:00');
  await sendRequest(page, '01:00');
  await expect(bookingCard(page)).toContainText(
    'Friday, 8 January 2027 · 01:00',
  );
});

test('"slot taken" refreshes the times, keeps the rest, and points to the nearest', async ({
  open,
  standIn,
}) => {
  const { venue } = await standIn.registerVenue({
    ...RESTAURANT,
    services: [HAIRCUT],
  });
  const customer = await standIn.signIn();
  const page = await open(formPath(venue), {
    as: customer,
    expectedErrors: /409/,
  });
  await page.getByLabel('Party size').fill('٤');
  await choice(page, 'Outdoor').click();
  await choice(page, '17:00').click();
  await note(page).fill('By the window');
  const rival = await standIn.signIn();
  await justBefore(page, '/api/bookings', () =>
    rival.book(venue, '2027-01-06 17:00', {
      partySize: 2,
      seating: 'indoor',
    }),
  );

  await button(page, 'Send request').click();
  await expect(page.getByText('Slot taken')).toBeVisible();
  await expect(choice(page, '17:00, taken')).toBeDisabled();
  const nearest = page.getByRole('group', { name: 'The nearest free times' });
  await expect(nearest).toBeInViewport();
  await expect(nearest).toHaveText('15:0016:0018:0019:00');

  await button(nearest, '18:00').click();
  await sendRequest(page);
  await expect(page.getByText('Slot taken')).toHaveCount(0);
  expect(await bookingsOf(customer)).toMatchObject([
    {
      start: riyadh('2027-01-06 18:00'),
      partySize: 4,
      seating: 'outdoor',
      note: 'By the window',
    },
  ]);
});

test('each pending limit names the requests in the way, and the form waits while one is cancelled', async ({
  open,
  standIn,
}) => {
  const { venue } = await standIn.registerVenue();
  const customer = await standIn.signIn();
  await customer.book(venue, '2027-01-07 10:00');
  for (const [index, name] of [
    'Sara',
    'Omar',
    'Huda',
    'Ali',
    'Mona',
  ].entries()) {
    const { id } = await customer.post('/me/family', {
      name,
      relation: 'other',
    });
    if (name !== 'Mona')
      await customer.book(venue, `2027-01-07 1${index + 1}:00`, {
        familyMemberId: id,
      });
  }
  const page = await open(formPath(venue), {
    as: customer,
    expectedErrors: /409/,
  });
  await choice(page, '17:00').click();
  await note(page).fill('First visit');

  await button(page, 'Send request').click();
  await expect(shown(page, 'already has a request waiting')).toBeInViewport();
  await expect(page.getByRole('link')).toHaveText([/Noura Hassan.*10:00/]);

  await choice(page, 'Mona').click();
  await button(page, 'Send request').click();
  await expect(shown(page, 'already have 5 requests')).toBeInViewport();
  await expect(page.getByRole('link')).toHaveCount(5);

  await page.getByRole('link', { name: 'Omar' }).click();
  await button(page, 'Cancel request').click();
  await button(page.getByRole('dialog'), 'Cancel request').click();
  await expect(badge(page, 'Cancelled')).toBeVisible();
  await button(page, 'Back').click();

  await expect(shown(page, 'already have 5 requests')).toHaveCount(0);
  await sendRequest(page);
  expect(await bookingsOf(customer)).toContainEqual(
    expect.objectContaining({ personName: 'Mona', note: 'First visit' }),
  );
});

test.describe('Send makes exactly one booking', () => {
  async function readyToSend({ open, standIn }, fault?) {
    const { venue, staff } = await standIn.registerVenue();
    const customer = await standIn.signIn();
    const page = await open(formPath(venue), {
      as: customer,
      expectedErrors: fault && /409|401|net::ERR_|WebSocket/,
    });
    await choice(page, '17:00').click();
    await note(page).fill('Short at the sides');
    if (fault) await standIn.fault('POST', '/api/bookings', fault);

    async function expectOneRequest() {
      await expect(page.getByText('Request sent.')).toBeVisible();
      await expect(bookingCard(page)).toHaveCount(1);
      expect((await staff.get('/staff/bookings')).items).toMatchObject([
        { start: riyadh('2027-01-06 17:00'), note: 'Short at the sides' },
      ]);
    }
    return {
      page,
      customer,
      send: button(page, 'Send request'),
      expectOneRequest,
    };
  }

  test('on a double tap', async ({ open, standIn }) => {
    const { send, expectOneRequest } = await readyToSend({ open, standIn });
    await send.evaluate((element) => {
      element.click();
      element.click();
    });
    await expectOneRequest();
  });

  test('after a 409', async ({ open, standIn }) => {
    const { page, send, expectOneRequest } = await readyToSend(
      { open, standIn },
      '409',
    );
    await Promise.all([
      page.waitForRequest(/slots\?.*date=2027-01-06/),
      send.click(),
    ]);
    await expect(shown(page, '17:00 is no longer free')).toBeVisible();
    await sendRequest(page, '17:00');
    await expectOneRequest();
  });

  test('after a 401 and signing in again', async ({ open, standIn }) => {
    const { page, customer, send, expectOneRequest } = await readyToSend(
      { open, standIn },
      '401',
    );
    await standIn.setClock(riyadh('2027-01-06 09:01'));
    await send.click();
    await signInOnScreen(page, standIn, customer.phone);
    await send.click();
    await expectOneRequest();
  });

  test('after a timeout', async ({ open, standIn }) => {
    const { page, send, expectOneRequest } = await readyToSend(
      { open, standIn },
      'timeout',
    );
    await send.click();
    await expect(shown(page, 'taking too long')).toBeInViewport({
      timeout: 40_000,
    });
    await send.click();
    await expectOneRequest();
  });

  test('when the reply is lost', async ({ open, standIn }) => {
    const { send, expectOneRequest } = await readyToSend(
      { open, standIn },
      'drop-reply',
    );
    await send.click();
    await expectOneRequest();
  });
});

test('a long note is counted and refused, and is not left behind without a question', async ({
  open,
  standIn,
}) => {
  const { venue } = await standIn.registerVenue();
  const page = await open(formPath(venue), { as: await standIn.signIn() });
  await choice(page, '17:00').click();
  await note(page).fill('👍🏽'.repeat(301));
  await expect(page.getByText('301 of 300')).toBeVisible();
  await button(page, 'Send request').click();
  await expect(page.getByText('This is too long.')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Keep writing').click();
  await expect(note(page)).toHaveValue('👍🏽'.repeat(301));
  await button(page, 'Back').click();
  await button(page, 'Leave').click();
  await expect(note(page)).toHaveCount(0);
});

test('a link with a bad time, booking or service still leads somewhere', async ({
  open,
  standIn,
}) => {
  const { venue } = await standIn.registerVenue();
  const page = await open(formPath(venue), {
    as: await standIn.signIn(),
    expectedErrors: /40[04]/,
  });
  for (const query of [
    'start=soon',
    'start=0001-01-01T00:00Z',
    'start=9999-01-01T00:00Z',
    'repeat=nothing',
  ]) {
    await page.goto(`${formPath(venue)}?${query}`);
    await expect(dayTile(page, '6 January')).toBeChecked();
    await expect(shown(page, 'Choose a time')).toBeVisible();
  }

  await page.goto(`${formPath(venue)}?start=${riyadh('2027-01-09 17:10')}`);
  await expect(dayTile(page, '9 January')).toBeChecked();
  await expect(shown(page, '17:10 is no longer free')).toBeVisible();

  await page.goto(`/venues/${venue.id}/book/retired`);
  await button(page, 'See the venue’s services').click();
  await expect(button(page, 'Book Haircut')).toBeVisible();
});

for (const timezoneId of ['America/Sao_Paulo', 'Asia/Dubai']) {
  test(`a phone in ${timezoneId} shows the venue's own time everywhere`, async ({
    open,
    standIn,
  }) => {
    const { venue, staff } = await standIn.registerVenue({
      hours: everyDay('18:00', '00:00'),
    });
    const customer = await standIn.signIn();
    const page = await open(formPath(venue), { as: customer, timezoneId });
    await dayTile(page, '7 January').click();
    await expect(shown(page, /^Riyadh time$/)).toBeVisible();
    await sendRequest(page, '23:00');

    const [{ id, start }] = await bookingsOf(customer);
    expect(start).toBe('2027-01-07T20:00:00.000Z');
    await expect(bookingCard(page)).toContainText(
      'Thursday, 7 January 2027 · 23:00' + '29 Rajab 1448 AH · Riyadh time',
    );

    await staff.post(`/staff/bookings/${id}/accept`);
    await button(page, 'Show e-ticket').click();
    for (const fact of [
      /^23:00$/,
      /^Thursday, 7 January 2027$/,
      /AH · Riyadh time/,
    ])
      await expect(shown(page, fact)).toBeVisible();
  });
}

test('Arabic-Indic digits are shown, and the dates sent are still read', async ({
  open,
  standIn,
}) => {
  const { venue } = await standIn.registerVenue(RESTAURANT);
  const customer = await standIn.signIn();
  const page = await open(formPath(venue), {
    as: customer,
    locale: 'ar',
    arabicDigits: true,
  });
  await button(page, 'زيادة العدد').click();
  await expect(page.getByLabel('عدد الضيوف')).toHaveValue('٣');
  await choice(page, '١٧:٠٠').click();
  await button(page, 'إرسال الطلب').click();

  await expect(bookingCard(page, 'مطعم الميناء')).toContainText('٣ ضيوف');
  await expect(bookingCard(page, 'مطعم الميناء')).not.toContainText(/\d/);
  expect(await bookingsOf(customer)).toMatchObject([
    { start: riyadh('2027-01-06 17:00'), partySize: 3 },
  ]);
});
