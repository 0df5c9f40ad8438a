import {existsSync} from 'node:fs';
import {join} from 'node:path';

import type {Outlines} from '../../domain/outlines';
import {namingFile} from '../files/text';
import {readBoundaries} from '../geocoder/reference/boundaryFile';
import {mergeDistricts} from './merge';

/** Null when the data folder has no `reference/sigungu.geojson`. */
export async function buildOutlines(dataDir: string): Promise<Outlines | null> {
  const path = join(dataDir, 'reference', 'sigungu.geojson');
  if (!existsSync(path)) return null;

  const boundaries = await readBoundaries(path);
  return namingFile(path, () => {
    const outlines = mergeDistricts(boundaries);
    if (outlines.features.length === 0) {
      throw new Error('no feature names a district of Seoul or Gyeonggi');
    }
    return outlines;
  });
}
