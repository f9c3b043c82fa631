import type { Database } from '../models/database';
import { flag } from '../models/tables';
import { lockVenue, updateVenue, type VenueRow } from '../models/venues';

/** Finds nothing where no venue has the id. Running servers follow at their next request. */
export function setSuspended(
  database: Database,
  id: string,
  suspended: boolean,
): Promise<VenueRow | undefined> {
  return database.transaction(
    async (db) =>
      (await lockVenue(db, { id })) &&
      updateVenue(db, id, { suspended: flag(suspended) }),
  );
}
