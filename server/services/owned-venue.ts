import type { OwnedVenue } from '@venue-booking/core';
import type { venueChange } from '@venue-booking/core/schemas';
import type { InferOutput } from 'valibot';

import { type Flag, flag } from '../models/tables';
import { updateVenue, type VenueRow } from '../models/venues';
import type { AsStaff, Context, Writing } from './context';
import { readPhone } from './phones';
import { followHours } from './queue-line';
import { describeVenue, workplace } from './venues';

const flagIfGiven = (value?: boolean): Flag | undefined =>
  value === undefined ? undefined : flag(value);

async function ownedVenueView(
  context: Context,
  venue: VenueRow,
): Promise<OwnedVenue> {
  return {
    ...(await describeVenue(context, venue.id)),
    paused: venue.paused === 1,
    suspended: venue.suspended === 1,
  };
}

export async function getOwnedVenue(
  context: Context & AsStaff,
): Promise<OwnedVenue> {
  return ownedVenueView(context, await workplace(context));
}

export async function changeVenue(
  context: Writing & AsStaff,
  change: InferOutput<typeof venueChange>,
): Promise<OwnedVenue> {
  const { runtime, db, user } = context;
  const {
    name,
    phone,
    hours,
    specialHours,
    acceptsQueue,
    active,
    paused,
    ...rest
  } = change;
  const venue = await updateVenue(db, user.venueId, {
    ...rest,
    nameAr: name?.ar,
    nameEn: name?.en,
    phone: phone && readPhone(phone, runtime.settings),
    hours: hours && JSON.stringify(hours),
    specialHours: specialHours && JSON.stringify(specialHours),
    acceptsQueue: flagIfGiven(acceptsQueue),
    // Of all that makes a venue inactive, only the pause is the owner's to change.
    paused: flagIfGiven(paused ?? (active === undefined ? undefined : !active)),
  });
  await followHours(context, venue);
  return ownedVenueView(context, venue);
}
