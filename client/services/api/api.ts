import { createApi, type FetchArgs } from '@reduxjs/toolkit/query/react';
import { LIMITS, type Page } from '@venue-booking/core';

import { baseQuery } from './base-query';
import type { Failure } from './failure';

/** What a query shows, so that a write or a hub event can have it fetched again. */
export const TAGS = [
  'Me',
  'Family',
  'Venues',
  'Team',
  'Slots',
  'Bookings',
  'StaffBookings',
  'Queue',
  'Notifications',
] as const;

/** Each file beside this one adds the endpoints of one part of the API. */
export const api = createApi({
  baseQuery,
  tagTypes: TAGS,
  refetchOnMountOrArgChange: 15,
  refetchOnReconnect: true,
  refetchOnFocus: true,
  endpoints: () => ({}),
});

export type Cursor = string | null;

/** The options of an infinite query over one of the API's lists. */
export const byCursor = {
  initialPageParam: null as Cursor,
  getNextPageParam: (page: Page<unknown>): Cursor => page.nextCursor,
};

export function itemsOf<Item>(
  list: { pages: Page<Item>[] } | undefined,
): Item[] {
  return list?.pages.flatMap((page) => page.items) ?? [];
}

/** For a `queryFn` that needs the whole of a list: its last page, holding the items of all. */
export async function everyPage<List extends Page<unknown>>(
  send: (request: FetchArgs) => ReturnType<typeof baseQuery>,
  url: string,
  filter: Record<string, string>,
): Promise<{ data: List } | { error: Failure }> {
  const items: unknown[] = [];
  let page: List | undefined;
  do {
    const params = {
      ...filter,
      limit: LIMITS.largestPage,
      cursor: page?.nextCursor,
    };
    const { data, error } = await send({ url, params });
    if (error) return { error };
    page = data as List;
    items.push(...page.items);
  } while (page.nextCursor);
  return { data: { ...page, items } };
}
