import { button, choice } from './support/controls';
import { shown } from './support/customer';
import { expect, test } from './support/journey';

test('a family member is added, edited and deleted under Profile', async ({
  open,
  standIn,
}) => {
  const customer = await standIn.signIn();
  const page = await open('/profile', { as: customer, expectedErrors: /400/ });
  await button(page, 'Family members').click();
  await expect(shown(page, 'No family members yet')).toBeVisible();

  await button(page, 'Add family member').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([
    'This is required.',
    'Choose how you are related.',
  ]);
  await page.getByLabel('Name', { exact: true }).fill(' Sara ');
  await choice(page, 'Daughter').click();
  await page.getByLabel('Birth year').fill('2028');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('1900 to this year');
  await page.getByLabel('Birth year').fill('٢٠١٦');
  await button(page, 'Save').click();
  await expect(shown(page, 'Daughter · Born 2016')).toBeVisible();

  await button(page, 'Edit Sara').click();
  await choice(page, 'Sister').click();
  await page.getByLabel('Birth year').clear();
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect((await customer.get('/me/family')).items).toMatchObject([
    { name: 'Sara', relation: 'sister', birthYear: null },
  ]);

  await button(page, 'Delete Sara').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'No family members yet')).toBeVisible();
});

test('typed details are not lost without a question, and a failed call leaves a way on', async ({
  open,
  standIn,
}) => {
  const customer = await standIn.signIn();
  const page = await open('/profile/family', {
    as: customer,
    expectedErrors: /ERR_FAILED/,
  });
  const failAll = (method) =>
    page.route('**/api/me/family{,/*}', (route) =>
      route.request().method() === method ? route.abort() : route.continue(),
    );

  await button(page, 'Add family member').click();
  await page.getByLabel('Name', { exact: true }).fill('Sara');
  await button(page, 'Close').click();
  await button(page, 'Keep writing').click();
  await choice(page, 'Daughter').click();

  await failAll('GET');
  await button(page, 'Save').click();
  await expect(shown(page, 'could not be refreshed')).toBeVisible();
  await failAll('DELETE');
  await button(page, 'Try again').click();

  await button(page, 'Delete Sara').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'We could not reach the server')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Delete').click();
  await expect(shown(page, 'No family members yet')).toBeVisible();
});
