import {
  afterCallNext,
  type HeldNumber,
  type Instant,
  type Items,
  localDateAt,
  nowServing,
  peopleAhead,
  type QueueConsole,
  type QueuePlace,
  type QueueState,
  queueTicketExpiry,
  waitingIn,
} from '@venue-booking/core';

import {
  insertTicket,
  type Ticket,
  venuesQueuedAt,
} from '../models/queue-tickets';
import {
  findVenue,
  isActive,
  lockVenue,
  scheduleOf,
  type VenueRow,
} from '../models/venues';
import type { AsStaff, AsUser, AsVisitor, Context, Writing } from './context';
import { changeLine, currentLine } from './queue-line';
import { found, Refusal } from './refusal';
import { venueRef } from './venue-views';
import { active, lockWorkplace } from './venues';

function placeIn(line: Ticket[], { id, number, status }: Ticket): QueuePlace {
  return { number, status, peopleAhead: peopleAhead(line, id) };
}

function placeOf(line: Ticket[], userId: string): QueuePlace | null {
  const ticket = line.find(({ customerId }) => customerId === userId);
  return ticket ? placeIn(line, ticket) : null;
}

function consoleOf(line: Ticket[]): QueueConsole {
  return {
    nowServing: nowServing(line),
    called: line
      .filter(({ status }) => status === 'called')
      .map(({ number }) => number),
    waiting: waitingIn(line).length,
  };
}

/** When a number given now would lapse; null while none are given. */
function expiryIfOpen(venue: VenueRow, now: Instant): Instant | null {
  return venue.acceptsQueue && isActive(venue)
    ? queueTicketExpiry(scheduleOf(venue), now)
    : null;
}

async function join(
  context: Writing,
  venue: VenueRow,
  customerId: string | null,
): Promise<QueuePlace> {
  const { db, now } = context;
  const line = await changeLine(context, venue.id, async (ahead) => {
    if (customerId && placeOf(ahead, customerId))
      throw new Refusal('already_queued');
    const expiresAt = expiryIfOpen(venue, now);
    if (!expiresAt) throw new Refusal('queue_closed');
    const day = localDateAt(now, venue.timeZone);
    return [
      ...ahead,
      await insertTicket(db, {
        venueId: venue.id,
        customerId,
        day,
        expiresAt,
        createdAt: now,
      }),
    ];
  });
  return placeIn(line, found(line.at(-1)));
}

export async function getQueue(
  context: Context & AsVisitor,
  venueId: string,
): Promise<QueueState> {
  const { db, now, user } = context;
  const venue = found(await findVenue(db, { id: venueId }));
  const line = await currentLine(context, venueId);
  const mine = user && placeOf(line, user.id);
  // Those already in the line still follow it when the venue is paused.
  if (!mine) active(venue);
  return {
    open: expiryIfOpen(venue, now) !== null,
    nowServing: nowServing(line),
    waiting: waitingIn(line).length,
    mine,
  };
}

export async function takeNumber(
  context: Writing & AsUser,
  venueId: string,
): Promise<QueuePlace> {
  const venue = active(await lockVenue(context.db, { id: venueId }));
  return join(context, venue, context.user.id);
}

export async function leaveQueue(
  context: Writing & AsUser,
  venueId: string,
): Promise<QueuePlace> {
  const { db, user } = context;
  found(await lockVenue(db, { id: venueId }));
  const { number } = found(
    placeOf(await currentLine(context, venueId), user.id),
  );
  await changeLine(context, venueId, (line) =>
    line.filter(({ customerId }) => customerId !== user.id),
  );
  return { number, status: 'left', peopleAhead: 0 };
}

export async function listHeldNumbers(
  context: Context & AsUser,
): Promise<Items<HeldNumber>> {
  const { db, now, user } = context;
  const items: HeldNumber[] = [];
  for (const venue of await venuesQueuedAt(db, { customerId: user.id, now })) {
    const line = await currentLine(context, venue.id);
    const place = placeOf(line, user.id);
    if (place)
      items.push({
        ...place,
        venue: venueRef(venue),
        nowServing: nowServing(line),
      });
  }
  return { items };
}

export async function getConsole(
  context: Context & AsStaff,
): Promise<QueueConsole> {
  return consoleOf(await currentLine(context, context.user.venueId));
}

export async function callNext(
  context: Writing & AsStaff,
): Promise<QueueConsole> {
  const venue = await lockWorkplace(context);
  return consoleOf(
    await changeLine(context, venue.id, afterCallNext, 'served'),
  );
}

export async function giveNumber(
  context: Writing & AsStaff,
): Promise<QueuePlace> {
  return join(context, await lockWorkplace(context), null);
}
