import type {Ring} from '../files/geometry';

/**
 * The centroid of the largest ring. If a bend or a hole leaves that outside
 * the parcel, the middle of the widest stretch at the same height.
 */
export function innerPoint(rings: Ring[]): [number, number] {
  const centre = rings
    .map(centroidOf)
    .reduce((best, ring) => (ring.area > best.area ? ring : best));
  // A little higher, so that the line does not run along a level edge.
  const {x} = centre;
  const y = centre.y + Math.sqrt(centre.area) * 1e-4;
  const crossings = crossingsAt(rings, y);
  let middle = x;
  let widest = 0;
  for (let i = 0; i + 1 < crossings.length; i += 2) {
    const left = crossings[i]!;
    const right = crossings[i + 1]!;
    if (left < x && x < right) return [x, y];
    if (right - left > widest) {
      widest = right - left;
      middle = (left + right) / 2;
    }
  }
  return [middle, y];
}

/** Where a horizontal line enters and leaves the parcel, left to right. */
export function crossingsAt(rings: Ring[], y: number): number[] {
  const crossings: number[] = [];
  for (const ring of rings) {
    let from = ring[ring.length - 1]!;
    for (let i = 0, j = ring.length - 2; i < ring.length; j = i, i += 2) {
      const to = ring[i + 1]!;
      if (from > y !== to > y) {
        crossings.push(
          ring[j]! + ((y - from) / (to - from)) * (ring[i]! - ring[j]!),
        );
      }
      from = to;
    }
  }
  // Nearly always two, for which `sort` costs more than finding them did.
  if (crossings.length !== 2) return crossings.sort((a, b) => a - b);
  return crossings[0]! > crossings[1]! ? crossings.reverse() : crossings;
}

function centroidOf(ring: Ring) {
  // Measured from the first vertex, or tiny parcels drown in rounding.
  const originX = ring[0]!;
  const originY = ring[1]!;
  let area = 0;
  let x = 0;
  let y = 0;
  for (let i = 2; i + 3 < ring.length; i += 2) {
    const ax = ring[i]! - originX;
    const ay = ring[i + 1]! - originY;
    const bx = ring[i + 2]! - originX;
    const by = ring[i + 3]! - originY;
    const cross = ax * by - bx * ay;
    area += cross;
    x += (ax + bx) * cross;
    y += (ay + by) * cross;
  }
  return area === 0
    ? {x: originX, y: originY, area}
    : {
        x: originX + x / (3 * area),
        y: originY + y / (3 * area),
        area: Math.abs(area),
      };
}
