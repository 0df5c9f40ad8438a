import {existsSync} from 'node:fs';
import {join} from 'node:path';

/** Tells a made-up data folder from a real one, and how it was made. */
export function markerPath(dir: string): string {
  return join(dir, 'made-up-sample.json');
}

export function isSampleDir(dir: string): boolean {
  return existsSync(markerPath(dir));
}
