import { DAY } from '@venue-booking/core';

import { deleteOldest, type PrunedTable } from '../models/pruning';
import type { Runtime } from './context';
import { SESSION_LIFETIME } from './sessions';
import { KEY_LIFETIME } from './user-write';

const KEPT_FOR: [PrunedTable, number][] = [
  ['signInCodes', 0],
  ['attempts', DAY],
  ['sessions', SESSION_LIFETIME],
  ['idempotencyKeys', KEY_LIFETIME],
  ['notifications', 90 * DAY],
];

export async function prune({ database, clock }: Runtime): Promise<boolean> {
  let isUnfinished = false;
  for (const [table, age] of KEPT_FOR)
    if (await deleteOldest(database.db, table, clock() - age))
      isUnfinished = true;
  return isUnfinished;
}
