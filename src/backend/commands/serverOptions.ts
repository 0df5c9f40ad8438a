import {type Command, InvalidArgumentError} from 'commander';

import {DAY_MS} from '../../domain/dates';

export type ServerFlags = {
  data?: string;
  out?: string;
  host: string;
  port: number;
  /** In milliseconds. */
  syncEvery?: number;
};

const UNIT_MS = {s: 1000, m: 60_000, h: 3_600_000, d: DAY_MS};
const LONGEST_MS = 7 * UNIT_MS.d;

function parsePort(text: string): number {
  if (/^\d+$/.test(text) && Number(text) <= 65_535) return Number(text);
  throw new InvalidArgumentError('Give a number from 0 to 65535.');
}

export function parseInterval(text: string): number {
  const [, amount, unit] = /^(\d+(?:\.\d+)?)\s*([smhd])$/i.exec(text) ?? [];
  const ms =
    Number(amount) * UNIT_MS[unit?.toLowerCase() as keyof typeof UNIT_MS];
  if (ms >= UNIT_MS.s && ms <= LONGEST_MS) return ms;
  throw new InvalidArgumentError('Give 1s to 7d, such as 30m or 6h.');
}

function parseHost(text: string): string {
  // Node takes an empty host, as from an unset variable, for every interface.
  if (text.trim()) return text;
  throw new InvalidArgumentError('Give an address, such as 0.0.0.0.');
}

export function withPort(command: Command, byDefault: number): Command {
  return command.option(
    '--port <n>',
    'port to listen on; 0 picks a free one',
    parsePort,
    byDefault,
  );
}

/** The options that `serve` and `start` share. */
export function withServerOptions(command: Command): Command {
  return withPort(command, 8080)
    .option(
      '--host <address>',
      'address to listen on; 0.0.0.0 lets phones in',
      parseHost,
      '127.0.0.1',
    )
    .option(
      '--sync-every <interval>',
      'keep syncing, such as every 30m or 6h',
      parseInterval,
    );
}
