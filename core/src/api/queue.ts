import type { QueueStatus } from '../vocabulary';
import type { VenueRef } from './venues';

/** `POST /queue/:venueId/take` and `/leave` */
export interface QueuePlace {
  number: number;
  status: QueueStatus;
  peopleAhead: number;
}

/** `GET /queue/:venueId` */
export interface QueueState {
  /** Whether numbers are being given now. */
  open: boolean;
  nowServing: number | null;
  waiting: number;
  mine: QueuePlace | null;
}

/** An item of `GET /me/queue`: a waiting or called number that the user holds. */
export interface HeldNumber extends QueuePlace {
  venue: VenueRef;
  nowServing: number | null;
}

/** `GET /staff/queue` and `POST /staff/queue/call-next` */
export interface QueueConsole {
  nowServing: number | null;
  called: number[];
  waiting: number;
}
