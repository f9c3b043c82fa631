import { mkdirSync } from 'node:fs';
import { resolve } from 'node:path';

import type { Database } from '../models/database';
import { openPostgres } from '../models/postgres';
import { openSqlite } from '../models/sqlite';
import type { Settings } from '../settings';

function fileIn(folder: string, name: string): string {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  return resolve(folder, name);
}

export function openDatabase({
  DATABASE_URL,
  DATA_DIR = 'data',
}: Settings): Database {
  return DATABASE_URL
    ? openPostgres(DATABASE_URL)
    : openSqlite(fileIn(DATA_DIR, 'venue-booking.sqlite'));
}

/** Never the database that `serve` uses, whatever the settings say. */
export function openDemoDatabase({
  DATA_DIR = 'demo-data',
}: Settings): Database {
  return openSqlite(fileIn(DATA_DIR, 'demo.sqlite'));
}
