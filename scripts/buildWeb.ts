import {copyFileSync, rmSync} from 'node:fs';
import {resolve} from 'node:path';

import {expo, resolveFromApp} from './expo';

const OUT = resolve('dist/web');

rmSync(OUT, {recursive: true, force: true});
expo(['export', '--platform', 'web', '--output-dir', OUT]);
// MapLibre loads its worker by address, so Metro never sees it.
copyFileSync(
  resolveFromApp('maplibre-gl/dist/maplibre-gl-worker.mjs'),
  `${OUT}/maplibre-gl-worker.mjs`,
);
