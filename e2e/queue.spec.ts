import { button } from './support/controls';
import { inspect } from './support/inspect';
import { expect, LOCALES, signInOnScreen, test } from './support/journey';
import { labWithLine, myNumber } from './support/lab';
import { riyadh } from './support/stand-in';

for (const locale of LOCALES) {
  test(`a guest sees the line, takes a number through sign-in and follows it, in ${locale}`, async ({
    open,
    standIn,
  }) => {
    await standIn.setClock(riyadh('2027-01-06 20:00'));
    const lab = await labWithLine(standIn, 4);
    await lab.callNext();
    const page = await open(lab.queuePage, { locale, arabicDigits: true });
    await inspect(page, 'queue-guest');

    await button(page, /Take number|خذ رقمًا/).click();
    await signInOnScreen(page, standIn);
    await expect(myNumber(page)).toContainText(/5\s*2 ahead|٥\s*أمامك شخصان/);
    await inspect(page, 'queue-waiting');

    await page.goto('/bookings');
    const held = button(page, /Hope Lab|مختبر الأمل/);
    await expect(held).toBeVisible();
    await inspect(page, 'queue-held');
    await held.click();

    for (let calls = 0; calls < 4; calls++) await lab.callNext();
    await expect(myNumber(page)).toContainText(/it’s your turn|حان دورك/);
    await inspect(page, 'queue-called');

    await button(page, /Leave|مغادرة/).click();
    await inspect(page, 'queue-leave');
    await standIn.setClock(riyadh('2027-01-06 21:30'));
    await button(page, /Leave the queue|نعم، أغادر/).click();
    await expect(button(page, /Take number|خذ رقمًا/)).toBeDisabled();
    await inspect(page, 'queue-closed');
  });
}

test('the count of people ahead takes each of the six Arabic plural forms', async ({
  open,
  standIn,
}) => {
  const lab = await labWithLine(standIn, 100);
  const noura = await standIn.signIn();
  await lab.takeNumber(noura);
  const page = await open(lab.queuePage, { as: noura, locale: 'ar' });
  await expect(myNumber(page)).toContainText(/أمامك 100 شخص$/);

  // The first call takes two people out of the line, and each later one takes one.
  await lab.callNext();
  let ahead = 98;
  for (const [count, words] of [
    [11, 'أمامك 11 شخصًا'],
    [3, 'أمامك 3 أشخاص'],
    [2, 'أمامك شخصان'],
    [1, 'أمامك شخص واحد'],
    [0, 'لا أحد ينتظر قبلك'],
  ]) {
    for (; ahead > count; ahead--) await lab.callNext();
    await expect(myNumber(page)).toContainText(words);
  }
});

test('with the hub down for a minute, polling shows the call once, and the socket then reconnects', async ({
  open,
  standIn,
}) => {
  const lab = await labWithLine(standIn, 1);
  const noura = await standIn.signIn();
  await lab.takeNumber(noura);

  const page = await open('about:blank', { as: noura });
  const hub = { up: false, refused: 0, sent: [] };
  await page.routeWebSocket(/\/api\/hub/, (socket) => {
    if (hub.up) {
      return socket.connectToServer().onMessage((frame) => {
        hub.sent.push(String(frame));
        socket.send(frame);
      });
    }
    hub.refused += 1;
    return socket.close({ code: 1011 });
  });
  // Each announcement is also felt, so vibrations count them.
  await page.addInitScript(() => {
    window.announcements = 0;
    navigator.vibrate = () => Boolean(++window.announcements);
  });
  await page.clock.install();
  const secondsPass = async (seconds) => {
    for (let second = 0; second < seconds; second++)
      await page.clock.runFor(1000);
  };

  await page.goto(lab.queuePage);
  await myNumber(page).click();
  await lab.callNext();
  await secondsPass(60);
  await expect(myNumber(page)).toContainText('Called: you are next');
  expect(hub.refused).toBeGreaterThan(1);

  hub.up = true;
  await expect(async () => {
    await secondsPass(1);
    expect(hub.sent).not.toEqual([]);
  }).toPass({ intervals: [100] });
  await expect
    .poll(async () => (await noura.get('/notifications')).unread)
    .toBe(0);
  expect(await page.evaluate(() => window.announcements)).toBe(1);

  await lab.callNext();
  await expect(myNumber(page)).toContainText('Called: it’s your turn');
  await expect.poll(() => hub.sent.join()).toContain('queueCalled');
});
