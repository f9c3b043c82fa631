import type Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type LimitNode,
  SqliteAdapter,
  type SqliteDatabase,
  SqliteDriver,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type SqliteStatement,
} from 'kysely';

import { PREPARED_STATEMENTS } from './database';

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

export function withStatementCache(file: Sqlite.Database): SqliteDatabase {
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

/** Kysely's own dialect, with the changes above. `statements` prepares them on `file`. */
export function sqliteDialect(
  file: Sqlite.Database,
  statements: SqliteDatabase,
): Dialect {
  return {
    createDriver: () => new WriteLockingDriver(file, statements),
    createAdapter: () => new AtomicMigrationAdapter(),
    createQueryCompiler: () => new PlanKeepingCompiler(),
    createIntrospector: (kysely) => new SqliteIntrospector(kysely),
  };
}
