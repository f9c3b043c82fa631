import type { Compilable, CompiledQuery } from 'kysely';

import type { Transaction } from './database';
import type { Db } from './tables';

/** May only hand its parameters on to Kysely, as they have no values yet. */
type Build<Params, Result> = (db: Db, params: Params) => Compilable<Result>;

/** Stands in for a statement's parameters while it compiles: each property is a symbol of its own name. */
const PLACEHOLDERS = new Proxy({}, { get: (_, name) => Symbol(String(name)) });

function compiledOnce<Params, Result>(
  build: Build<Params, Result>,
): (db: Db, params: Params) => CompiledQuery<Result> {
  const byDatabase = new WeakMap<object, CompiledQuery<Result>>();

  return (db, params) => {
    const { adapter } = db.getExecutor();
    let query = byDatabase.get(adapter);
    if (!query) {
      query = build(db, PLACEHOLDERS as Params).compile();
      byDatabase.set(adapter, query);
    }
    const parameters = query.parameters.map((value) =>
      typeof value === 'symbol'
        ? params[value.description as keyof Params]
        : value,
    );
    return { ...query, parameters };
  };
}

/** A hot query, built and compiled once instead of on every call. */
export function statement<Params extends object, Result>(
  build: Build<Params, Result>,
): (db: Db, params: Params) => Promise<Result[]> {
  const bind = compiledOnce(build);
  return async (db, params) => (await db.executeQuery(bind(db, params))).rows;
}

/** A `statement` that finds at most one row. */
export function rowStatement<Params extends object, Result>(
  build: Build<Params, Result>,
): (db: Db, params: Params) => Promise<Result | undefined> {
  const run = statement(build);
  return async (db, params) => (await run(db, params))[0];
}

/** A `statement` that only writes, and so is not waited for: see `Transaction.enqueue`. */
export function writeStatement<Params extends object>(
  build: Build<Params, unknown>,
): (transaction: Transaction, params: Params) => void {
  const bind = compiledOnce(build);
  return ({ db, enqueue }, params) => enqueue(bind(db, params));
}
