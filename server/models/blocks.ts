import type { Span } from '@venue-booking/core';

import type { Db, Row } from './tables';

export type BlockRow = Row<'blocks'>;

export function blocksDuring(
  db: Db,
  venueId: string,
  { start, end }: Span,
): Promise<BlockRow[]> {
  return db
    .selectFrom('blocks')
    .selectAll()
    .where('venueId', '=', venueId)
    .where('end', '>', start)
    .where('start', '<', end)
    .orderBy('start')
    .orderBy('id')
    .execute();
}

export async function insertBlock(db: Db, block: BlockRow): Promise<void> {
  await db.insertInto('blocks').values(block).execute();
}

export function deleteBlock(
  db: Db,
  venueId: string,
  id: string,
): Promise<BlockRow | undefined> {
  return db
    .deleteFrom('blocks')
    .where('id', '=', id)
    .where('venueId', '=', venueId)
    .returningAll()
    .executeTakeFirst();
}
