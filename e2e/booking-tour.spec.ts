import { createRequire } from 'node:module';

import { button, choice } from './support/controls';
import { formPath, RESTAURANT } from './support/customer';
import { inspect } from './support/inspect';
import { expect, LOCALES, test } from './support/journey';
import { everyDay, riyadh } from './support/stand-in';

// The app's package is CommonJS.
const require = createRequire(import.meta.url);

for (const locale of LOCALES) {
  const words = require(`../client/locales/${locale}`)[locale];

  test(`the booking form reads well in ${locale}`, async ({
    open,
    standIn,
  }) => {
    const { venue } = await standIn.registerVenue({
      ...RESTAURANT,
      hours: everyDay('13:00', '02:00'),
      services: [{ ...RESTAURANT.services[0], capacityPerSlot: 1 }],
    });
    const page = await open(formPath(venue), {
      as: await standIn.signIn({ name: '' }),
      locale,
      expectedErrors: /409/,
    });
    const send = button(page, words.bookingForm.send);
    await send.click();
    await expect(page.getByRole('alert').first()).toBeVisible();
    await inspect(page, 'form-top');

    await page.getByLabel(words.bookingForm.yourName).fill('نورة حسن');
    await choice(page, '19:00').click();
    await (
      await standIn.signIn()
    ).book(venue, '2027-01-06 19:00', {
      partySize: 2,
      seating: 'indoor',
    });
    await send.click();
    await page
      .getByRole('group', { name: words.bookingForm.nearestTimes })
      .waitFor();
    await inspect(page, 'form-slot-taken');

    await choice(page, '00:00').click();
    await page.getByText(words.bookingForm.howItWorks).scrollIntoViewIfNeeded();
    await inspect(page, 'form-summary');

    await send.click();
    await button(page, words.booking.anotherPerson).waitFor();
    await inspect(page, 'bookings-sent');

    await button(page, words.booking.anotherPerson).click();
    await page.getByRole('dialog').waitFor();
    await inspect(page, 'family-dialog');

    await button(page, words.common.close).click();
    await choice(page, words.bookingForm.me).click();
    await send.click();
    await page.getByText(words.errors.pending_at_venue).waitFor();
    await inspect(page, 'form-limit');
  });

  test(`bookings, tickets, reviews and family read well in ${locale}`, async ({
    open,
    standIn,
  }) => {
    const { venue, staff } = await standIn.registerVenue();
    const customer = await standIn.signIn({ name: 'نورة حسن' });
    const sara = await customer.post('/me/family', {
      name: 'سارة',
      relation: 'daughter',
      birthYear: 2016,
    });
    async function answered(time, ...answers) {
      const { id } = await customer.book(venue, time, {
        familyMemberId: sara.id,
        note: 'قصير من الجانبين',
      });
      for (const [action, body] of answers)
        await staff.post(`/staff/bookings/${id}/${action}`, body);
      return id;
    }
    await answered('2027-01-06 12:00', ['accept'], ['complete']);
    await answered('2027-01-07 10:00', ['decline', { reason: 'fully_booked' }]);
    await answered('2027-01-08 17:00', ['accept']);
    await answered('2027-01-09 17:00', [
      'propose',
      { start: riyadh('2027-01-09 18:30') },
    ]);
    const { items } = await customer.get('/notifications');
    await customer.post('/notifications/read', {
      ids: items.map(({ id }) => id),
    });

    const page = await open('/bookings', { as: customer, locale });
    const card = (status) =>
      page.getByRole('button', { name: words.terms.status[status] }).first();
    const back = () => button(page, words.common.back).click();
    await card('proposed').waitFor();
    await inspect(page, 'bookings-upcoming');

    await card('proposed').click();
    await inspect(page, 'booking-proposed');
    await back();

    await card('confirmed').click();
    await button(page, words.booking.cancelBooking).scrollIntoViewIfNeeded();
    await inspect(page, 'booking-confirmed');
    await button(page, words.ticket.show).click();
    await inspect(page, 'ticket');
    await back();
    await back();

    await page.getByRole('tab', { name: words.booking.tab.past }).click();
    await card('declined').waitFor();
    await inspect(page, 'bookings-past');

    await button(page, words.review.title).click();
    await page.getByRole('radio').nth(3).click();
    await inspect(page, 'review');

    await page.goto('/profile/family');
    await page.getByText('سارة').waitFor();
    await inspect(page, 'family');
  });
}
