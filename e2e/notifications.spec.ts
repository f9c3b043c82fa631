import { button, tab } from './support/controls';
import { inspect } from './support/inspect';
import { expect, LOCALES, test as journey } from './support/journey';
import { labWithLine } from './support/lab';
import { riyadh } from './support/stand-in';

/** Stands in for the browser's own alerts, which a page cannot otherwise be seen to raise. */
function browserAlerts(permission) {
  window.alerts = [];
  window.Notification = class {
    static permission = permission;
    constructor(title) {
      window.alerts.push(Object.assign(this, { title }));
    }
    close() {
      this.closed = true;
    }
  };
}

async function setHidden(page, hidden) {
  await page.evaluate((hidden) => {
    Object.defineProperties(document, {
      hidden: { value: hidden, configurable: true },
      visibilityState: {
        value: hidden ? 'hidden' : 'visible',
        configurable: true,
      },
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, hidden);
}

const test = journey.extend({
  /** Opens the app for a customer whose request is pending. */
  awaitingAnswer: ({ open, standIn }, use) =>
    use(async (path, permission) => {
      const { venue, staff } = await standIn.registerVenue();
      const noura = await standIn.signIn();
      const { id } = await noura.book(venue, '2027-01-07 10:00');
      const page = await open('about:blank', { as: noura });
      await page.addInitScript(browserAlerts, permission);
      await page.goto(path);
      await expect(
        page.getByRole('heading', { level: 1 }).first(),
      ).toBeVisible();

      return {
        page,
        id,
        answer: (action) => staff.post(`/staff/bookings/${id}/${action}`),
        unread: async () => (await noura.get('/notifications')).unread,
      };
    }),
});

test('with permission refused, the toast, the badge and the status still come, and the toast only once', async ({
  awaitingAnswer,
}) => {
  const { page, answer, unread } = await awaitingAnswer('/', 'denied');
  await answer('accept');
  await expect(page.getByText('Your request was accepted')).toBeVisible();
  await expect(button(page, 'Notifications, 1 new')).toBeVisible();
  expect(await page.evaluate(() => window.alerts)).toEqual([]);

  await page.reload();
  await expect(tab(page, 'Bookings, 1 new')).toBeVisible();
  expect(await page.getByText('Your request was accepted').count()).toBe(0);

  await tab(page, 'Bookings, 1 new').click();
  await expect(page.getByText('Confirmed', { exact: true })).toBeVisible();
  await expect(tab(page, 'Bookings')).toBeVisible();
  expect(await unread()).toBe(0);
});

test('a declined request does not vanish from Upcoming until it has been opened', async ({
  awaitingAnswer,
}) => {
  const { page, id, answer, unread } = await awaitingAnswer(
    '/bookings',
    'denied',
  );
  await answer('decline');
  const ending = button(page, /Your request was declined.*New/);
  await expect(ending).toBeVisible();
  await expect(tab(page, 'Bookings, 1 new')).toBeVisible();

  await ending.click();
  await expect(page).toHaveURL(`/bookings/${id}`);
  await expect.poll(unread).toBe(0);
});

test('in a hidden tab an answer raises an alert, and stays unread until that is opened', async ({
  awaitingAnswer,
}) => {
  const { page, id, answer, unread } = await awaitingAnswer(
    '/bookings',
    'granted',
  );
  const alerts = () => page.evaluate(() => window.alerts);
  await setHidden(page, true);
  await answer('accept');
  await expect
    .poll(alerts)
    .toMatchObject([{ title: 'Your request was accepted' }]);
  await expect(page.getByText('Confirmed', { exact: true })).toBeVisible();
  expect(await unread()).toBe(1);

  await page.evaluate(() => window.alerts[0].onclick());
  await setHidden(page, false);
  await expect(page).toHaveURL(`/bookings/${id}`);
  await expect.poll(alerts).toMatchObject([{ closed: true }]);
  expect(await unread()).toBe(0);
});

for (const locale of LOCALES) {
  test(`the list of notifications reads well in ${locale}`, async ({
    open,
    standIn,
  }) => {
    const { venue, staff } = await standIn.registerVenue();
    const lab = await labWithLine(standIn);
    const noura = await standIn.signIn();
    const page = await open('/notifications', { as: noura, locale });
    await inspect(page, 'notifications-empty');

    await button(page, /Back|رجوع/).click();
    const answer = async (time, action, body?) => {
      const { id } = await noura.book(venue, time);
      await staff.post(`/staff/bookings/${id}/${action}`, body);
    };
    await answer('2027-01-07 10:00', 'decline');
    await answer('2027-01-08 11:00', 'accept');
    await lab.takeNumber(noura);
    await lab.callNext();
    await answer('2027-01-09 17:00', 'propose', {
      start: riyadh('2027-01-09 18:30'),
    });
    const bell = button(page, /(Notifications|الإشعارات).*4/);
    await expect(bell).toBeVisible();
    await inspect(page, 'notifications-toast');

    await bell.click();
    await expect
      .poll(async () => (await noura.get('/notifications')).unread)
      .toBe(0);
    await expect(button(page, /New|جديد/)).toHaveCount(4);
    await expect(page.getByRole('status').getByRole('button')).toHaveCount(0);
    await inspect(page, 'notifications');

    await button(page, /Number 1|الرقم 1/).click();
    await expect(page).toHaveURL(lab.queuePage);
  });

  test(`a screen that fails to load offers a restart that recovers it, in ${locale}`, async ({
    open,
    standIn,
  }) => {
    const { staff } = await standIn.registerVenue();
    const page = await open('about:blank', {
      as: staff,
      locale,
      serviceWorkers: 'block',
      expectedErrors: /ERR_FAILED|later-screens-/,
    });
    await page.route(/later-screens-/, (route) => route.abort(), { times: 1 });
    await page.goto('/staff');
    const restart = button(page, /Restart|إعادة التشغيل/);
    await expect(restart).toBeVisible();
    await inspect(page, 'crash');

    await restart.click();
    await expect(button(page, /Scan|مسح/)).toBeVisible();
  });
}
