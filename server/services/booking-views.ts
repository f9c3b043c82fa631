import {
  type Booking,
  type Instant,
  isOpenThroughout,
  MINUTE,
  type StaffBooking,
  statusAt,
  type VenueRef,
} from '@venue-booking/core';

import type { BookingRow } from '../models/bookings';
import { neighboursOf } from '../models/holds';
import type { VenueBookingRow } from '../models/venue-bookings';
import { scheduleOf, type VenueRow } from '../models/venues';
import { asOf } from './booking-state';
import type { Context } from './context';
import { iso, isoOrNull } from './iso';
import { found } from './refusal';
import { venueRef } from './venue-views';

export function bookingView(
  stored: BookingRow & { reviewed?: number },
  venue: VenueRef,
  now: Instant,
): Booking {
  const booking = asOf(stored, now);
  const { status } = booking;
  return {
    id: booking.id,
    customerId: booking.customerId,
    familyMemberId: booking.familyMemberId,
    venueId: booking.venueId,
    serviceId: booking.serviceId,
    status,
    start: iso(booking.start),
    end: iso(booking.end),
    proposedStart: isoOrNull(booking.proposedStart),
    expiresAt: isoOrNull(booking.expiresAt),
    personName: booking.personName,
    partySize: booking.partySize,
    seating: booking.seating,
    note: booking.note,
    declineReason: booking.declineReason,
    ticketCode:
      status === 'confirmed' || status === 'completed'
        ? booking.ticketCode
        : null,
    reviewed: booking.reviewed === 1,
    venue,
    service: {
      id: booking.serviceId,
      name: { ar: booking.serviceNameAr, en: booking.serviceNameEn },
      priceMinor: booking.priceMinor,
      currency: booking.currency,
      durationMin: durationOf(booking),
    },
    history: JSON.parse(booking.history),
    createdAt: iso(booking.createdAt),
    updatedAt: iso(booking.updatedAt),
  };
}

export function durationOf({ start, end }: BookingRow): number {
  return (end - start) / MINUTE;
}

type AlsoBooked = NonNullable<StaffBooking['alsoBooked']>;

async function alsoBookedFor(
  { db, now }: Context,
  bookings: VenueBookingRow[],
): Promise<Map<string, AlsoBooked>> {
  const ids = bookings
    .filter((booking) => statusAt(booking, now) === 'pending')
    .map(({ id }) => id);
  const byId = new Map<string, AlsoBooked>(
    ids.map((id) => [id, { count: 0, guests: {} }]),
  );
  if (ids.length === 0) return byId;

  const neighbours = await neighboursOf(db, { ids: JSON.stringify(ids), now });
  for (const { id, seating, partySize } of neighbours) {
    const tally = found(byId.get(id));
    tally.count++;
    if (seating && partySize)
      tally.guests[seating] = (tally.guests[seating] ?? 0) + partySize;
  }
  return byId;
}

export async function staffBookingViews(
  context: Context,
  venue: VenueRow,
  bookings: VenueBookingRow[],
): Promise<StaffBooking[]> {
  const alsoBooked = await alsoBookedFor(context, bookings);
  const schedule = scheduleOf(venue);
  const ref = venueRef(venue);
  return bookings.map((booking) =>
    Object.assign(bookingView(booking, ref, context.now), {
      ticketCode: null,
      customer: { name: booking.displayName, phone: booking.phone },
      outsideHours: !isOpenThroughout(schedule, booking),
      alsoBooked: alsoBooked.get(booking.id) ?? null,
    }),
  );
}

export async function staffBookingView(
  context: Context,
  venue: VenueRow,
  booking: VenueBookingRow,
): Promise<StaffBooking> {
  return found((await staffBookingViews(context, venue, [booking]))[0]);
}
