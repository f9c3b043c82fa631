import type { Keyset, PageRequest } from '../keyset';
import type { Db } from '../tables';
import { findVenue, isActive, type VenueRow, venuesAmong } from '../venues';
import { Catalogue, type Listed, type Search } from './catalogue';
import { latestRevision, type Revision, revisionsAfter } from './revisions';

const REVISIONS_AT_ONCE = 1000;
const CARDS_AT_ONCE = 200;

/** One revision of a venue. Its card is read later, as cards take most of the time to load. */
interface Entry<Card> extends Listed {
  card: Card | undefined;
}

/**
 * The active venues, in memory. It trusts no message: every search first asks the database for its
 * latest change to a venue, and fetches whatever it has missed, so no answer is ever stale.
 */
export class VenueIndex<Card> {
  #catalogue = new Catalogue<Entry<Card>>();
  #cardless: Entry<Card>[] = [];
  #latest: Revision | undefined;
  #loading: Promise<void> | undefined;

  constructor(
    private readonly db: Db,
    private readonly cardOf: (venue: VenueRow) => Card,
  ) {}

  /** A match's key is its distance in whole metres. */
  async search(
    search: Search,
    page: PageRequest,
  ): Promise<(Keyset & { card: Card })[]> {
    await this.catchUp();
    const matches = this.#catalogue.search(search, page);
    await this.#readCards(matches.map(({ venue }) => venue));
    return matches
      .map(({ key, id, venue }) => venue.card && { key, id, card: venue.card })
      .filter((match) => !!match);
  }

  async catchUp(): Promise<void> {
    const latest = await latestRevision(this.db, {});
    if (
      latest?.revision === this.#latest?.revision &&
      latest?.id === this.#latest?.id
    )
      return;
    // A load that is already under way may have begun before this change.
    await this.#loading;
    await (this.#loading ??= this.#load().finally(
      () => (this.#loading = undefined),
    ));
  }

  /** Reads a batch of cards before any search needs them. True while more remain. */
  async readAhead(): Promise<boolean> {
    await this.#readCards(this.#cardless.splice(-CARDS_AT_ONCE));
    return this.#cardless.length > 0;
  }

  async #load(): Promise<void> {
    if (await this.#wasRestored()) {
      this.#catalogue = new Catalogue();
      this.#latest = undefined;
    }
    let venues;
    do {
      venues = await revisionsAfter(this.db, {
        revision: this.#latest?.revision ?? 0,
        limit: REVISIONS_AT_ONCE,
      });
      for (const venue of venues) {
        const entry = { id: venue.id, card: undefined };
        if (isActive(venue)) {
          this.#catalogue.list(entry, venue);
          this.#cardless.push(entry);
        } else this.#catalogue.unlist(venue.id);
      }
      this.#latest = venues.at(-1) ?? this.#latest;
    } while (venues.length === REVISIONS_AT_ONCE);
  }

  /** A venue is never deleted and its revision only rises, unless the database goes back to an earlier state. */
  async #wasRestored(): Promise<boolean> {
    if (!this.#latest) return false;
    const { id, revision } = this.#latest;
    const venue = await findVenue(this.db, { id });
    return !venue || venue.revision < revision;
  }

  async #readCards(entries: Entry<Card>[]): Promise<void> {
    const lacking = entries.filter(({ card }) => !card);
    if (lacking.length === 0) return;
    const ids = JSON.stringify(lacking.map(({ id }) => id));
    const venues = await venuesAmong(this.db, { ids });
    const cards = new Map(venues.map((row) => [row.id, this.cardOf(row)]));
    for (const entry of lacking) entry.card = cards.get(entry.id);
  }
}
