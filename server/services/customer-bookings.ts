import {
  type Booking,
  type BookingPage,
  type BookingTab,
  type Instant,
  spanFrom,
} from '@venue-booking/core';

import {
  countCustomerBookings,
  CUSTOMER_LISTS,
  type CustomerBookingRow,
  findBooking,
  findCustomerBooking,
} from '../models/bookings';
import { staffIdsOf } from '../models/users';
import { lockBookedVenue } from '../models/venues';
import { requireRoom } from './availability';
import { applyTransition, permit } from './booking-transitions';
import { bookingView, durationOf } from './booking-views';
import type { AsUser, Context, Writing } from './context';
import { pageOf, type PageQuery, pageRequest } from './paging';
import { found, Refusal } from './refusal';
import { venueRef } from './venue-views';

function view(row: CustomerBookingRow, now: Instant): Booking {
  return bookingView(row, venueRef(row, row.venueId), now);
}

export async function listBookings(
  { db, now, user }: Context & AsUser,
  query: PageQuery & { tab?: BookingTab | undefined },
): Promise<BookingPage> {
  const { read, direction } = CUSTOMER_LISTS[query.tab ?? 'all'];
  const customer = { customerId: user.id, now };
  const [rows, counts] = await Promise.all([
    read(db, { ...customer, ...pageRequest(query, direction) }),
    countCustomerBookings(db, customer),
  ]);
  const { total, upcoming } = found(counts);
  const { items, nextCursor } = pageOf(rows, query, (row) => row.start);
  return {
    items: items.map((row) => view(row, now)),
    nextCursor,
    counts: { upcoming, past: total - upcoming },
  };
}

export async function getBooking(
  { db, now, user }: Context & AsUser,
  id: string,
): Promise<Booking> {
  return view(
    found(await findCustomerBooking(db, { id, customerId: user.id })),
    now,
  );
}

/** The booking is read second, as staff may answer it while we wait for the venue. */
export async function lockOwnBooking(
  { db, user }: Writing & AsUser,
  id: string,
) {
  const [venue, booking] = await Promise.all([
    lockBookedVenue(db, { bookingId: id, customerId: user.id }),
    findBooking(db, { id }),
  ]);
  return { venue: found(venue), booking: found(booking) };
}

export async function withdraw(
  context: Writing & AsUser,
  id: string,
  action: 'cancel' | 'decline_proposal',
): Promise<Booking> {
  const { venue, booking } = await lockOwnBooking(context, id);
  const transition = permit(context, venue, booking, action, 'customer');
  const staff = await staffIdsOf(context.db, venue.id);
  const changed = applyTransition(context, booking, staff, transition);
  return bookingView(changed, venueRef(venue), context.now);
}

/** `seen` is the offer that was on the customer's screen; no other is accepted in its place. */
export async function acceptProposal(
  context: Writing & AsUser,
  id: string,
  seen: Instant | null,
): Promise<Booking> {
  const { venue, booking } = await lockOwnBooking(context, id);
  const transition = permit(
    context,
    venue,
    booking,
    'accept_proposal',
    'customer',
  );
  const offered = found(booking.proposedStart);
  if (seen !== null && seen !== offered) throw new Refusal('wrong_state');

  const span = spanFrom(offered, durationOf(booking));
  await requireRoom(context, venue, booking.serviceId, span);
  const staff = await staffIdsOf(context.db, venue.id);
  const changed = applyTransition(context, booking, staff, transition, span);
  return bookingView(changed, venueRef(venue), context.now);
}
