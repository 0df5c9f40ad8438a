import type {Feature, FeatureCollection, Polygon} from 'geojson';
import {readFileSync} from 'node:fs';

import {readParcels} from '../../src/backend/parcels';
import {metresBetween, type Point} from '../../src/domain/geo';
import {OPEN_DATA} from '../../test/shared';

/** Among the houses of 신천동, Siheung. */
export const BLOCK: Point = {lat: 37.4375, lng: 126.7875};

/** The real parcels around BLOCK. All of Siheung would take long to draw. */
export async function siheungBlock(): Promise<FeatureCollection<Polygon>> {
  const file = `${OPEN_DATA}/parcels/LSMD_CONT_LDREG_41390_202606.zip`;
  const features: Feature<Polygon>[] = [];
  for await (const {pnu, rings} of readParcels(file)) {
    const [lng = 0, lat = 0] = rings[0]!;
    if (metresBetween(BLOCK, {lat, lng}) > 150) continue;
    const coordinates = rings.map(ring =>
      Array.from({length: ring.length / 2}, (_, at) => [
        ring[2 * at]!,
        ring[2 * at + 1]!,
      ]),
    );
    features.push({
      type: 'Feature',
      properties: {pnu},
      geometry: {type: 'Polygon', coordinates},
    });
  }
  return {type: 'FeatureCollection', features};
}

/** The corners of the published parcels, within some metres of BLOCK. */
export function parcelCorners(metres: number): Point[] {
  const {features}: FeatureCollection<Polygon> = JSON.parse(
    readFileSync(process.env.E2E_PARCELS!, 'utf8'),
  );
  return features
    .flatMap(({geometry}) => geometry.coordinates.flat())
    .map(([lng = 0, lat = 0]) => ({lat, lng}))
    .filter(corner => metresBetween(BLOCK, corner) < metres);
}
