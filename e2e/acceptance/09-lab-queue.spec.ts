import { expect, test } from '../support/journey';
import { labWithLine, myNumber } from '../support/lab';

test('check 9: behind numbers 1 and 2 the user gets 3 with "2 ahead", and is called after staff call next twice', async ({
  open,
  standIn,
}) => {
  const lab = await labWithLine(standIn);
  await lab.takeNumber(await standIn.signIn({ name: 'Salma' }));
  await lab.takeNumber(await standIn.signIn({ name: 'Omar' }));

  const page = await open(`/venues/${lab.venue.id}`, {
    as: await standIn.signIn(),
  });
  await page.getByRole('button', { name: 'See the queue' }).click();
  await expect(page.getByText('Now serving')).toBeVisible();
  await page.getByRole('button', { name: 'Take number' }).click();
  await expect(myNumber(page).getByText('3', { exact: true })).toBeVisible();
  await expect(myNumber(page).getByText('2 ahead')).toBeVisible();

  const desk = await open('/staff/queue', { as: lab.staff });
  await desk.getByRole('button', { name: 'Call next' }).click();
  await expect(myNumber(page)).toContainText('Nobody waiting ahead');
  await desk.getByRole('button', { name: 'Call next' }).click();
  await expect(myNumber(page)).toContainText('Called');
  await expect(myNumber(page).getByText('3', { exact: true })).toBeVisible();
});
