import type {Feature} from 'geojson';

import type {Point} from '../../../domain/geo';
import {pixelsBetween} from './camera';

export type Tap =
  | {on: 'nothing'}
  | {on: 'cluster'; feature: Feature; point: Point}
  | {on: 'markers'; keys: string[]};

/** Markers closer than this hide each other, so one tap takes them all. */
const OVERLAP = 14;

/** What a tap meant, given the features that the map found around it. */
export function resolveTap(features: Feature[], at: Point, zoom: number): Tap {
  const hits = features
    .flatMap(feature => {
      if (feature.geometry.type !== 'Point') return [];
      const [lng = 0, lat = 0] = feature.geometry.coordinates;
      return {
        feature,
        point: {lat, lng},
        away: pixelsBetween({lat, lng}, at, zoom),
      };
    })
    .sort((a, b) => a.away - b.away);

  const [nearest] = hits;
  if (!nearest) return {on: 'nothing'};
  if (nearest.feature.properties?.cluster) {
    return {on: 'cluster', feature: nearest.feature, point: nearest.point};
  }

  const keys = hits
    .filter(({point}) => pixelsBetween(point, nearest.point, zoom) < OVERLAP)
    .flatMap(({feature}): string[] => feature.properties?.key ?? []);
  return {on: 'markers', keys: [...new Set(keys)]};
}
