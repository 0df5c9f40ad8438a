import type {Command} from 'commander';

type Flags = {data?: string; out?: string; acceptShrink?: boolean};

const SETTINGS = `
A dataset comes from its provider's API when that key is set, and otherwise from
the files in <data>/feeds/<dataset>/. With neither keys nor --data, a made-up
sample stands in. A dataset that fails keeps its last good version.

Environment:
  SEOUL_API_KEY, GYEONGGI_API_KEY  the providers' keys
  SEOUL_API_URL, GYEONGGI_API_URL  their base addresses, if not the official ones
  PROVIDER_TIMEOUT_MS              the limit for one call (default: 30000)
  PROVIDER_RETRY_MS                the wait before the first retry (default: 1000)`;

export function register(program: Command): void {
  program
    .command('sync')
    .description('read the feeds and publish the datasets')
    .option('--data <dir>', 'the folder with feeds/, reference/ and parcels/')
    .option('--out <dir>', 'the data package (default: out/real or out/sample)')
    .option(
      '--accept-shrink',
      'publish a dataset even if it has lost over a fifth of its rows',
    )
    .addHelpText('after', SETTINGS)
    .action(async ({data: dataDir, out, acceptShrink}: Flags) => {
      const [{runSync}, {kindOf}, {defaultOutDir}, {log}] = await Promise.all([
        import('../sync'),
        import('../sync/source'),
        import('../package'),
        import('../progress'),
      ]);
      const {env} = process;
      const outDir = out ?? defaultOutDir(kindOf({dataDir, env}));
      const print = console.log;
      const {ok} = await runSync({
        dataDir,
        outDir,
        env,
        acceptShrink,
        log,
        print,
      });
      if (!ok) process.exitCode = 1;
    });
}
