export const LOCALES = ['ar', 'en'] as const;
export type Locale = (typeof LOCALES)[number];
export type Localized = Record<Locale, string>;

export const CATEGORIES = [
  'barber',
  'beauty_spa',
  'clinic',
  'lab',
  'restaurant',
  'sports_court',
  'car_care',
] as const;
export type Category = (typeof CATEGORIES)[number];

export const RELATIONS = [
  'spouse',
  'son',
  'daughter',
  'father',
  'mother',
  'brother',
  'sister',
  'other',
] as const;
export type Relation = (typeof RELATIONS)[number];

export const SEATINGS = [
  'indoor',
  'outdoor',
  'family',
  'no_preference',
] as const;
export type Seating = (typeof SEATINGS)[number];

export const BOOKING_STATUSES = [
  'pending',
  'proposed',
  'confirmed',
  'declined',
  'cancelled',
  'expired',
  'completed',
  'no_show',
] as const;
export type BookingStatus = (typeof BOOKING_STATUSES)[number];

/** Sent as a decline or cancellation reason, these are shown in the reader's language. */
export const READY_REASONS = [
  'fully_booked',
  'staff_unavailable',
  'closed_then',
  'service_unavailable',
] as const;
export type ReadyReason = (typeof READY_REASONS)[number];

/** Sent as a block's label, these are shown in the reader's language. */
export const READY_BLOCK_LABELS = [
  'walk_in',
  'phone_booking',
  'break',
] as const;
export type ReadyBlockLabel = (typeof READY_BLOCK_LABELS)[number];

export type QueueStatus = 'waiting' | 'called' | 'served' | 'left';

export type NotificationKind =
  | 'accepted'
  | 'declined'
  | 'proposed'
  | 'expired'
  | 'cancelled'
  | 'reminder'
  | 'requested'
  | 'proposal_accepted'
  | 'proposal_declined'
  | 'queue_near'
  | 'queue_called';
