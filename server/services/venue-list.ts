import { centreOf, searchWords } from '@venue-booking/core';
import type { venuesQuery } from '@venue-booking/core/schemas';
import type { InferOutput } from 'valibot';

import type { Context } from './context';
import { pageOf, pageRequest } from './paging';
import { summaryJson } from './venue-card';

/** Where a list starts from when its query names neither a position nor an area. */
const RIYADH = { lat: 24.7136, lng: 46.6753 };

/** A `Page<VenueSummary>`, as JSON. */
export async function listVenues(
  { runtime, now }: Context,
  query: InferOutput<typeof venuesQuery>,
): Promise<Buffer> {
  const { lat, lng, category, bbox: bounds, q } = query;
  const position = lat === undefined || lng === undefined ? null : { lat, lng };
  const origin = position ?? (bounds ? centreOf(bounds) : RIYADH);
  const matches = await runtime.venueIndex.search(
    { origin, category, bounds, words: searchWords(q ?? '') },
    pageRequest(query, 'asc'),
  );
  const { items, nextCursor } = pageOf(matches, query, ({ key }) => key);
  const summaries = items.map(({ card, key }) =>
    summaryJson(card, position && key, now),
  );
  return Buffer.from(
    `{"items":[${summaries.join()}],"nextCursor":${JSON.stringify(nextCursor)}}`,
    'latin1',
  );
}
