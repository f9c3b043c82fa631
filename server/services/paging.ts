import type { Page } from '@venue-booking/core';

import type { Direction, Keyset, PageRequest } from '../models/keyset';
import { invalidInput } from './refusal';

export interface PageQuery {
  cursor?: string | undefined;
  limit: number;
}

const BEGINNING = { asc: -1, desc: Number.MAX_SAFE_INTEGER };

/** Asks for one row more than the page holds, to learn whether another page follows. */
export function pageRequest(
  { cursor, limit }: PageQuery,
  direction: Direction,
): PageRequest {
  if (cursor === undefined)
    return { key: BEGINNING[direction], id: '', limit: limit + 1 };
  const [, key, id] = /^(\d{1,15})~([\w-]+)$/.exec(cursor) ?? [];
  if (!key || !id) throw invalidInput({ cursor: 'invalid' });
  return { key: Number(key), id, limit: limit + 1 };
}

/** Cuts the rows of a `pageRequest` down to the page. */
export function pageOf<Item extends Pick<Keyset, 'id'>>(
  rows: Item[],
  { limit }: PageQuery,
  keyOf: (row: Item) => number,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: last ? `${keyOf(last)}~${last.id}` : null,
  };
}
