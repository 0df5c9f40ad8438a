import {existsSync} from 'node:fs';
import {mkdir, rename, rm} from 'node:fs/promises';
import {dirname} from 'node:path';

import type {Cadastre} from '../../domain/cadastre';
import {commit, wrongKind} from './commit';
import {privatePath, publicPath} from './layout';
import {withLock} from './lock';
import {emptyRelease, readRelease, type Release} from './release';
import type {PackageOptions} from './update';

/**
 * Writes `{z}/{x}/{y}.png` into the empty folder `dir` and describes the set.
 * Returning `current`, or its version, keeps those tiles; null removes them.
 */
type DrawTiles = (
  dir: string,
  current: Cadastre | null,
) => Promise<Cadastre | null>;

/** Draws a tile set out of sight and swaps it in. Syncs go on meanwhile. */
export function publishTiles(
  {outDir, kind, log}: PackageOptions,
  draw: DrawTiles,
): Promise<Cadastre | null> {
  const draft = privatePath(outDir, 'tiles.draft');
  const dropDraft = () => rm(draft, {recursive: true, force: true});
  const dirOf = ({version}: Cadastre) => publicPath(outDir, 'tiles', version);
  const open = (): Release => {
    const release = readRelease(outDir) ?? emptyRelease(kind);
    if (release.kind !== kind) throw wrongKind(outDir, release.kind);
    return release;
  };

  return withLock({outDir, name: 'tiles', log}, async () => {
    const {cadastre: current} = open();
    await dropDraft();
    await mkdir(draft);
    try {
      const present = current && existsSync(dirOf(current));
      const cadastre = await draw(draft, present ? current : null);
      await withLock({outDir, name: 'release', log}, async () => {
        const release = open();
        if (cadastre && !(present && cadastre.version === current.version)) {
          // A killed run may have left this version half deleted.
          await rm(dirOf(cadastre), {recursive: true, force: true});
          await mkdir(dirname(dirOf(cadastre)), {recursive: true});
          await rename(draft, dirOf(cadastre));
        }
        await commit(outDir, {...release, cadastre});
      });
      return cadastre;
    } finally {
      await dropDraft();
    }
  });
}
