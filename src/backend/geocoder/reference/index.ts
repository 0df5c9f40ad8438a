import {existsSync} from 'node:fs';
import {join} from 'node:path';

import {OperatorError} from '../../errors';
import {listParcelFiles} from '../../parcels';
import {Gazetteer, hasPosition} from '../places/gazetteer';
import {readAdminDongs, readDistrictShapes, readLegalAreas} from './boundaries';
import {readCadastre} from './cadastre';
import {readLegalCodes} from './legalCodes';
import {readLotPoints, readRoadPoints} from './pointFiles';
import {nameUnnamed} from './unnamed';

/** In order of trust in their names: the first spelling of a place stays. */
const READERS = {
  'sigungu.geojson': readDistrictShapes,
  'legal-areas.geojson': readLegalAreas,
  'admin-dongs.geojson': readAdminDongs,
  'legal-codes.csv': readLegalCodes,
  'lot-points.csv': readLotPoints,
  'road-points.csv': readRoadPoints,
};

export const whatToDownload = (dataDir: string): string =>
  'Download the cadastre (연속지적도형정보, AL_D002) for Seoul and Gyeonggi from ' +
  `www.vworld.kr and put the zip files in ${join(dataDir, 'parcels')}. ` +
  'docs/geocoding.md lists the other files that help.';

/** Reads whichever of `reference/` and `parcels/` the data folder has. */
export async function readReference(dataDir: string): Promise<Gazetteer> {
  const gazetteer = new Gazetteer();
  for (const [name, read] of Object.entries(READERS)) {
    const path = join(dataDir, 'reference', name);
    if (existsSync(path)) await read(path, gazetteer);
  }
  for (const file of await listParcelFiles(dataDir)) {
    await readCadastre(file, gazetteer);
  }
  if (!gazetteer.areas.some(hasPosition) && gazetteer.roads.isEmpty) {
    throw new OperatorError(
      `${dataDir} has no reference data to place addresses with. ${whatToDownload(dataDir)}`,
    );
  }
  nameUnnamed(gazetteer);
  return gazetteer;
}
