import {createReadStream} from 'node:fs';
import {readdir, stat} from 'node:fs/promises';
import {basename, dirname, join} from 'node:path';
import yauzl from 'yauzl';

import type {Shape} from './shape';
import {type Part, readShapefiles} from './shapefile';

/** What macOS and editors leave beside real files. */
export const LITTER = /(^|[\\/])(\.|__MACOSX)/;

export async function* readZip(file: string): AsyncIterable<Shape> {
  const zip = await yauzl.openPromise(file, {autoClose: false});
  try {
    const parts: Part[] = [];
    for await (const entry of zip.eachEntry()) {
      if (LITTER.test(entry.fileName)) continue;
      parts.push({
        name: entry.fileName,
        size: entry.uncompressedSize,
        open: () => zip.openReadStreamPromise(entry),
      });
    }
    yield* readShapefiles(parts);
  } finally {
    zip.close();
  }
}

export async function* readUnzipped(shp: string): AsyncIterable<Shape> {
  const parts = (await filesOf(shp)).map(async (path): Promise<Part> => ({
    name: basename(path),
    size: (await stat(path)).size,
    open: async () => createReadStream(path),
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
