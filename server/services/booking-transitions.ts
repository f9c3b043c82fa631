import {
  type Actor,
  type BookingAction,
  decide,
  type Transition,
} from '@venue-booking/core';

import { type BookingRow, saveBookingState } from '../models/bookings';
import { retireBookingNews } from '../models/notifications';
import { staffIdsOf } from '../models/users';
import type { VenueRow } from '../models/venues';
import { advance, asOf, type BookingChange } from './booking-state';
import type { Context, Writing } from './context';
import { notify } from './notifications';
import { Refusal } from './refusal';

/** The transition that the rules allow for this action now; otherwise their refusal is thrown. */
export function permit(
  { now }: Context,
  { timeZone }: VenueRow,
  booking: BookingRow,
  action: BookingAction,
  actor: Actor,
): Transition {
  const decision = decide({ ...booking, timeZone }, action, actor, now);
  if (!decision.allowed) throw new Refusal(decision.refusal);
  return decision.transition;
}

/** Writes the notifications of a change, and hints at it to the customer and the venue's staff. */
export function announce(
  context: Writing,
  booking: BookingRow,
  staff: string[],
  notice: Transition['notify'],
): void {
  const { now } = context;
  const { id: bookingId, customerId, venueId, status } = booking;
  const concerned = [...new Set([customerId, ...staff])];
  // What was said of its earlier states is no longer worth an alert, a badge or a text.
  if (status !== 'pending')
    retireBookingNews(context, {
      bookingId,
      userIds: JSON.stringify(concerned),
      now,
    });
  if (notice) {
    const [audience, kind] = notice;
    notify(context, audience === 'staff' ? staff : [customerId], {
      audience,
      kind,
      venueId,
      bookingId,
      start: booking.proposedStart ?? booking.start,
    });
  }
  context.emit({
    name: 'bookingChanged',
    to: concerned,
    payload: { bookingId, status },
  });
}

/** Every change of a booking's state ends here. The booking must have been read after its venue was locked. */
export function applyTransition<Booking extends BookingRow>(
  context: Writing,
  booking: Booking,
  staff: string[],
  { action, actor, to, notify: notice }: Transition,
  change?: BookingChange,
): Booking {
  const next =
    action === 'expire'
      ? asOf(booking, context.now)
      : advance(booking, { action, actor, status: to }, context.now, change);
  saveBookingState(context, next);
  announce(context, next, staff, notice);
  return next;
}

/** For what the system does in bulk: a booking that the action does not apply to is left alone. */
export async function applyIfAllowed(
  context: Writing,
  { timeZone }: VenueRow,
  booking: BookingRow,
  action: BookingAction,
): Promise<void> {
  const decision = decide(
    { ...booking, timeZone },
    action,
    'system',
    context.now,
  );
  if (!decision.allowed) return;
  const staff = await staffIdsOf(context.db, booking.venueId);
  applyTransition(context, booking, staff, decision.transition);
}
