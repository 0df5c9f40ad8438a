import type {Command} from 'commander';

import {log} from '../progress';

type Flags = {out: string; size?: number; seed?: number; parcels: boolean};

/** The options that `sample` and `stand-in` share. */
export function withSampleOptions(command: Command): Command {
  return command
    .option('--size <n>', 'how many projects in all (default: 500)', Number)
    .option('--seed <n>', 'another number gives another sample', Number);
}

export function register(program: Command): void {
  const command = program
    .command('sample')
    .description('write a data folder of made-up projects')
    .requiredOption('--out <dir>', 'a new or empty folder, or an older sample');

  withSampleOptions(command)
    .option('--no-parcels', 'leave out the parcels')
    .action(async ({out, ...options}: Flags) => {
      const {writeSample} = await import('../sample');
      await writeSample(out, options);
      log(`Wrote a made-up sample. Use it with --data ${out}`);
    });
}
