import { choice } from '../support/controls';
import { formPath } from '../support/customer';
import { expect, test } from '../support/journey';

test('check 6: a confirmed slot is unavailable, and forcing it is "slot taken"', async ({
  open,
  standIn,
}) => {
  const { venue, staff } = await standIn.registerVenue();
  const first = await standIn.signIn();
  const { id } = await first.book(venue, '2027-01-06 17:00');
  await staff.post(`/staff/bookings/${id}/accept`);

  const second = await standIn.signIn({ name: 'Omar' });
  const page = await open(formPath(venue), { as: second });
  await expect(choice(page, '17:00, taken')).toBeDisabled();
  await expect(choice(page, '18:00')).toBeEnabled();

  await expect(second.book(venue, '2027-01-06 17:00')).rejects.toThrow(
    /409 .*"slot taken"/,
  );
});
