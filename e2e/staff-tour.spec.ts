import { inspect } from './support/inspect';
import { expect, LOCALES, test } from './support/journey';
import { confirmedBooking } from './support/scenes';
import { everyDay, HAIRCUT, riyadh } from './support/stand-in';

const TABLE = {
  ...HAIRCUT,
  name: { ar: 'طاولة عشاء', en: 'Dinner table' },
  durationMin: 90,
  capacityPerSlot: 3,
};

/** A restaurant's evening with one of everything in it. */
async function busyEvening(standIn) {
  const grill = await standIn.registerVenue({
    name: { ar: 'مشويات الجمر', en: 'Ember Grill' },
    category: 'restaurant',
    acceptsQueue: true,
    hours: everyDay('18:00', '02:00'),
    services: [TABLE],
  });
  const { venue, staff } = grill;
  const table = { partySize: 4, seating: 'outdoor' };
  const [noura, omar, layla] = [
    await standIn.signIn(),
    await standIn.signIn({ name: 'عبدالرحمن بن عبدالعزيز القحطاني' }),
    await standIn.signIn({ name: 'ليلى' }),
  ];

  await confirmedBooking(grill, noura, '2027-01-06 19:30', {
    partySize: 6,
    seating: 'family',
  });
  await confirmedBooking(grill, layla, '2027-01-07 00:00', table);
  await omar.book(venue, '2027-01-06 19:30', {
    ...table,
    note: 'عيد ميلاد، ونحتاج كرسي أطفال من فضلكم',
  });
  const { id } = await layla.book(venue, '2027-01-08 21:00', table);
  await staff.post(`/staff/bookings/${id}/propose`, {
    start: riyadh('2027-01-08 22:15'),
  });
  await staff.post('/staff/blocks', {
    start: riyadh('2027-01-06 22:00'),
    end: riyadh('2027-01-06 22:30'),
    label: 'break',
  });
  await standIn.setClock(riyadh('2027-01-06 18:10'));
  return { staff, outsider: noura };
}

for (const locale of LOCALES) {
  test(`the staff’s screens read well in ${locale}`, async ({
    open,
    standIn,
  }) => {
    test.slow();
    const { staff, outsider } = await busyEvening(standIn);
    const page = await open('/staff', {
      as: staff,
      locale,
      arabicDigits: true,
    });
    const press = (name) => page.getByRole('button', { name }).last().click();
    const openTab = (name) => page.getByRole('tab', { name }).click();

    async function inspectDialog(opener, name, choice?) {
      await press(opener);
      if (choice) await page.getByRole('radio', { name: choice }).click();
      await inspect(page, name);
      await press(/^Close$|^إغلاق$/);
    }

    await expect(page.getByRole('group')).toHaveCount(2);
    await inspect(page, 'staff-inbox');
    await inspectDialog(/New time|موعد آخر/, 'staff-propose');
    await inspectDialog(
      /Decline|رفض/,
      'staff-decline',
      /Another reason|سبب آخر/,
    );

    await openTab(/Agenda|الجدول/);
    await expect(
      page.getByText(/After midnight|بعد منتصف الليل/),
    ).toBeVisible();
    await inspect(page, 'staff-agenda');
    await inspectDialog('Noura Hassan', 'staff-booking');
    await inspectDialog(/Break|استراحة/, 'staff-block');
    await inspectDialog(/^21:00|^٢١:٠٠/, 'staff-new-block');

    await openTab(/Queue|الانتظار/);
    await inspectDialog(/Give a number|إعطاء رقم/, 'staff-number');
    await press(/Call next|نداء التالي/);
    await inspect(page, 'staff-queue');

    await page.setViewportSize({ width: 1280, height: 800 });
    await openTab(/Agenda|الجدول/);
    await inspect(page, 'staff-agenda-desktop');
    await openTab(/Inbox|الطلبات/);
    await inspect(page, 'staff-inbox-desktop');
    await press(/Scan ticket|مسح التذكرة/);
    await expect(page.getByText(/not available|غير متاحة/)).toBeVisible();
    await inspect(page, 'staff-no-camera');

    const outside = await open('/staff', { as: outsider, locale });
    await expect(outside.getByText(/not on a venue|لست ضمن/)).toBeVisible();
    await inspect(outside, 'staff-outsider');
  });
}
