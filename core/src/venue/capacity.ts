import { includesInstant, overlaps, type Span } from '../time/spans';

/** Time held by a booking or a block. With no service, it closes the whole venue. */
export interface Hold extends Span {
  serviceId: string | null;
}

export interface Capacity {
  serviceId: string;
  capacityPerSlot: number;
  /** The cap across all of the venue's services, if it has one. */
  maxConcurrent: number | null;
}

/** Whether `limit` of the holds are ever under way at once during the span. */
function reachesLimit(
  holds: readonly Hold[],
  span: Span,
  limit: number,
): boolean {
  // Overlap only rises where a hold begins, so those are the moments to count at.
  return (
    holds.length >= limit &&
    holds.some((hold) => {
      const moment = Math.max(hold.start, span.start);
      return (
        holds.filter((other) => includesInstant(other, moment)).length >= limit
      );
    })
  );
}

/** Whether one more booking fits for the whole span, beside what is already held. */
export function hasRoom(
  holds: readonly Hold[],
  span: Span,
  capacity: Capacity,
): boolean {
  const during = holds.filter((hold) => overlaps(hold, span));
  if (during.some((hold) => hold.serviceId === null)) return false;

  const sameService = during.filter(
    (hold) => hold.serviceId === capacity.serviceId,
  );
  return (
    !reachesLimit(sameService, span, capacity.capacityPerSlot) &&
    !reachesLimit(during, span, capacity.maxConcurrent ?? Infinity)
  );
}
