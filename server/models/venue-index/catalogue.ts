import {
  type Bounds,
  boundsOverlap,
  type Category,
  distanceToFarSideM,
  distanceM,
  isInside,
  type Position,
} from '@venue-booking/core';
import { TypedFastBitSet } from 'typedfastbitset';

import type { Keyset, PageRequest } from '../keyset';
import { PlaceTree } from './place-tree';
import { WordIndex } from './word-index';

export interface Listed {
  id: string;
}

/** What a venue is found by. */
interface Terms extends Position {
  category: Category;
  searchText: string;
}

export interface Search {
  origin: Position;
  category?: Category | undefined;
  bounds?: Bounds | undefined;
  words: string[];
}

/** Its key is its distance in whole metres. */
interface Match<Venue> extends Keyset {
  venue: Venue;
}

/** Up to this many matches, measuring each is quicker than finding them in the tree. */
const FEW = 400;

/** Covers the rounding of distances to whole metres. */
const SLACK_M = 1;

function precedes(a: Keyset, b: Keyset): boolean {
  return a.key < b.key || (a.key === b.key && a.id < b.id);
}

/** Venues by place, category and name. Each has a numbered slot, so that a set of them is a set of bits. */
export class Catalogue<Venue extends Listed> {
  readonly #venues: Venue[] = [];
  /** Each slot's latitude and longitude. Plain numbers lie side by side in memory, which a search reads far faster than it does objects. */
  readonly #degrees: number[] = [];
  readonly #slotById = new Map<string, number>();
  readonly #listed = new TypedFastBitSet();
  readonly #byCategory = new Map<Category, TypedFastBitSet>();
  readonly #byWord = new WordIndex();
  readonly #byPlace = new PlaceTree((slot) => this.#positionOf(slot));

  /** Adds the venue, or replaces what was known of it. */
  list(venue: Venue, { lat, lng, category, searchText }: Terms): void {
    this.unlist(venue.id);
    const slot = this.#slotById.get(venue.id) ?? this.#venues.length;
    this.#slotById.set(venue.id, slot);
    this.#venues[slot] = venue;
    this.#degrees[2 * slot] = lat;
    this.#degrees[2 * slot + 1] = lng;
    this.#listed.add(slot);
    this.#inCategory(category).add(slot);
    this.#byWord.add(slot, searchText);
    this.#byPlace.add(slot);
  }

  unlist(id: string): void {
    const slot = this.#slotById.get(id);
    if (slot === undefined || !this.#listed.has(slot)) return;
    this.#listed.remove(slot);
    for (const slots of this.#byCategory.values()) slots.remove(slot);
    this.#byWord.remove(slot);
    this.#byPlace.remove(slot);
  }

  /** One page of the matches, nearest first. */
  search(
    { origin, category, bounds, words }: Search,
    page: PageRequest,
  ): Match<Venue>[] {
    const wanted = this.#matching(words, category);
    const nearest: Match<Venue>[] = [];
    const reachM = (): number => nearest[page.limit - 1]?.key ?? Infinity;

    const visit = (slot: number): void => {
      if (!wanted.has(slot)) return;
      const position = this.#positionOf(slot);
      if (bounds && !isInside(position, bounds)) return;
      const key = Math.round(distanceM(origin, position));
      if (key > reachM()) return;
      const venue = this.#venues[slot] as Venue;
      const match = { key, id: venue.id, venue };
      if (!precedes(page, match)) return;
      nearest.splice(
        nearest.findLastIndex((other) => precedes(other, match)) + 1,
        0,
        match,
      );
      if (nearest.length > page.limit) nearest.pop();
    };

    if (words.length > 0 && wanted.size() <= FEW) wanted.forEach(visit);
    else
      this.#byPlace.walk(origin, {
        visit,
        enters: (area, awayM) =>
          awayM - SLACK_M <= reachM() &&
          (!bounds || boundsOverlap(area, bounds)) &&
          (page.key <= 0 ||
            distanceToFarSideM(origin, area) + SLACK_M >= page.key),
      });
    return nearest;
  }

  #matching(words: string[], category?: Category): TypedFastBitSet {
    const sets = words.map((word) => this.#byWord.holding(word));
    if (category) sets.push(this.#inCategory(category));
    return sets.length === 0
      ? this.#listed
      : sets.reduce((a, b) => a.new_intersection(b));
  }

  #positionOf(slot: number): Position {
    return {
      lat: this.#degrees[2 * slot] ?? NaN,
      lng: this.#degrees[2 * slot + 1] ?? NaN,
    };
  }

  #inCategory(category: Category): TypedFastBitSet {
    const slots = this.#byCategory.get(category) ?? new TypedFastBitSet();
    this.#byCategory.set(category, slots);
    return slots;
  }
}
