import { remembered, type Schedule, searchText } from '@venue-booking/core';
import type { Insertable, Updateable } from 'kysely';

import { advanceCounter } from './counters';
import { isAmong, locking } from './dialect-sql';
import { photoIdsOf } from './photos';
import { servicesOf } from './services';
import { rowStatement, statement } from './statement';
import type { Db, Row, Tables } from './tables';

export type VenueRow = Row<'venues'>;

/** Whether customers can find and book it. */
export function isActive(
  venue: Pick<VenueRow, 'paused' | 'suspended' | 'closed'>,
): boolean {
  return !venue.paused && !venue.suspended && !venue.closed;
}

// Many venues keep the same hours in the same zone, and share one copy of each.
const parseHours = remembered(10_000, JSON.parse);
const sharedZone = remembered(1000, (name: string) => name);

export function scheduleOf(
  venue: Pick<VenueRow, 'timeZone' | 'hours' | 'specialHours'>,
): Schedule {
  return {
    timeZone: sharedZone(venue.timeZone),
    hours: parseHours(venue.hours),
    specialHours: parseHours(venue.specialHours),
  };
}

export const findVenue = rowStatement((db, { id }: { id: string }) =>
  db.selectFrom('venues').selectAll().where('id', '=', id),
);

/** `ids` is a list in JSON. */
export const venuesAmong = statement((db, { ids }: { ids: string }) =>
  db
    .selectFrom('venues')
    .selectAll()
    .where(isAmong(db, 'id', ids)),
);

/** Holds the venue until commit, and reads it afresh. Every change to its bookings, blocks or queue starts here. */
export const lockVenue = rowStatement((db, { id }: { id: string }) =>
  locking(db, db.selectFrom('venues')).selectAll().where('id', '=', id),
);

/** `lockVenue` for the venue of a customer's own booking. */
export const lockBookedVenue = rowStatement(
  (db, params: { bookingId: string; customerId: string }) =>
    locking(db, db.selectFrom('venues'))
      .selectAll()
      .where(
        'id',
        '=',
        db
          .selectFrom('bookings')
          .select('venueId')
          .where('id', '=', params.bookingId)
          .where('customerId', '=', params.customerId),
      ),
);

export async function insertVenue(
  db: Db,
  venue: Insertable<Tables['venues']>,
): Promise<void> {
  await db.insertInto('venues').values(venue).execute();
}

/** The spelling under which a venue is found: each distinct word of its and its services' names. */
export function searchTextOf(
  named: readonly { nameAr: string; nameEn: string }[],
): string {
  const names = named.map(({ nameAr, nameEn }) => `${nameAr} ${nameEn}`);
  return [...new Set(searchText(names.join(' ')).split(' '))].join(' ');
}

/**
 * Ends every change to a venue, its services or its photos. It derives what lists show, and gives
 * the venue a new revision, by which every process learns of the change.
 */
export async function republishVenue(db: Db, id: string): Promise<VenueRow> {
  const venue = await lockVenue(db, { id });
  if (!venue) throw new Error(`No venue has the id ${id}`);
  const services = await servicesOf(db, { venueId: id });
  const [cheapest] = services.toSorted((a, b) => a.priceMinor - b.priceMinor);
  const [cover] = await photoIdsOf(db, { venueId: id });

  return db
    .updateTable('venues')
    .set({
      searchText: searchTextOf([venue, ...services]),
      fromPriceMinor: cheapest?.priceMinor ?? null,
      fromCurrency: cheapest?.currency ?? null,
      coverPhotoId: cover?.id ?? null,
      revision: await advanceCounter(db, 'venues'),
    })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Changes the fields that are not undefined, and republishes the venue. */
export async function updateVenue(
  db: Db,
  id: string,
  change: Updateable<Tables['venues']>,
): Promise<VenueRow> {
  await db
    .updateTable('venues')
    .set((eb) => ({ ...change, createdAt: eb.ref('createdAt') }))
    .where('id', '=', id)
    .execute();
  return republishVenue(db, id);
}

/** Every venue, active or not, in batches and oldest first. */
export async function* allVenues(db: Db): AsyncGenerator<VenueRow> {
  for (let after: string | undefined = ''; after !== undefined;) {
    const batch: VenueRow[] = await db
      .selectFrom('venues')
      .selectAll()
      .where('id', '>', after)
      .orderBy('id')
      .limit(1000)
      .execute();
    yield* batch;
    after = batch.at(-1)?.id;
  }
}
