import { button, field, tab } from './support/controls';
import { deviceStorage } from './support/customer';
import { expect, signInOnScreen, test } from './support/journey';
import { acceptRequest } from './support/staff';
import {
  chooseCity,
  choosePhotos,
  DESKTOP,
  fillDetails,
  fillServices,
  next,
  photo,
} from './support/website';

const keptPhotos = (page) =>
  page.evaluate(
    () =>
      new Promise((resolve) => {
        indexedDB.open('keyval-store').onsuccess = ({ target }) => {
          const store = target.result.transaction('keyval');
          store.objectStore('keyval').count().onsuccess = (counted) =>
            resolve(counted.target.result);
        };
      }),
  );

async function startWizard(open, standIn, device = {}) {
  const owner = await standIn.signIn();
  const page = await open('/business', { as: owner, ...device });
  await button(page, 'Register your venue').click();
  return { owner, page };
}

async function reachLastStep(page) {
  await next(page);
  await expect(page.getByText('Step 2 of 4')).toBeVisible();
  await next(page);
  await fillServices(page);
  await next(page);
}

test('a restaurant registers in Arabic, a customer books it, and an invited colleague accepts', async ({
  open,
  standIn,
}) => {
  const site = await open('/business', {
    locale: 'ar',
    viewport: DESKTOP,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await button(site, 'سجّل منشأتك').click();
  await signInOnScreen(site, standIn);
  await fillDetails(site);
  await next(site);

  await field(site, 'الأحد، الفترة 1: من').fill('١ م');
  await button(site, 'نسخ لكل الأيام: الأحد').click();
  await button(site, 'تحديد ساعات رمضان').click();
  await field(site, 'يوميًا، الفترة 1: من').fill('٦:٣٠ م');
  await field(site, 'يوميًا، الفترة 1: إلى').fill('٣');
  await button(site, 'حفظ').click();
  await expect(site.getByText('18:30 – 03:00')).toBeVisible();
  await next(site);

  await fillServices(site, '٢٥٫٥');
  await next(site);
  await choosePhotos(site, [await photo()]);
  await expect(site.getByText('الغلاف', { exact: true })).toBeVisible();
  await button(site, 'نشر المنشأة').click();

  await button(site, 'نسخ الرابط').click();
  const link = await site.evaluate(() => navigator.clipboard.readText());
  await button(site, 'ابدأ استقبال الطلبات').click();
  await expect(site).toHaveURL('/staff');
  await expect(site.getByRole('heading', { name: 'الطلبات' })).toBeVisible();

  const venue = await standIn.guest.get(new URL(link).pathname);
  expect(venue).toMatchObject({
    name: { ar: 'مطعم السدرة', en: 'Sidra Kitchen' },
    phone: '+966501234567',
    lat: 24.701,
    lng: 46.672,
    maxConcurrent: 8,
    hours: Array(7).fill({ open: '13:00', close: '00:00' }),
    specialHours: [
      {
        from: '09-01',
        to: '09-30',
        hours: Array(7).fill({ open: '18:30', close: '03:00' }),
      },
    ],
    services: [{ priceMinor: 2550, currency: 'SAR', capacityPerSlot: 8 }],
    photos: [{ id: expect.any(String) }],
  });

  await site.goBack();
  await tab(site, 'الفريق').click();
  await field(site, 'رقم جوال الزميل').fill('٠٥٥ ٧٦٥ ٤٣٢١');
  await button(site, 'دعوة').click();
  await expect(site.getByText('+966557654321')).toBeVisible();

  const customer = await open('/', { as: await standIn.signIn() });
  await customer.getByRole('searchbox').fill('sidra');
  await button(customer, /^Sidra Kitchen/).click();
  await button(customer, 'Book Table').click();
  await customer.getByRole('radio', { name: '19:00' }).click();
  await customer.getByRole('radio', { name: 'Outdoor' }).click();
  await button(customer, 'Send request').click();
  await expect(customer.getByText('Pending', { exact: true })).toBeVisible();

  const colleague = await open('/profile', {
    as: await standIn.signIn({ name: 'Omar', phone: '+966557654321' }),
  });
  await button(colleague, 'Accept invitation').click();
  await expect(button(colleague, 'Accept invitation')).toBeHidden();
  await colleague.goto('/staff');
  await acceptRequest(colleague);
  await expect(customer.getByText('Confirmed', { exact: true })).toBeVisible();
});

test('the draft survives reloads and a 401, photos included', async ({
  open,
  standIn,
}) => {
  const { owner, page } = await startWizard(open, standIn, {
    expectedErrors: /401/,
  });
  await fillDetails(page);
  await page.reload();
  await expect(field(page, 'Name in English')).toHaveValue('Sidra Kitchen');
  await next(page);
  await field(page, 'Monday, shift 1: opens').fill('half');
  await page.reload();
  await expect(field(page, 'Monday, shift 1: opens')).toHaveValue('half');

  await page.getByRole('switch', { name: 'Monday' }).press('Space');
  await next(page);
  await fillServices(page);
  await next(page);
  await choosePhotos(page, [await photo(), await photo('hall.jpg')]);
  await expect(button(page, 'Remove photo 2')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Remove photo 2')).toBeVisible();

  await standIn.setClock('2027-01-06T06:05:00.000Z');
  await standIn.fault('POST', '/api/business/venue', '401');
  await button(page, 'Publish my venue').click();
  await signInOnScreen(page, standIn, owner.phone);
  await button(page, 'Publish my venue').click();
  await button(page, 'Start receiving requests').click();

  const { hours, photos } = await owner.get('/business/venue');
  expect(hours.map(({ day }) => day)).toEqual([0, 2, 3, 4, 5, 6]);
  expect(photos).toHaveLength(2);
});

test('the draft outlives its tab, though another was opened before it', async ({
  open,
  standIn,
}) => {
  const other = await open('/profile', { as: await standIn.signIn() });
  await expect(button(other, 'Sign out')).toBeVisible();
  // Playwright gives every tab the focus at once.
  await other.evaluate(() => void (document.hasFocus = () => false));
  const page = await other.context().newPage();
  await page.goto('/business');
  await button(page, 'Register your venue').click();
  await fillDetails(page);
  await field(page, 'Name in English').pressSequentially('The ');
  const typed = await field(page, 'Name in English').inputValue();
  await expect.poll(() => deviceStorage(other)).toContain(typed);
  await page.close();

  await other.getByRole('radio', { name: 'العربية' }).click();
  await other.getByRole('radio', { name: 'English' }).click();
  await expect.poll(() => deviceStorage(other)).toMatch(/locale\W+en/);
  await other.goto('/business');
  await expect(field(other, 'Name in English')).toHaveValue(typed);
});

test('a reload while the first photos upload loses none and doubles none', async ({
  open,
  standIn,
}) => {
  const { owner, page } = await startWizard(open, standIn);
  await fillDetails(page);
  await reachLastStep(page);
  await choosePhotos(page, [await photo(), await photo('hall.jpg')]);
  await expect(button(page, 'Remove photo 2')).toBeVisible();

  // The first photo reaches the server, and its answer never comes back.
  const stored = new Promise((resolve) =>
    page.route(
      '**/api/business/photos',
      async (route) => resolve(await route.fetch()),
      { times: 1 },
    ),
  );
  await button(page, 'Publish my venue').click();
  expect((await stored).status()).toBe(201);
  await page.reload();

  await button(page, 'Start receiving requests').click();
  await expect(page).toHaveURL('/staff');
  expect((await owner.get('/business/venue')).photos).toHaveLength(2);
});

test('the draft and its photos leave with the person', async ({
  open,
  standIn,
}) => {
  const { page } = await startWizard(open, standIn, { expectedErrors: /401/ });
  await fillDetails(page);
  await reachLastStep(page);
  await choosePhotos(page, [await photo()]);
  await expect.poll(() => keptPhotos(page)).toBe(1);

  await standIn.fault('POST', '/api/business/venue', '401');
  await button(page, 'Publish my venue').click();
  await signInOnScreen(page, standIn, '+966501112222');

  await expect(field(page, 'Name in English')).toHaveValue('');
  await expect.poll(() => keptPhotos(page)).toBe(0);
});

test('each error stands beside its field, names its cause and loses nothing', async ({
  open,
  standIn,
}) => {
  const { owner, page } = await startWizard(open, standIn, {
    expectedErrors: /400/,
  });
  const alerts = page.getByRole('alert');
  await next(page);
  await expect(field(page, 'Name in Arabic')).toBeFocused();
  await expect(alerts).toHaveCount(6);

  await fillDetails(page);
  await field(page, 'Venue’s phone').fill('011 234');
  await chooseCity(page, 'Kuwait City');
  await expect(page.getByText('from Kuwait City')).toBeVisible();
  const position = field(page, 'Coordinates or maps link');
  await position.fill('https://maps.app.goo.gl/Ab12Cd34');
  await expect(alerts).toHaveText([/This link holds no coordinates/]);
  await position.fill(`29°22'12"N 47°58'48"E`);
  await next(page);

  await field(page, 'Sunday, shift 1: opens').fill('9');
  await field(page, 'Sunday, shift 1: closes').fill('5');
  await button(page, 'Add shift: Monday').click();
  await field(page, 'Monday, shift 2: opens').fill('8pm');
  await field(page, 'Monday, shift 2: closes').fill('2');
  await next(page);
  await expect(alerts).toHaveText([/morning or evening/, /overlap/]);
  await expect(field(page, 'Sunday, shift 1: closes')).toBeFocused();
  await field(page, 'Sunday, shift 1: closes').fill('5 pm');
  await field(page, 'Monday, shift 1: closes').fill('16');
  await expect(alerts).toHaveCount(0);
  await next(page);

  await fillServices(page, '12,500');
  await next(page);
  await expect(alerts).toHaveText([/thousands or decimals/]);
  await field(page, 'Price (KWD)').fill('12.5');
  await next(page);

  await button(page, 'Publish my venue').click();
  await expect(alerts).toHaveText([/not a valid number/]);
  await field(page, 'Venue’s phone').fill('+965 2222 1234');
  for (const step of [2, 3, 4]) {
    await next(page);
    await expect(page.getByText(`Step ${step} of 4`)).toBeVisible();
  }
  await button(page, 'Publish my venue').click();
  await button(page, 'Start receiving requests').click();
  await expect(page).toHaveURL('/staff');

  const venue = await owner.get('/business/venue');
  expect(venue).toMatchObject({
    timeZone: 'Asia/Kuwait',
    lat: expect.closeTo(29.37),
    services: [{ priceMinor: 12500, currency: 'KWD' }],
  });
  expect(venue.hours.slice(0, 3)).toEqual([
    { day: 0, open: '09:00', close: '17:00' },
    { day: 1, open: '12:00', close: '16:00' },
    { day: 1, open: '20:00', close: '02:00' },
  ]);
});

test('the position comes from the browser or the map, and suggestions follow the category', async ({
  open,
  standIn,
}) => {
  const { page } = await startWizard(open, standIn, {
    geolocation: { latitude: 24.75, longitude: 46.6 },
    permissions: ['geolocation'],
  });
  const position = field(page, 'Coordinates or maps link');
  await fillDetails(page);
  await button(page, 'Use my location').click();
  await expect(position).toHaveValue('24.750000, 46.600000');
  await page.getByRole('application').click({ position: { x: 110, y: 220 } });
  await expect(position).toHaveValue(/^24\.7[0-4]\d+, 46\.5\d+$/);

  await next(page);
  await expect(field(page, 'Sunday, shift 1: opens')).toHaveValue('12:00');
  await next(page);
  await expect(field(page, 'Name in English')).toHaveValue('Table');
  await button(page, 'Back').click();
  await expect(page.getByText('Step 2 of 4')).toBeVisible();
  await button(page, 'Back').click();
  await page.getByRole('radio', { name: 'Lab' }).click();
  await next(page);
  await expect(field(page, 'Sunday, shift 1: opens')).toHaveValue('07:00');
  await next(page);
  await expect(page.getByRole('radio', { name: 'Yes' })).toBeChecked();
  await button(page, 'Full check-up').click();
  await expect(field(page, 'Price (SAR)').nth(2)).toBeFocused();
});

test('a venue is registered by keyboard alone, once, though the answer is lost', async ({
  open,
  standIn,
}) => {
  const owner = await standIn.signIn();
  const page = await open('/business', {
    as: owner,
    viewport: DESKTOP,
    expectedErrors: /net::ERR/,
  });

  async function tabTo(target) {
    await target.waitFor();
    while (!(await target.evaluate((element) => element.matches(':focus'))))
      await page.keyboard.press('Tab');
  }

  async function press(target) {
    await tabTo(target);
    await page.keyboard.press('Space');
  }

  async function type(label, text) {
    await tabTo(field(page, label));
    await page.keyboard.type(text);
  }

  await press(button(page, 'Register your venue'));
  await type('Name in Arabic', 'السدرة');
  await type('Name in English', 'Sidra');
  await press(page.getByRole('radio', { name: 'Restaurant' }));
  await type('Address', 'Corniche');
  await press(button(page, /^City/));
  await press(page.getByRole('radio', { name: 'Jeddah' }));
  await type('Coordinates or maps link', '21.5, 39.17');
  await press(button(page, 'Next'));
  await press(page.getByRole('switch', { name: 'Friday' }));
  await press(button(page, 'Next'));
  await type(/How many customers/, '4');
  await type('Price (SAR)', '0');
  await press(button(page, 'Next'));

  await standIn.fault('POST', '/api/business/venue', 'drop-reply');
  await press(button(page, 'Publish my venue'));
  await press(button(page, 'Start receiving requests'));

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page).toHaveURL('/staff');
  expect((await standIn.guest.get('/venues')).items).toHaveLength(1);
  expect((await owner.get('/business/venue')).hours).toHaveLength(6);
});
