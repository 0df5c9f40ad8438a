export type Point = {lat: number; lng: number};

/** West, south, east, north, as in GeoJSON. */
export type Bounds = [number, number, number, number];

/** A box around Seoul and Gyeonggi, islands included. */
export const REGION_BOUNDS: Bounds = [126.35, 36.88, 127.86, 38.3];

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS = Math.PI / 180;

export function withinBounds({lat, lng}: Point, bounds: Bounds): boolean {
  return (
    lng >= bounds[0] && lat >= bounds[1] && lng <= bounds[2] && lat <= bounds[3]
  );
}

/** The haversine distance. */
export function metresBetween(a: Point, b: Point): number {
  const north = Math.sin(((b.lat - a.lat) * RADIANS) / 2);
  const east = Math.sin(((b.lng - a.lng) * RADIANS) / 2);
  const chord =
    north * north +
    Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * east * east;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(chord)));
}
