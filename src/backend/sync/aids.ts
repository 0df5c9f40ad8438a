import type {Outlines} from '../../domain/outlines';
import {OperatorError} from '../errors';
import {type Geocoder, loadGeocoder, whatToDownload} from '../geocoder';
import {buildOutlines} from '../outlines';
import {type Correction, readCorrections} from './corrections';
import {NO_GEOCODER} from './place';

/** What the data folder adds to the feeds. */
export type Aids = {
  geocoder: Geocoder;
  corrections: Correction[];
  outlines: Outlines | null;
  /** Why an aid could not be had, by its name. */
  failures: Map<string, string>;
};

const NO_FOLDER = `Zones cannot be placed without a data folder, given as --data DIR. ${whatToDownload('DIR')}`;

export async function loadAids(dataDir: string | undefined): Promise<Aids> {
  const failures = new Map<string, string>();
  if (!dataDir) failures.set('reference', NO_FOLDER);

  async function load<T>(
    name: string,
    read: (dataDir: string) => Promise<T>,
    fallback: T,
  ): Promise<T> {
    try {
      return dataDir ? await read(dataDir) : fallback;
    } catch (error) {
      if (!(error instanceof OperatorError)) throw error;
      failures.set(name, error.message);
      return fallback;
    }
  }

  const [geocoder, corrections, outlines] = await Promise.all([
    load('reference', loadGeocoder, NO_GEOCODER),
    load('corrections', readCorrections, []),
    load('outlines', buildOutlines, null),
  ]);
  // Such a geocoder still places PNUs and finds districts, so it is kept.
  if (geocoder.shortfall?.total)
    failures.set('reference', geocoder.shortfall.message);
  return {geocoder, corrections, outlines, failures};
}
