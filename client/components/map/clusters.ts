import {
  type Bounds,
  boundsAround,
  distanceM,
  type Position,
} from '@venue-booking/core';

import { PIN_SIZE } from './marks';

const PIN_ROOM = PIN_SIZE + 2;

/** Its first member stands for it on the map. */
export type Cluster<Place> = [Place, ...Place[]];

/** Groups the places whose pins would overlap on a map that shows `visible` across `width` points. */
export function clustersOf<Place extends Position>(
  places: readonly Place[],
  visible: Bounds,
  width: number,
): Cluster<Place>[] {
  const pinDegrees = (PIN_ROOM * (visible.east - visible.west)) / width;
  const clusters: Cluster<Place>[] = [];
  for (const place of places) {
    // The map stretches latitude, more so away from the equator.
    const pinLatitude = pinDegrees * Math.cos((place.lat * Math.PI) / 180);
    const crowded = clusters.find(
      ([first]) =>
        Math.abs(first.lng - place.lng) < pinDegrees &&
        Math.abs(first.lat - place.lat) < pinLatitude,
    );
    if (crowded) crowded.push(place);
    else clusters.push([place]);
  }
  return clusters;
}

const LEAST_MARGIN_M = 150;

/** An area close enough for a cluster to come apart. */
export function frameOf(cluster: Cluster<Position>): Bounds {
  const reach = cluster.map((place) => distanceM(cluster[0], place));
  return boundsAround(
    cluster,
    Math.max(LEAST_MARGIN_M, Math.max(...reach) / 2),
  );
}
