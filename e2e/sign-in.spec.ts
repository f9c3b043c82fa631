import { button, field } from './support/controls';
import { inspect } from './support/inspect';
import { expect, LOCALES, signInOnScreen, test } from './support/journey';
import { riyadh } from './support/stand-in';

const PHONE = '+966501234567';
const REFUSALS = /Failed to load resource/;

async function askForCode(page, phone = '0501234567') {
  await field(page, 'Mobile number').fill(phone);
  await button(page, 'Send code').click();
}

for (const locale of LOCALES) {
  test(`the sign-in screens read well in ${locale}`, async ({ open }) => {
    const page = await open('/bookings', { locale });
    await page.getByRole('textbox').fill('050 123 4567');
    await inspect(page, 'sign-in-phone');

    await page.getByRole('textbox').press('Enter');
    await page
      .getByRole('textbox', { name: /Verification code|رمز التحقق/ })
      .fill('00000');
    await expect(page.getByText('+966501234567')).toBeVisible();
    await inspect(page, 'sign-in-code');
  });
}

test('backing out returns to the venue, and once signed in, sign-in is not in the history', async ({
  open,
  standIn,
}) => {
  const { venue } = await standIn.registerVenue();
  const page = await open(`/venues/${venue.id}`, { firstLaunch: true });
  await button(page, 'Book Haircut').click();
  await button(page, 'Back').click();

  await page.getByRole('button', { name: /^Haircut, .* at 12:00$/ }).click();
  await signInOnScreen(page, standIn);
  await expect(page.getByRole('radio', { name: '12:00' })).toBeChecked();
  await page.goBack();
  await expect(button(page, 'Book Haircut')).toBeVisible();
  await page.goForward();

  // Someone who came by a link books without meeting the first launch.
  await field(page, 'Your name').fill('Noura');
  await button(page, 'Send request').click();
  await expect(
    page.getByRole('heading', { name: 'My bookings' }),
  ).toBeVisible();
});

test('the Bookings tab and Take number say why, and go on to what was asked for', async ({
  open,
  standIn,
}) => {
  const { venue } = await standIn.registerVenue({
    category: 'lab',
    acceptsQueue: true,
  });
  const home = await open('/');
  await home.getByRole('tab', { name: 'Bookings' }).click();
  await expect(home.getByText('Sign in to see your bookings')).toBeVisible();
  await signInOnScreen(home, standIn, '+966507654321');
  await expect(home.getByText('No upcoming bookings')).toBeVisible();

  const lab = await open(`/venues/${venue.id}`);
  await button(lab, 'See the queue').click();
  await expect(lab).toHaveURL(/queue/);
  await button(lab, 'Take number').click();
  await expect(lab.getByText('Sign in to take a number')).toBeVisible();
  await signInOnScreen(lab, standIn);
  await expect
    .poll(async () => (await standIn.guest.get(`/queue/${venue.id}`)).waiting)
    .toBe(1);
});

test('each refusal says what to do next, and a pasted message is enough', async ({
  open,
  standIn,
}) => {
  const page = await open('/bookings', { expectedErrors: REFUSALS });
  await askForCode(page, '050 123');
  await expect(page.getByRole('alert')).toContainText('not a valid number');

  await page.route(
    '**/otp/request',
    (route) =>
      route.fulfill({ status: 503, json: { code: 'sms_failed', message: '' } }),
    { times: 1 },
  );
  await askForCode(page, '(٠٥٠) ١٢٣-٤٥٦٧');
  await expect(page.getByRole('alert')).toHaveText(
    'We could not send the text message. You can try again now.',
  );
  await button(page, 'Send code').click();

  await button(page, 'Change number').click();
  await expect(field(page, 'Mobile number')).toHaveValue('(050)123-4567');
  await button(page, 'Send code').click();
  await field(page, 'Verification code').waitFor();

  const [{ code, text }] = await standIn.textsTo(PHONE);
  await page.keyboard.type(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('ask for a new one');
  await page.keyboard.insertText(text);
  await expect(page.getByText('No upcoming bookings')).toBeVisible();
});

test('a new code can be sent once the countdown ends', async ({
  open,
  standIn,
}) => {
  const page = await open('/bookings');
  await page.clock.install();
  await askForCode(page);
  await expect(button(page, /^Send a new code in \d+ seconds$/)).toBeDisabled();

  await page.clock.fastForward('00:31');
  await standIn.setClock(riyadh('2027-01-06 09:01'));
  await button(page, 'Send a new code').click();
  await expect(page.getByText('A new code is on its way')).toBeVisible();
  expect(await standIn.textsTo(PHONE)).toHaveLength(2);
  await field(page, 'Verification code').fill(await standIn.codeFor(PHONE));
  await expect(page.getByText('No upcoming bookings')).toBeVisible();
});

test('asking again too soon says how long to wait, and the first code still works', async ({
  open,
  standIn,
}) => {
  await standIn.guest.post('/auth/otp/request', { phone: PHONE });
  const page = await open('/bookings', { expectedErrors: REFUSALS });
  await askForCode(page);
  await expect(page.getByRole('alert')).toHaveText(
    'Too many attempts. Try again in 30 seconds.',
  );
  await inspect(page, 'sign-in-limit');

  await button(page, 'I already have a code').click();
  await field(page, 'Verification code').fill(await standIn.codeFor(PHONE));
  await expect(page.getByText('No upcoming bookings')).toBeVisible();
});

test('a 401 on Send leads to sign-in and back to the form as it was, and offline Send is disabled', async ({
  open,
  standIn,
}) => {
  const { venue } = await standIn.registerVenue();
  const customer = await standIn.signIn();
  const page = await open(`/venues/${venue.id}`, {
    as: customer,
    expectedErrors: REFUSALS,
  });
  await page.getByRole('button', { name: /^Haircut, .* at 11:00$/ }).click();
  await field(page, /^Note for the venue/).fill('Short on the sides');

  await page.context().setOffline(true);
  await expect(button(page, 'Send request')).toBeDisabled();
  await page.context().setOffline(false);

  await standIn.fault('POST', '/api/bookings', '401');
  await standIn.setClock(riyadh('2027-01-06 09:01'));
  await button(page, 'Send request').click();
  await expect(page.getByText('Your session has ended')).toBeVisible();
  await expect(field(page, 'Mobile number')).toHaveValue(customer.phone);
  await signInOnScreen(page, standIn, customer.phone);

  await expect(field(page, /^Note for the venue/)).toHaveValue(
    'Short on the sides',
  );
  await expect(page.getByRole('radio', { name: '11:00' })).toBeChecked();
  await button(page, 'Send request').click();
  await expect(page.getByText('Pending', { exact: true })).toBeVisible();
});

test('a computer with no network can sign in to a server that runs on it', async ({
  open,
  standIn,
}) => {
  const page = await open('about:blank');
  await page.addInitScript(() =>
    Object.defineProperty(navigator, 'onLine', { value: false }),
  );
  await page.goto('/bookings');
  await signInOnScreen(page, standIn);
  await expect(page.getByText('No upcoming bookings')).toBeVisible();
  await expect(page.getByText('You are offline')).toHaveCount(0);
});
