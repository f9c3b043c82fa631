import {
  type Actor,
  type BookingAction,
  decide,
  type Transition,
} from '@venue-booking/core';

import { type BookingRow, saveBookingState } from '../models/bookings';
import { retireBookingNews } from '../models/notifications';
import type { Db } from '../models/tables';
import { staffOf } from '../models/users';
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

/** Writes a change with its notifications, and hints at it to the customer and the venue's staff. */
export async function saveAndAnnounce(
  context: Writing,
  save: (db: Db, booking: BookingRow) => Promise<unknown>,
  booking: BookingRow,
  notice: Transition['notify'],
): Promise<void> {
  const { db, now } = context;
  const { id: bookingId, customerId, venueId, status } = booking;
  const [team] = await Promise.all([
    staffOf(db, { venueId }),
    save(db, booking),
  ]);
  const staff = team.map(({ id }) => id);
  const concerned = [...new Set([customerId, ...staff])];
  await Promise.all([
    // What was said of its earlier states is no longer worth an alert, a badge or a text.
    status !== 'pending' &&
      retireBookingNews(db, {
        bookingId,
        userIds: JSON.stringify(concerned),
        now,
      }),
    notice &&
      notify(context, notice[0] === 'staff' ? staff : [customerId], {
        audience: notice[0],
        kind: notice[1],
        venueId,
        bookingId,
        start: booking.proposedStart ?? booking.start,
      }),
  ]);
  context.emit({
    name: 'bookingChanged',
    to: concerned,
    payload: { bookingId, status },
  });
}

/** Every change of a booking's state ends here. The booking must have been read after its venue was locked. */
export async function applyTransition<Booking extends BookingRow>(
  context: Writing,
  booking: Booking,
  { action, actor, to, notify: notice }: Transition,
  change?: BookingChange,
): Promise<Booking> {
  const next =
    action === 'expire'
      ? asOf(booking, context.now)
      : advance(booking, { action, actor, status: to }, context.now, change);
  await saveAndAnnounce(context, saveBookingState, next, notice);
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
  if (decision.allowed)
    await applyTransition(context, booking, decision.transition);
}
