import {
  addDays,
  type Agenda,
  type AgendaDay,
  type Block,
  datesFrom,
  type Items,
  type LocalDate,
  localDateAt,
  periodsOpeningOn,
  spanOfDate,
} from '@venue-booking/core';

import {
  type BlockRow,
  blocksDuring,
  deleteBlock,
  insertBlock,
} from '../models/blocks';
import { newId } from '../models/tables';
import { agendaBookings, agendaStarts } from '../models/venue-bookings';
import { scheduleOf } from '../models/venues';
import { requireRoom } from './availability';
import { staffBookingViews } from './booking-views';
import type { AsStaff, Context, Writing } from './context';
import { iso } from './iso';
import { found, Refusal } from './refusal';
import { lockWorkplace, workplace } from './venues';

function blockView({ id, start, end, serviceId, label }: BlockRow): Block {
  return { id, start: iso(start), end: iso(end), serviceId, label };
}

export async function getAgenda(
  context: Context & AsStaff,
  date: LocalDate,
): Promise<Agenda> {
  const { db, now } = context;
  const venue = await workplace(context);
  const { start, end: midnight } = spanOfDate(date, venue.timeZone);
  const closings = periodsOpeningOn(scheduleOf(venue), date).map(
    ({ end }) => end,
  );
  const span = { start, end: Math.max(midnight, ...closings) };

  const bookings = await agendaBookings(db, {
    venueId: venue.id,
    now,
    ...span,
  });
  return {
    date,
    timeZone: venue.timeZone,
    bookings: await staffBookingViews(context, venue, bookings),
    blocks: (await blocksDuring(db, venue.id, span)).map(blockView),
  };
}

export async function listAgendaDays(
  context: Context & AsStaff,
  query: { from?: LocalDate | undefined; count: number },
): Promise<Items<AgendaDay>> {
  const { db, now } = context;
  const { id: venueId, timeZone } = await workplace(context);
  const from = query.from ?? localDateAt(now, timeZone);
  const bookings = await agendaStarts(db, {
    venueId,
    now,
    start: spanOfDate(from, timeZone).start,
    end: spanOfDate(addDays(from, query.count), timeZone).start,
  });
  const dates = bookings.map(({ start }) => localDateAt(start, timeZone));
  return {
    items: datesFrom(from, query.count).map((date) => ({
      date,
      bookings: dates.filter((other) => other === date).length,
    })),
  };
}

/** A block for a service needs a place, as a booking does. Closing the venue leaves its bookings standing. */
export async function blockTime(
  context: Writing & AsStaff,
  request: Omit<BlockRow, 'id' | 'venueId'>,
): Promise<Block> {
  const { db, now } = context;
  const venue = await lockWorkplace(context);
  if (request.end <= now) throw new Refusal('not_a_slot');
  if (request.serviceId !== null)
    await requireRoom(context, venue, request.serviceId, request);
  const block = { ...request, id: newId(), venueId: venue.id };
  await insertBlock(db, block);
  return blockView(block);
}

export async function unblockTime(
  { db, user }: Writing & AsStaff,
  id: string,
): Promise<void> {
  found(await deleteBlock(db, user.venueId, id));
}
