import type {FeatureCollection} from 'geojson';

import {namingFile, readText} from '../../files/text';
import {type Sigungu, sigunguOfRow} from '../address/sigungu';
import {type Gazetteer, isTown} from '../places/gazetteer';
import {Shape} from '../points/shape';

type Boundary = Sigungu & {shape: Shape; text(field: string): string};

async function readBoundaries(
  path: string,
  required: string[],
): Promise<Boundary[]> {
  const json = await readText(path);
  return namingFile(path, () => {
    const {features}: Partial<FeatureCollection> = JSON.parse(json) ?? {};
    if (!Array.isArray(features)) {
      throw new Error('it is not a GeoJSON FeatureCollection');
    }
    return features.flatMap(({properties, geometry}, index) => {
      const text = (field: string) =>
        String(properties?.[field] ?? '').normalize();
      const missing = required.find(field => !text(field));
      if (missing) throw new Error(`feature ${index + 1} has no "${missing}"`);
      const sigungu = sigunguOfRow(text('sido'), text('sigungu'));
      const rings =
        geometry?.type === 'MultiPolygon'
          ? geometry.coordinates.flat()
          : geometry?.type === 'Polygon' && geometry.coordinates;
      if (!sigungu || !rings || rings.length === 0) return [];
      const shape = Shape.of(rings);
      const [lng, lat] = shape.bounds;
      if (!(lat > 33 && lat < 39 && lng > 124 && lng < 132)) {
        throw new Error(`feature ${index + 1} is not in WGS84 (EPSG:4326)`);
      }
      return [{...sigungu, shape, text}];
    });
  });
}

export async function readDistrictShapes(
  path: string,
  {districtShapes}: Gazetteer,
): Promise<void> {
  for (const {district, shape} of await readBoundaries(path, ['sigungu'])) {
    districtShapes.set(
      district,
      Shape.join(districtShapes.get(district), shape),
    );
  }
}

export async function readLegalAreas(
  path: string,
  gazetteer: Gazetteer,
): Promise<void> {
  for (const boundary of await readBoundaries(path, ['sigungu', 'dong'])) {
    const {gu, shape, text} = boundary;
    if (isTown(text('dong'))) continue;
    const area = gazetteer.ensureArea(boundary, text('dong'));
    if (gu) area.gus.add(gu);
    area.shape = Shape.join(area.shape, shape);
    if (text('code')) gazetteer.areasByCode.set(text('code'), area);
  }
}

export async function readAdminDongs(
  path: string,
  {adminDongs, districtShapes}: Gazetteer,
): Promise<void> {
  for (const boundary of await readBoundaries(path, ['sigungu', 'name'])) {
    const {district, gu, shape, text} = boundary;
    const name = text('name');
    if (isTown(name)) continue;
    const border = districtShapes.get(district);
    adminDongs.add(name, {district, gus: new Set([gu]), name, shape, border});
  }
}
