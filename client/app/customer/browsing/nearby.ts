import {
  type Bounds,
  boundsAround,
  distanceM,
  type Position,
} from '@venue-booking/core';

/** Further than this is another city. */
export const NEARBY_M = 50_000;

const FRAMED_VENUES = 6;
const LEAST_MARGIN_M = 400;

/** Where the map opens: around the origin and its nearest venues, or with none nearby, around the nearest anywhere. */
export function nearestFrame(
  origin: Position,
  nearestFirst: readonly Position[],
): Bounds {
  const nearest = nearestFirst[0] ?? origin;
  const centre = distanceM(origin, nearest) <= NEARBY_M ? origin : nearest;
  const around = nearestFirst
    .slice(0, FRAMED_VENUES)
    .filter((venue) => distanceM(centre, venue) <= NEARBY_M);
  const reach = Math.max(0, ...around.map((venue) => distanceM(centre, venue)));
  return boundsAround([centre, ...around], Math.max(LEAST_MARGIN_M, reach / 3));
}
