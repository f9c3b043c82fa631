import {
  HOUR,
  includesInstant,
  type Instant,
  mergeSpans,
  MINUTE,
  overlaps,
  type Span,
} from '../time/spans';
import { type Capacity, hasRoom, type Hold } from './capacity';

export interface FreeTime extends Span {
  /** Something else is under way, but there is a place beside it. */
  shared: boolean;
}

const SHORTEST = 5 * MINUTE;

/**
 * The opening hours still to come in which some service has a place, an hour at a time at most.
 * The stretch under way starts a moment ago, so that someone who has just walked in fits it.
 */
export function freeTime(
  periods: readonly Span[],
  holds: readonly Hold[],
  capacities: readonly Capacity[],
  now: Instant,
): FreeTime[] {
  const earliest = now - (now % SHORTEST);
  const free: FreeTime[] = [];

  for (const period of mergeSpans(periods)) {
    for (let hour = period.start; hour < period.end; hour += HOUR) {
      const span = {
        start: Math.max(hour, earliest),
        end: Math.min(hour + HOUR, period.end),
      };
      if (span.start < span.end) free.push(...freeIn(span, holds, capacities));
    }
  }
  return free.filter(({ start, end }) => end > now && end - start >= SHORTEST);
}

function freeIn(
  span: Span,
  allHolds: readonly Hold[],
  capacities: readonly Capacity[],
): FreeTime[] {
  const holds = allHolds.filter((hold) => overlaps(hold, span));
  // Room only changes where a hold starts or ends.
  const edges = [span, ...holds]
    .flatMap(({ start, end }) => [start, end])
    .filter((edge) => includesInstant(span, edge));
  const pieces = [...new Set(edges)]
    .sort((a, b) => a - b)
    .map((start, index, starts) => ({
      start,
      end: starts[index + 1] ?? span.end,
    }));

  return mergeSpans(
    pieces.filter((piece) =>
      capacities.some((capacity) => hasRoom(holds, piece, capacity)),
    ),
  ).map((stretch) => ({
    ...stretch,
    shared: holds.some((hold) => overlaps(hold, stretch)),
  }));
}
