import { type Expression, sql, type SqlBool } from 'kysely';

/** A place in a list that is ordered by a number and then by id. A page holds the rows past it. */
export interface Keyset {
  key: number;
  id: string;
}

export interface PageRequest extends Keyset {
  limit: number;
}

export type Direction = 'asc' | 'desc';

export function isPast(
  columns: [key: string, id: string],
  direction: Direction,
  { key, id }: Keyset,
): Expression<SqlBool> {
  const beyond = sql.raw(direction === 'asc' ? '>' : '<');
  return sql`(${sql.join(columns.map((column) => sql.ref(column)))}) ${beyond} (${key}, ${id})`;
}
