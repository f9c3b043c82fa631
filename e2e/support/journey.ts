import { test as base, expect } from '@playwright/test';

import { phoneBrowser } from './device-state';
import { standInAt, startStandIn } from './stand-in';

export { expect };

/** A call or a hub connection that is on its way as the session ends is refused, which the browser logs. */
export const SESSION_ENDING = /status of 401|HTTP Authentication failed/;

export const LOCALES = ['en', 'ar'];

export const test = base.extend({
  standInUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const { url, stop } = await startStandIn();
      await use(url);
      stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  /** An empty server with its clock held at `NOW`. */
  async standIn({ standInUrl }, use) {
    const standIn = standInAt(standInUrl);
    await standIn.reset();
    await use(standIn);
  },

  /**
   * Opens the app on a phone-sized device of its own. The journey fails on any request that
   * leaves the machine, and on any console error that `expectedErrors` does not match.
   */
  async open({ browser, standIn }, use) {
    const contexts = [];
    const problems = [];

    await use(
      async (
        path,
        {
          as: person,
          locale = 'en',
          arabicDigits,
          firstLaunch,
          expectedErrors,
          ...device
        } = {},
      ) => {
        const context = await browser.newContext({
          ...phoneBrowser(standIn.url, { as: person, locale, arabicDigits }),
          ...(firstLaunch && { storageState: undefined }),
          ...device,
        });
        contexts.push(context);

        context.on('request', (request) => {
          const url = request.url();
          if (!url.startsWith(standIn.url) && !/^(data|blob):/.test(url))
            problems.push(`Request to ${url}`);
        });
        context.on('weberror', (error) => problems.push(error.error().stack));
        context.on('console', (message) => {
          if (
            message.type() === 'error' &&
            !expectedErrors?.test(message.text())
          ) {
            problems.push(`${message.text()} (${message.location().url})`);
          }
        });

        const page = await context.newPage();
        await page.goto(path);
        return page;
      },
    );

    const problemsBeforeClosing = [...problems];
    await Promise.all(contexts.map((context) => context.close()));
    expect(problemsBeforeClosing).toEqual([]);
  },
});

/** Goes through the sign-in screen that the page is showing, in either language. */
export async function signInOnScreen(page, standIn, phone = '+966501234567') {
  await page
    .getByRole('textbox', { name: /Mobile number|رقم الجوال/ })
    .fill(phone);
  await page.getByRole('button', { name: /Send code|إرسال الرمز/ }).click();
  const codeField = page.getByRole('textbox', {
    name: /Verification code|رمز التحقق/,
  });
  await codeField.waitFor();
  await codeField.fill(await standIn.codeFor(phone));
  await codeField.waitFor({ state: 'detached' });
}
