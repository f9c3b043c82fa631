export interface Position {
  lat: number;
  lng: number;
}

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

const EARTH_RADIUS_M = 6_371_000;
const radians = (degrees: number): number => (degrees * Math.PI) / 180;

/** Great-circle distance in metres. */
export function distanceM(from: Position, to: Position): number {
  const haversine =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) *
      Math.cos(radians(to.lat)) *
      Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

const METRES_PER_DEGREE = radians(1) * EARTH_RADIUS_M;

/** The area that holds every position, with a margin in metres on each side. */
export function boundsAround(
  positions: readonly Position[],
  marginM: number,
): Bounds {
  const lats = positions.map(({ lat }) => lat);
  const lngs = positions.map(({ lng }) => lng);
  const [south, north] = [Math.min(...lats), Math.max(...lats)];
  const latMargin = marginM / METRES_PER_DEGREE;
  const lngMargin = latMargin / Math.cos(radians((south + north) / 2));
  return {
    west: Math.max(-180, Math.min(...lngs) - lngMargin),
    south: Math.max(-90, south - latMargin),
    east: Math.min(180, Math.max(...lngs) + lngMargin),
    north: Math.min(90, north + latMargin),
  };
}

/** A map that is panned around the world keeps counting past 180 degrees. */
export function wrapLongitude(lng: number): number {
  return lng - 360 * Math.floor((lng + 180) / 360);
}

/** What a map shows, as the API's `bbox`. */
export function bboxOf({ west, south, east, north }: Bounds): string {
  const [from, to] =
    east - west >= 360
      ? [-180, 180]
      : [wrapLongitude(west), wrapLongitude(east)];
  return [from, Math.max(-90, south), to, Math.min(90, north)]
    .map((degrees) => degrees.toFixed(5))
    .join(',');
}

/** In the three rules below, an area whose west exceeds its east crosses the date line. */
export function centreOf({ west, south, east, north }: Bounds): Position {
  const across = west <= east ? 0 : 180;
  return {
    lat: (south + north) / 2,
    lng: wrapLongitude((west + east) / 2 + across),
  };
}

/** Only `area` may cross the date line. */
export function boundsOverlap(cell: Bounds, area: Bounds): boolean {
  const [reachesWest, reachesEast] = [
    cell.east >= area.west,
    cell.west <= area.east,
  ];
  return (
    cell.north >= area.south &&
    cell.south <= area.north &&
    (area.west <= area.east
      ? reachesWest && reachesEast
      : reachesWest || reachesEast)
  );
}

export function isInside({ lat, lng }: Position, area: Bounds): boolean {
  return boundsOverlap({ west: lng, south: lat, east: lng, north: lat }, area);
}

/** To the nearest point of an area that does not cross the date line. */
export function distanceToAreaM(from: Position, area: Bounds): number {
  const { west, south, east, north } = area;
  const within = (lat: number): number => Math.min(north, Math.max(south, lat));
  if (west <= from.lng && from.lng <= east)
    return Math.abs(within(from.lat) - from.lat) * METRES_PER_DEGREE;

  const degreesTo = (lng: number): number =>
    Math.abs(wrapLongitude(lng - from.lng));
  const lng = degreesTo(west) < degreesTo(east) ? west : east;
  const toEdgeAt = (lat: number): number => distanceM(from, { lat, lng });
  if (degreesTo(lng) >= 90) return Math.min(toEdgeAt(south), toEdgeAt(north));
  // The shortest way to a meridian leans toward the pole.
  const leaning = Math.atan(
    Math.tan(radians(from.lat)) / Math.cos(radians(lng - from.lng)),
  );
  return toEdgeAt(within(leaning / radians(1)));
}

/** To the farthest point of such an area, which is the nearest from the other side of the world. */
export function distanceToFarSideM(
  { lat, lng }: Position,
  area: Bounds,
): number {
  const opposite = { lat: -lat, lng: wrapLongitude(lng + 180) };
  return 180 * METRES_PER_DEGREE - distanceToAreaM(opposite, area);
}
