import { type Instant, READY_REASONS } from '@venue-booking/core';
import { sql } from 'kysely';

import { advanceCounter } from './counters';
import { deleteInvitations } from './invitations';
import type { Db } from './tables';
import { updateUser, type UserRow } from './users';

/** Every venue that holds something of the user's, in the order in which to lock them. */
export async function venueIdsKnowing(
  db: Db,
  user: UserRow,
): Promise<string[]> {
  const visited = await db
    .selectFrom('bookings')
    .select('venueId')
    .where('customerId', '=', user.id)
    .union(
      db
        .selectFrom('queueTickets')
        .select('venueId')
        .where('customerId', '=', user.id),
    )
    .execute();
  return [
    ...new Set([user, ...visited].flatMap(({ venueId }) => venueId ?? [])),
  ].sort();
}

/** What the user was told as a venue's staff. */
export async function deleteStaffNotifications(
  db: Db,
  userId: string,
): Promise<void> {
  await db
    .deleteFrom('notifications')
    .where('userId', '=', userId)
    .where('audience', '=', 'staff')
    .execute();
}

/** Answers are kept for retries, and other people's may name the user: a booking, an invitation, a review. */
async function forgetAnswersNaming(
  db: Db,
  { id, phone }: UserRow,
): Promise<void> {
  await db
    .deleteFrom('idempotencyKeys')
    .where((eb) =>
      eb.or([
        eb('userId', '=', id),
        eb('answer', 'like', `%${id}%`),
        eb('answer', 'like', `%${phone}%`),
      ]),
    )
    .execute();

  const reviewsShownToStaff = db
    .selectFrom('bookings')
    .innerJoin('reviews', 'reviews.bookingId', 'bookings.id')
    .innerJoin('users', 'users.venueId', 'reviews.venueId')
    .innerJoin('idempotencyKeys', 'idempotencyKeys.userId', 'users.id')
    .select(['userId', 'key'])
    .where('bookings.customerId', '=', id)
    .where('answer', 'like', sql<string>`'%' || reviews.id || '%'`);
  await db
    .deleteFrom('idempotencyKeys')
    .where((eb) =>
      eb(
        eb.refTuple('userId', 'key'),
        'in',
        reviewsShownToStaff.$asTuple('userId', 'key'),
      ),
    )
    .execute();
}

/** Leaves a user's bookings and reviews in place, with nothing that says who made them. */
export async function eraseUser(
  db: Db,
  user: UserRow,
  now: Instant,
): Promise<void> {
  const { id, phone } = user;
  const bookings = db.updateTable('bookings').where('customerId', '=', id);
  await bookings
    .set({ personName: null, familyMemberId: null, note: null })
    .execute();
  // A reason in staff's own words may address the customer by name.
  await bookings
    .set({ declineReason: null })
    .where('declineReason', 'not in', READY_REASONS)
    .execute();

  await db.deleteFrom('familyMembers').where('ownerId', '=', id).execute();
  await db.deleteFrom('notifications').where('userId', '=', id).execute();
  await db.deleteFrom('sessions').where('userId', '=', id).execute();
  await deleteInvitations(db, { phone });
  await forgetAnswersNaming(db, user);
  await updateUser(db, id, {
    phone: null,
    displayName: null,
    venueId: null,
    isOwner: 0,
    staffSince: null,
    deletedAt: now,
  });
  await advanceCounter(db, 'erasures');
}
