import {rm} from 'node:fs/promises';
import {basename, join} from 'node:path';

import {readParcels} from '../parcels';
import {startProgress} from '../progress';
import {BlockSorter} from './blocks';
import {Coverage} from './coverage';
import {drawBlock} from './drawBlock';
import {findLabelSpot} from './labelSpot';
import {Lettering} from './lettering';
import {toBlocks} from './mercator';
import {LEVELS} from './style';
import {TileWriter} from './tileWriter';

export type Drawn = {
  parcels: number;
  tiles: number;
  bytes: number;
  coverage: Coverage;
};

/** Draws the parcels of `files` as `{z}/{x}/{y}.png` under `dir`. */
export async function drawTiles(files: string[], dir: string): Promise<Drawn> {
  // Beside the tiles, since the system's temporary folder is often in memory.
  const scratchDir = join(dir, 'scratch');
  const sorter = new BlockSorter(scratchDir);
  const lettering = LEVELS.map(level => new Lettering(level));
  const coverage = new Coverage();

  let parcels = 0;
  for (const file of files) {
    const reading = startProgress(`Parcels read from ${basename(file)}`);
    for await (const {rings, label} of readParcels(file)) {
      for (const ring of rings) {
        toBlocks(ring);
        sorter.addRing(ring);
      }
      const spot = label && findLabelSpot(rings, label, lettering[0]!);
      if (spot) sorter.addLabel(spot, label);
      coverage.add(rings);
      parcels++;
      reading.tick();
    }
    reading.done();
  }

  const keys = sorter.keys();
  const drawing = startProgress('Map squares drawn', keys.length);
  const writer = new TileWriter(dir);
  try {
    for (const key of keys) {
      await drawBlock(sorter.take(key), lettering, writer);
      drawing.tick();
    }
  } finally {
    drawing.done();
    await writer.finish();
  }
  await rm(scratchDir, {recursive: true, force: true});
  return {parcels, tiles: writer.tiles, bytes: writer.bytes, coverage};
}
