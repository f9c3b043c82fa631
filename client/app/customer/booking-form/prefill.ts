import type {
  Booking,
  FamilyMember,
  Instant,
  Venue,
} from '@venue-booking/core';
import { instant, parseInput } from '@venue-booking/core/schemas';

import type { Screens } from '@/services/navigation';

import { type RequestInput, tableDefaults } from './request-form';
import type { Opening } from './use-time-choice';

export interface Prefill {
  values: Partial<RequestInput>;
  opening?: Opening;
  /** The booking whose open offer this request answers. */
  replacesOffer?: string;
}

interface Known {
  now: Instant;
  venue: Venue;
  family: FamilyMember[];
  upcoming: Booking[];
  /** The booking that `repeat` or `follow` names. */
  earlier: Booking | undefined;
}

/** The first person with no request waiting at the venue, or undefined when there is nobody. */
function nextPerson(
  { venue, family, upcoming }: Known,
  earlier: Booking,
): string | null | undefined {
  const waiting = upcoming.filter(
    ({ venueId, status }) => venueId === venue.id && status === 'pending',
  );
  return [null, ...family.map(({ id }) => id)].find((person) =>
    [earlier, ...waiting].every((other) => other.familyMemberId !== person),
  );
}

/** What the form opens with, from its address and the booking that it repeats or follows. */
export function prefillFor(
  params: Screens['BookingForm'],
  known: Known,
): Prefill {
  const { venue, family, earlier } = known;
  const table = tableDefaults(venue, earlier);

  if (!earlier) {
    const start = parseInput(instant, params.start);
    return {
      values: { ...table, familyMemberId: null, note: '' },
      opening: start.valid ? { at: start.value } : undefined,
    };
  }

  const askedStart = Date.parse(earlier.start);
  if (earlier.id === params.follow) {
    return {
      values: {
        ...table,
        familyMemberId: nextPerson(known, earlier),
        note: '',
      },
      opening: { after: askedStart },
    };
  }

  const member = family.find(({ id }) => id === earlier.familyMemberId);
  // The venue never turned down the time of a request that expired.
  const stillWanted = earlier.status === 'expired' && askedStart > known.now;
  return {
    values: {
      ...table,
      familyMemberId: member?.id ?? null,
      note: earlier.note ?? '',
    },
    opening: stillWanted ? { at: askedStart } : { near: askedStart },
    replacesOffer: earlier.status === 'proposed' ? earlier.id : undefined,
  };
}
