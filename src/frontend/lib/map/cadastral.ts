import type {Feature} from 'geojson';

import {type Cadastre, tilePathTemplate} from '../../../domain/cadastre';
import {type Bounds, metresBetween, type Point} from '../../../domain/geo';
import {colors} from '../theme';
import {toPoint} from './camera';
import {shapes} from './overlays';
import type {Overlay, Viewport} from './types';

/** The map zoom at which the first tiles are drawn at their own size. */
export function parcelZoom({minZoom, tileSize}: Cadastre): number {
  return minZoom + Math.log2(tileSize / 512);
}

/** The covered ground, with each row's neighbouring tiles joined into one box. */
export function coveredBoxes({coverage, coverageZoom}: Cadastre): Bounds[] {
  const runs: {y: number; from: number; to: number}[] = [];
  for (const [x, y] of [...coverage].sort(
    (a, b) => a[1] - b[1] || a[0] - b[0],
  )) {
    const last = runs[runs.length - 1];
    if (last?.y === y && last.to === x) last.to = x + 1;
    else runs.push({y, from: x, to: x + 1});
  }
  return runs.map(({y, from, to}) => {
    const northWest = toPoint({x: from * 512, y: y * 512}, coverageZoom);
    const southEast = toPoint({x: to * 512, y: (y + 1) * 512}, coverageZoom);
    return [northWest.lng, southEast.lat, southEast.lng, northWest.lat];
  });
}

function overlap(a: Bounds, b: Bounds): boolean {
  return a[0] < b[2] && b[0] < a[2] && a[1] < b[3] && b[1] < a[3];
}

export function parcelState(
  cadastre: Cadastre,
  boxes: Bounds[],
  view: Viewport,
): 'shown' | 'too_far' | 'outside' {
  if (!boxes.some(box => overlap(box, view.bounds))) return 'outside';
  return view.zoom < parcelZoom(cadastre) - 0.01 ? 'too_far' : 'shown';
}

/** The covered spot nearest to a point, half a tile in from the edge. */
export function nearestCovered(
  {coverage, coverageZoom}: Cadastre,
  from: Point,
): Point | null {
  let nearest: {point: Point; metres: number} | null = null;
  for (const [x, y] of coverage) {
    const point = toPoint(
      {x: (x + 0.5) * 512, y: (y + 0.5) * 512},
      coverageZoom,
    );
    const metres = metresBetween(from, point);
    if (!nearest || metres < nearest.metres) nearest = {point, metres};
  }
  return nearest?.point ?? null;
}

function boxFeature([west, south, east, north]: Bounds): Feature {
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return {
    type: 'Feature',
    properties: {},
    geometry: {type: 'Polygon', coordinates: [ring]},
  };
}

/** Parcels from close up, and a tint on the covered ground from further out. */
export function cadastralOverlays(
  cadastre: Cadastre,
  boxes: Bounds[],
  backendUrl: string,
): Overlay[] {
  const {version, tileSize, minZoom, maxZoom} = cadastre;
  // A source's address can't change in place, so a new version gets a new id.
  const id = `parcels-${version}`;
  const from = parcelZoom(cadastre) - 0.01;
  return [
    shapes('coverage', boxes.map(boxFeature), [
      {
        id: 'coverage',
        type: 'fill',
        maxzoom: from,
        paint: {
          'fill-color': colors.accent,
          'fill-opacity': 0.22,
          'fill-antialias': false,
        },
      },
    ]),
    {
      id,
      source: {
        type: 'raster',
        tiles: [backendUrl + tilePathTemplate(cadastre)],
        tileSize,
        minzoom: minZoom,
        maxzoom: maxZoom,
      },
      layers: [
        {id, type: 'raster', minzoom: from, paint: {'raster-fade-duration': 0}},
      ],
    },
  ];
}
