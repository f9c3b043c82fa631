import {
  type Booking,
  type BookingStatus,
  factsOf,
  type IsoInstant,
  statusAt,
  UPCOMING_GRACE,
} from '@venue-booking/core';

import { useNow } from '@/hooks/use-now';

interface Standing {
  status: BookingStatus;
  /** The time on offer, while the offer is open. */
  offered: IsoInstant | null;
  upcoming: boolean;
}

/** Where a booking stands this minute, so that it lapses on screen without being fetched again. */
export function useStanding(booking: Booking): Standing {
  const now = useNow();
  const facts = factsOf(booking);
  const status = statusAt(facts, now);
  return {
    status,
    offered: status === 'proposed' ? booking.proposedStart : null,
    upcoming:
      status === 'confirmed'
        ? now < facts.end + UPCOMING_GRACE
        : status === 'pending' || status === 'proposed',
  };
}
