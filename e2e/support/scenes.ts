/** Has someone request a time at a registered venue, and its staff accept. */
export async function confirmedBooking(
  { venue, staff },
  customer,
  time,
  extra?,
) {
  const { id } = await customer.book(venue, time, extra);
  await staff.post(`/staff/bookings/${id}/accept`);
  return customer.get(`/bookings/${id}`);
}

/** Brings a second person onto the venue's team. */
export async function colleagueOf(standIn, owner) {
  const colleague = await standIn.signIn({ name: 'Fahad' });
  const { id } = await owner.post('/business/team/invitations', {
    phone: colleague.phone,
  });
  return {
    ...colleague,
    user: await colleague.post(`/me/invitations/${id}/accept`),
  };
}
