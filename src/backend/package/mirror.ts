import {copyFile, mkdir, rename, rm, writeFile} from 'node:fs/promises';
import {dirname} from 'node:path';

import {ENCODINGS, SUFFIXES} from './encodings';
import {privatePath, publicPath, storedPath} from './layout';
import {manifestOf, publicFilesOf, type Release} from './release';
import {prune} from './store';

/**
 * Lays a release out under `public/` by route, for hosts that only serve files.
 * Each file is replaced whole, and the manifest after the files it announces.
 */
export async function mirror(outDir: string, release: Release): Promise<void> {
  const draft = privatePath(outDir, `mirror.draft`);
  const replace = async (route: string, write: () => Promise<void>) => {
    const target = publicPath(outDir, route);
    await mkdir(dirname(target), {recursive: true});
    await write();
    await rename(draft, target);
  };
  const replaceJson = (route: string, value: unknown) =>
    replace(route, () => writeFile(draft, JSON.stringify(value)));

  for (const {route, name, version} of publicFilesOf(release)) {
    for (const suffix of ENCODINGS.map(encoding => SUFFIXES[encoding])) {
      await replace(route + suffix, () =>
        copyFile(storedPath(outDir, name, version) + suffix, draft),
      );
    }
  }
  await replaceJson('manifest', manifestOf(release));

  const {cadastre} = release;
  if (cadastre) await replaceJson('cadastre', cadastre);
  else await rm(publicPath(outDir, 'cadastre'), {force: true});
  const tiles = cadastre && publicPath(outDir, 'tiles', cadastre.version);
  await prune(publicPath(outDir, 'tiles'), path => path === tiles);
}
