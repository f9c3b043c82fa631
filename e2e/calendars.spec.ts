import { formPath } from './support/customer';
import { inspect } from './support/inspect';
import { expect, test } from './support/journey';
import { everyDay, riyadh } from './support/stand-in';

const RAMADAN_NIGHTS = {
  calendar: 'hijri',
  from: '09-01',
  to: '09-30',
  hours: everyDay('21:00', '03:00'),
};
const EID_CLOSURE = {
  calendar: 'hijri',
  from: '10-01',
  to: '10-03',
  hours: [],
};

const WORDS = {
  en: {
    calendar: 'Calendar',
    hijri: 'Hijri',
    next: 'Next month',
    midShaban: 'Saturday, 23 January 2027, 15 Sha’ban 1448 AH',
    eid: 'Wednesday, 10 March 2027, 2 Shawwal 1448 AH. Eid al-Fitr. Closed',
    full: /, 12 March.*Full/,
    lastDay: ', 6 April 2027',
    bothMonths: 'Rajab – Sha’ban 1448 AH',
    april: 'April 2027',
  },
  ar: {
    calendar: 'التقويم',
    hijri: 'هجري',
    next: 'الشهر التالي',
    midShaban: 'السبت 23 يناير 2027، الموافق 15 شعبان 1448 هـ',
    eid: 'الأربعاء 10 مارس 2027، الموافق 2 شوال 1448 هـ. عيد الفطر. مغلق',
    full: / 12 مارس.*ممتلئ/,
    lastDay: ' 6 أبريل 2027',
    bothMonths: 'رجب – شعبان 1448 هـ',
    april: 'أبريل 2027',
  },
};

for (const [locale, words] of Object.entries(WORDS)) {
  test(`the date strip draws its days as it is scrolled, up to the last one, in ${locale}`, async ({
    open,
    standIn,
  }) => {
    const { venue } = await standIn.registerVenue();
    const page = await open(formPath(venue), {
      as: await standIn.signIn(),
      locale,
    });
    const days = page.getByRole('radio', { name: /2027/ });
    await expect(days).toHaveCount(14);

    // A keyboard, like a screen reader, scrolls by moving on.
    await days.last().focus();
    await expect(days).toHaveCount(28);

    await days.nth(13).hover();
    await page.mouse.wheel(locale === 'ar' ? -10_000 : 10_000, 0);
    const lastDay = page.getByRole('radio', { name: words.lastDay });
    await expect(lastDay).toBeInViewport();
    await lastDay.click();
    await expect(lastDay).toBeChecked();
  });

  test(`someone told "come on 15 Sha’ban" finds it without converting, in ${locale}`, async ({
    open,
    standIn,
  }) => {
    const { venue, staff } = await standIn.registerVenue({
      specialHours: [RAMADAN_NIGHTS, EID_CLOSURE],
    });
    await staff.post('/staff/blocks', {
      start: riyadh('2027-03-12 09:00'),
      end: riyadh('2027-03-12 21:00'),
    });
    const page = await open(formPath(venue), {
      as: await standIn.signIn(),
      locale,
    });
    const picker = page.getByRole('dialog');
    const day = (within, name) => within.getByRole('radio', { name });
    const openPicker = () =>
      page.getByRole('button', { name: words.calendar }).click();
    const turn = () => picker.getByRole('button', { name: words.next }).click();
    await expect(page.getByText(words.bothMonths)).toBeVisible();

    await openPicker();
    await picker.getByRole('tab', { name: words.hijri }).click();
    await turn();
    await expect(day(picker, words.midShaban)).toHaveText('1523');
    await day(picker, words.midShaban).click();
    await expect(day(page, words.midShaban)).toBeChecked();
    await expect(day(page, words.midShaban)).toBeInViewport({ ratio: 0.9 });
    await inspect(page, 'date-strip');

    // It is still paging by Hijri month.
    await openPicker();
    await turn();
    await expect(picker.getByRole('radio')).toHaveCount(29);
    await inspect(page, 'month-picker-ramadan');
    await turn();
    await expect(day(picker, words.eid)).toBeDisabled();
    await expect(day(picker, words.full)).toBeVisible();
    await expect(
      picker.getByRole('button', { name: words.next }),
    ).toBeDisabled();
    await inspect(page, 'month-picker-eid');

    await day(picker, words.lastDay).click();
    await expect(day(page, words.lastDay)).toBeInViewport({ ratio: 0.9 });
    await expect(page.getByText(words.april, { exact: true })).toBeVisible();
  });
}

for (const [timezoneId, note] of [
  ['Asia/Riyadh', ''],
  ['America/Sao_Paulo', ' · Riyadh time'],
  ['Pacific/Kiritimati', ' · Riyadh time'],
]) {
  test(`half past midnight on 1 Ramadan reads the same on a device in ${timezoneId}`, async ({
    open,
    standIn,
  }) => {
    const { venue } = await standIn.registerVenue({
      hours: everyDay('00:30', '06:30'),
    });
    const customer = await standIn.signIn();
    const booking = await customer.book(venue, '2027-02-08 00:30');
    expect(booking.start).toBe('2027-02-07T21:30:00.000Z');

    const page = await open(`/bookings/${booking.id}`, {
      as: customer,
      timezoneId,
    });
    await expect(
      page.getByText(/^Monday, 8 February 2027 · 00:30/),
    ).toBeVisible();
    await expect(
      page.getByText(`1 Ramadan 1448 AH${note}`, { exact: true }),
    ).toBeVisible();
  });
}

test('with Arabic-Indic digits, no Latin digit is shown and none but Latin ones are sent', async ({
  open,
  standIn,
}) => {
  const { venue } = await standIn.registerVenue();
  const page = await open(formPath(venue), {
    as: await standIn.signIn(),
    locale: 'ar',
    arabicDigits: true,
  });
  const slotsAsked = page.waitForRequest(/slots\?.*date=2027-01-20/);
  await page.getByRole('radio', { name: ' ١٩ يناير' }).scrollIntoViewIfNeeded();
  await page.getByRole('radio', { name: ' ٢٠ يناير' }).click();
  await slotsAsked;
  await page.getByRole('radio').filter({ hasText: '١٧:٠٠' }).click();
  expect(await page.locator('body').innerText()).not.toMatch(/\d/);

  const sent = page.waitForRequest(
    (request) =>
      request.method() === 'POST' && request.url().endsWith('/bookings'),
  );
  await page.getByRole('button', { name: 'إرسال الطلب' }).click();
  expect((await sent).postDataJSON().start).toBe('2027-01-20T14:00:00.000Z');
  await expect(page.getByRole('article')).toContainText('١٢ شعبان ١٤٤٨');
  expect(await page.locator('body').innerText()).not.toMatch(/\d/);
});
