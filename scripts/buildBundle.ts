import {build} from 'esbuild';
import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {join, resolve} from 'node:path';

import {ROOT} from './ensureInstalled.js';

/**
 * Libraries that are native, find their own files, or are seldom loaded. The
 * rest are compiled in, which takes a sixth of a second off every command.
 */
const EXTERNAL = [
  '@fastify/*',
  '@napi-rs/canvas',
  'fastify',
  'read-excel-file',
  'write-file-atomic',
];

/** The compiled-in CommonJS libraries load Node's own modules with it. */
const REQUIRE =
  "import {createRequire as makeRequire} from 'node:module'; const require = makeRequire(import.meta.url);";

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
    external: EXTERNAL,
    banner: {js: REQUIRE},
    platform: 'node',
    target: 'node20',
    format: 'esm',
    metafile: true,
  });
  const notices = resolve(ROOT, outdir, 'LICENSES.txt');
  writeFileSync(notices, licencesOf(Object.keys(metafile.inputs)));
  return [
    notices,
    ...Object.keys(metafile.outputs).map(path => resolve(ROOT, path)),
  ];
}

function licencesOf(inputs: string[]): string {
  const libraries = inputs.flatMap(
    path => /^.*node_modules\/(?:@[^/]+\/)?[^/]+/.exec(path) ?? [],
  );
  return [...new Set(libraries)]
    .sort()
    .flatMap(dir =>
      readdirSync(resolve(ROOT, dir))
        .filter(name => /^licen[cs]e/i.test(name))
        .map(
          name =>
            `# ${dir.split('node_modules/').at(-1)}\n\n${readFileSync(join(ROOT, dir, name))}`,
        ),
    )
    .join('\n');
}
