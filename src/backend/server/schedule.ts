import {type ChildProcess, spawn} from 'node:child_process';
import {setTimeout as sleep} from 'node:timers/promises';

import type {Log} from '../progress';

export type Schedule = {
  /** The arguments of a Node process that syncs once. */
  args: string[];
  everyMs: number;
  firstAfterMs: number;
  log: Log;
};

/**
 * Syncs again and again, and gives a function that stops it. Each sync is its
 * own process, so it can't stall a request, crash the server or leave it memory.
 */
export function scheduleSyncs(schedule: Schedule): () => Promise<void> {
  const {args, everyMs, firstAfterMs, log} = schedule;
  const stopped = new AbortController();
  const {signal} = stopped;
  let child: ChildProcess | undefined;

  const syncOnce = () =>
    new Promise<boolean>(resolve => {
      child = spawn(process.execPath, args, {stdio: ['ignore', 2, 2]});
      child.once('error', () => resolve(false));
      child.once('exit', code => resolve(code === 0));
    });
  const wait = (ms: number) => sleep(ms, true, {signal}).catch(() => false);

  const running = (async () => {
    for (let delay = firstAfterMs; await wait(delay); delay = everyMs) {
      if (!(await syncOnce()) && !signal.aborted) {
        log('The scheduled sync failed. The last good data is still served.');
      }
    }
  })();

  return () => {
    stopped.abort();
    child?.kill();
    return running;
  };
}
