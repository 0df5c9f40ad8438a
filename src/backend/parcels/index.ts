import {existsSync} from 'node:fs';
import {readdir} from 'node:fs/promises';
import {extname, join} from 'node:path';

import type {Point} from '../../domain/geo';
import {messageOf, OperatorError} from '../errors';
import type {Ring} from '../files/geometry';
import {LITTER} from '../files/litter';
import {isInKorea} from '../korea';
import {readGeoJson} from './geojson';
import {innerPoint} from './innerPoint';
import type {Lot, Shape, ToLngLat} from './shape';
import {readUnzipped} from './unzipped';
import {readZip} from './zip';

export {filesOf} from './unzipped';

/** `rings` are outlines and holes alike, as `[lng, lat, lng, lat, …]`. */
export type Parcel = Lot & {rings: Ring[]};

export type ParcelPoint = Lot & Point;

const READERS: Record<string, (file: string) => AsyncIterable<Shape[]>> = {
  '.zip': readZip,
  '.shp': readUnzipped,
  '.geojson': readGeoJson,
  '.json': readGeoJson,
};

/** The parcel files under `<dataDir>/parcels`, sorted; none if it is absent. */
export async function listParcelFiles(dataDir: string): Promise<string[]> {
  const folder = join(dataDir, 'parcels');
  if (!existsSync(folder)) return [];
  return (await readdir(folder, {recursive: true}))
    .filter(name => extname(name).toLowerCase() in READERS)
    .filter(name => !LITTER.test(name))
    .sort()
    .map(name => join(folder, name));
}

/** Streams a file's parcels. A bad file throws an error that names it. */
export async function* readParcels(file: string): AsyncIterable<Parcel> {
  const batches = read(file, ({lot, rings, toLngLat}) => {
    for (const ring of rings) {
      for (let i = 0; i < ring.length; i += 2) {
        const position = project(toLngLat, ring[i]!, ring[i + 1]!);
        ring[i] = position[0];
        ring[i + 1] = position[1];
      }
    }
    return {pnu: lot.pnu, dong: lot.dong, label: lot.label, rings};
  });
  for await (const batch of batches) yield* batch;
}

/** Like `readParcels`, in batches, with a point inside each for its outline. */
export function readParcelPoints(file: string): AsyncIterable<ParcelPoint[]> {
  return read(file, ({lot, rings, toLngLat}) => {
    const [x, y] = innerPoint(rings);
    const [lng, lat] = project(toLngLat, x, y);
    return {pnu: lot.pnu, dong: lot.dong, label: lot.label, lat, lng};
  });
}

async function* read<Item>(
  file: string,
  convert: (shape: Shape) => Item,
): AsyncIterable<Item[]> {
  try {
    const reader = READERS[extname(file).toLowerCase()];
    if (!reader) throw new Error('it is not a zip, shapefile or GeoJSON file');
    let empty = true;
    for await (const shapes of reader(file)) {
      empty &&= shapes.length === 0;
      yield shapes.map(convert);
    }
    if (empty) throw new Error('it holds no polygons');
  } catch (cause) {
    throw new OperatorError(
      `Cannot read the parcels in ${file}: ${messageOf(cause)}`,
      {cause},
    );
  }
}

function project(toLngLat: ToLngLat, x: number, y: number) {
  const position = toLngLat(x, y);
  if (!isInKorea({lat: position[1], lng: position[0]})) {
    throw new Error(
      `the point ${x}, ${y} lies outside Korea; check the file's coordinate system`,
    );
  }
  return position;
}
