import {
  type BookingAction,
  type Instant,
  isProposable,
  parseTicketPayload,
  spanFrom,
  type StaffBooking,
} from '@venue-booking/core';

import { staffIdsOf } from '../models/users';
import {
  findVenueBooking,
  type VenueBookingRow,
} from '../models/venue-bookings';
import { scheduleOf, type VenueRow } from '../models/venues';
import { requireRoom } from './availability';
import type { BookingChange } from './booking-state';
import { applyTransition, permit } from './booking-transitions';
import { durationOf, staffBookingView } from './booking-views';
import type { AsStaff, Writing } from './context';
import { found, Refusal } from './refusal';
import { digest } from './secrets';
import { lockWorkplace } from './venues';

type StaffWriting = Writing & AsStaff;

/** An action's own checks, which run once the rules have allowed it, and what it changes besides the status. */
type Details = (
  venue: VenueRow,
  booking: VenueBookingRow,
) => Promise<BookingChange>;

export async function answer(
  context: StaffWriting,
  id: string,
  action: BookingAction,
  details?: Details,
): Promise<StaffBooking> {
  const { db, user } = context;
  const [venue, stored, staff] = await Promise.all([
    lockWorkplace(context),
    findVenueBooking(db, { id, venueId: user.venueId }),
    staffIdsOf(db, user.venueId),
  ]);
  const booking = found(stored);
  const transition = permit(context, venue, booking, action, 'staff');
  const change = await details?.(venue, booking);
  const changed = applyTransition(context, booking, staff, transition, change);
  return staffBookingView(context, venue, changed);
}

/** Declining and proposing stay allowed after a colleague's proposal, so the status alone cannot show that two answers crossed. */
function requireSeen(
  { proposedStart }: VenueBookingRow,
  seenProposal: Instant | null | undefined,
): void {
  if (seenProposal !== undefined && seenProposal !== proposedStart)
    throw new Refusal('wrong_state');
}

export function accept(
  context: StaffWriting,
  id: string,
): Promise<StaffBooking> {
  return answer(context, id, 'accept', async (venue, booking) => {
    await requireRoom(context, venue, booking.serviceId, booking, id);
    return {};
  });
}

export function turnDown(
  context: StaffWriting,
  id: string,
  action: 'decline' | 'cancel',
  declineReason: string | null,
  seenProposal?: Instant | null,
): Promise<StaffBooking> {
  return answer(context, id, action, async (_venue, booking) => {
    requireSeen(booking, seenProposal);
    return { declineReason };
  });
}

export function propose(
  context: StaffWriting,
  id: string,
  proposedStart: Instant,
  seenProposal?: Instant | null,
): Promise<StaffBooking> {
  return answer(context, id, 'propose', async (venue, booking) => {
    requireSeen(booking, seenProposal);
    const duration = durationOf(booking);
    if (!isProposable(scheduleOf(venue), duration, proposedStart, context.now))
      throw new Refusal('not_a_slot');
    const span = spanFrom(proposedStart, duration);
    await requireRoom(context, venue, booking.serviceId, span, id);
    return { proposedStart };
  });
}

export async function scanTicket(
  context: StaffWriting,
  payload: string,
): Promise<StaffBooking> {
  const venue = await lockWorkplace(context);
  const ticket = parseTicketPayload(payload);
  const booking =
    ticket &&
    (await findVenueBooking(context.db, {
      id: ticket.bookingId,
      venueId: venue.id,
    }));
  // Comparing digests keeps the time taken from saying how much of a code was right.
  if (!booking || digest(booking.ticketCode) !== digest(ticket.ticketCode))
    throw new Refusal('ticket_not_valid');
  if (booking.status === 'completed') throw new Refusal('ticket_used');
  if (booking.status !== 'confirmed') throw new Refusal('ticket_not_valid');
  return answer(context, booking.id, 'scan');
}
