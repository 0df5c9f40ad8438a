import type {Command} from 'commander';

import {describeFailure} from '../failure';
import {defaultOutDir} from '../package/layout';
import {log} from '../progress';
import {type ServerFlags, withServerOptions} from './serverOptions';

export function register(program: Command): void {
  const command = program
    .command('start')
    .description(
      'sync, draw the tiles and serve, then print the address to open',
    )
    .option('--data <dir>', 'the data folder (default: a made-up sample)')
    .option(
      '--out <dir>',
      'the data package (default: out/real or out/sample)',
    );
  withServerOptions(command).action(start);
}

async function start(flags: ServerFlags): Promise<void> {
  const {data, out, host, port, syncEvery} = flags;
  const {env} = process;
  const [{kindOf, resolveDataDir}, {runSync}, {runTiles}, {runServer}] =
    await Promise.all([
      import('../sync/source'),
      import('../sync'),
      import('../tiles'),
      import('../server/run'),
    ]);

  // A package for each kind, so that trying the sample can't cost the real ids.
  const outDir = out ?? defaultOutDir(kindOf({dataDir: data, env}));
  const {dataDir, kind} = await resolveDataDir({dataDir: data, outDir, env});

  const {ok} = await runSync({dataDir, outDir, env, log});
  if (!ok) log('The sync had failures. Going on with what is published.');

  if (dataDir) {
    await runTiles({dataDir, outDir, kind, log}).catch((error: unknown) =>
      log(`${describeFailure(error)}\nGoing on without new cadastral tiles.`),
    );
  }

  await runServer({
    outDir,
    host,
    port,
    sync: syncEvery
      ? {everyMs: syncEvery, firstAfterMs: syncEvery, dataDir: data}
      : undefined,
  });
}
