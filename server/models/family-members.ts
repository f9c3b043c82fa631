import type { Db, Row } from './tables';

type Member = Row<'familyMembers'>;

export function familyOf(db: Db, ownerId: string): Promise<Member[]> {
  return db
    .selectFrom('familyMembers')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .orderBy('id')
    .execute();
}

export function findMember(
  db: Db,
  ownerId: string,
  id: string,
): Promise<Member | undefined> {
  return db
    .selectFrom('familyMembers')
    .selectAll()
    .where('id', '=', id)
    .where('ownerId', '=', ownerId)
    .executeTakeFirst();
}

export async function saveMember(db: Db, member: Member): Promise<Member> {
  await db
    .insertInto('familyMembers')
    .values(member)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(member))
    .execute();
  return member;
}

export async function deleteMember(db: Db, id: string): Promise<void> {
  await db.deleteFrom('familyMembers').where('id', '=', id).execute();
}
