import assert from 'node:assert/strict';
import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import * as v from 'valibot';

import {CadastreSchema} from '../src/domain/cadastre';
import {DATASETS} from '../src/domain/dataset';
import {ManifestSchema} from '../src/domain/manifest';
import {OutlinesSchema} from '../src/domain/outlines';
import {resolvePhotoUrl} from '../src/domain/photos';
import {type Project, ProjectSchema} from '../src/domain/project';

async function get(url: string): Promise<Response> {
  const response = await fetch(url);
  assert.equal(response.status, 200, `${url} answered ${response.status}`);
  return response;
}

async function getJson<T>(
  url: string,
  schema: v.GenericSchema<unknown, T>,
): Promise<T> {
  return v.parse(schema, await (await get(url)).json());
}

/** Fetches all that the app needs from a server that runs on the sample. */
export async function checkProduct(
  url: string,
  publicDir: string,
): Promise<void> {
  const manifest = await getJson(`${url}/manifest`, ManifestSchema);
  assert.deepEqual(
    manifest.map(({dataset}) => dataset),
    DATASETS,
  );
  const projects: Project[] = [];
  for (const {dataset, count} of manifest) {
    const found = await getJson(
      `${url}/datasets/${dataset}`,
      v.array(ProjectSchema),
    );
    assert.equal(found.length, count);
    projects.push(...found);
  }
  await getJson(`${url}/outlines`, OutlinesSchema);

  const [photo] = projects.flatMap(({photoUrls}) => photoUrls);
  assert(photo, 'The sample has no photo');
  const photoUrl = resolvePhotoUrl(photo, url);
  assert(photoUrl.startsWith(url), 'A sample photo points elsewhere');
  await get(photoUrl);

  const {version} = await getJson(`${url}/cadastre`, CadastreSchema);
  const tiles = join(publicDir, 'tiles', version);
  const tile = readdirSync(tiles, {recursive: true, encoding: 'utf8'}).find(
    name => name.endsWith('.png'),
  );
  assert(tile, 'No tile was drawn');
  const image = await (
    await get(`${url}/tiles/${version}/${tile}`)
  ).arrayBuffer();
  assert(readFileSync(join(tiles, tile)).equals(Buffer.from(image)));

  await checkBrowserBuild(url);
}

/** The page, its scripts, and the fonts, images and worker that those name. */
async function checkBrowserBuild(url: string): Promise<void> {
  const pathsIn = (text: string, pattern: RegExp) =>
    [...text.matchAll(pattern)].map(([, path]) => `${url}${path}`);

  const page = await (await get(url)).text();
  const scripts = pathsIn(page, /<script[^>]* src="(\/[^"]+)"/g);
  assert(scripts.length > 0, 'The page loads no script');
  const texts = await Promise.all(
    scripts.map(async script => (await get(script)).text()),
  );
  const assets = pathsIn(
    texts.join(),
    /["'`](\/(?:assets|maplibre)\/[^"'`]+\.\w+)["'`]/g,
  );
  assert(assets.length > 0, 'The scripts name no asset');
  for (const asset of assets) await (await get(asset)).arrayBuffer();
}
