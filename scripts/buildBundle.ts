import {build} from 'esbuild';
import {resolve} from 'node:path';

import {ROOT} from './ensureInstalled.js';

/** Compiles a program for Node, as it is installed. Gives the files written. */
export async function buildBundle(
  entry: string,
  outdir: string,
): Promise<string[]> {
  const {metafile} = await build({
    absWorkingDir: ROOT,
    entryPoints: [entry],
    outdir,
    bundle: true,
    // A command loads only the chunks, and so the libraries, that it uses.
    splitting: true,
    packages: 'external',
    platform: 'node',
    target: 'node20',
    format: 'esm',
    charset: 'utf8',
    metafile: true,
  });
  return Object.keys(metafile.outputs).map(path => resolve(ROOT, path));
}
