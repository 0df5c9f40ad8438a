import type {Point} from '../../domain/geo';

/** Metres east and north of central Seoul, on a flat earth. */
export type Xy = [number, number];

const ORIGIN = {lat: 37.55, lng: 127};
const METRES_PER_LAT = 110_990;
const METRES_PER_LNG = 88_360;

export function toXy({lat, lng}: Point): Xy {
  return [
    (lng - ORIGIN.lng) * METRES_PER_LNG,
    (lat - ORIGIN.lat) * METRES_PER_LAT,
  ];
}

export function toPoint([x, y]: Xy): Point {
  const rounded = (degrees: number) => Math.round(degrees * 1e7) / 1e7;
  return {
    lat: rounded(ORIGIN.lat + y / METRES_PER_LAT),
    lng: rounded(ORIGIN.lng + x / METRES_PER_LNG),
  };
}

export function distance(a: Xy, b: Xy): number {
  return Math.hypot(a[0] - b[0], a[1] - b[1]);
}

/** The part of a convex `outline` nearer to `site` than to any of `sites`. */
export function voronoiCell(outline: Xy[], site: Xy, sites: Xy[]): Xy[] {
  return sites
    .filter(rival => rival !== site)
    .reduce((cell, rival) => {
      const lead = (at: Xy) =>
        distance(at, rival) ** 2 - distance(at, site) ** 2;
      return cell.flatMap((from, index): Xy[] => {
        const to = cell[(index + 1) % cell.length]!;
        const [a, b] = [lead(from), lead(to)];
        const kept = a >= 0 ? [from] : [];
        if (a >= 0 === b >= 0) return kept;
        const cut = (axis: 0 | 1) =>
          from[axis] + ((to[axis] - from[axis]) * a) / (a - b);
        return [...kept, [cut(0), cut(1)]];
      });
    }, outline);
}
