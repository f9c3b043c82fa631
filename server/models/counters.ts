import { rowStatement } from './statement';
import type { Db, Row } from './tables';

type CounterName = Row<'counters'>['name'];

/** Adds one, and holds the counter until commit: transactions therefore commit in its order. */
export async function advanceCounter(
  db: Db,
  name: CounterName,
): Promise<number> {
  const { value } = await db
    .insertInto('counters')
    .values({ name, value: 1 })
    .onConflict((conflict) =>
      conflict
        .column('name')
        .doUpdateSet((eb) => ({ value: eb('counters.value', '+', 1) })),
    )
    .returning('value')
    .executeTakeFirstOrThrow();
  return value;
}

const findCounter = rowStatement((db, { name }: { name: CounterName }) =>
  db.selectFrom('counters').select('value').where('name', '=', name),
);

export async function readCounter(db: Db, name: CounterName): Promise<number> {
  return (await findCounter(db, { name }))?.value ?? 0;
}
