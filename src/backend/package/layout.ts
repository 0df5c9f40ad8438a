import {join} from 'node:path';

/** Made-up and real values never share a package. */
export const KINDS = ['real', 'sample'] as const;

export type Kind = (typeof KINDS)[number];

export function defaultOutDir(kind: Kind): string {
  return join('out', kind);
}

/** The only folder to put on the web. Its paths are the server's routes. */
export function publicPath(outDir: string, ...parts: string[]): string {
  return join(outDir, 'public', ...parts);
}

export function privatePath(outDir: string, ...parts: string[]): string {
  return join(outDir, 'private', ...parts);
}

/** Names everything in the package. Replacing this file is what publishes. */
export function releasePath(outDir: string): string {
  return privatePath(outDir, 'release.json');
}

export function storeDir(outDir: string): string {
  return privatePath(outDir, 'store');
}

/** A stored file never changes, since its name holds a hash of its content. */
export function storedPath(
  outDir: string,
  name: string,
  version: string,
): string {
  return join(storeDir(outDir), `${name}.${version}.json`);
}
