import type { Database } from '../models/database';
import { flag } from '../models/tables';
import {
  allVenues,
  lockVenue,
  updateVenue,
  type VenueRow,
} from '../models/venues';
import { OperatorError } from '../operator-error';

const HINDRANCES = ['closed', 'suspended', 'paused'] as const;

/** Tabs part the columns; a name can hold none. */
function print(venue: VenueRow): void {
  const state = HINDRANCES.find((hindrance) => venue[hindrance]) ?? 'active';
  const { id, category, phone, nameEn, nameAr } = venue;
  console.log([id, state, category, phone ?? '-', nameEn, nameAr].join('\t'));
}

export async function printVenues({ db }: Database): Promise<void> {
  for await (const venue of allVenues(db)) print(venue);
}

/** Servers that are running follow from their next request. */
export async function setSuspended(
  database: Database,
  id: string,
  suspended: boolean,
): Promise<void> {
  const venue = await database.transaction(async ({ db }) => {
    if (!(await lockVenue(db, { id })))
      throw new OperatorError(
        `No venue has the id ${id}. "venues list" shows them.`,
      );
    return updateVenue(db, id, { suspended: flag(suspended) });
  });
  print(venue);
}
