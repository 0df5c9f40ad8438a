import {createReadStream} from 'node:fs';
import {readdir, stat} from 'node:fs/promises';
import {basename, dirname, join} from 'node:path';

import {CHUNK_BYTES, type Shape} from './shape';
import {type Part, readShapefiles} from './shapefile';

export async function* readUnzipped(shp: string): AsyncIterable<Shape[]> {
  const parts = (await filesOf(shp)).map(async (path): Promise<Part> => ({
    name: basename(path),
    size: (await stat(path)).size,
    open: () => createReadStream(path, {highWaterMark: CHUNK_BYTES}),
  }));
  yield* readShapefiles(await Promise.all(parts));
}

/** Every file that reading `file` opens: an unzipped shapefile is several. */
export async function filesOf(file: string): Promise<string[]> {
  if (!/\.shp$/i.test(file)) return [file];
  const stem = basename(file).slice(0, -3);
  return (await readdir(dirname(file)))
    .filter(name => name.slice(0, -3) === stem)
    .sort()
    .map(name => join(dirname(file), name));
}
