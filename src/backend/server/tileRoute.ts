import type {FastifyInstance} from 'fastify';
import {readFile} from 'node:fs/promises';

import {publicPath} from '../package/layout';
import {COMMON_HEADERS, IMMUTABLE, REVALIDATE} from './headers';
import type {LivePackage} from './livePackage';
import {refuse} from './refusals';

/** One transparent pixel. Maps report a 404 as an error, and ask again. */
const BLANK_TILE = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAAC0lEQVR4nGNgAAIAAAUAAXpeqz8AAAAASUVORK5CYII=',
  'base64',
);

const TILE_PATH = /^(\w{1,64})\/(\d{1,2}\/\d{1,9}\/\d{1,9}\.png)$/;

export function addTileRoute(
  app: FastifyInstance,
  live: LivePackage,
  outDir: string,
): void {
  app.get<{Params: {'*': string}}>('/tiles/*', async (request, reply) => {
    const [, asked, tile] = TILE_PATH.exec(request.params['*']) ?? [];
    const version = (await live()).release?.cadastre?.version;
    if (!tile || !version) return refuse(reply, 404);

    const image = await readTile(publicPath(outDir, 'tiles', version, tile));
    // An app left open across a redraw gets the new tiles at its old address.
    const caching = asked === version ? IMMUTABLE : REVALIDATE;
    return reply
      .headers({...COMMON_HEADERS, 'cache-control': caching})
      .type('image/png')
      .send(image);
  });
}

async function readTile(path: string): Promise<Buffer> {
  try {
    return await readFile(path);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return BLANK_TILE;
    throw error;
  }
}
