import type { Db, Row } from './tables';

export type InvitationRow = Row<'invitations'>;

type Match = Partial<Pick<InvitationRow, 'id' | 'venueId' | 'phone'>>;

/** Oldest first, each with its venue's name. */
export function findInvitations(db: Db, match: Match) {
  return db
    .selectFrom((eb) =>
      eb
        .selectFrom('invitations')
        .selectAll()
        .where((eb) => eb.and(match))
        .as('invitation'),
    )
    .innerJoin('venues', 'venues.id', 'invitation.venueId')
    .selectAll('invitation')
    .select(['nameAr', 'nameEn'])
    .orderBy('invitation.id')
    .execute();
}

export async function insertInvitation(
  db: Db,
  invitation: InvitationRow,
): Promise<void> {
  await db.insertInto('invitations').values(invitation).execute();
}

export function deleteInvitations(
  db: Db,
  match: Match,
): Promise<InvitationRow[]> {
  return db
    .deleteFrom('invitations')
    .where((eb) => eb.and(match))
    .returningAll()
    .execute();
}
