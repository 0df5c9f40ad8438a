import {existsSync} from 'node:fs';
import {join} from 'node:path';
import * as v from 'valibot';

import type {Outlines} from '../../domain/outlines';
import {namingFile, readText} from '../files/text';
import {BoundariesSchema} from './boundaries';
import {mergeDistricts} from './merge';

/** Null when the data folder has no `reference/sigungu.geojson`. */
export async function buildOutlines(dataDir: string): Promise<Outlines | null> {
  const path = join(dataDir, 'reference', 'sigungu.geojson');
  if (!existsSync(path)) return null;

  return namingFile(path, async () => {
    const json: unknown = JSON.parse(await readText(path));
    const result = v.safeParse(BoundariesSchema, json, {abortEarly: true});
    if (!result.success) {
      const [issue] = result.issues;
      throw new Error(`${v.getDotPath(issue) ?? 'GeoJSON'}: ${issue.message}`);
    }
    const outlines = mergeDistricts(result.output.features);
    if (outlines.features.length === 0) {
      throw new Error('no feature names a district of Seoul or Gyeonggi');
    }
    return outlines;
  });
}
