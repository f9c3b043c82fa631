import { existsSync, mkdirSync } from 'node:fs';
import { dirname, resolve } from 'node:path';

import type { Database } from '../models/database';
import { migrate } from '../models/migrations';
import { openPostgres } from '../models/postgres';
import { openSqlite } from '../models/sqlite';
import { OperatorError } from '../operator-error';
import type { Settings } from '../settings';

/** Checks or prepares the place of a SQLite file, and gives its path back. */
type Locate = (path: string) => string;

const creatable: Locate = (path) => {
  mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
  return path;
};

/** Only a server starts a database; to any other command a missing one means a wrong path. */
export const existing: Locate = (path) => {
  if (!existsSync(path))
    throw new OperatorError(`There is no database at ${path}`);
  return path;
};

export function sqlitePath({ DATA_DIR = 'data' }: Settings): string {
  return resolve(DATA_DIR, 'venue-booking.sqlite');
}

export function openDatabase(settings: Settings, locate = creatable): Database {
  return settings.DATABASE_URL
    ? openPostgres(settings.DATABASE_URL)
    : openSqlite(locate(sqlitePath(settings)));
}

/** Never the database that `serve` uses, whatever the settings say. */
export function openDemoDatabase(
  { DATA_DIR = 'demo-data' }: Settings,
  locate = creatable,
): Database {
  return openSqlite(locate(resolve(DATA_DIR, 'demo.sqlite')));
}

/** Brings a database up to date, does any work on it, and closes it. */
export async function withDatabase(
  database: Database,
  work?: (database: Database) => Promise<void>,
): Promise<void> {
  try {
    await migrate(database);
    await work?.(database);
  } finally {
    await database.close();
  }
}
