import type { Instant } from '@venue-booking/core';

import { type Db, newId, type Row } from './tables';

type Attempt = Row<'attempts'>;

/** At most `most` attempts of these kinds, by whoever matches `by`, in any `window` of time. */
export interface Allowance {
  most: number;
  window: number;
  kinds: Attempt['kind'][];
  by: { phoneHash?: string; address?: string };
}

export async function recordAttempt(
  db: Db,
  attempt: Omit<Attempt, 'id'>,
): Promise<string> {
  const id = newId();
  await db
    .insertInto('attempts')
    .values({ id, ...attempt })
    .execute();
  return id;
}

export async function markCodeFailed(db: Db, id: string): Promise<void> {
  await db
    .updateTable('attempts')
    .set({ kind: 'code_failed' })
    .where('id', '=', id)
    .execute();
}

/** How long until the allowance has room for one more attempt; 0 when it has now. */
export async function waitFor(
  db: Db,
  { most, window, kinds, by }: Allowance,
  now: Instant,
): Promise<number> {
  const oldestCounted = await db
    .selectFrom('attempts')
    .select('at')
    .where('kind', 'in', kinds)
    .where((eb) => eb.and(by))
    .where('at', '>', now - window)
    .where('at', '<=', now)
    .orderBy('at', 'desc')
    .limit(1)
    .offset(most - 1)
    .executeTakeFirst();
  return oldestCounted ? oldestCounted.at + window - now : 0;
}
