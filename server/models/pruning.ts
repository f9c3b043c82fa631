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

export type PrunedTable = keyof typeof AGE_COLUMNS;

export async function deleteUpTo(
  db: Db,
  table: PrunedTable,
  cutoff: Instant,
): Promise<void> {
  await db
    .deleteFrom(table)
    .where(sql.ref(AGE_COLUMNS[table]), '<=', cutoff)
    .execute();
}
