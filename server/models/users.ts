import type { Instant, Locale } from '@venue-booking/core';
import type { Updateable } from 'kysely';

import { locking } from './dialect-sql';
import { rowStatement, statement } from './statement';
import { type Db, newId, type Row, type Tables } from './tables';

/** A user whose account has not been deleted. */
export type UserRow = Row<'users'> & { phone: string };

/** Holds the user until commit, and reads them afresh. A write takes this before any venue. */
export const lockUser = rowStatement((db, { id }: { id: string }) =>
  locking(db, db.selectFrom('users'))
    .selectAll()
    .where('id', '=', id)
    .where('deletedAt', 'is', null)
    .$castTo<UserRow>(),
);

export const findDeletedUser = rowStatement((db, { id }: { id: string }) =>
  db
    .selectFrom('users')
    .select('id')
    .where('id', '=', id)
    .where('deletedAt', 'is not', null),
);

export function findOrCreateUser(
  db: Db,
  user: { phone: string; locale: Locale; createdAt: Instant },
): Promise<UserRow> {
  return db
    .insertInto('users')
    .values({ id: newId(), ...user })
    .onConflict((conflict) =>
      conflict.column('phone').doUpdateSet({ phone: user.phone }),
    )
    .returningAll()
    .$castTo<UserRow>()
    .executeTakeFirstOrThrow();
}

/** Fields that are undefined stay as they are. */
export function updateUser(
  db: Db,
  id: string,
  change: Updateable<Tables['users']>,
): Promise<UserRow> {
  return db
    .updateTable('users')
    .set((eb) => ({ ...change, createdAt: eb.ref('createdAt') }))
    .where('id', '=', id)
    .returningAll()
    .$castTo<UserRow>()
    .executeTakeFirstOrThrow();
}

/** Longest-serving first. */
export const staffOf = statement((db, { venueId }: { venueId: string }) =>
  db
    .selectFrom('users')
    .select(['id', 'phone', 'displayName', 'isOwner'])
    .where('venueId', '=', venueId)
    .orderBy('staffSince')
    .orderBy('id')
    .$narrowType<{ phone: string }>(),
);

const selectStaffIds = statement((db, { venueId }: { venueId: string }) =>
  db.selectFrom('users').select('id').where('venueId', '=', venueId),
);

/** Whom to tell of a change at the venue. */
export async function staffIdsOf(db: Db, venueId: string): Promise<string[]> {
  return (await selectStaffIds(db, { venueId })).map(({ id }) => id);
}

/** Finds nothing unless the user is on that venue's staff and is not its owner. */
export function removeFromStaff(
  db: Db,
  { id, venueId }: { id: string; venueId: string },
): Promise<{ id: string } | undefined> {
  return db
    .updateTable('users')
    .set({ venueId: null, staffSince: null })
    .where('id', '=', id)
    .where('venueId', '=', venueId)
    .where('isOwner', '=', 0)
    .returning('id')
    .executeTakeFirst();
}
