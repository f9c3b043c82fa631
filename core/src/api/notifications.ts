import type { Audience } from '../booking/states';
import type { BookingStatus, Localized, NotificationKind } from '../vocabulary';
import type { IsoInstant, Page } from './common';

export interface Notification {
  id: string;
  userId: string;
  kind: NotificationKind;
  /** Staff are customers too; this says in which role they are told. */
  audience: Audience;
  bookingId: string | null;
  venueId: string;
  venueName: Localized;
  timeZone: string;
  /** The time that it speaks of: the offered one for a proposal, else the booking's. */
  start: IsoInstant | null;
  queueNumber: number | null;
  createdAt: IsoInstant;
  readAt: IsoInstant | null;
}

/** `GET /notifications`. `POST /notifications/read` answers with `unread` alone. */
export interface NotificationPage extends Page<Notification> {
  unread: number;
}

/** What the hub sends. Each is only a hint to fetch again. */
export interface HubEvents {
  queueCalled: { venueId: string; number: number };
  queueNear: { venueId: string; number: number; peopleAhead: number };
  queueChanged: { venueId: string };
  bookingChanged: { bookingId: string; status: BookingStatus };
}
