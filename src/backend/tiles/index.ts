import {createHash} from 'node:crypto';
import {createReadStream} from 'node:fs';
import {join} from 'node:path';

import type {Cadastre} from '../../domain/cadastre';
import {OperatorError} from '../errors';
import {type PackageOptions, publishTiles} from '../package';
import {filesOf, listParcelFiles} from '../parcels';
import {
  LEVELS,
  MAX_ZOOM,
  MIN_ZOOM,
  PALETTE,
  STYLE_VERSION,
  TILE_POINTS,
} from './style';

type TilesOptions = PackageOptions & {dataDir: string};

/** Publishes the data folder's parcels as tiles. A failure keeps the last set. */
export async function runTiles({
  dataDir,
  ...options
}: TilesOptions): Promise<Cadastre | null> {
  const {log} = options;
  const files = await listParcelFiles(dataDir);
  if (files.length === 0) {
    throw new OperatorError(
      `There are no parcel files in ${join(dataDir, 'parcels')}. Download the ` +
        'cadastre (LSMD_CONT_LDREG_*.zip or AL_D002_*.zip) from VWorld into that folder.',
    );
  }
  const version = await versionOf(files);

  return publishTiles(options, async (dir, current) => {
    if (current?.version === version) {
      log?.('The cadastral tiles are up to date.');
      return current;
    }
    log?.('Drawing the cadastral tiles.');
    const {drawTiles} = await import('./drawTiles');
    const {parcels, tiles, bytes, coverage} = await drawTiles(files, dir);
    const count = (amount: number) => amount.toLocaleString('en');
    log?.(
      `Drew ${count(parcels)} parcels on ${count(tiles)} tiles (${count(Math.ceil(bytes / 1e6))} MB).`,
    );
    return {
      version,
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      tileSize: TILE_POINTS,
      ...coverage.summary(),
    };
  });
}

/** A hash of content alone: a file that is copied or renamed is not a change. */
async function versionOf(files: string[]): Promise<string> {
  const hashes: string[] = [];
  for (const file of files) {
    const hash = createHash('sha256');
    for (const part of await filesOf(file)) {
      for await (const chunk of createReadStream(part)) hash.update(chunk);
    }
    hashes.push(hash.digest('hex'));
  }
  return createHash('sha256')
    .update(JSON.stringify([STYLE_VERSION, LEVELS, PALETTE, hashes.sort()]))
    .digest('hex')
    .slice(0, 16);
}
