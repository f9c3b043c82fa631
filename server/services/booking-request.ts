import {
  type Booking,
  isRequestable,
  LIMITS,
  spanFrom,
  TICKET_CODE_LENGTH,
} from '@venue-booking/core';
import {
  type BookingRequest,
  tableFieldErrors,
} from '@venue-booking/core/schemas';

import {
  type BookingRow,
  insertBooking,
  pendingRequestsOf,
} from '../models/bookings';
import { findMember } from '../models/family-members';
import { findService } from '../models/services';
import { newId } from '../models/tables';
import { staffIdsOf } from '../models/users';
import { lockVenue, scheduleOf } from '../models/venues';
import { requireRoom } from './availability';
import { advance } from './booking-state';
import { announce } from './booking-transitions';
import { bookingView } from './booking-views';
import type { AsUser, Writing } from './context';
import { found, invalidInput, Refusal } from './refusal';
import { randomText } from './secrets';
import { venueRef } from './venue-views';
import { active } from './venues';

function requirePendingLimits(
  pending: Pick<BookingRow, 'id' | 'venueId' | 'familyMemberId'>[],
  { venueId, familyMemberId }: BookingRequest,
): void {
  const samePerson = pending.find(
    (other) =>
      other.venueId === venueId && other.familyMemberId === familyMemberId,
  );
  if (samePerson)
    throw new Refusal('pending_at_venue', { bookingIds: [samePerson.id] });
  if (pending.length >= LIMITS.pendingRequests)
    throw new Refusal('pending_limit', {
      bookingIds: pending.map(({ id }) => id),
    });
}

export async function requestBooking(
  context: Writing & AsUser,
  request: BookingRequest,
): Promise<Booking> {
  const { db, now, user } = context;
  const { venueId, serviceId, familyMemberId, start } = request;
  const [locked, service, pending, staff] = await Promise.all([
    lockVenue(db, { id: venueId }),
    findService(db, { id: serviceId, venueId }),
    pendingRequestsOf(db, { customerId: user.id, now }),
    staffIdsOf(db, venueId),
  ]);
  const venue = active(locked);
  if (!service || service.retired) throw new Refusal('not_found');
  const personName = familyMemberId
    ? found(await findMember(db, user.id, familyMemberId)).name
    : user.displayName;

  const fields = tableFieldErrors(request, venue.category);
  if (Object.keys(fields).length > 0) throw invalidInput(fields);
  if (!isRequestable(scheduleOf(venue), service.durationMin, start, now))
    throw new Refusal('not_a_slot');
  requirePendingLimits(pending, request);
  const span = spanFrom(start, service.durationMin);
  await requireRoom(context, venue, serviceId, span);

  const draft: BookingRow = {
    id: newId(),
    customerId: user.id,
    status: 'pending',
    end: span.end,
    proposedStart: null,
    expiresAt: null,
    remindAt: null,
    personName,
    declineReason: null,
    ticketCode: randomText(TICKET_CODE_LENGTH),
    serviceNameAr: service.nameAr,
    serviceNameEn: service.nameEn,
    priceMinor: service.priceMinor,
    currency: service.currency,
    history: '[]',
    createdAt: now,
    updatedAt: now,
    ...request,
  };
  const booking = advance(
    draft,
    { action: 'request', actor: 'customer', status: 'pending' },
    now,
  );
  insertBooking(context, booking);
  announce(context, booking, staff, ['staff', 'requested']);
  return bookingView(booking, venueRef(venue), now);
}
