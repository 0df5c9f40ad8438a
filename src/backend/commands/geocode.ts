import type {Command} from 'commander';

export function register(program: Command): void {
  program
    .command('geocode')
    .summary('place addresses from standard input')
    .description(
      'Reads one address a line from standard input, and writes one line of ' +
        'JSON for each, in the same order: {address, lat, lng, precision}. ' +
        'The last three are null for an address that cannot be placed.',
    )
    .requiredOption('--data <dir>', 'the folder with reference/ or parcels/')
    .action(async ({data}: {data: string}) => {
      const {runGeocode} = await import('../geocoder/run');
      await runGeocode(data, process.stdin, process.stdout);
    });
}
