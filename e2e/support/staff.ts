import { expect } from '@playwright/test';

/* What staff do in the inbox, on a page opened at /staff in English. `person` is the name on the card. */

export const requestCard = (page, person = 'Noura Hassan') =>
  page.getByRole('group', { name: person });

export async function acceptRequest(page, { person } = {}) {
  await requestCard(page, person)
    .getByRole('button', { name: 'Accept' })
    .click();
  await expect(page.getByText('Booking confirmed for')).toBeVisible();
}

/** `reason` is the English text of a ready reason; `words` are staff's own. */
export async function declineRequest(page, { person, reason, words } = {}) {
  await requestCard(page, person)
    .getByRole('button', { name: 'Decline' })
    .click();
  if (reason) await page.getByRole('radio', { name: reason }).click();
  if (words) {
    await page.getByRole('radio', { name: 'Another reason' }).click();
    await page.getByLabel('Message to the customer').fill(words);
  }
  await page.getByRole('button', { name: 'Decline request' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** Proposes `time`, as in '18:30', or replaces a proposal. `day`, as in '8 January', is in the same month. */
export async function proposeTime(page, time, { person, day } = {}) {
  await requestCard(page, person)
    .getByRole('button', { name: /New time|Change time/ })
    .click();
  if (day) {
    await page.getByRole('button', { name: 'Change the date' }).click();
    await page.getByRole('radio', { name: `, ${day}` }).click();
  }
  await page.getByRole('textbox', { name: 'Time' }).fill(time);
  await page
    .getByRole('button', { name: `Propose ${time}`, exact: true })
    .click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}
