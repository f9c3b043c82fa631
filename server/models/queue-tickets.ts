import type { Instant, LocalDate, QueueStatus } from '@venue-booking/core';

import { statement } from './statement';
import { type Db, flag, newId } from './tables';

const openTickets = statement((db, { venueId }: { venueId: string }) =>
  db
    .selectFrom('queueTickets')
    .select(['id', 'customerId', 'number', 'status', 'atDesk'])
    .select(['expiresAt', 'createdAt'])
    .where('venueId', '=', venueId)
    .where('expiresAt', 'is not', null)
    .orderBy('day')
    .orderBy('number')
    .$narrowType<{ expiresAt: Instant }>(),
);

/** A venue's waiting and called tickets in order, with the leftovers that have not been ended yet. */
export async function recordedLine(db: Db, venueId: string) {
  const tickets = await openTickets(db, { venueId });
  return tickets.map((ticket) => ({ ...ticket, atDesk: ticket.atDesk === 1 }));
}

export type Ticket = Awaited<ReturnType<typeof recordedLine>>[number];

/** Gives the day's next number. The venue must be locked. */
export async function insertTicket(
  db: Db,
  ticket: {
    venueId: string;
    customerId: string | null;
    day: LocalDate;
    expiresAt: Instant;
    createdAt: Instant;
  },
): Promise<Ticket> {
  const { last } = await db
    .selectFrom('queueTickets')
    .select((eb) => eb.fn.max<number | null>('number').as('last'))
    .where('venueId', '=', ticket.venueId)
    .where('day', '=', ticket.day)
    .executeTakeFirstOrThrow();
  const row = {
    ...ticket,
    id: newId(),
    number: (last ?? 0) + 1,
    status: 'waiting' as const,
  };
  await db.insertInto('queueTickets').values(row).execute();
  return { ...row, atDesk: false };
}

export async function markCalled(
  db: Db,
  { id, atDesk }: Ticket,
): Promise<void> {
  await db
    .updateTable('queueTickets')
    .set({ status: 'called', atDesk: flag(atDesk) })
    .where('id', '=', id)
    .execute();
}

export async function setTicketExpiry(
  db: Db,
  id: string,
  expiresAt: Instant,
): Promise<void> {
  await db
    .updateTable('queueTickets')
    .set({ expiresAt })
    .where('id', '=', id)
    .execute();
}

export async function endTicket(
  db: Db,
  id: string,
  status: Extract<QueueStatus, 'served' | 'left'>,
): Promise<void> {
  await db
    .updateTable('queueTickets')
    .set({ status, atDesk: 0, expiresAt: null })
    .where('id', '=', id)
    .execute();
}

/** The venues at which the user holds a number, in the order of taking. */
export const venuesQueuedAt = statement(
  (db, params: { customerId: string; now: Instant }) =>
    db
      .selectFrom('queueTickets')
      .innerJoin('venues', 'venues.id', 'queueTickets.venueId')
      .selectAll('venues')
      .where('customerId', '=', params.customerId)
      .where('expiresAt', '>', params.now)
      .orderBy('queueTickets.id'),
);

export const venuesWithLeftovers = statement((db, { now }: { now: Instant }) =>
  db
    .selectFrom('queueTickets')
    .select('venueId')
    .distinct()
    .where('expiresAt', '<=', now),
);
