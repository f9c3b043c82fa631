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
