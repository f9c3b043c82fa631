import type { Actor, BookingAction } from '../booking/states';
import type { BookingStatus, Seating } from '../vocabulary';
import type { IsoInstant, IsoSpan, Page } from './common';
import type { Service, VenueRef } from './venues';

export interface HistoryEntry {
  action: 'request' | BookingAction;
  actor: Actor;
  /** The status that the action led to. */
  status: BookingStatus;
  at: IsoInstant;
  /** The time asked for by a request, or offered by a proposal. */
  start: IsoInstant | null;
}

export interface Booking extends IsoSpan {
  id: string;
  customerId: string;
  familyMemberId: string | null;
  venueId: string;
  serviceId: string;
  status: BookingStatus;
  proposedStart: IsoInstant | null;
  expiresAt: IsoInstant | null;
  personName: string | null;
  partySize: number | null;
  seating: Seating | null;
  note: string | null;
  /** Why the venue declined or cancelled: a `ReadyReason`, or its own words. */
  declineReason: string | null;
  /** Given to the customer once confirmed, and never to staff. */
  ticketCode: string | null;
  reviewed: boolean;
  venue: VenueRef;
  /** As it was when the booking was made. */
  service: Omit<Service, 'venueId' | 'capacityPerSlot'>;
  history: HistoryEntry[];
  createdAt: IsoInstant;
  updatedAt: IsoInstant;
}

export type BookingTab = 'upcoming' | 'past';

/** `GET /bookings`: upcoming ones soonest first, past ones latest first. */
export interface BookingPage extends Page<Booking> {
  counts: Record<BookingTab, number>;
}
