import type { Db } from '../../models/tables';
import type { Ledger } from './workload';

/** What is left of `items` once each of `others` has taken one away. */
function without(items: string[], others: string[]): string[] {
  const counts = new Map<string, number>();
  for (const other of others) counts.set(other, (counts.get(other) ?? 0) + 1);
  return items.filter(
    (item) => counts.set(item, (counts.get(item) ?? 0) - 1).get(item) < 0,
  );
}

const rowsOf = (db: Db, table) => db.selectFrom(table).selectAll().execute();

/** Compares what the clients were told with what the database holds, both ways. */
export async function compareWithLedger(db: Db, ledger: Ledger) {
  const tickets = await rowsOf(db, 'queueTickets');
  const stored = [
    ...(await rowsOf(db, 'bookings')).flatMap(({ id, history }) =>
      JSON.parse(history).map(({ action }) => `${action} ${id}`),
    ),
    ...(await rowsOf(db, 'notifications'))
      .filter(({ bookingId }) => bookingId)
      .map(({ bookingId }) => `notified of ${bookingId}`),
    ...tickets.map(({ venueId, number }) => `ticket ${venueId} ${number}`),
    ...tickets
      .filter(({ status, atDesk }) => status === 'served' || atDesk)
      .map(({ venueId, number }) => `at the desk ${venueId} ${number}`),
    ...[
      ...(await rowsOf(db, 'blocks')),
      ...(await rowsOf(db, 'familyMembers')),
    ].map(({ id }) => `kept ${id}`),
  ];
  return { lost: without(ledger, stored), doubled: without(stored, ledger) };
}

/** Counts by plain overlap in one query, so as to share nothing with the code that keeps to capacity. */
export async function overCapacity(db: Db, venues): Promise<string[]> {
  const columns = ['venueId', 'serviceId', 'start', 'end'] as const;
  const holds = await db
    .selectFrom('bookings')
    .select(columns)
    .where('status', 'in', ['pending', 'confirmed'])
    .unionAll(db.selectFrom('blocks').select(columns))
    .execute();

  return holds.flatMap(({ venueId, serviceId, start: moment }) => {
    const venue = venues.find(({ id }) => id === venueId);
    const service = venue.services.find(({ id }) => id === serviceId);
    const atVenue = holds.filter(
      (hold) =>
        hold.venueId === venueId && hold.start <= moment && moment < hold.end,
    );
    const isOver =
      atVenue.length > venue.maxConcurrent ||
      atVenue.filter((hold) => hold.serviceId === serviceId).length >
        service.capacityPerSlot;
    return isOver ? [`${serviceId} at ${new Date(moment).toISOString()}`] : [];
  });
}
