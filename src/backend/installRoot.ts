import {existsSync} from 'node:fs';
import {dirname, join} from 'node:path';
import {fileURLToPath} from 'node:url';

function nearestPackage(dir: string): string {
  const found = existsSync(join(dir, 'package.json')) || dirname(dir) === dir;
  return found ? dir : nearestPackage(dirname(dir));
}

/** The folder of our package.json, whether this runs from src/ or from dist/. */
export const INSTALL_ROOT = nearestPackage(
  dirname(fileURLToPath(import.meta.url)),
);
