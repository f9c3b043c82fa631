import {
  type Bounds,
  type Category,
  distanceM,
  type Position,
} from '@venue-booking/core';

import { readCounter } from './counters';
import type { PageRequest } from './keyset';
import type { Db } from './tables';
import { isActive } from './venues';

export interface VenueFilter {
  origin?: Position;
  category?: Category;
  bounds?: Bounds;
  words: string[];
}

interface Entry extends Position {
  id: string;
  category: Category;
  searchText: string;
}

function isInside({ lat, lng }: Position, area: Bounds): boolean {
  const inLongitude =
    area.west <= area.east
      ? area.west <= lng && lng <= area.east
      : area.west <= lng || lng <= area.east;
  return inLongitude && area.south <= lat && lat <= area.north;
}

/** The active venues, by place and by name. Every search first checks the database's revision, so none is stale. */
export class VenueIndex {
  readonly #entries = new Map<string, Entry>();
  #revision = 0;

  async catchUp(db: Db): Promise<void> {
    if ((await readCounter(db, 'venues')) === this.#revision) return;
    const changed = await db
      .selectFrom('venues')
      .selectAll()
      .where('revision', '>', this.#revision)
      .orderBy('revision')
      .execute();
    for (const venue of changed) {
      if (venue.revision <= this.#revision) continue;
      if (isActive(venue)) this.#entries.set(venue.id, venue);
      else this.#entries.delete(venue.id);
      this.#revision = venue.revision;
    }
  }

  /** Nearest first; each key is a distance in metres. */
  async search(
    db: Db,
    { origin, category, bounds, words }: VenueFilter,
    page: PageRequest,
  ): Promise<{ id: string; key: number }[]> {
    await this.catchUp(db);
    return [...this.#entries.values()]
      .filter(
        (entry) =>
          (!category || entry.category === category) &&
          (!bounds || isInside(entry, bounds)) &&
          words.every((word) => entry.searchText.includes(word)),
      )
      .map((entry) => ({
        id: entry.id,
        key: origin ? Math.round(distanceM(origin, entry)) : 0,
      }))
      .filter(
        ({ key, id }) => key > page.key || (key === page.key && id > page.id),
      )
      .sort((a, b) => a.key - b.key || (a.id < b.id ? -1 : 1))
      .slice(0, page.limit);
  }
}
