import type {Point} from '../../../domain/geo';

const METRES_PER_LAT = 111_195;
const METRES_PER_LNG = 88_217;

/**
 * Distance on a plane fitted at 37.5° N: within 1.1% across the region, and
 * several times cheaper than the haversine that it would run millions of times.
 */
export function metresApart(a: Point, b: Point): number {
  const north = (a.lat - b.lat) * METRES_PER_LAT;
  const east = (a.lng - b.lng) * METRES_PER_LNG;
  return Math.sqrt(north * north + east * east);
}

/** The point `share` of the way from `a` to `b`. */
export function between(a: Point, b: Point, share: number): Point {
  return {
    lat: a.lat + (b.lat - a.lat) * share,
    lng: a.lng + (b.lng - a.lng) * share,
  };
}

/** The point of the segment from `a` to `b` that is closest to `point`. */
export function closestOnSegment(point: Point, a: Point, b: Point): Point {
  const length = metresApart(a, b);
  if (length === 0) return a;
  const along =
    (metresApart(a, point) ** 2 - metresApart(b, point) ** 2) / length ** 2;
  return between(a, b, Math.min(1, Math.max(0, (along + 1) / 2)));
}
