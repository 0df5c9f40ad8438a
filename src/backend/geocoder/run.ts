import type {Writable} from 'node:stream';
import {pipeline} from 'node:stream/promises';

import {log, startProgress} from '../progress';
import {findPosition} from './index';
import {readLines} from './lines';
import {readReference} from './reference';

/** The `geocode` command: one line of JSON out for each line in. */
export async function runGeocode(
  dataDir: string,
  input: AsyncIterable<Buffer>,
  output: Writable,
): Promise<void> {
  const gazetteer = await readReference(dataDir);
  const progress = startProgress('Addresses');
  let [count, placed] = [0, 0];

  function answer(address: string): string {
    const {lat, lng, precision} = findPosition(gazetteer, address);
    count++;
    if (precision) placed++;
    return `${JSON.stringify({address, lat, lng, precision})}\n`;
  }

  async function* answers() {
    for await (const lines of readLines(input)) {
      yield lines.map(answer).join('');
      progress.tick(lines.length);
    }
  }

  await pipeline(answers, output, {end: false});
  progress.done();
  log(`Placed ${placed} of ${count} addresses.`);
}
