import type {Position} from 'geojson';
import polylabel from 'polylabel';
import {merge} from 'topojson-client';
import {topology} from 'topojson-server';
import type {MultiPolygon} from 'topojson-specification';

import {DISTRICTS} from '../../domain/districts';
import type {Outlines} from '../../domain/outlines';
import {polygonsOf} from '../files/geometry';
import type {Boundary} from '../geocoder/reference/boundaryFile';

type Pair = [number, number];
type Ring = Pair[];

/** Four decimals are about 10 m, finer than the boundaries are drawn. */
const STEPS_PER_DEGREE = 1e4;
const LABEL_TOLERANCE_DEGREES = 1e-3;

/** One outline per district, without the borders between a city's gu. */
export function mergeDistricts(boundaries: Boundary[]): Outlines {
  const features = DISTRICTS.flatMap(({name}): Outlines['features'] => {
    const parts = boundaries.filter(({district}) => district === name);
    const coordinates = dissolve(parts).flatMap(roundPolygon);
    const label = labelPoint(coordinates);
    if (!label) return [];
    return [
      {
        type: 'Feature',
        properties: {district: name, label},
        geometry: {type: 'MultiPolygon', coordinates},
      },
    ];
  });
  return {type: 'FeatureCollection', features};
}

function dissolve(parts: Boundary[]): Position[][][] {
  const coordinates = parts.flatMap(({geometry}) => polygonsOf(geometry));
  const all = {type: 'MultiPolygon', coordinates} as const;
  const joined = topology({all});
  return merge(joined, [joined.objects.all as MultiPolygon]).coordinates;
}

function round([lng = 0, lat = 0]: Position): Pair {
  const snap = (degrees: number) =>
    Math.round(degrees * STEPS_PER_DEGREE) / STEPS_PER_DEGREE;
  return [snap(lng), snap(lat)];
}

function roundRing(ring: Position[]): Ring {
  return ring.map(round).filter(([lng, lat], index, points) => {
    const before = points[index - 1];
    return before?.[0] !== lng || before[1] !== lat;
  });
}

/** Drops the rings, and the islets, that rounding collapses. */
function roundPolygon(polygon: Position[][]): Ring[][] {
  const [outer = [], ...holes] = polygon.map(roundRing);
  const isRing = (ring: Ring) => ring.length >= 4;
  return isRing(outer) ? [[outer, ...holes.filter(isRing)]] : [];
}

/** The point furthest from any border; a centroid can fall in the sea. */
function labelPoint(polygons: Ring[][]): Pair | undefined {
  const [best] = polygons
    .map(polygon => polylabel(polygon, LABEL_TOLERANCE_DEGREES))
    .sort((a, b) => b.distance - a.distance);
  return best && round(best);
}
