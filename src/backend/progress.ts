import {performance} from 'node:perf_hooks';

export type Log = (message: string) => void;

export type Progress = {
  /** Counts finished items. Cheap enough to call once per row. */
  tick(count?: number): void;
  done(): void;
};

type Output = {isTTY?: boolean; write(text: string): unknown};

const CLEAR_LINE = '\r\x1b[K';
const TERMINAL_EVERY_MS = 200;
const LOG_EVERY_MS = 3000;

/** Messages go to standard error, leaving standard output to results. */
export function log(message: string): void {
  process.stderr.write(`${process.stderr.isTTY ? CLEAR_LINE : ''}${message}\n`);
}

/**
 * Shows how far a job has come: one line that updates in a terminal, and a line
 * every few seconds in a log. A quick job prints nothing.
 */
export function startProgress(
  label: string,
  total?: number,
  output: Output = process.stderr,
): Progress {
  const every = output.isTTY ? TERMINAL_EVERY_MS : LOG_EVERY_MS;
  let due = performance.now() + every;
  let finished = 0;
  let shown = false;

  return {
    tick(count = 1) {
      finished += count;
      const now = performance.now();
      if (now < due) return;
      due = now + every;
      shown = true;
      const line = `${label}: ${describeCount(finished, total)}`;
      output.write(output.isTTY ? CLEAR_LINE + line : `${line}\n`);
    },
    done() {
      if (shown && output.isTTY) output.write(CLEAR_LINE);
    },
  };
}

function describeCount(finished: number, total?: number): string {
  const count = finished.toLocaleString('en');
  if (!total) return count;
  const percent = Math.floor((100 * finished) / total);
  return `${count} of ${total.toLocaleString('en')} (${percent}%)`;
}
