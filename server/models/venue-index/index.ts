import { readCounter } from '../counters';
import type { PageRequest } from '../keyset';
import type { Db } from '../tables';
import { isActive, type VenueRow, venuesRevisedAfter } from '../venues';
import { Catalogue, type Listed, type Match, type Search } from './catalogue';

const BATCH = 500;

/**
 * The active venues, in memory. It trusts no message: every search first reads the database's
 * revision, and fetches whatever has changed since, so no answer is ever stale.
 */
export class VenueIndex<Card extends Listed> {
  readonly #catalogue = new Catalogue<Card>();
  #revision = 0;
  #loading: Promise<void> | undefined;

  constructor(
    private readonly db: Db,
    private readonly cardOf: (venue: VenueRow) => Card,
  ) {}

  async search(search: Search, page: PageRequest): Promise<Match<Card>[]> {
    await this.catchUp();
    return this.#catalogue.search(search, page);
  }

  async catchUp(): Promise<void> {
    const revision = await readCounter(this.db, 'venues');
    while (this.#revision < revision)
      await (this.#loading ??= this.#loadUpTo(revision).finally(
        () => (this.#loading = undefined),
      ));
  }

  async #loadUpTo(revision: number): Promise<void> {
    const venues = await venuesRevisedAfter(this.db, this.#revision, BATCH);
    for (const venue of venues) {
      if (isActive(venue)) this.#catalogue.list(this.cardOf(venue), venue);
      else this.#catalogue.unlist(venue.id);
    }
    this.#revision = venues.at(-1)?.revision ?? revision;
  }
}
