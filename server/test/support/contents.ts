import type { Db } from '../../models/tables';
import { digest } from '../../services/secrets';

const shortened = ([column, value]) => [
  column,
  Buffer.isBuffer(value) ? digest(value) : value,
];

/** Every row of every table, in an order that does not depend on the database. */
export async function contentsOf(db: Db): Promise<Record<string, string[]>> {
  const contents = {};
  for (const { name } of await db.introspection.getTables()) {
    const rows = await db
      .selectFrom(name as 'users')
      .selectAll()
      .execute();
    contents[name] = rows
      .map((row) => JSON.stringify(Object.entries(row).map(shortened)))
      .sort();
  }
  return contents;
}
