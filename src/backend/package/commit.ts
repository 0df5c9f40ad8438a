import writeFileAtomic from 'write-file-atomic';

import {OperatorError} from '../errors';
import {type Kind, releasePath} from './layout';
import {mirror} from './mirror';
import {readRelease, type Release} from './release';
import {pruneStore} from './store';

export function wrongKind(outDir: string, held: Kind): OperatorError {
  return new OperatorError(
    held === 'real'
      ? `${outDir} holds real data, so the made-up sample can't go into it. Give --data or an API key for real data, or another --out for the sample.`
      : `${outDir} holds the made-up sample, so real data can't be added to it. Run sync with the real data first, or choose another --out.`,
  );
}

/**
 * Makes `next` the package's release, in one rename. Its files must be stored
 * already, and its serial still be that of the release it was derived from.
 */
export async function commit(outDir: string, next: Release): Promise<Release> {
  if (serialOf(outDir) !== next.serial) {
    throw new OperatorError(
      `Another process published to ${outDir} meanwhile, so this run published nothing. Run it again.`,
    );
  }
  const release = {...next, serial: next.serial + 1};
  writeFileAtomic.sync(releasePath(outDir), JSON.stringify(release));
  await mirror(outDir, release);
  // Had the lock been lost by now, this would delete the next release's files.
  if (serialOf(outDir) === release.serial) await pruneStore(outDir, release);
  return release;
}

function serialOf(outDir: string): number {
  return readRelease(outDir)?.serial ?? 0;
}
