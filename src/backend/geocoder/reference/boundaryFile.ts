import type {FeatureCollection, Geometry} from 'geojson';

import {ringsOf} from '../../files/geometry';
import {namingFile, readText} from '../../files/text';
import {isInKorea} from '../../korea';
import {type Sigungu, sigunguOfRow} from '../address/sigungu';
import {Shape} from '../points/shape';

export type Boundary = Sigungu & {
  geometry: Geometry;
  shape: Shape;
  /** One of its properties; empty if it has none of that name. */
  text(field: string): string;
};

/** The polygons of Seoul and Gyeonggi in a GeoJSON file. Errors name the file. */
export async function readBoundaries(
  path: string,
  required: string[] = [],
): Promise<Boundary[]> {
  const json = await readText(path);
  return namingFile(path, () => {
    const {features}: Partial<FeatureCollection> = JSON.parse(json) ?? {};
    if (!Array.isArray(features)) {
      throw new Error('it is not a GeoJSON FeatureCollection');
    }
    return features.flatMap(({properties, geometry}, index) => {
      const text = (field: string) =>
        String(properties?.[field] ?? '')
          .normalize()
          .trim();
      const missing = ['sigungu', ...required].find(field => !text(field));
      if (missing) throw new Error(`feature ${index + 1} has no "${missing}"`);
      const sigungu = sigunguOfRow(text('sido'), text('sigungu'));
      const rings = sigungu ? ringsOf(geometry) : [];
      if (!sigungu || rings.length === 0) return [];
      const shape = new Shape(rings);
      const [west, south, east, north] = shape.bounds;
      if (
        !isInKorea({lat: south, lng: west}) ||
        !isInKorea({lat: north, lng: east})
      ) {
        throw new Error(`feature ${index + 1} is not in WGS84 (EPSG:4326)`);
      }
      return [
        {district: sigungu.district, gu: sigungu.gu, geometry, shape, text},
      ];
    });
  });
}
