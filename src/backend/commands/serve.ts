import type {Command} from 'commander';
import {existsSync} from 'node:fs';

import {OperatorError} from '../errors';
import {defaultOutDir, releasePath} from '../package/layout';
import {type ServerFlags, withServerOptions} from './serverOptions';

export function register(program: Command): void {
  const command = program
    .command('serve')
    .description('serve a data package and the browser build')
    .option(
      '--out <dir>',
      'the data package (default: out/real, else out/sample)',
    )
    .option('--data <dir>', 'the data folder that --sync-every reads');

  withServerOptions(command).action(async (flags: ServerFlags) => {
    const {data, host, port, syncEvery} = flags;
    if (data && !syncEvery) {
      throw new OperatorError(
        'serve reads --data only with --sync-every. To sync once and serve, use start.',
      );
    }
    const {runServer} = await import('../server/run');
    await runServer({
      outDir: flags.out ?? existingOutDir(),
      host,
      port,
      sync: syncEvery
        ? {everyMs: syncEvery, firstAfterMs: 0, dataDir: data}
        : undefined,
    });
  });
}

function existingOutDir(): string {
  const real = defaultOutDir('real');
  const sample = defaultOutDir('sample');
  const onlySample =
    existsSync(releasePath(sample)) && !existsSync(releasePath(real));
  return onlySample ? sample : real;
}
