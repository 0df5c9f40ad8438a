import type {Writable} from 'node:stream';
import {pipeline} from 'node:stream/promises';

import {OperatorError} from '../errors';
import {decodeText, MEGABYTE} from '../files/text';
import {log, startProgress} from '../progress';
import {findPosition} from './index';
import {readReference} from './reference';
import {shortfallOf} from './reference/unnamed';

/** About five million addresses. */
const MAX_INPUT_MB = 256;
const WRITE_EVERY = 65_536;

/** The `geocode` command: one line of JSON out for each line in. */
export async function runGeocode(
  dataDir: string,
  input: AsyncIterable<Buffer>,
  output: Writable,
): Promise<void> {
  const gazetteer = await readReference(dataDir);
  const text = decodeText(await readAll(input));
  const progress = startProgress('Addresses');
  let count = 0;
  let placed = 0;

  function* answers() {
    let batch = '';
    for (const [, address = ''] of text.matchAll(/(?!$)([^\r\n]*)\r?\n?/g)) {
      const {lat, lng, precision} = findPosition(gazetteer, address);
      count++;
      if (precision) placed++;
      progress.tick();
      batch += `${JSON.stringify({address, lat, lng, precision})}\n`;
      if (batch.length < WRITE_EVERY) continue;
      yield batch;
      batch = '';
    }
    yield batch;
  }

  await pipeline(answers, output, {end: false});
  progress.done();
  log(`Placed ${placed} of ${count} addresses.`);
  const shortfall = shortfallOf(gazetteer);
  if (shortfall) log(shortfall.message);
}

async function readAll(input: AsyncIterable<Buffer>): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let size = 0;
  for await (const chunk of input) {
    chunks.push(chunk);
    size += chunk.length;
    if (size > MAX_INPUT_MB * MEGABYTE) {
      throw new OperatorError(
        `The input is over the limit of ${MAX_INPUT_MB} MB. Split it in parts.`,
      );
    }
  }
  return Buffer.concat(chunks);
}
