import Sqlite from 'better-sqlite3';
import { Kysely } from 'kysely';

import { type Database, DatabaseUnavailable } from './database';
import { groupCommit } from './group-commit';
import { sqliteDialect, withStatementCache } from './sqlite-dialect';
import type { Tables } from './tables';

function classify(error: unknown): never {
  const isPassing =
    error instanceof Sqlite.SqliteError &&
    /^SQLITE_(BUSY|FULL|IOERR)/.test(error.code);
  throw isPassing ? new DatabaseUnavailable(error) : error;
}

/** When processes meet at a new file, SQLite fails this switch at once where it would wait for any other lock. */
function switchToWal(file: Sqlite.Database, retries = 20): void {
  try {
    file.pragma('journal_mode = WAL');
  } catch (error) {
    if (retries === 0 || (error as { code?: string }).code !== 'SQLITE_BUSY')
      throw error;
    // Taking the write lock does wait.
    file.exec('begin immediate; commit');
    switchToWal(file, retries - 1);
  }
}

/** Gives way to a reader at once, as waiting for it would stall every request. */
function truncateWal(file: Sqlite.Database): boolean {
  const patience = file.pragma('busy_timeout', { simple: true });
  file.pragma('busy_timeout = 0');
  try {
    return file.pragma('wal_checkpoint(TRUNCATE)', { simple: true }) === 0;
  } finally {
    file.pragma(`busy_timeout = ${patience}`);
  }
}

/** Opens a file, or `:memory:`. */
export function openSqlite(path: string): Database {
  const file = new Sqlite(path);
  switchToWal(file);
  // A reopened WAL file falls back to NORMAL, which can lose a commit to a power cut.
  file.pragma('synchronous = FULL');
  // Otherwise a deleted account would stay readable in the file's free space.
  file.pragma('secure_delete = ON');
  // Savepoints would otherwise keep their journals in temporary files.
  file.pragma('temp_store = MEMORY');

  const statements = withStatementCache(file);
  const db = new Kysely<Tables>({ dialect: sqliteDialect(file, statements) });
  // With no round trip to share, a write runs at once.
  const transaction = groupCommit(db, ({ sql, parameters }) =>
    statements.prepare(sql).run(parameters),
  );
  return {
    dialect: 'sqlite',
    db,
    transaction: (work) => transaction(work).catch(classify),
    // Holding the connection keeps this out of any transaction.
    emptyLog: () => db.connection().execute(async () => truncateWal(file)),
    close: () => db.destroy(),
  };
}
