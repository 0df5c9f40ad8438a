import {existsSync, mkdirSync, readFileSync, rmSync} from 'node:fs';
import {hostname} from 'node:os';
import {setTimeout as sleep} from 'node:timers/promises';
import lockfile from 'proper-lockfile';
import writeFileAtomic from 'write-file-atomic';

import {OperatorError} from '../errors';
import type {Log} from '../progress';
import {privatePath} from './layout';

/** How long a holder on another machine may be silent before it counts as dead. */
const STALE_MS = 60_000;
const POLL_MS = 100;
const WAIT_MINUTES = 30;

/**
 * Runs `job` while no other process runs one under the same `name`, waiting for
 * its turn. A lock can still be lost, say by a machine that slept, so `commit`
 * checks for itself that nobody published meanwhile.
 */
export async function withLock<T>(
  {outDir, name, log}: {outDir: string; name: string; log?: Log},
  job: () => Promise<T>,
): Promise<T> {
  mkdirSync(privatePath(outDir), {recursive: true});
  const path = privatePath(outDir, name);
  const deadline = Date.now() + WAIT_MINUTES * 60_000;

  let unlock = await tryLock(path);
  if (!unlock) log?.(`Waiting for another process that writes to ${outDir}.`);
  while (!unlock) {
    if (Date.now() > deadline) {
      throw new OperatorError(
        `Another process has been writing to ${outDir} for over ${WAIT_MINUTES} minutes. Stop it, or try later.`,
      );
    }
    await sleep(POLL_MS);
    unlock = await tryLock(path);
  }

  try {
    return await job();
  } finally {
    await unlock();
  }
}

async function tryLock(path: string): Promise<(() => Promise<void>) | null> {
  const holderFile = `${path}.holder`;
  const sign = () =>
    writeFileAtomic.sync(holderFile, `${hostname()} ${process.pid}`, {
      fsync: false,
    });

  if (holderHasDied(holderFile)) {
    rmSync(`${path}.lock`, {recursive: true, force: true});
  }
  // Signed before the lock exists and until it is gone, so that a kill at any
  // moment leaves a name. The winner of a race signs again.
  if (!existsSync(`${path}.lock`)) sign();

  let lost = false;
  try {
    const unlock = await lockfile.lock(path, {
      realpath: false,
      stale: STALE_MS,
      update: STALE_MS / 10,
      onCompromised: () => (lost = true),
    });
    sign();
    return async () => {
      if (lost) return;
      // A lock left behind goes stale, and must not hide the job's own result.
      await unlock().catch(() => {});
      rmSync(holderFile, {force: true});
    };
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ELOCKED') return null;
    throw error;
  }
}

/** Spares the wait for a stale lock when its holder ran on this machine. */
function holderHasDied(holderFile: string): boolean {
  try {
    const [host, pid] = readFileSync(holderFile, 'utf8').split(' ');
    if (host === hostname()) process.kill(Number(pid), 0);
    return false;
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'ESRCH';
  }
}
