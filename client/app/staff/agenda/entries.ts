import {
  type Agenda,
  type Block,
  type Capacity,
  type FreeTime,
  freeTime,
  type Hold,
  HOLDING_STATUSES,
  type Instant,
  type IsoSpan,
  periodsTouching,
  type Span,
  spanOfDate,
  type StaffBooking,
  type Venue,
} from '@venue-booking/core';

export type Entry = Span & { key: string } & (
    | { kind: 'booking'; booking: StaffBooking }
    | { kind: 'block'; block: Block }
    | { kind: 'free'; free: FreeTime }
  );

const spanOf = ({ start, end }: IsoSpan): Span => ({
  start: Date.parse(start),
  end: Date.parse(end),
});

export function bookingHolds({ bookings }: Agenda): Hold[] {
  return bookings
    .filter(({ status }) => HOLDING_STATUSES.some((held) => held === status))
    .map((booking) => ({ ...spanOf(booking), serviceId: booking.serviceId }));
}

export function holdsOf(agenda: Agenda): Hold[] {
  return [
    ...bookingHolds(agenda),
    ...agenda.blocks.map((block) => ({
      ...spanOf(block),
      serviceId: block.serviceId,
    })),
  ];
}

export function capacitiesOf({ services, maxConcurrent }: Venue): Capacity[] {
  return services.map(({ id, capacityPerSlot }) => ({
    serviceId: id,
    capacityPerSlot,
    maxConcurrent,
  }));
}

/** A day's bookings, blocks and free time, in the order in which they happen. */
export function entriesOf(agenda: Agenda, venue: Venue, now: Instant): Entry[] {
  const midnight = spanOfDate(agenda.date, venue.timeZone).start;
  const periods = periodsTouching(venue, agenda.date).map(({ start, end }) => ({
    start: Math.max(start, midnight),
    end,
  }));

  const entries = [
    ...agenda.bookings.map((booking): Entry => ({
      kind: 'booking',
      key: booking.id,
      booking,
      ...spanOf(booking),
    })),
    ...agenda.blocks.map((block): Entry => ({
      kind: 'block',
      key: block.id,
      block,
      ...spanOf(block),
    })),
    ...freeTime(periods, holdsOf(agenda), capacitiesOf(venue), now).map(
      (free): Entry => ({ kind: 'free', key: `${free.end}`, free, ...free }),
    ),
  ];
  return entries.sort((a, b) => a.start - b.start);
}
