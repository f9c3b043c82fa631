import {
  type Instant,
  openStateAt,
  type Schedule,
  type VenueSummary,
} from '@venue-booking/core';

import { scheduleOf, type VenueRow } from '../models/venues';
import { isoOrNull } from './iso';
import { venueListing } from './venue-views';

type Changing = Pick<VenueSummary, 'distanceM' | 'open' | 'openChangesAt'>;

/** UTF-8 held one byte to a character. V8 would store text with any Arabic in it at twice the size, and encode it for every answer. */
type Utf8Bytes = string;

/** What is kept in memory of each active venue. */
export interface VenueCard extends Schedule {
  /** The fields of its summary that depend on neither the time nor the reader, as JSON without its braces. */
  lastingJson: Utf8Bytes;
}

const fieldsOf = (object: object): string =>
  JSON.stringify(object).slice(1, -1);

export function cardOf(venue: VenueRow): VenueCard {
  const { fromPriceMinor: priceMinor, fromCurrency: currency } = venue;
  const { timeZone, hours, specialHours } = scheduleOf(venue);
  const lasting: Omit<VenueSummary, keyof Changing> = Object.assign(
    venueListing(venue),
    {
      fromPrice:
        priceMinor !== null && currency ? { priceMinor, currency } : null,
    },
  );
  const lastingJson = Buffer.from(fieldsOf(lasting)).toString('latin1');
  return { timeZone, hours, specialHours, lastingJson };
}

export function summaryJson(
  card: VenueCard,
  distanceM: number | null,
  now: Instant,
): Utf8Bytes {
  const { open, changesAt } = openStateAt(card, now);
  const changing: Changing = {
    distanceM,
    open,
    openChangesAt: isoOrNull(changesAt),
  };
  return `{${card.lastingJson},${fieldsOf(changing)}}`;
}
