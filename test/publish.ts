import {mkdirSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';

import {
  type Changes,
  type Kind,
  publishTiles,
  updatePackage,
} from '../src/backend/package';

/** Publishes given values, without a sync. */
export function publish(outDir: string, changes: Changes, kind: Kind = 'real') {
  return updatePackage({outDir, kind}, data => data.publish(changes));
}

/** Publishes a tile set whose only tile, 16/1/2, holds its version as text. */
export function publishOneTile(
  outDir: string,
  version: string,
  kind: Kind = 'real',
) {
  return publishTiles({outDir, kind}, async dir => {
    mkdirSync(join(dir, '16/1'), {recursive: true});
    writeFileSync(join(dir, '16/1/2.png'), version);
    const zooms = {minZoom: 16, maxZoom: 16, coverageZoom: 16};
    return {version, ...zooms, tileSize: 256, coverage: [[1, 2]]};
  });
}
