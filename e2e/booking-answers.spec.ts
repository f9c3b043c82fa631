import { button, choice } from './support/controls';
import {
  badge,
  bookingCard,
  dayTile,
  deviceStorage,
  formPath,
  justBefore,
  sendRequest,
  shown,
} from './support/customer';
import { expect, test } from './support/journey';
import { confirmedBooking } from './support/scenes';
import {
  acceptRequest,
  declineRequest,
  proposeTime,
  requestCard,
} from './support/staff';
import { HAIRCUT, riyadh } from './support/stand-in';

const history = (page) => page.getByRole('listitem');

/** A request for 17:00 tomorrow, open on the customer's device and in the venue's inbox. */
async function pendingOnBothSides({ open, standIn }, device = {}) {
  const { venue, staff } = await standIn.registerVenue();
  const customer = await standIn.signIn();
  const { id } = await customer.book(venue, '2027-01-07 17:00', {
    note: 'Short at the sides',
  });
  const page = await open(`/bookings/${id}`, { as: customer, ...device });
  await expect(shown(page, 'The venue has 24 hr left')).toBeVisible();
  const inbox = await open('/staff', { as: staff });
  await expect(requestCard(inbox)).toBeVisible();
  return { venue, staff, customer, id, page, inbox };
}

test('a request is sent, accepted and cancelled, and its ticket leaves the device', async ({
  open,
  standIn,
}) => {
  const { venue, staff } = await standIn.registerVenue();
  const customer = await standIn.signIn();
  const inbox = await open('/staff', { as: staff });
  const page = await open(formPath(venue), { as: customer });
  await sendRequest(page, '17:00');
  await acceptRequest(inbox);

  await badge(bookingCard(page), 'Confirmed').click();
  await expect(shown(page, /6 January.*28 Rajab.*15:00/)).toBeVisible();
  const [{ ticketCode }] = (await customer.get('/bookings')).items;
  await expect.poll(() => deviceStorage(page)).toContain(ticketCode);

  await button(page, 'Cancel booking').click();
  await button(page, 'Keep it').click();
  await button(page, 'Cancel booking').click();
  await button(page.getByRole('dialog'), 'Cancel booking').click();

  await expect(inbox.getByText('A customer cancelled a booking')).toBeVisible();
  await expect(history(page)).toHaveText([
    /You sent the request/,
    /The venue confirmed/,
    /You cancelled/,
  ]);
  await expect.poll(() => deviceStorage(page)).not.toContain(ticketCode);
});

test('a decline shows its reason, and one tap starts the same booking again', async ({
  open,
  standIn,
}) => {
  const { page, inbox } = await pendingOnBothSides({ open, standIn });
  await declineRequest(inbox, { reason: 'We are fully booked' });
  await expect(shown(page, /Reason: .We are fully booked/)).toBeVisible();

  await button(page, 'Book again').click();
  await expect(dayTile(page, '7 January')).toBeChecked();
  await sendRequest(page, '19:00');
  await expect(requestCard(inbox)).toHaveText([/19:00.*Short at the sides/]);
});

test('the customer declines a proposal', async ({ open, standIn }) => {
  const { page, inbox } = await pendingOnBothSides({ open, standIn });
  await proposeTime(inbox, '18:30');
  await button(page, 'Decline').click();
  await button(page.getByRole('dialog'), 'Decline').click();

  await expect(badge(page, 'Declined')).toBeVisible();
  await expect(history(page)).toHaveText([
    /You sent the request.*17:00/,
    /The venue proposed another time.*18:30/,
    /You declined the new time/,
  ]);
  await expect(requestCard(inbox)).toHaveCount(0);
});

test('a replaced proposal is the one accepted, even when the reply is lost', async ({
  open,
  standIn,
}) => {
  const { id, page, inbox } = await pendingOnBothSides(
    { open, standIn },
    { expectedErrors: /net::ERR_/ },
  );
  await proposeTime(inbox, '18:30');
  await expect(page.getByLabel('New time')).toContainText('18:30');
  await proposeTime(inbox, '11:15', { day: '9 January' });
  await expect(page.getByLabel('New time')).toContainText('11:15');

  const path = `/api/bookings/${id}/accept-proposal`;
  await standIn.fault('POST', path, 'drop-reply');
  await button(page, 'Accept new time').click();
  await expect(badge(page, 'Confirmed')).toBeVisible();
  await expect(shown(page, /9 January 2027 · 11:15/)).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await expect(requestCard(inbox)).toHaveCount(0);
});

test('when the offered time has gone, picking another declines the offer', async ({
  open,
  standIn,
}) => {
  const { venue, customer, id, page, inbox } = await pendingOnBothSides(
    { open, standIn },
    { expectedErrors: /409/ },
  );
  await proposeTime(inbox, '18:30');
  await (
    await standIn.signIn({ name: 'Omar' })
  ).book(venue, '2027-01-07 18:00');
  await button(page, 'Accept new time').click();
  await expect(shown(page, 'Slot taken')).toBeVisible();
  await expect(badge(page, 'Proposed')).toBeVisible();

  await button(page, 'Pick another time').click();
  await choice(page, '20:00').click();
  expect((await customer.get(`/bookings/${id}`)).status).toBe('proposed');
  await sendRequest(page);

  await expect(bookingCard(page)).toHaveText([/Pending.*20:00/]);
  expect((await customer.get(`/bookings/${id}`)).status).toBe('declined');
  await expect(requestCard(inbox)).toHaveText([/20:00/]);
});

test('an unanswered request expires on both sides', async ({
  open,
  standIn,
}) => {
  const { page, inbox } = await pendingOnBothSides({ open, standIn });
  await standIn.setClock(riyadh('2027-01-07 09:00'));

  await expect(badge(page, 'Expired')).toBeVisible();
  await expect(history(page).last()).toContainText('expired without an answer');
  await expect(button(page, 'Cancel request')).toHaveCount(0);
  await expect(requestCard(inbox)).toHaveCount(0);

  await button(page, 'Book again').click();
  await expect(choice(page, '17:00')).toBeChecked();
});

test('Cancel lasts until two hours before, and then becomes "Call the venue"', async ({
  open,
  standIn,
}) => {
  const salon = await standIn.registerVenue();
  const customer = await standIn.signIn();
  const { id } = await confirmedBooking(salon, customer, '2027-01-06 17:00');
  await standIn.setClock(riyadh('2027-01-06 14:58'));
  const page = await open(`/bookings/${id}`, {
    as: customer,
    expectedErrors: /409/,
  });
  await button(page, 'Cancel booking').click();

  await justBefore(page, `/api/bookings/${id}/cancel`, () =>
    standIn.setClock(riyadh('2027-01-06 15:01')),
  );
  await button(page.getByRole('dialog'), 'Cancel booking').click();
  await expect(button(page, 'Call the venue')).toBeVisible();
  await expect(button(page, 'Cancel booking')).toHaveCount(0);
  await expect(badge(page, 'Confirmed')).toBeVisible();
});

test('what people wrote stays text, and reorders nothing around it', async ({
  open,
  standIn,
}) => {
  const markup = `<script>alert(1)</script> '); DROP %{reason}`;
  const { venue, staff } = await standIn.registerVenue({
    name: { ar: 'صالون', en: `<b>Palm</b> \u202Eevil` },
    services: [{ ...HAIRCUT, name: { ar: 'قص', en: '\u202ECut' } }],
  });
  const customer = await standIn.signIn();
  const page = await open(formPath(venue), {
    as: customer,
    expectedErrors: /409/,
  });
  await page.getByLabel('Note for the venue').fill(markup);
  await sendRequest(page, '17:00');

  await page.goto(formPath(venue));
  await choice(page, '18:00').click();
  await button(page, 'Send request').click();
  const line = page.getByRole('link').getByText('Noura Hassan');
  const [serviceX, personX] = await line.evaluate((element) =>
    ['Cut', 'Noura'].map((word) => {
      const node = [...element.childNodes].find((child) =>
        child.textContent.includes(word),
      );
      const range = new Range();
      range.selectNodeContents(node);
      range.setStart(node, node.textContent.indexOf(word));
      return range.getBoundingClientRect().x;
    }),
  );
  expect(serviceX).toBeLessThan(personX);

  await line.click();
  const [{ id }] = (await customer.get('/bookings')).items;
  await staff.post(`/staff/bookings/${id}/decline`, { reason: markup });
  await expect(shown(page, markup)).toHaveCount(2);
  await expect(shown(page, /^<b>Palm<\/b> \u202E?evil$/)).toBeVisible();
});
