import type { Venue } from '@venue-booking/core';
import type { NewVenue } from '@venue-booking/core/schemas';

import { insertServices } from '../models/services';
import { flag, newId } from '../models/tables';
import { updateUser } from '../models/users';
import { insertVenue, republishVenue } from '../models/venues';
import type { AsUser, Writing } from './context';
import { serviceRow } from './owned-services';
import { readPhone } from './phones';
import { Refusal } from './refusal';
import { describeVenue } from './venues';

/** The venue is live at once, and whoever registers it is its owner. */
export async function registerVenue(
  context: Writing & AsUser,
  {
    name,
    phone,
    hours,
    specialHours,
    acceptsQueue,
    services,
    ...rest
  }: NewVenue,
): Promise<Venue> {
  const { runtime, db, now, user } = context;
  if (user.venueId !== null) throw new Refusal('wrong_state');

  const venueId = newId();
  await insertVenue(db, {
    ...rest,
    id: venueId,
    nameAr: name.ar,
    nameEn: name.en,
    phone: phone && readPhone(phone, runtime.settings),
    hours: JSON.stringify(hours),
    specialHours: JSON.stringify(specialHours),
    acceptsQueue: flag(acceptsQueue),
    createdAt: now,
  });
  await insertServices(
    db,
    services.map((service) => serviceRow(venueId, service)),
  );
  await updateUser(db, user.id, { venueId, isOwner: 1, staffSince: now });
  await republishVenue(db, venueId);
  return describeVenue(context, venueId);
}
