import type {
  Audience,
  BookingStatus,
  Category,
  Currency,
  Instant,
  LocalDate,
  Locale,
  NotificationKind,
  QueueStatus,
  Relation,
  Seating,
} from '@venue-booking/core';
import type { Generated, Kysely, Selectable } from 'kysely';
import { v7 } from 'uuid';

/** SQLite has no booleans. */
export type Flag = 0 | 1;
export const flag = (value: boolean): Flag => (value ? 1 : 0);

/** Ids sort by age, which orders rows made in the same instant and keeps indexes compact. */
export const newId = (): string => v7();

type JsonText = string;

interface Users {
  id: string;
  /** Null once the account is deleted. */
  phone: string | null;
  displayName: string | null;
  locale: Locale;
  notificationsOn: Generated<Flag>;
  /** The venue that this user is staff of. */
  venueId: string | null;
  isOwner: Generated<Flag>;
  staffSince: Instant | null;
  createdAt: Instant;
  deletedAt: Instant | null;
}

interface Sessions {
  tokenHash: string;
  userId: string;
  lastUsedAt: Instant;
}

interface SignInCodes {
  phoneHash: string;
  codeHash: string;
  tries: number;
  expiresAt: Instant;
}

/** What the limits on texts and on guessing count. */
interface Attempts {
  id: string;
  kind: 'code_sent' | 'code_failed' | 'wrong_code' | 'nudge';
  phoneHash: string;
  address: string | null;
  at: Instant;
}

interface IdempotencyKeys {
  userId: string;
  key: string;
  fingerprint: string;
  answer: JsonText;
  createdAt: Instant;
}

interface Counters {
  name: 'venues' | 'texts' | 'erasures';
  value: number;
}

interface FamilyMembers {
  id: string;
  ownerId: string;
  name: string;
  relation: Relation;
  birthYear: number | null;
}

interface Venues {
  id: string;
  nameAr: string;
  nameEn: string;
  category: Category;
  phone: string | null;
  address: string;
  addressAr: string | null;
  lat: number;
  lng: number;
  timeZone: string;
  hours: JsonText;
  specialHours: JsonText;
  acceptsQueue: Flag;
  maxConcurrent: number | null;
  /** By its owner. */
  paused: Generated<Flag>;
  /** By the operator. */
  suspended: Generated<Flag>;
  /** For good, when its last member of staff deleted their account. */
  closed: Generated<Flag>;
  sample: Generated<Flag>;
  ratingCount: Generated<number>;
  starsTotal: Generated<number>;
  createdAt: Instant;

  // `republishVenue` derives the rest.
  searchText: Generated<string>;
  fromPriceMinor: number | null;
  fromCurrency: Currency | null;
  coverPhotoId: string | null;
  revision: Generated<number>;
}

interface Services {
  id: string;
  venueId: string;
  nameAr: string;
  nameEn: string;
  priceMinor: number;
  currency: Currency;
  durationMin: number;
  capacityPerSlot: number;
  retired: Generated<Flag>;
}

interface Photos {
  id: string;
  venueId: string;
  card: Buffer;
  detail: Buffer;
}

interface Invitations {
  id: string;
  venueId: string;
  phone: string;
  createdAt: Instant;
}

interface Bookings {
  id: string;
  customerId: string;
  /** Outlives the family member, as `personName` does. */
  familyMemberId: string | null;
  venueId: string;
  serviceId: string;
  /** As last recorded: a booking past `expiresAt` is expired whatever this says. */
  status: BookingStatus;
  start: Instant;
  end: Instant;
  proposedStart: Instant | null;
  /** Set only while one side owes the other an answer. */
  expiresAt: Instant | null;
  /** Set only while a reminder is still to be sent. */
  remindAt: Instant | null;
  personName: string | null;
  partySize: number | null;
  seating: Seating | null;
  note: string | null;
  declineReason: string | null;
  ticketCode: string;
  serviceNameAr: string;
  serviceNameEn: string;
  priceMinor: number;
  currency: Currency;
  /** `HistoryEntry[]`, oldest first. It is only ever read with its booking. */
  history: JsonText;
  createdAt: Instant;
  updatedAt: Instant;
}

interface Blocks {
  id: string;
  venueId: string;
  serviceId: string | null;
  start: Instant;
  end: Instant;
  label: string | null;
}

interface QueueTickets {
  id: string;
  venueId: string;
  /** Null for a number given to someone without the app. */
  customerId: string | null;
  day: LocalDate;
  number: number;
  status: QueueStatus;
  atDesk: Generated<Flag>;
  /** When it ends as a leftover. Set only while it is waiting or called. */
  expiresAt: Instant | null;
  createdAt: Instant;
}

interface Reviews {
  id: string;
  bookingId: string;
  venueId: string;
  customerId: string;
  stars: number;
  text: string | null;
  createdAt: Instant;
}

interface Notifications {
  id: string;
  userId: string;
  kind: NotificationKind;
  audience: Audience;
  bookingId: string | null;
  venueId: string;
  start: Instant | null;
  queueNumber: number | null;
  createdAt: Instant;
  readAt: Instant | null;
  /** When to text it if it is still unread. */
  nudgeAt: Instant | null;
}

export interface Tables {
  users: Users;
  sessions: Sessions;
  signInCodes: SignInCodes;
  attempts: Attempts;
  idempotencyKeys: IdempotencyKeys;
  counters: Counters;
  familyMembers: FamilyMembers;
  venues: Venues;
  services: Services;
  photos: Photos;
  invitations: Invitations;
  bookings: Bookings;
  blocks: Blocks;
  queueTickets: QueueTickets;
  reviews: Reviews;
  notifications: Notifications;
}

export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;
