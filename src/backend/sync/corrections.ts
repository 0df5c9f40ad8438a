import {existsSync} from 'node:fs';
import {join} from 'node:path';

import {type Dataset, DATASETS} from '../../domain/dataset';
import {OperatorError} from '../errors';
import type {Draft, Feed} from '../feeds/feed';
import {squash, tidy} from '../feeds/text';
import {districtOf, withoutNan} from '../feeds/zones';
import {readTable} from '../files/table';
import {MEGABYTE} from '../files/text';
import {groupBy} from '../groupBy';
import {findFillDowns} from './fillDown';
import type {Corrected} from './merge';
import type {Notes} from './report';

export type Correction = {
  dataset: Dataset;
  district: string;
  name: string;
  feedAddress: string;
  address: string;
};

const SHAPE = {
  columns: {
    dataset: ['dataset'],
    district: ['district'],
    name: ['name'],
    feedAddress: ['feed_address'],
    address: ['address'],
  },
  required: ['dataset', 'district', 'name', 'feedAddress', 'address'],
} as const;

/** Empty when the data folder has no corrections.csv. */
export async function readCorrections(dataDir: string): Promise<Correction[]> {
  const path = join(dataDir, 'corrections.csv');
  if (!existsSync(path)) return [];
  const rows = await readTable(path, SHAPE, 10 * MEGABYTE);
  // A line with no name is a note.
  return rows
    .filter(row => row.name)
    .map(row => {
      const dataset = DATASETS.find(each => each === row.dataset.toLowerCase());
      if (dataset && !row.overflows) return {...row, dataset};
      const cause = dataset
        ? 'has more cells than the header. Put quotes around an address with a comma'
        : `names none of the datasets (${DATASETS.join(', ')})`;
      throw new OperatorError(`Cannot read ${path}: row ${row.line} ${cause}.`);
    });
}

const keyOf = (name: string, address: string) =>
  `${squash(tidy(name))}\n${squash(withoutNan(tidy(address)))}`;

/** Mends the addresses that are known to be false, and drops those that look it. */
export function correctAddresses(
  drafts: Draft[],
  {dataset, sido}: Feed,
  corrections: Correction[],
  notes: Notes,
): Corrected[] {
  const own = corrections.filter(each => each.dataset === dataset);
  const byKey = groupBy(own, each => keyOf(each.name, each.feedAddress));
  const unused = new Set(own);
  const runs = findFillDowns(drafts.filter(draft => draft.stage !== null));
  const doubted = new Set(runs.flat());

  const corrected = drafts.map(draft => {
    const fix =
      own.length > 0 &&
      byKey
        .get(keyOf(draft.name, draft.address))
        // A work's district is often blank until its point is looked up.
        ?.findLast(
          ({district}) =>
            !draft.district || districtOf(district, sido) === draft.district,
        );
    if (!fix) {
      const address = doubted.has(draft) ? '' : draft.address;
      return {...draft, address, corrected: false};
    }
    unused.delete(fix);
    doubted.delete(draft);
    return {...draft, address: tidy(fix.address), corrected: true};
  });

  for (const run of runs) {
    const left = run.filter(zone => doubted.has(zone)).length;
    if (left === 0) continue;
    notes.remarks.push(
      `${left} zones have no address: "${run[0]?.address}" to "${run.at(-1)?.address}" is a spreadsheet fill-down. Give the true ones in corrections.csv.`,
    );
  }
  for (const {district, name} of unused) {
    notes.remarks.push(
      `The correction for ${district} ${name} was not applied: the feed has no such row with its feed_address.`,
    );
  }
  return corrected;
}
