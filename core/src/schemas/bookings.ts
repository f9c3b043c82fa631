import * as v from 'valibot';

import type { FieldErrors } from '../api/errors';
import { LIMITS } from '../limits';
import { type Category, SEATINGS } from '../vocabulary';
import { id, instant, optionalText, pageFields, wholeNumber } from './fields';

export const bookingRequest = v.object({
  venueId: id,
  serviceId: id,
  start: instant,
  familyMemberId: v.nullish(id, null),
  partySize: v.nullish(wholeNumber(1, LIMITS.partySize), null),
  seating: v.nullish(v.picklist(SEATINGS), null),
  note: optionalText(LIMITS.note),
});

export type BookingRequest = v.InferOutput<typeof bookingRequest>;

/** A restaurant needs the party size and the seating; any other venue refuses both. */
export function tableFieldErrors(
  request: Pick<BookingRequest, 'partySize' | 'seating'>,
  category: Category,
): FieldErrors {
  const needsTable = category === 'restaurant';
  const errors: FieldErrors = {};
  for (const field of ['partySize', 'seating'] as const) {
    if (needsTable === (request[field] === null))
      errors[field] = needsTable ? 'required' : 'not_allowed';
  }
  return errors;
}

export const bookingsQuery = v.object({
  tab: v.optional(v.picklist(['upcoming', 'past'])),
  ...pageFields,
});

/** The offer that was on the customer's screen. */
export const proposalAcceptance = v.object({
  proposedStart: v.nullish(instant, null),
});

export const newReview = v.object({
  bookingId: id,
  stars: wholeNumber(1, 5),
  text: optionalText(LIMITS.review),
});
