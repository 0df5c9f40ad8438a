import {type Gazetteer, isTown} from '../places/gazetteer';
import {Shape} from '../points/shape';
import {readBoundaries} from './boundaryFile';

export async function readDistrictShapes(
  path: string,
  {districtShapes}: Gazetteer,
): Promise<void> {
  for (const {district, shape} of await readBoundaries(path)) {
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
  for (const boundary of await readBoundaries(path, ['dong'])) {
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
  for (const boundary of await readBoundaries(path, ['name'])) {
    const {district, gu, shape, text} = boundary;
    const name = text('name');
    if (isTown(name)) continue;
    const border = districtShapes.get(district);
    adminDongs.add(name, {district, gus: new Set([gu]), name, shape, border});
  }
}
