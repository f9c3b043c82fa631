import { DAY, HOUR, MINUTE } from '@venue-booking/core';

/** The booking rules said again, as plainly as possible and with none of the product's code, for venues in Riyadh. */

export interface ModelService {
  id: string;
  venueId: string;
  minutes: number;
  capacity: number;
  venueCap: number;
}

export interface ModelHold {
  id: string;
  service: ModelService;
  start: number;
  end: number;
}

export interface ModelBooking extends ModelHold {
  customerId: string;
  personId: string | null;
  status: string;
  createdAt: number;
  offer?: number;
}

export const OPENS = 9 * HOUR;
const CLOSES = 13 * HOUR;

export const midnightBefore = (time: number) =>
  time - ((time + 3 * HOUR) % DAY);

export class BookingModel {
  bookings: ModelBooking[] = [];
  blocks: ModelHold[] = [];
  /** "booking, recipient, kind" for each notification due so far. */
  notices: string[] = [];

  constructor(
    public now: number,
    private readonly staffOf: (venueId: string) => string[],
  ) {}

  wait(time: number) {
    this.now += time;
    for (const booking of this.bookings) {
      const lapsesAt = {
        pending: Math.min(booking.createdAt + DAY, booking.start),
        proposed: booking.offer,
      }[booking.status];
      if (lapsesAt <= this.now)
        this.#move(booking, 'expired', 'customer', 'expired');
    }
  }

  /** Counts quarter of an hour by quarter of an hour, the grid on which every time here lies. */
  hasRoom(service: ModelService, start: number, own?: ModelBooking): boolean {
    const holding = this.bookings.filter(
      (booking) =>
        booking !== own &&
        ['pending', 'confirmed', 'completed'].includes(booking.status),
    );
    for (
      let time = start;
      time < start + service.minutes * MINUTE;
      time += 15 * MINUTE
    ) {
      const present = [...holding, ...this.blocks].filter(
        (hold) =>
          hold.service.venueId === service.venueId &&
          hold.start <= time &&
          time < hold.end,
      );
      if (present.length >= service.venueCap) return false;
      if (
        present.filter((hold) => hold.service === service).length >=
        service.capacity
      )
        return false;
    }
    return true;
  }

  fitsHours({ minutes }: ModelService, start: number): boolean {
    const timeOfDay = start - midnightBefore(start);
    return (
      start > this.now &&
      timeOfDay >= OPENS &&
      timeOfDay + minutes * MINUTE <= CLOSES
    );
  }

  isSlot(service: ModelService, start: number): boolean {
    return (
      this.fitsHours(service, start) &&
      (start - midnightBefore(start) - OPENS) % (service.minutes * MINUTE) === 0
    );
  }

  /** Each of these gives the outcome that the API must give, and takes the step if that is a success. */
  request(draft: Omit<ModelBooking, 'status' | 'createdAt' | 'end'>): string {
    const { service, start } = draft;
    const pending = this.bookings.filter(
      ({ customerId, status }) =>
        customerId === draft.customerId && status === 'pending',
    );
    if (!this.isSlot(service, start)) return '422 not_a_slot';
    if (
      pending.some(
        (other) =>
          other.service.venueId === service.venueId &&
          other.personId === draft.personId,
      )
    )
      return '409 pending_at_venue';
    if (pending.length >= 5) return '409 pending_limit';
    if (!this.hasRoom(service, start)) return '409 slot_taken';

    const booking = {
      ...draft,
      end: start + service.minutes * MINUTE,
      status: '',
      createdAt: this.now,
    };
    this.bookings.push(booking);
    this.#move(booking, 'pending', 'staff', 'requested');
    return '201';
  }

  block(id: string, service: ModelService, start: number): string {
    const end = start + service.minutes * MINUTE;
    if (end <= this.now) return '422 not_a_slot';
    if (!this.hasRoom(service, start)) return '409 slot_taken';
    this.blocks.push({ id, service, start, end });
    return '201';
  }

  act(booking: ModelBooking, action: string, offer: number): string {
    const { now } = this;
    const { service, start, end } = booking;
    switch (`${booking.status}: ${action}`) {
      case 'pending: staff accept':
        return this.#move(booking, 'confirmed', 'customer', 'accepted');
      case 'pending: staff decline':
      case 'proposed: staff decline':
        return this.#move(booking, 'declined', 'customer', 'declined');
      case 'pending: staff propose':
      case 'proposed: staff propose':
        if (!this.fitsHours(service, offer)) return '422 not_a_slot';
        if (!this.hasRoom(service, offer, booking)) return '409 slot_taken';
        booking.offer = offer;
        return this.#move(booking, 'proposed', 'customer', 'proposed');
      case 'proposed: customer accept-proposal':
        if (!this.hasRoom(service, booking.offer)) return '409 slot_taken';
        Object.assign(booking, {
          start: booking.offer,
          end: booking.offer + end - start,
        });
        return this.#move(booking, 'confirmed', 'staff', 'proposal_accepted');
      case 'proposed: customer decline-proposal':
        return this.#move(booking, 'declined', 'staff', 'proposal_declined');
      case 'pending: customer cancel':
        return this.#move(booking, 'cancelled', 'staff', 'cancelled');
      case 'confirmed: customer cancel':
        return now > start - 2 * HOUR
          ? '409 too_late'
          : this.#move(booking, 'cancelled', 'staff', 'cancelled');
      case 'confirmed: staff cancel':
        return now >= start
          ? '409 too_late'
          : this.#move(booking, 'cancelled', 'customer', 'cancelled');
      case 'confirmed: staff complete':
        return now < midnightBefore(start)
          ? '409 too_early'
          : this.#move(booking, 'completed');
      case 'confirmed: staff no-show':
        return now < start + 30 * MINUTE
          ? '409 too_early'
          : this.#move(booking, 'no_show');
      default:
        return '409 wrong_state';
    }
  }

  #move(
    booking: ModelBooking,
    status: string,
    audience?: string,
    kind?: string,
  ): string {
    booking.status = status;
    const recipients = {
      staff: this.staffOf(booking.service.venueId),
      customer: [booking.customerId],
    }[audience];
    for (const userId of recipients ?? [])
      this.notices.push(`${booking.id} ${userId} ${kind}`);
    return '200';
  }
}
