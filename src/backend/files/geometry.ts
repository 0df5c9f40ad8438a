import type {Geometry, Position} from 'geojson';

import type {Bounds} from '../../domain/geo';

/** A closed outline as `[x0, y0, x1, y1, …]`. */
export type Ring = number[];

/** The least x and y, then the greatest. */
export function boundsOf(rings: Ring[]): Bounds {
  const bounds: Bounds = [Infinity, Infinity, -Infinity, -Infinity];
  for (const ring of rings) {
    for (let at = 0; at < ring.length; at += 2) {
      bounds[0] = Math.min(bounds[0], ring[at]!);
      bounds[1] = Math.min(bounds[1], ring[at + 1]!);
      bounds[2] = Math.max(bounds[2], ring[at]!);
      bounds[3] = Math.max(bounds[3], ring[at + 1]!);
    }
  }
  return bounds;
}

/** A GeoJSON geometry's polygons. Points and lines have none. */
export function polygonsOf(geometry: Geometry | null): Position[][][] {
  switch (geometry?.type) {
    case 'Polygon':
      return [geometry.coordinates];
    case 'MultiPolygon':
      return geometry.coordinates;
    case 'GeometryCollection':
      return geometry.geometries.flatMap(polygonsOf);
    default:
      return [];
  }
}

/** Its outlines and holes alike, without those too short to hold anything. */
export function ringsOf(geometry: Geometry | null): Ring[] {
  const rings: Ring[] = [];
  for (const polygon of polygonsOf(geometry)) {
    for (const ring of polygon) if (ring.length >= 3) rings.push(flatten(ring));
  }
  return rings;
}

function flatten(positions: Position[]): Ring {
  const ring: Ring = [];
  for (const position of positions) {
    const x = position[0];
    const y = position[1];
    if (typeof x !== 'number' || typeof y !== 'number') {
      throw new Error(`${JSON.stringify([x, y])} is not a pair of numbers`);
    }
    ring.push(x, y);
  }
  return ring;
}
