import {
  addDays,
  type Alternatives,
  AWAITING_STATUSES,
  type BookingStatus,
  datesFrom,
  type LocalDate,
  localDateAt,
  nearestStarts,
  slotsOn,
  spanOfDate,
  type StaffBooking,
  type StaffBookingPage,
} from '@venue-booking/core';

import { findService } from '../models/services';
import {
  awaitingBookings,
  countPending,
  filteredBookings,
  findVenueBooking,
} from '../models/venue-bookings';
import { scheduleOf } from '../models/venues';
import { capacityOf, freeAmong, holdsAround } from './availability';
import {
  durationOf,
  staffBookingView,
  staffBookingViews,
} from './booking-views';
import type { AsStaff, Context } from './context';
import { iso } from './iso';
import { pageOf, type PageQuery, pageRequest } from './paging';
import { found } from './refusal';
import { workplace } from './venues';

const ALTERNATIVES = 6;
const ALTERNATIVE_DAYS = 7;

function isAwaiting(status: BookingStatus): boolean {
  return AWAITING_STATUSES.some((awaiting) => awaiting === status);
}

export async function listVenueBookings(
  context: Context & AsStaff,
  query: PageQuery & {
    status?: BookingStatus[] | undefined;
    date?: LocalDate | undefined;
  },
): Promise<StaffBookingPage> {
  const { db, now } = context;
  const venue = await workplace(context);
  const scope = { venueId: venue.id, now };
  const page = pageRequest(query, 'asc');
  const statuses = query.status && [...new Set(query.status)];
  const orderBy = statuses?.every(isAwaiting) ? 'expiresAt' : 'start';
  const startsWithin = query.date
    ? spanOfDate(query.date, venue.timeZone)
    : undefined;

  const [either, or = either] = statuses ?? [];
  const isInbox = orderBy === 'expiresAt' && !startsWithin;
  const rows =
    isInbox && either && or
      ? await awaitingBookings(db, { ...scope, ...page, either, or })
      : await filteredBookings(
          db,
          { ...scope, statuses, startsWithin, orderBy },
          page,
        );

  const { items, nextCursor } = pageOf(rows, query, (row) => row[orderBy] ?? 0);
  const hasAllPending =
    isInbox && statuses?.includes('pending') && !query.cursor && !nextCursor;
  return {
    items: await staffBookingViews(context, venue, items),
    nextCursor,
    pending: hasAllPending
      ? items.filter(({ status }) => status === 'pending').length
      : found(await countPending(db, scope)).pending,
  };
}

async function findAtWorkplace(context: Context & AsStaff, id: string) {
  const venue = await workplace(context);
  const booking = await findVenueBooking(context.db, { id, venueId: venue.id });
  return { venue, booking: found(booking) };
}

export async function getVenueBooking(
  context: Context & AsStaff,
  id: string,
): Promise<StaffBooking> {
  const { venue, booking } = await findAtWorkplace(context, id);
  return staffBookingView(context, venue, booking);
}

/** The free slots nearest to the time asked for, within a week of it. Each can be proposed. */
export async function listAlternatives(
  context: Context & AsStaff,
  id: string,
): Promise<Alternatives> {
  const { db, now } = context;
  const { venue, booking } = await findAtWorkplace(context, id);
  const service = await findService(db, {
    id: booking.serviceId,
    venueId: venue.id,
  });
  const capacity = capacityOf(venue, found(service));
  const schedule = scheduleOf(venue);

  const asked = localDateAt(Math.max(booking.start, now), venue.timeZone);
  const days = datesFrom(
    addDays(asked, -ALTERNATIVE_DAYS),
    2 * ALTERNATIVE_DAYS + 1,
  ).map((date) => slotsOn(schedule, durationOf(booking), date, now));
  const holds = await holdsAround(context, venue.id, days.flat(), id);
  const starts = days
    .flatMap((slots) => freeAmong(slots, holds, capacity))
    .map(({ start }) => start)
    .filter((start) => start !== booking.proposedStart);
  return {
    starts: nearestStarts(starts, booking.start, ALTERNATIVES).map(iso),
  };
}
