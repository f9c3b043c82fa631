import { readCounter } from '../models/counters';
import type { Database } from '../models/database';
import type { Runtime } from './context';

/** How many accounts had been erased at each database's last wipe. A restart wipes once more. */
const wipedAt = new WeakMap<Database, number>();

/** A deleted account is still in the log of recent writes until that is emptied. */
export async function wipeErased({ database }: Runtime): Promise<void> {
  if (!database.emptyLog) return;
  const erased = await readCounter(database.db, 'erasures');
  if (erased > (wipedAt.get(database) ?? 0) && (await database.emptyLog()))
    wipedAt.set(database, erased);
}
