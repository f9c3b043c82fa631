import type { Insertable, Updateable } from 'kysely';

import { rowStatement, statement } from './statement';
import type { Db, Row, Tables } from './tables';

export type ServiceRow = Row<'services'>;

/** Those on offer, in the order in which they were added. */
export function selectServices(db: Db, venueId: string) {
  return db
    .selectFrom('services')
    .select(['id', 'venueId', 'nameAr', 'nameEn', 'priceMinor', 'currency'])
    .select(['durationMin', 'capacityPerSlot', 'retired'])
    .where('venueId', '=', venueId)
    .where('retired', '=', 0)
    .orderBy('id');
}

export const servicesOf = statement((db, { venueId }: { venueId: string }) =>
  selectServices(db, venueId),
);

export async function insertServices(
  db: Db,
  services: Insertable<Tables['services']>[],
): Promise<void> {
  await db.insertInto('services').values(services).execute();
}

/** Finds nothing where the service is retired or another venue's. Fields that are undefined stay as they are. */
export function updateService(
  db: Db,
  { id, venueId }: { id: string; venueId: string },
  change: Updateable<Tables['services']>,
): Promise<ServiceRow | undefined> {
  return db
    .updateTable('services')
    .set({ ...change, venueId })
    .where('id', '=', id)
    .where('venueId', '=', venueId)
    .where('retired', '=', 0)
    .returningAll()
    .executeTakeFirst();
}

/** Retired or not: a booking outlives its service. */
export const findService = rowStatement(
  (db, { id, venueId }: { id: string; venueId: string }) =>
    db
      .selectFrom('services')
      .selectAll()
      .where('id', '=', id)
      .where('venueId', '=', venueId),
);

/** A service on offer, with all that its slots depend on. */
export const findOffer = rowStatement(
  (db, params: { serviceId: string; venueId: string }) =>
    db
      .selectFrom('services')
      .innerJoin('venues', 'venues.id', 'services.venueId')
      .select(['services.id as serviceId', 'durationMin', 'capacityPerSlot'])
      .select(['timeZone', 'hours', 'specialHours', 'maxConcurrent'])
      .select(['paused', 'suspended', 'closed'])
      .where('services.id', '=', params.serviceId)
      .where('venueId', '=', params.venueId)
      .where('retired', '=', 0),
);
