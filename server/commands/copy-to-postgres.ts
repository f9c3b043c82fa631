import { SECOND } from '@venue-booking/core';

import { copyRows, type Progress } from '../models/copy';
import { openPostgres } from '../models/postgres';
import { openSqlite } from '../models/sqlite';
import { openAlone, requireUnused } from '../models/sqlite-files';
import { OperatorError } from '../operator-error';
import type { Settings } from '../settings';
import { existing, sqlitePath, withDatabase } from './storage';

/** A line for each finished table, and one every few seconds within a long one. */
function printProgress(): Progress {
  let printedAt = Date.now();
  return (table, copied, total) => {
    if (copied < total && Date.now() - printedAt < 2 * SECOND) return;
    printedAt = Date.now();
    console.log(`${table}: ${copied} of ${total} rows`);
  };
}

export async function copyToPostgres(settings: Settings): Promise<void> {
  if (!settings.DATABASE_URL)
    throw new OperatorError(
      'Set DATABASE_URL to the empty PostgreSQL database to copy into.',
    );
  const path = existing(sqlitePath(settings));
  // A server that went on writing would leave those writes behind.
  requireUnused(path);
  await withDatabase(openSqlite(path));

  const source = openAlone(path);
  try {
    await withDatabase(openPostgres(settings.DATABASE_URL), (target) =>
      target.transaction(({ db }) => copyRows(source, db, printProgress())),
    );
  } finally {
    source.close();
  }
  console.log(
    'Every row count matches. Serve with this DATABASE_URL from now on.',
  );
}
