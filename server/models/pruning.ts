import type { Instant } from '@venue-booking/core';
import { sql } from 'kysely';

import type { Db } from './tables';

const AGE_COLUMNS = {
  signInCodes: 'expiresAt',
  attempts: 'at',
  sessions: 'lastUsedAt',
  idempotencyKeys: 'createdAt',
  notifications: 'createdAt',
} as const;

const BATCH = 1000;

export type PrunedTable = keyof typeof AGE_COLUMNS;

/** Deletes a batch of the oldest rows up to the cutoff, and says whether more may be left. */
export async function deleteOldest(
  db: Db,
  table: PrunedTable,
  cutoff: Instant,
): Promise<boolean> {
  const age = AGE_COLUMNS[table];
  const oldest = db
    .selectFrom(table)
    .select(age)
    .where(age, '<=', cutoff)
    .orderBy(age)
    .limit(sql.lit(BATCH));
  const { numDeletedRows } = await db
    .deleteFrom(table)
    .where(age, 'in', oldest)
    .executeTakeFirst();
  return numDeletedRows >= BATCH;
}
