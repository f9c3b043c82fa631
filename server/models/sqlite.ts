import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  type DatabaseConnection,
  Kysely,
  type LimitNode,
  SqliteAdapter,
  type SqliteDatabase,
  SqliteDriver,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type SqliteStatement,
} from 'kysely';

import {
  type Database,
  DatabaseUnavailable,
  PREPARED_STATEMENTS,
} from './database';
import { groupCommit } from './group-commit';
import type { Tables } from './tables';

class WriteLockingDriver extends SqliteDriver {
  constructor(
    private readonly file: Sqlite.Database,
    database: SqliteDatabase,
  ) {
    super({ database });
  }

  // A deferred transaction fails at its first write if another process has written since it read.
  override async beginTransaction(
    connection: DatabaseConnection,
  ): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }

  // On a full disk SQLite has rolled back by itself, and a second attempt would fail and hide the cause.
  override async rollbackTransaction(
    connection: DatabaseConnection,
  ): Promise<void> {
    if (this.file.inTransaction) await super.rollbackTransaction(connection);
  }
}

class AtomicMigrationAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

/** SQLite plans for the value of a bare `limit ?`, and so would compile the statement again on every run. */
class PlanKeepingCompiler extends SqliteQueryCompiler {
  protected override visitLimit({ limit }: LimitNode): void {
    this.append('limit cast(');
    this.visitNode(limit);
    this.append(' as integer)');
  }
}

/** better-sqlite3 gives arrays in half the time that it takes to give objects. */
function prepare(file: Sqlite.Database, sql: string): SqliteStatement {
  const statement = file.prepare<unknown[], unknown[]>(sql);
  if (!statement.reader) return statement;

  const names = statement
    .raw()
    .columns()
    .map(({ name }) => name);
  const blank = Object.fromEntries(names.map((name) => [name, null]));
  function toRow(values: unknown[]): object {
    const row: Record<string, unknown> = { ...blank };
    names.forEach((name, column) => (row[name] = values[column]));
    return row;
  }
  return {
    reader: true,
    all: (parameters) => statement.all(parameters).map(toRow),
    run: (parameters) => statement.run(parameters),
    *iterate(parameters) {
      for (const values of statement.iterate(parameters)) yield toRow(values);
    },
  };
}

function withStatementCache(file: Sqlite.Database): SqliteDatabase {
  const statements = new Map<string, SqliteStatement>();
  return {
    close: () => file.close(),
    prepare(sql) {
      const statement = statements.get(sql) ?? prepare(file, sql);
      if (statements.size < PREPARED_STATEMENTS) statements.set(sql, statement);
      return statement;
    },
  };
}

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
  const db = new Kysely<Tables>({
    dialect: {
      createDriver: () => new WriteLockingDriver(file, statements),
      createAdapter: () => new AtomicMigrationAdapter(),
      createQueryCompiler: () => new PlanKeepingCompiler(),
      createIntrospector: (kysely) => new SqliteIntrospector(kysely),
    },
  });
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
