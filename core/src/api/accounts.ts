import type { Locale, Relation } from '../vocabulary';
import type { IsoInstant } from './common';

export interface User {
  id: string;
  phone: string;
  displayName: string | null;
  locale: Locale;
  role: 'customer' | 'staff';
  venueId: string | null;
  isOwner: boolean;
  notificationsOn: boolean;
  createdAt: IsoInstant;
}

/** `POST /auth/otp/request` */
export interface CodeSent {
  /** The number as it was understood, in E.164. */
  phone: string;
  retryAfterSec: number;
}

/** `POST /auth/otp/verify` */
export interface SignedIn {
  token: string;
  user: User;
}

/** `GET /users/:id/deletion` */
export interface Deletion {
  deleted: boolean;
}

export interface FamilyMember {
  id: string;
  ownerId: string;
  name: string;
  relation: Relation;
  birthYear: number | null;
}
