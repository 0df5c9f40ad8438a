import {statSync} from 'node:fs';
import {performance} from 'node:perf_hooks';

import {messageOf} from '../errors';
import {releasePath} from '../package/layout';
import type {Log} from '../progress';
import {loadSnapshot, type Snapshot} from './snapshot';

/** Gives the newest release: at once if it is loaded, else when it has been. */
export type LivePackage = () => Snapshot | Promise<Snapshot>;

const CHECK_EVERY_MS = 1;
const RETRY_AFTER_MS = 1000;

/**
 * Follows a package by looking at it when asked. Unlike a file watcher, that
 * works on every file system, and a request sent after a sync always sees it.
 */
export async function openLivePackage(
  outDir: string,
  log: Log,
): Promise<LivePackage> {
  const path = releasePath(outDir);
  let loaded = stampOf(path);
  let snapshot = await loadSnapshot(outDir);
  let loading: Promise<Snapshot> | undefined;
  let nextCheck = 0;
  let lastComplaint = '';

  async function reload(stamp: string): Promise<Snapshot> {
    try {
      snapshot = await loadSnapshot(outDir, snapshot);
      loaded = stamp;
    } catch (error) {
      // A still newer release has replaced the files being read.
      if (stampOf(path) !== stamp) return snapshot;
      nextCheck = performance.now() + RETRY_AFTER_MS;
      const complaint = `Still serving the earlier data: ${messageOf(error)}`;
      if (complaint !== lastComplaint) log(complaint);
      lastComplaint = complaint;
    }
    return snapshot;
  }

  return function current(): Snapshot | Promise<Snapshot> {
    if (loading) return loading;
    const now = performance.now();
    if (now < nextCheck) return snapshot;
    nextCheck = now + CHECK_EVERY_MS;

    const stamp = stampOf(path);
    if (stamp === null || stamp === loaded) return snapshot;
    loading = reload(stamp).finally(() => (loading = undefined));
    return loading;
  };
}

function stampOf(path: string): string | null {
  try {
    const {ino, mtimeMs, size} = statSync(path);
    return `${ino} ${mtimeMs} ${size}`;
  } catch {
    return null;
  }
}
