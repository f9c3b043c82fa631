import type { Localized } from '../vocabulary';
import type { IsoInstant } from './common';
import type { Venue } from './venues';

/** `GET` and `PATCH /business/venue`. It is `active` while neither paused nor suspended. */
export interface OwnedVenue extends Venue {
  paused: boolean;
  /** By the operator; the owner cannot undo it. */
  suspended: boolean;
}

/** `GET /business/team` */
export interface Team {
  members: {
    id: string;
    name: string | null;
    phone: string;
    isOwner: boolean;
  }[];
  invitations: { id: string; phone: string; createdAt: IsoInstant }[];
}

/** An item of `GET /me/invitations`. */
export interface Invitation {
  id: string;
  venueId: string;
  venueName: Localized;
}
