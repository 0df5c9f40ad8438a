import type {Geometry, Position} from 'geojson';

/** A closed outline as `[x0, y0, x1, y1, …]`. */
export type Ring = number[];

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
