import {
  type Expression,
  type RawBuilder,
  type SelectQueryBuilder,
  sql,
  type SqlBool,
  SqliteAdapter,
} from 'kysely';
import * as postgres from 'kysely/helpers/postgres';
import * as sqlite from 'kysely/helpers/sqlite';

import type { Db } from './tables';

// The only pieces of a query that the databases spell differently.

function isSqlite(db: Db): boolean {
  return db.getExecutor().adapter instanceof SqliteAdapter;
}

/** `column in (...)` for a `statement`, whose text cannot grow with the list: it takes the list as JSON. */
export function isAmong(
  db: Db,
  column: string,
  jsonList: string,
): Expression<SqlBool> {
  return isSqlite(db)
    ? sql`${sql.ref(column)} in (select value from json_each(${jsonList}))`
    : sql`${sql.ref(column)} = any(array(select json_array_elements_text(${jsonList})))`;
}

/** A query's rows as one column of JSON text, which saves a round trip. */
export function rowsAsJson<From, Table extends keyof From, Result>(
  db: Db,
  query: SelectQueryBuilder<From, Table, Result>,
): RawBuilder<string> {
  const { jsonArrayFrom } = isSqlite(db) ? sqlite : postgres;
  return sql`cast(${jsonArrayFrom(query)} as text)`;
}

/** Holds the rows that it reads until commit. On SQLite, a transaction holds the whole database. */
export function locking<From, Table extends keyof From, Result>(
  db: Db,
  query: SelectQueryBuilder<From, Table, Result>,
): SelectQueryBuilder<From, Table, Result> {
  return isSqlite(db) ? query : query.forNoKeyUpdate();
}
