import { Migrator } from 'kysely';

import { OperatorError } from '../../operator-error';
import type { Database } from '../database';
import * as initial from './001-initial';

const MIGRATIONS = { '001-initial': initial };

/** Brings the schema up to date in one transaction, under a lock that other processes wait for. */
export async function migrate({ db, dialect }: Database): Promise<void> {
  const migrations = Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, { up }]) => [
      name,
      {
        up: (transaction: Parameters<typeof up>[0]) => up(transaction, dialect),
      },
    ]),
  );
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => migrations },
  }).migrateToLatest();
  if (/previously executed migration .* is missing/.test(String(error)))
    throw new OperatorError(
      'This database was last used by a newer version. Install that version, or restore a backup from this one; nothing was changed.',
    );
  if (error) throw error;
}
