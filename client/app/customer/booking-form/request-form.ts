import type { Booking, Venue } from '@venue-booking/core';
import { bookingRequest, personName } from '@venue-booking/core/schemas';
import type { Control } from 'react-hook-form';
import * as v from 'valibot';

const { familyMemberId, partySize, seating, note } = bookingRequest.entries;

/** All but the time. The name and the table are null where the form does not ask for them. */
export const requestForm = v.object({
  displayName: v.nullable(personName),
  /** Null is the account's holder. Left undefined, nobody is chosen yet. */
  familyMemberId: v.nullable(familyMemberId.wrapped),
  partySize,
  seating,
  note,
});

export type RequestInput = v.InferInput<typeof requestForm>;
export type RequestValues = v.InferOutput<typeof requestForm>;
export type RequestControl = Control<RequestInput, unknown, RequestValues>;

const USUAL_PARTY = 2;

/** A restaurant's fields start filled in, from the earlier booking when there is one. */
export function tableDefaults(
  { category }: Venue,
  earlier: Booking | undefined,
): Pick<RequestInput, 'partySize' | 'seating'> {
  return category === 'restaurant'
    ? {
        partySize: earlier?.partySize ?? USUAL_PARTY,
        seating: earlier?.seating ?? 'no_preference',
      }
    : { partySize: null, seating: null };
}

/** The table as it would be sent, or nulls while the party size does not read as one. */
export function tableOf(
  input: Partial<RequestInput>,
): Pick<Booking, 'partySize' | 'seating'> {
  const size = v.safeParse(partySize, input.partySize);
  return {
    partySize: size.success ? size.output : null,
    seating: input.seating ?? null,
  };
}
