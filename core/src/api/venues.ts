import type { Position } from '../geo';
import type { Price } from '../money';
import type { DateParts, LocalDate } from '../time/local-date';
import type { Schedule } from '../venue/hours';
import type { Category, Localized } from '../vocabulary';
import type { IsoInstant, IsoSpan } from './common';

/** Both addresses are paths on the API's origin. */
export interface Photo {
  id: string;
  cardUrl: string;
  detailUrl: string;
}

/** How a venue is named wherever something refers to it. */
export interface VenueRef {
  id: string;
  name: Localized;
  category: Category;
  address: string;
  /** Shown to Arabic readers in place of `address`, when given. */
  addressAr: string | null;
  phone: string | null;
  timeZone: string;
  photo: Photo | null;
}

interface VenueListing extends VenueRef, Position {
  /** 0 until the first review. */
  ratingAvg: number;
  ratingCount: number;
  acceptsQueue: boolean;
  active: boolean;
  /** Invented for the demo, as are its reviews. */
  sample: boolean;
}

/** An item of `GET /venues`. */
export interface VenueSummary extends VenueListing {
  /** Null when the query gave no position. */
  distanceM: number | null;
  fromPrice: Price | null;
  open: boolean;
  /** When `open` next changes; null when that is more than a week away. */
  openChangesAt: IsoInstant | null;
}

/** `GET /venues/:id`, and `GET /staff/venue`, which also answers while the venue is paused. */
export interface Venue extends VenueListing, Schedule {
  maxConcurrent: number | null;
  photos: Photo[];
  services: Service[];
  reviews: Review[];
}

export interface Service extends Price {
  id: string;
  venueId: string;
  name: Localized;
  durationMin: number;
  capacityPerSlot: number;
}

export interface Review {
  id: string;
  stars: number;
  text: string | null;
  authorName: string | null;
  formerCustomer: boolean;
  createdAt: IsoInstant;
}

export interface Slot extends IsoSpan {
  available: boolean;
}

/** `GET /venues/:id/slots` */
export interface DaySlots {
  date: LocalDate;
  hijri: DateParts;
  timeZone: string;
  slots: Slot[];
  /** The next date's slots that belong to this date's evening. */
  afterMidnight: Slot[];
}

/** An item of `GET /venues/:id/days`. */
export interface DayAvailability {
  date: LocalDate;
  hijri: DateParts;
  open: boolean;
  freeSlots: number;
}

/** An item of `GET /venues/:id/next-slots`: a service's first few free times. */
export interface NextSlots {
  serviceId: string;
  starts: IsoInstant[];
}
