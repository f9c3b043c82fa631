import type { Deletion } from '@venue-booking/core';

import { openBookingsOf } from '../models/bookings';
import { eraseUser, venueIdsKnowing } from '../models/erasure';
import { deleteInvitations } from '../models/invitations';
import { venuesQueuedAt } from '../models/queue-tickets';
import { findDeletedUser, staffOf, updateUser } from '../models/users';
import { lockVenue, updateVenue, type VenueRow } from '../models/venues';
import { applyIfAllowed } from './booking-transitions';
import type { AsUser, Context, Writing } from './context';
import { leaveQueue } from './queue';
import { changeLine } from './queue-line';
import { found } from './refusal';

async function closeVenue(context: Writing, venue: VenueRow): Promise<void> {
  const { db, now } = context;
  const venueId = venue.id;
  for (const booking of await openBookingsOf(db, { venueId }, now))
    await applyIfAllowed(context, venue, booking, 'close_venue');
  await changeLine(context, venueId, () => []);
  await deleteInvitations(db, { venueId });
  await updateVenue(db, venueId, { closed: 1 });
}

/** The longest-serving colleague takes over from an owner. With none, the venue closes. */
async function leaveWorkplace(
  context: Writing & AsUser,
  venue: VenueRow,
): Promise<void> {
  const { db, user } = context;
  if (user.isOwner) {
    const staff = await staffOf(db, { venueId: venue.id });
    const successor = staff.find(({ id }) => id !== user.id);
    if (successor) await updateUser(db, successor.id, { isOwner: 1 });
    else await closeVenue(context, venue);
  }
  if (venue.phone === user.phone)
    await updateVenue(db, venue.id, { phone: null });
}

export async function deleteAccount(context: Writing & AsUser): Promise<void> {
  const { db, now, user, emit } = context;
  const customerId = user.id;
  // With these held, no answer of staff's can copy the user's details while they are being erased.
  const venues = new Map<string, VenueRow>();
  for (const id of await venueIdsKnowing(db, user))
    venues.set(id, found(await lockVenue(db, { id })));

  for (const booking of await openBookingsOf(db, { customerId }, now))
    await applyIfAllowed(
      context,
      found(venues.get(booking.venueId)),
      booking,
      'close_account',
    );
  for (const { id } of await venuesQueuedAt(db, { customerId, now }))
    await leaveQueue(context, id);
  if (user.venueId)
    await leaveWorkplace(context, found(venues.get(user.venueId)));

  await eraseUser(db, user, now);
  emit({ name: 'sessionsEnded', to: [customerId] });
}

/** Deleting ends the session that a retry would need, so a lost answer is asked for without one. */
export async function deletionOf(
  { db }: Context,
  id: string,
): Promise<Deletion> {
  return { deleted: Boolean(await findDeletedUser(db, { id })) };
}
