import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import type { FeatureCollection, MultiPolygon, Position } from 'geojson';
import { feature } from 'topojson-client';

// Writes the land that the web map draws when the operator has no tiles. The source is
// Natural Earth's 1:10m land (public domain), as the world-atlas package carries it.

const OUTPUT = 'client/assets/land-outline.json';
const REGION = { west: -18, south: -13, east: 62, north: 38 };
const STEPS_PER_DEGREE = 500;
/** Away from the region, a point is kept only this many degrees from the last. */
const COARSE_SPACING = 0.8;

const inRegion = ([lng = 0, lat = 0]: Position): boolean =>
  REGION.west <= lng &&
  lng <= REGION.east &&
  REGION.south <= lat &&
  lat <= REGION.north;

/** A coast that crosses the date line carries on past it, so that no edge spans the map. */
function unwrap(ring: Position[]): Position[] {
  const crosses = [-170, 170].every((edge) =>
    ring.some(([lng = 0]) => lng / edge > 1),
  );
  return ring.map(([lng = 0, lat = 0]) => [
    crosses && lng < -90 ? lng + 360 : lng,
    lat,
  ]);
}

/** Latitude, longitude, latitude and so on, each in whole steps from the one before. */
function encode(ring: Position[]): number[] {
  const steps: number[] = [];
  let [lastLat, lastLng] = [0, 0];
  for (const point of ring) {
    const [lng = 0, lat = 0] = point.map((degrees) =>
      Math.round(degrees * STEPS_PER_DEGREE),
    );
    const [north, east] = [lat - lastLat, lng - lastLng];
    const spacing = inRegion(point) ? 1 : COARSE_SPACING * STEPS_PER_DEGREE;
    if (Math.hypot(north, east) < spacing) continue;
    steps.push(north, east);
    lastLat += north;
    lastLng += east;
  }
  return steps;
}

const atlas = JSON.parse(
  readFileSync(
    createRequire(import.meta.url).resolve('world-atlas/land-10m.json'),
    'utf8',
  ),
);
const land = feature(
  atlas,
  atlas.objects.land,
) as unknown as FeatureCollection<MultiPolygon>;

const ANTARCTIC = -60;
const rings = land.features
  .flatMap(({ geometry }) => geometry.coordinates.flat())
  .filter((ring) => ring.every(([, lat = 0]) => lat > ANTARCTIC))
  .map(unwrap)
  .map(encode)
  .filter((steps) => steps.length >= 2 * 4);

writeFileSync(
  OUTPUT,
  `${JSON.stringify({ stepsPerDegree: STEPS_PER_DEGREE, rings })}\n`,
);
