import type { Compilable, CompiledQuery } from 'kysely';

import type { Db } from './tables';

/** Stands in for a statement's parameters while it compiles: each property is a symbol of its own name. */
const PLACEHOLDERS = new Proxy({}, { get: (_, name) => Symbol(String(name)) });

/**
 * A hot query, built and compiled once instead of on every call. `build` may only hand its
 * parameters on to Kysely, as they have no values yet.
 */
export function statement<Params extends object, Result>(
  build: (db: Db, params: Params) => Compilable<Result>,
): (db: Db, params: Params) => Promise<Result[]> {
  const byDatabase = new WeakMap<object, CompiledQuery<Result>>();

  return async (db, params) => {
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
    const { rows } = await db.executeQuery<Result>({ ...query, parameters });
    return rows;
  };
}

/** A `statement` that finds at most one row. */
export function rowStatement<Params extends object, Result>(
  build: (db: Db, params: Params) => Compilable<Result>,
): (db: Db, params: Params) => Promise<Result | undefined> {
  const run = statement(build);
  return async (db, params) => (await run(db, params))[0];
}
