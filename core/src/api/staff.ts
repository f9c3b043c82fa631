import type { LocalDate } from '../time/local-date';
import type { Seating } from '../vocabulary';
import type { Booking } from './bookings';
import type { IsoInstant, IsoSpan, Page } from './common';

/** What every `/staff/bookings` route and `POST /staff/scan` answer with. */
export interface StaffBooking extends Booking {
  /** Both are null once the account is deleted. */
  customer: { name: string | null; phone: string | null };
  /** The hours have changed since, and no longer cover it. */
  outsideHours: boolean;
  /** For a pending request: what else holds a place at that time. */
  alsoBooked: {
    count: number;
    guests: Partial<Record<Seating, number>>;
  } | null;
}

/** `GET /staff/bookings`: those awaiting an answer most urgent first, any others by start. */
export interface StaffBookingPage extends Page<StaffBooking> {
  /** How many requests the venue has yet to answer, on all pages. */
  pending: number;
}

/** `GET /staff/bookings/:id/alternatives`: the free times nearest to the one asked for. */
export interface Alternatives {
  starts: IsoInstant[];
}

export interface Block extends IsoSpan {
  id: string;
  serviceId: string | null;
  /** A `ReadyBlockLabel`, or staff's own words. */
  label: string | null;
}

/** `GET /staff/agenda`: a date from its midnight to the close of its last shift, or to the next midnight if later. */
export interface Agenda {
  date: LocalDate;
  timeZone: string;
  /** Pending, confirmed, completed and no-show bookings, by start. */
  bookings: StaffBooking[];
  blocks: Block[];
}

/** An item of `GET /staff/days`: how many of the agenda's bookings start on a date. */
export interface AgendaDay {
  date: LocalDate;
  bookings: number;
}
