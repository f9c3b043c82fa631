import { SECOND } from '@venue-booking/core';
import { useEffect, useState } from 'react';

const LINGER = 3 * SECOND;

interface Entry<Item> {
  item: Item;
  gone: boolean;
}

/**
 * A live list in which whatever leaves keeps its place for a moment. Else the next
 * request's Accept would slide under a finger that was on its way to this one's.
 */
export function useLingering<Item extends { id: string }>(
  items: readonly Item[],
): Entry<Item>[] {
  const [shown, setShown] = useState({ items, entries: merge([], items) });
  if (shown.items !== items)
    setShown({ items, entries: merge(shown.entries, items) });

  const goneIds = shown.entries
    .flatMap(({ item, gone }) => (gone ? item.id : []))
    .join();

  useEffect(() => {
    if (!goneIds) return;
    const timer = setTimeout(
      () => setShown(({ items }) => ({ items, entries: merge([], items) })),
      LINGER,
    );
    return () => clearTimeout(timer);
  }, [goneIds]);

  return shown.entries;
}

function merge<Item extends { id: string }>(
  before: readonly Entry<Item>[],
  items: readonly Item[],
): Entry<Item>[] {
  const entries = items.map((item) => ({ item, gone: false }));
  const present = new Set(items.map(({ id }) => id));
  before.forEach(({ item }, index) => {
    if (!present.has(item.id)) entries.splice(index, 0, { item, gone: true });
  });
  return entries;
}
