import {
  type BookingRow,
  bookingsDue,
  findBooking,
  saveBookingState,
} from '../models/bookings';
import { lockVenue, type VenueRow } from '../models/venues';
import { applyIfAllowed } from './booking-transitions';
import { type Runtime, transact, type Writing } from './context';
import { notify } from './notifications';
import { found } from './refusal';

/** Each booking is read again under its venue's lock, so only the first process to reach it acts. */
async function forEachDue(
  runtime: Runtime,
  deadline: 'expiresAt' | 'remindAt',
  act: (
    context: Writing,
    venue: VenueRow,
    booking: BookingRow,
  ) => Promise<void>,
): Promise<boolean> {
  const due = await bookingsDue(runtime.database.db, deadline, runtime.clock());
  for (const { id, venueId } of due)
    await transact(runtime, async (context) => {
      const venue = found(await lockVenue(context.db, { id: venueId }));
      const booking = found(await findBooking(context.db, { id }));
      if ((booking[deadline] ?? Infinity) <= context.now)
        await act(context, venue, booking);
    });
  return due.length > 0;
}

export function recordExpiries(runtime: Runtime): Promise<boolean> {
  return forEachDue(runtime, 'expiresAt', (context, venue, booking) =>
    applyIfAllowed(context, venue, booking, 'expire'),
  );
}

export function sendReminders(runtime: Runtime): Promise<boolean> {
  return forEachDue(runtime, 'remindAt', async (context, _venue, booking) => {
    const { id: bookingId, customerId, venueId, start, status } = booking;
    saveBookingState(context, { ...booking, remindAt: null });
    // After an outage, the time may already have passed.
    if (context.now >= start) return;
    notify(context, [customerId], {
      kind: 'reminder',
      audience: 'customer',
      venueId,
      bookingId,
      start,
    });
    context.emit({
      name: 'bookingChanged',
      to: [customerId],
      payload: { bookingId, status },
    });
  });
}
