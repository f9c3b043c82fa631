import type { Instant } from '@venue-booking/core';

import { rowStatement, writeStatement } from './statement';
import type { Row } from './tables';

export const findKey = rowStatement(
  (db, params: { userId: string; key: string; madeAfter: Instant }) =>
    db
      .selectFrom('idempotencyKeys')
      .select(['fingerprint', 'answer'])
      .where('userId', '=', params.userId)
      .where('key', '=', params.key)
      .where('createdAt', '>', params.madeAfter),
);

/** Replaces a lapsed key that has not been pruned yet. */
export const saveKey = writeStatement(
  (
    db,
    { userId, key, fingerprint, answer, createdAt }: Row<'idempotencyKeys'>,
  ) =>
    db
      .insertInto('idempotencyKeys')
      .values({ userId, key, fingerprint, answer, createdAt })
      .onConflict((conflict) =>
        conflict.columns(['userId', 'key']).doUpdateSet((eb) => ({
          fingerprint: eb.ref('excluded.fingerprint'),
          answer: eb.ref('excluded.answer'),
          createdAt: eb.ref('excluded.createdAt'),
        })),
      ),
);
