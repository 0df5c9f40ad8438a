import {existsSync} from 'node:fs';
import {mkdir, readdir, readFile, rm} from 'node:fs/promises';
import {join} from 'node:path';
import writeFileAtomic from 'write-file-atomic';

import {OperatorError} from '../errors';
import {
  encode,
  type Encoded,
  ENCODINGS,
  SUFFIXES,
  versionOf,
} from './encodings';
import {storeDir, storedPath} from './layout';
import {publicFilesOf, type Release} from './release';

/** Keeps a state file's name apart from a dataset's. */
export function stateName(name: string): string {
  return `state-${name}`;
}

async function isIntact(path: string, version: string): Promise<boolean> {
  return existsSync(path) && versionOf(await readFile(path)) === version;
}

/** Stores a value as JSON and gives its version. Unchanged content is left be. */
export async function store(
  outDir: string,
  name: string,
  value: unknown,
  {compressed}: {compressed: boolean},
): Promise<string> {
  const json = Buffer.from(JSON.stringify(value));
  const version = versionOf(json);
  const path = storedPath(outDir, name, version);
  const encodings = compressed ? ENCODINGS : (['identity'] as const);
  if (
    encodings.every(encoding => existsSync(path + SUFFIXES[encoding])) &&
    (await isIntact(path, version))
  ) {
    return version;
  }

  const encoded = compressed ? await encode(json) : null;
  await mkdir(storeDir(outDir), {recursive: true});
  await Promise.all(
    encodings.map(encoding =>
      writeFileAtomic(path + SUFFIXES[encoding], encoded?.[encoding] ?? json),
    ),
  );
  return version;
}

export async function readStored(
  outDir: string,
  name: string,
  version: string,
): Promise<unknown> {
  const path = storedPath(outDir, name, version);
  const json = existsSync(path) ? await readFile(path) : '';
  if (versionOf(json) !== version) {
    throw new OperatorError(
      `${path} is missing or damaged. Restore the package from a backup.`,
    );
  }
  return JSON.parse(json.toString());
}

export async function readEncoded(path: string): Promise<Encoded> {
  const [br, gzip, identity] = await Promise.all([
    readFile(path + SUFFIXES.br),
    readFile(path + SUFFIXES.gzip),
    readFile(path),
  ]);
  return {br, gzip, identity};
}

/** Deletes what `dir` holds, except the paths that `keep` accepts. */
export async function prune(
  dir: string,
  keep: (path: string) => boolean,
): Promise<void> {
  if (!existsSync(dir)) return;
  const paths = (await readdir(dir)).map(name => join(dir, name));
  await Promise.all(
    paths
      .filter(path => !keep(path))
      .map(path => rm(path, {recursive: true, force: true})),
  );
}

/** Drops earlier versions, and whatever a killed sync left half written. */
export function pruneStore(outDir: string, release: Release): Promise<void> {
  const wanted = new Set([
    ...publicFilesOf(release).flatMap(({name, version}) =>
      ENCODINGS.map(
        encoding => storedPath(outDir, name, version) + SUFFIXES[encoding],
      ),
    ),
    ...Object.entries(release.state).map(([name, version]) =>
      storedPath(outDir, stateName(name), version),
    ),
  ]);
  return prune(storeDir(outDir), path => wanted.has(path));
}
