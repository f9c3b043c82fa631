import type { Db, Row } from './tables';

type Code = Row<'signInCodes'>;

/** A number has one code: saving another replaces it. */
export async function saveCode(db: Db, code: Code): Promise<void> {
  await db
    .insertInto('signInCodes')
    .values(code)
    .onConflict((conflict) => conflict.column('phoneHash').doUpdateSet(code))
    .execute();
}

/** Counts one more try, and holds the code until commit. */
export function spendTry(db: Db, phoneHash: string): Promise<Code | undefined> {
  return db
    .updateTable('signInCodes')
    .set((eb) => ({ tries: eb('tries', '+', 1) }))
    .where('phoneHash', '=', phoneHash)
    .returningAll()
    .executeTakeFirst();
}

export async function deleteCode(db: Db, phoneHash: string): Promise<void> {
  await db
    .deleteFrom('signInCodes')
    .where('phoneHash', '=', phoneHash)
    .execute();
}
