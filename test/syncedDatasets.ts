import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {publicPath} from '../src/backend/package';
import {runSync} from '../src/backend/sync';
import {DATASETS} from '../src/domain/dataset';
import type {Project} from '../src/domain/project';
import {OPEN_DATA} from './shared';

/** The three datasets that a sync of a data folder publishes. */
export async function syncedDatasets(
  dataDir = OPEN_DATA,
): Promise<Project[][]> {
  const outDir = mkdtempSync(join(tmpdir(), 'redevmap-'));
  try {
    await runSync({dataDir, outDir, env: {}, log: () => {}});
    return DATASETS.map(dataset =>
      JSON.parse(readFileSync(publicPath(outDir, 'datasets', dataset), 'utf8')),
    );
  } finally {
    rmSync(outDir, {recursive: true, force: true});
  }
}
