import { DAY } from '@venue-booking/core';

import { deleteUpTo, type PrunedTable } from '../models/pruning';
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

export async function prune({ database, clock }: Runtime): Promise<void> {
  for (const [table, age] of KEPT_FOR)
    await deleteUpTo(database.db, table, clock() - age);
}
