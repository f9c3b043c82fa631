import { HOUR, type Instant } from './time/spans';
import { openStateAt, type Schedule } from './venue/hours';
import type { QueueStatus } from './vocabulary';

/** What the rules need to know of a ticket. A line is a venue's open tickets, by day and then number. */
export interface QueueTicket {
  id: string;
  number: number;
  status: QueueStatus;
  atDesk: boolean;
}

const NEAR = 3;
const GRACE_AFTER_CLOSING = HOUR;
const LONGEST_WAIT = 12 * HOUR;

/** When a number taken now would end as a leftover; null while the venue is closed. */
export function queueTicketExpiry(
  schedule: Schedule,
  now: Instant,
): Instant | null {
  const { open, changesAt } = openStateAt(schedule, now);
  if (!open) return null;
  return Math.min(
    (changesAt ?? Infinity) + GRACE_AFTER_CLOSING,
    now + LONGEST_WAIT,
  );
}

export function nowServing(line: readonly QueueTicket[]): number | null {
  return line.find((ticket) => ticket.atDesk)?.number ?? null;
}

export function waitingIn<Ticket extends QueueTicket>(
  line: readonly Ticket[],
): Ticket[] {
  return line.filter((ticket) => ticket.status === 'waiting');
}

/** Nobody is ahead of a ticket that is no longer waiting. */
export function peopleAhead(
  line: readonly QueueTicket[],
  ticketId: string,
): number {
  return Math.max(
    0,
    waitingIn(line).findIndex(({ id }) => id === ticketId),
  );
}

/**
 * The line after "Call next": the ticket at the desk is done, the first open one takes its place,
 * and the one behind is called too, so that the next person is ready.
 */
export function afterCallNext<Ticket extends QueueTicket>(
  line: readonly Ticket[],
): Ticket[] {
  return line
    .filter((ticket) => !ticket.atDesk)
    .map((ticket, place) =>
      place < 2 ? { ...ticket, status: 'called', atDesk: place === 0 } : ticket,
    );
}

/** The tickets that a change has just called, or brought to the desk. */
export function newlyCalled<Ticket extends QueueTicket>(
  before: readonly Ticket[],
  after: readonly Ticket[],
): Ticket[] {
  return after.filter((ticket) => {
    if (ticket.status !== 'called') return false;
    const was = before.find(({ id }) => id === ticket.id);
    return was?.status !== 'called' || was.atDesk !== ticket.atDesk;
  });
}

/** The tickets whose count ahead has just become three, or dropped past it. It only ever falls, so each is near once. */
export function newlyNear<Ticket extends QueueTicket>(
  before: readonly Ticket[],
  after: readonly Ticket[],
): Ticket[] {
  return waitingIn(after)
    .slice(0, NEAR + 1)
    .filter((ticket, ahead) =>
      before.some(({ id }) => id === ticket.id)
        ? peopleAhead(before, ticket.id) > NEAR
        : ahead === NEAR,
    );
}
