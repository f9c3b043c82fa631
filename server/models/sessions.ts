import type { Instant } from '@venue-booking/core';

import { isAmong } from './dialect-sql';
import { rowStatement, statement } from './statement';
import type { Db, Row } from './tables';
import type { UserRow } from './users';

export const findSession = rowStatement(
  (db, params: { tokenHash: string; usedAfter: Instant }) =>
    db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .selectAll('users')
      .select('lastUsedAt')
      .where('tokenHash', '=', params.tokenHash)
      .where('lastUsedAt', '>', params.usedAfter)
      .where('deletedAt', 'is', null)
      .$castTo<UserRow & { lastUsedAt: Instant }>(),
);

export async function insertSession(
  db: Db,
  session: Row<'sessions'>,
): Promise<void> {
  await db.insertInto('sessions').values(session).execute();
}

export async function touchSession(
  db: Db,
  tokenHash: string,
  now: Instant,
): Promise<void> {
  await db
    .updateTable('sessions')
    .set({ lastUsedAt: now })
    .where('tokenHash', '=', tokenHash)
    .execute();
}

export async function deleteSession(db: Db, tokenHash: string): Promise<void> {
  await db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
}

export const liveSessionsAmong = statement(
  (db, params: { tokenHashes: string; usedAfter: Instant }) =>
    db
      .selectFrom('sessions')
      .select('tokenHash')
      .where(isAmong(db, 'tokenHash', params.tokenHashes))
      .where('lastUsedAt', '>', params.usedAfter),
);
