import { existsSync } from 'node:fs';

import Sqlite from 'better-sqlite3';

import { OperatorError } from '../operator-error';

const isSqliteError = (error: unknown, code: RegExp): boolean =>
  error instanceof Sqlite.SqliteError && code.test(error.code);

const DAMAGED = /^SQLITE_(CORRUPT|NOTADB)/;

function withFile<Result>(
  path: string,
  work: (file: Sqlite.Database) => Result,
): Result {
  const file = new Sqlite(path, { fileMustExist: true });
  try {
    return work(file);
  } finally {
    file.close();
  }
}

/** Writes the database as it is at one moment into an empty file, without holding up its writers. */
export function writeSnapshot(source: string, target: string): void {
  withFile(source, (file) => file.prepare('vacuum into ?').run(target));
}

/** Whether the file is a database of this program's, with no damage. */
export function isWholeDatabase(path: string): boolean {
  try {
    return withFile(
      path,
      (file) =>
        file.prepare('pragma table_info(venues)').all().length > 0 &&
        file.pragma('integrity_check', { simple: true }) === 'ok',
    );
  } catch (error) {
    if (isSqliteError(error, DAMAGED)) return false;
    throw error;
  }
}

/** Opens a database that no server has open, and keeps any from opening it until it is closed. */
export function openAlone(path: string): Sqlite.Database {
  const file = new Sqlite(path, { fileMustExist: true, timeout: 0 });
  try {
    file.pragma('locking_mode = EXCLUSIVE');
    return file.exec('begin exclusive; commit');
  } catch (error) {
    file.close();
    throw isSqliteError(error, /^SQLITE_BUSY/)
      ? new OperatorError(
          `${path} is in use. Stop the server first; nothing was changed.`,
        )
      : error;
  }
}

/** A file that is missing or damaged is served by nobody. */
export function requireUnused(path: string): void {
  try {
    if (existsSync(path)) openAlone(path).close();
  } catch (error) {
    if (!isSqliteError(error, DAMAGED)) throw error;
  }
}
