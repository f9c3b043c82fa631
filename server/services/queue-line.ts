import {
  newlyCalled,
  newlyNear,
  peopleAhead,
  queueTicketExpiry,
} from '@venue-booking/core';

import { retireQueueNews } from '../models/notifications';
import {
  endTicket,
  markCalled,
  recordedLine,
  setTicketExpiry,
  type Ticket,
  venuesWithLeftovers,
} from '../models/queue-tickets';
import { staffIdsOf } from '../models/users';
import { lockVenue, scheduleOf, type VenueRow } from '../models/venues';
import { type Context, type Runtime, transact, type Writing } from './context';
import { notify } from './notifications';

/** A leftover is out of the line from its very moment, whether or not that has been recorded. */
export async function currentLine(
  { db, now }: Context,
  venueId: string,
): Promise<Ticket[]> {
  const recorded = await recordedLine(db, venueId);
  return recorded.filter(({ expiresAt }) => expiresAt > now);
}

async function tellHolders(
  context: Writing,
  venueId: string,
  before: Ticket[],
  after: Ticket[],
): Promise<void> {
  const notice = { audience: 'customer', venueId } as const;
  for (const { customerId, number } of newlyCalled(before, after)) {
    if (!customerId) continue;
    notify(context, [customerId], {
      ...notice,
      kind: 'queue_called',
      queueNumber: number,
    });
    context.emit({
      name: 'queueCalled',
      to: [customerId],
      payload: { venueId, number },
    });
  }
  for (const { id, customerId, number } of newlyNear(before, after)) {
    if (!customerId) continue;
    notify(context, [customerId], {
      ...notice,
      kind: 'queue_near',
      queueNumber: number,
    });
    context.emit({
      name: 'queueNear',
      to: [customerId],
      payload: { venueId, number, peopleAhead: peopleAhead(after, id) },
    });
  }

  const holders = [...before, ...after].flatMap(
    ({ customerId }) => customerId ?? [],
  );
  const staff = await staffIdsOf(context.db, venueId);
  context.emit({
    name: 'queueChanged',
    to: [...new Set([...holders, ...staff])],
    payload: { venueId },
  });
}

/**
 * Every change of a queue goes through here, with its venue locked. It records the difference that
 * `change` makes, ends the leftovers, and tells whoever is concerned.
 */
export async function changeLine(
  context: Writing,
  venueId: string,
  change: (line: Ticket[]) => Ticket[] | Promise<Ticket[]>,
  removedAs: 'served' | 'left' = 'left',
): Promise<Ticket[]> {
  const { db, now } = context;
  const before = await recordedLine(db, venueId);
  const after = await change(before.filter(({ expiresAt }) => expiresAt > now));

  const staying = new Set(after.map(({ id }) => id));
  const gone = before.filter(({ id }) => !staying.has(id));
  for (const { id, expiresAt } of gone)
    await endTicket(db, id, expiresAt > now ? removedAs : 'left');
  const called = newlyCalled(before, after);
  for (const ticket of called) await markCalled(db, ticket);
  // What these holders were last told no longer holds.
  for (const { customerId: userId } of [...gone, ...called])
    if (userId) retireQueueNews(context, { venueId, userId, now });

  await tellHolders(context, venueId, before, after);
  return after;
}

/** When the hours change, the numbers already given last until the new closing time. */
export async function followHours(
  context: Writing,
  venue: VenueRow,
): Promise<void> {
  const schedule = scheduleOf(venue);
  for (const { id, createdAt } of await currentLine(context, venue.id)) {
    const expiresAt = queueTicketExpiry(schedule, createdAt);
    if (expiresAt) await setTicketExpiry(context.db, id, expiresAt);
  }
}

export async function endLeftovers(runtime: Runtime): Promise<void> {
  const due = await venuesWithLeftovers(runtime.database.db, {
    now: runtime.clock(),
  });
  for (const { venueId } of due)
    await transact(runtime, async (context) => {
      await lockVenue(context.db, { id: venueId });
      await changeLine(context, venueId, (line) => line);
    });
}
