import {
  addDays,
  type Capacity,
  datesFrom,
  type DayAvailability,
  type DaySlots,
  hasRoom,
  type Hold,
  type Items,
  type LocalDate,
  localDateAt,
  type NextSlots,
  overlaps,
  periodsTouching,
  type Slot,
  slotsAfterMidnight,
  slotsOn,
  type Span,
  toHijri,
} from '@venue-booking/core';

import { holdsDuring } from '../models/holds';
import {
  findOffer,
  findService,
  type ServiceRow,
  servicesOf,
} from '../models/services';
import { findVenue, scheduleOf, type VenueRow } from '../models/venues';
import type { Context } from './context';
import { iso } from './iso';
import { found, Refusal } from './refusal';
import { active } from './venues';

const NEXT_SLOTS = 3;
const NEXT_SLOTS_WEEKS = 5;

export function capacityOf(venue: VenueRow, service: ServiceRow): Capacity {
  return {
    serviceId: service.id,
    capacityPerSlot: service.capacityPerSlot,
    maxConcurrent: venue.maxConcurrent,
  };
}

/** From the first start to the last end. */
function extentOf(spans: readonly Span[]): Span {
  const extent = { start: Infinity, end: -Infinity };
  for (const { start, end } of spans) {
    extent.start = Math.min(extent.start, start);
    extent.end = Math.max(extent.end, end);
  }
  return extent;
}

/** What takes a place during any of the spans. A booking never counts against itself. */
export async function holdsAround(
  { db, now }: Context,
  venueId: string,
  spans: readonly Span[],
  ownId?: string,
): Promise<Hold[]> {
  if (spans.length === 0) return [];
  const holds = await holdsDuring(db, { venueId, now, ...extentOf(spans) });
  return holds.filter(({ id }) => id !== ownId);
}

/** The venue must be locked, or the room may be gone by the commit. */
export async function requireRoom(
  context: Context,
  venue: VenueRow,
  serviceId: string,
  span: Span,
  ownId?: string,
): Promise<void> {
  const [service, holds] = await Promise.all([
    findService(context.db, { id: serviceId, venueId: venue.id }),
    holdsAround(context, venue.id, [span], ownId),
  ]);
  if (!hasRoom(holds, span, capacityOf(venue, found(service))))
    throw new Refusal('slot_taken');
}

export function freeAmong(
  slots: Span[],
  holds: Hold[],
  capacity: Capacity,
): Span[] {
  const extent = extentOf(slots);
  const nearby = holds.filter((hold) => overlaps(hold, extent));
  return slots.filter((slot) => hasRoom(nearby, slot, capacity));
}

export async function listSlots(
  context: Context,
  venueId: string,
  { serviceId, date }: { serviceId: string; date: LocalDate },
): Promise<DaySlots> {
  const { db, now } = context;
  const offer = active(await findOffer(db, { serviceId, venueId }));
  const schedule = scheduleOf(offer);
  const slots = slotsOn(schedule, offer.durationMin, date, now);
  const late = slotsAfterMidnight(schedule, offer.durationMin, date, now);
  const holds = await holdsAround(context, venueId, [...slots, ...late]);

  const view = (slot: Span): Slot => ({
    start: iso(slot.start),
    end: iso(slot.end),
    available: hasRoom(holds, slot, offer),
  });
  return {
    date,
    hijri: toHijri(date),
    timeZone: offer.timeZone,
    slots: slots.map(view),
    afterMidnight: late.map(view),
  };
}

export async function listDays(
  context: Context,
  venueId: string,
  query: { serviceId: string; from?: LocalDate | undefined; count: number },
): Promise<Items<DayAvailability>> {
  const { db, now } = context;
  const offer = active(
    await findOffer(db, { serviceId: query.serviceId, venueId }),
  );
  const schedule = scheduleOf(offer);
  const from = query.from ?? localDateAt(now, offer.timeZone);
  const days = datesFrom(from, query.count).map((date) => ({
    date,
    slots: slotsOn(schedule, offer.durationMin, date, now),
  }));
  const holds = await holdsAround(
    context,
    venueId,
    days.flatMap(({ slots }) => slots),
  );

  return {
    items: days.map(({ date, slots }) => ({
      date,
      hijri: toHijri(date),
      open: slots.length > 0 || periodsTouching(schedule, date).length > 0,
      freeSlots: freeAmong(slots, holds, offer).length,
    })),
  };
}

/** Looks a week at a time, and stops as soon as every service has its times. */
export async function listNextSlots(
  context: Context,
  venueId: string,
): Promise<Items<NextSlots>> {
  const { db, now } = context;
  const venue = active(await findVenue(db, { id: venueId }));
  const schedule = scheduleOf(venue);
  const today = localDateAt(now, venue.timeZone);
  const searches = (await servicesOf(db, { venueId })).map((service) => ({
    service,
    free: [] as Span[],
  }));
  const unfinished = () =>
    searches.filter(({ free }) => free.length < NEXT_SLOTS);

  for (
    let week = 0;
    week < NEXT_SLOTS_WEEKS && unfinished().length > 0;
    week++
  ) {
    const dates = datesFrom(addDays(today, 7 * week), 7);
    const periods = dates.flatMap((date) => periodsTouching(schedule, date));
    const holds = await holdsAround(context, venueId, periods);
    for (const date of dates) {
      for (const { service, free } of unfinished()) {
        const slots = slotsOn(schedule, service.durationMin, date, now);
        free.push(...freeAmong(slots, holds, capacityOf(venue, service)));
      }
    }
  }

  return {
    items: searches.map(({ service, free }) => ({
      serviceId: service.id,
      starts: free.slice(0, NEXT_SLOTS).map(({ start }) => iso(start)),
    })),
  };
}
