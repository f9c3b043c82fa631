import { button, field, tab } from './support/controls';
import { inspect } from './support/inspect';
import { expect, SESSION_ENDING, test } from './support/journey';
import { choosePhotos, DESKTOP, photo } from './support/website';

async function openPortal(open, standIn, path, device = {}) {
  const { venue, staff: owner } = await standIn.registerVenue();
  const page = await open(path, { as: owner, viewport: DESKTOP, ...device });
  return { venue, owner, page, saved: () => owner.get('/business/venue') };
}

test('an owner edits the details and services, and a booking keeps its terms', async ({
  open,
  standIn,
}) => {
  const { venue, page, saved } = await openPortal(open, standIn, '/business');
  const customer = await standIn.signIn();
  const { id } = await customer.book(venue, '2027-01-07 10:00');

  await tab(page, 'Details').click();
  await field(page, 'Name in English').fill('Palm Barbers');
  await page.getByLabel('Time zone').selectOption('Dubai time');
  await tab(page, 'Services').click();
  await expect(page).toHaveURL('/business/services');
  await page.goBack();
  await expect(field(page, 'Name in English')).toHaveValue('Palm Barbers');
  await expect(page.getByText('Not saved yet')).toBeVisible();
  await button(page, 'Save changes').click();
  await expect(page.getByText('Not saved yet')).toBeHidden();

  await tab(page, 'Services').click();
  await button(page, /^Edit .Haircut/).click();
  await field(page, 'Price (SAR)').fill('55');
  await page.keyboard.press('Escape');
  await button(page, 'Keep writing').click();
  await button(page, 'Save').click();
  await expect(page.getByText('SAR 55.00', { exact: true })).toBeVisible();

  await button(page, 'Add a service').click();
  await field(page, 'Name in Arabic').fill('حلاقة ذقن');
  await field(page, 'Name in English').fill('Shave');
  await field(page, 'Price (SAR)').fill('1,250');
  await button(page, 'Save').click();
  await button(page, /^Retire .Haircut/).click();
  await button(page, 'Retire').click();
  await expect(page.getByText('SAR 55.00', { exact: true })).toBeHidden();

  await field(page, /How many customers/).fill('3');
  await button(page, 'Save changes').click();
  await expect(page.getByText('a lower limit of its own')).toBeVisible();

  expect(await saved()).toMatchObject({
    name: { en: 'Palm Barbers' },
    timeZone: 'Asia/Dubai',
    maxConcurrent: 3,
    services: [{ name: { en: 'Shave' }, priceMinor: 125000 }],
  });
  expect(await customer.get(`/bookings/${id}`)).toMatchObject({
    status: 'pending',
    service: { priceMinor: 4000 },
  });
});

test('with Arabic-Indic digits, the fields show them, and save the same values', async ({
  open,
  standIn,
}) => {
  const { page, saved } = await openPortal(open, standIn, '/business/details', {
    locale: 'ar',
    arabicDigits: true,
  });
  const before = await saved();
  const position = field(page, /الإحداثيات/);
  await expect(position).toHaveValue('٢٤٫٧٠٠٠٠٠, ٤٦٫٦٨٠٠٠٠');
  await expect(field(page, /هاتف/)).toHaveValue('+٩٦٦١١٢٣٤٥٦٧٨');
  await inspect(page, 'portal-details-digits');

  for (const pasted of [
    'https://maps.example/#map=17/24.7/46.68',
    '24.7,46.68',
  ]) {
    await position.fill(pasted);
    await position.blur();
    await expect(position).toHaveValue(pasted);
  }

  await tab(page, 'الخدمات').click();
  await button(page, /^تعديل .قص شعر/).click();
  const price = field(page, /السعر/);
  await expect(price).toHaveValue('٤٠٫٠٠');
  await expect(field(page, /المدة/)).toHaveValue('٦٠');
  await inspect(page, 'portal-service-digits');
  await price.press('Home');
  await price.pressSequentially('12');
  await price.blur();
  await expect(price).toHaveValue('١٢٤٠٫٠٠');
  await button(page, 'حفظ').click();
  await expect
    .poll(async () => (await saved()).services)
    .toEqual([{ ...before.services[0], priceMinor: 124000 }]);
});

test('changes of hours show their dates and the bookings that they leave out', async ({
  open,
  standIn,
}) => {
  const { venue, staff: owner } = await standIn.registerVenue();
  await (await standIn.signIn()).book(venue, '2027-02-10 10:00');
  await (
    await standIn.signIn({ name: 'Omar' })
  ).book(venue, '2027-01-07 20:00');
  const page = await open('/business/hours', { as: owner, viewport: DESKTOP });
  const dialog = page.getByRole('dialog');

  await field(page, 'Thursday, shift 1: closes').fill('6 pm');
  await expect(page.getByText('1 booking falls outside')).toBeVisible();
  await expect(page.getByText('Omar')).toBeVisible();
  await button(page, 'Save changes').click();

  await tab(page, 'Special hours').click();
  await button(page, 'Other dates').click();
  await button(page, /^First day/).click();
  await button(page, 'Next month').click();
  await page.getByRole('radio', { name: ', 22 February' }).click();
  await expect(button(page, /^Last day.*22 February/)).toBeVisible();
  await button(page, 'Save').click();

  await button(page, 'Set Ramadan hours').click();
  await expect(dialog).toContainText(
    'Monday, 8 February 2027 – Monday, 8 March 2027',
  );
  await expect(dialog).toContainText('1 Ramadan 1448 AH – 29 Ramadan 1448 AH');
  await expect(dialog).toContainText(/1 booking falls outside.*Noura Hassan/);
  await field(page, 'Every day, shift 1: opens').fill('10');
  await expect(dialog).toContainText('1 booking falls on these dates, within');
  await button(page, 'Save').click();
  await expect(button(page, 'Set Ramadan hours')).toBeHidden();

  await button(page, 'Edit 1 Ramadan – 30 Ramadan').click();
  await page.getByLabel('Last day: day').selectOption('27');
  await button(page, 'Save').click();
  await expect(dialog).toBeHidden();
  const { hours, specialHours } = await owner.get('/business/venue');
  expect(hours[4]).toEqual({ day: 4, open: '09:00', close: '18:00' });
  expect(specialHours).toMatchObject([
    { to: '09-27', hours: Array(7).fill({ open: '10:00', close: '02:00' }) },
    { from: '2027-02-22', to: '2027-02-22', hours: [] },
  ]);

  await button(page, 'Remove 1 Ramadan – 27 Ramadan').click();
  await button(page, 'Remove').click();
  await expect(button(page, 'Set Ramadan hours')).toBeVisible();
});

test('each refused photo is named with its cause, and a cut upload can be tried again', async ({
  open,
  standIn,
}) => {
  const { page, saved } = await openPortal(open, standIn, '/business/photos', {
    expectedErrors: /400|net::ERR/,
  });
  const good = await photo();
  const gif = Buffer.from(
    'R0lGODlhAQABAIAAAAAAAP///yH5BAEAAAAALAAAAAABAAEAAAIBRAA7',
    'base64',
  );

  await choosePhotos(page, [
    { name: 'menu.pdf', mimeType: 'application/pdf', buffer: good.buffer },
    { ...good, name: 'huge.jpg', buffer: Buffer.alloc(15 * 1024 * 1024 + 1) },
    { ...good, name: 'broken.jpg', buffer: Buffer.from('not a picture') },
    { ...good, name: 'renamed.jpg', buffer: gif },
  ]);
  await expect(page.getByRole('alert')).toHaveText([
    /renamed\.jpg.*JPEG, PNG or WebP/,
    /menu\.pdf.*JPEG, PNG or WebP/,
    /huge\.jpg.*larger than 15 MB/,
    /broken\.jpg.*damaged/,
  ]);
  await button(page, /^Remove .renamed/).click();

  const held = new Promise((resolve) => {
    void page.route('**/api/business/photos', resolve, { times: 1 });
  });
  await choosePhotos(page, [good]);
  await expect(page.getByRole('progressbar', { name: 'front' })).toBeVisible();
  await (await held).abort();
  await button(page, 'Try again').click();
  await expect(button(page, 'Remove photo 1')).toBeVisible();

  await choosePhotos(page, Array(10).fill(good));
  await expect(button(page, 'Remove photo 10')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveText([/can have 10 photos/]);

  await button(page, 'Remove photo 1').click();
  await button(page, 'Remove').click();
  await expect(button(page, 'Remove photo 10')).toBeHidden();
  expect((await saved()).photos).toHaveLength(9);
});

test('a removed colleague loses access at once', async ({ open, standIn }) => {
  const { staff: owner } = await standIn.registerVenue();
  const omar = await standIn.signIn({ name: 'Omar' });
  const { id } = await owner.post('/business/team/invitations', {
    phone: omar.phone,
  });
  const user = await omar.post(`/me/invitations/${id}/accept`);

  const colleague = await open('/business', {
    as: { ...omar, user },
    expectedErrors: /403/,
  });
  await expect(colleague.getByText('Its owner manages')).toBeVisible();
  const page = await open('/business/team', {
    as: owner,
    expectedErrors: /409/,
  });
  await field(page, 'Colleague’s mobile number').fill(omar.phone);
  await field(page, 'Colleague’s mobile number').press('Enter');
  await expect(page.getByRole('alert')).toContainText('already on your team');
  await field(page, 'Colleague’s mobile number').fill('0557654321');
  await button(page, 'Invite').click();
  await button(page, /^Withdraw the invitation/).click();
  await expect(page.getByText('+966557654321')).toBeHidden();

  await button(page, /^Remove .Omar/).click();
  await button(page, 'Remove').click();
  await expect(page.getByText('Omar')).toHaveCount(0);

  await expect(omar.get('/staff/bookings')).rejects.toThrow('403');
  await colleague.goto('/staff');
  await expect(colleague.getByText(/not on a venue/)).toBeVisible();
});

test('a paused venue leaves the list until it is resumed', async ({
  open,
  standIn,
}) => {
  const { page } = await openPortal(open, standIn, '/business', {
    expectedErrors: SESSION_ENDING,
  });
  const listed = async () => (await standIn.guest.get('/venues')).items.length;

  await button(page, 'Pause the venue').click();
  await expect(page.getByText('Paused', { exact: true })).toBeVisible();
  expect(await listed()).toBe(0);
  await button(page, 'Resume requests').click();
  await expect(page.getByText('Taking requests')).toBeVisible();
  expect(await listed()).toBe(1);

  await button(page, /العربية/).click();
  await expect(page.getByText('تستقبل الطلبات')).toBeVisible();
  await button(page, 'تسجيل الخروج').click();
  await expect(button(page, 'سجّل منشأتك')).toBeVisible();
});
