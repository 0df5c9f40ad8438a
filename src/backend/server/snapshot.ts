import {versionOf} from '../package/encodings';
import {storedPath} from '../package/layout';
import {
  manifestOf,
  publicFilesOf,
  readRelease,
  type Release,
} from '../package/release';
import {readEncoded} from '../package/store';
import type {Document} from './document';

/** One release in memory, so that a publish can't change it under a request. */
export type Snapshot = {
  release: Release | null;
  /** By route, without the leading slash. */
  documents: Map<string, Document>;
};

export async function loadSnapshot(
  outDir: string,
  previous?: Snapshot,
): Promise<Snapshot> {
  const release = readRelease(outDir);
  const documents = new Map<string, Document>();
  if (!release) return {release, documents};

  for (const {route, name, version} of publicFilesOf(release)) {
    const held = previous?.documents.get(route);
    const bodies =
      held?.version === version
        ? held.bodies
        : await readEncoded(storedPath(outDir, name, version));
    documents.set(route, {version, bodies});
  }

  const manifest = manifestOf(release);
  if (manifest.length > 0) documents.set('manifest', documentOf(manifest));
  if (release.cadastre) documents.set('cadastre', documentOf(release.cadastre));
  return {release, documents};
}

function documentOf(value: unknown): Document {
  const identity = Buffer.from(JSON.stringify(value));
  return {version: versionOf(identity), bodies: {identity}};
}
