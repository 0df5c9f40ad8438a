import type {Command} from 'commander';

import {defaultOutDir} from '../package/layout';
import {log} from '../progress';
import {isSampleDir} from '../sample/marker';

export function register(program: Command): void {
  program
    .command('tiles')
    .summary('draw the cadastral tiles into a data package')
    .description(
      "Draws parcel lines and lot numbers from the data folder's parcels/. " +
        'It does nothing if those files have not changed.',
    )
    .requiredOption('--data <dir>', 'the folder with parcels/')
    .option('--out <dir>', 'the data package (default: out/real or out/sample)')
    .action(async ({data, out}: {data: string; out?: string}) => {
      const {runTiles} = await import('../tiles');
      const kind = isSampleDir(data) ? 'sample' : 'real';
      await runTiles({
        dataDir: data,
        outDir: out ?? defaultOutDir(kind),
        kind,
        log,
      });
    });
}
