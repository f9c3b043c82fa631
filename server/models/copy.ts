import type Sqlite from 'better-sqlite3';
import { sql } from 'kysely';

import { OperatorError } from '../operator-error';
import type { Db, Tables } from './tables';

export type Progress = (table: string, copied: number, total: number) => void;

type TableName = keyof Tables;

/** Well inside PostgreSQL's 65,535 parameters to a statement; photos are few to a batch for their size. */
const batchSize = (table: TableName): number =>
  table === 'photos' ? 50 : 1000;

async function countRows(db: Db, table: TableName): Promise<number> {
  const { rows } = await db
    .selectFrom(table)
    .select((eb) => eb.fn.countAll<number>().as('rows'))
    .executeTakeFirstOrThrow();
  return rows;
}

/** In the order of their making, so that each follows those that it refers to. */
async function tablesToCopy(
  source: Sqlite.Database,
  target: Db,
): Promise<TableName[]> {
  const inTarget = new Set(
    (await target.introspection.getTables()).map(({ name }) => name),
  );
  return source
    .prepare<[], TableName>(
      "select name from sqlite_schema where type = 'table' order by rowid",
    )
    .pluck()
    .all()
    .filter((name) => inTarget.has(name));
}

async function copyTable(
  source: Sqlite.Database,
  target: Db,
  table: TableName,
  report: Progress,
): Promise<void> {
  const total = source
    .prepare(`select count(*) from "${table}"`)
    .pluck()
    .get() as number;
  const batch: object[] = [];
  let copied = 0;
  for (const row of source
    .prepare<[], object>(`select * from "${table}"`)
    .iterate()) {
    batch.push(row);
    if (++copied < total && batch.length < batchSize(table)) continue;
    await target.insertInto(table).values(batch.splice(0)).execute();
    if (copied < total) report(table, copied, total);
  }

  const arrived = await countRows(target, table);
  if (arrived !== total)
    throw new OperatorError(
      `Of ${total} rows of ${table}, ${arrived} arrived. Nothing was kept.`,
    );
  report(table, arrived, total);
}

/** Both must be at the same migration, and `target` must be a transaction. */
export async function copyRows(
  source: Sqlite.Database,
  target: Db,
  report: Progress,
): Promise<void> {
  const tables = await tablesToCopy(source, target);
  for (const table of tables) {
    await sql`lock table ${sql.table(table)}`.execute(target);
    if ((await countRows(target, table)) > 0)
      throw new OperatorError(
        `The PostgreSQL database already has ${table}. Give an empty one; nothing was changed.`,
      );
  }
  for (const table of tables) await copyTable(source, target, table, report);
  await sql`analyze`.execute(target);
}
