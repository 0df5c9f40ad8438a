import {existsSync} from 'node:fs';
import {mkdir, readdir, readFile, rm, writeFile} from 'node:fs/promises';
import {dirname, join} from 'node:path';
import writeFileAtomic from 'write-file-atomic';

import type {Dataset} from '../../domain/dataset';
import {OperatorError} from '../errors';
import {answerOf, type Format, type Service} from './answers';
import {generateSample, type SampleOptions, withDefaults} from './generate';
import {isSampleDir, markerPath} from './marker';
import {parcelFile, referenceFiles} from './reference';

export type {Row, Service, Tables} from './answers';
export {DEFAULT_SIZE, generateSample, type SampleOptions} from './generate';
export {isSampleDir} from './marker';

const SAVED_ANSWERS: [Dataset, Service, Format][] = [
  ['seoul_renewal', 'TbSeoulRedevStatus', 'json'],
  ['gyeonggi_renewal', 'GenrlimprvBizpropls', 'json'],
  ['gyeonggi_renewal', 'TBGRISSMSCLBSNSM', 'json'],
  ['seoul_construction', 'pmisPjtList', 'xml'],
  ['seoul_construction', 'ListOnePMISBizInfo', 'json'],
  ['seoul_construction', 'pmisPjtPhoto', 'xml'],
];

const PARCELS = 'parcels/made-up.geojson';

/** Writes a data folder into `dir`, which must be new, empty or a sample. */
export async function writeSample(
  dir: string,
  {parcels = true, ...rest}: SampleOptions & {parcels?: boolean} = {},
): Promise<void> {
  const options = withDefaults(rest);
  if (existsSync(dir) && !isSampleDir(dir) && (await readdir(dir)).length > 0) {
    throw new OperatorError(
      `${dir} already holds other files. Give the sample a new or empty folder.`,
    );
  }
  await mkdir(dir, {recursive: true});
  await writeFile(markerPath(dir), `${JSON.stringify(options)}\n`);

  const {areas, tables} = generateSample(options);
  const save = (path: string, content: string | Buffer) =>
    saveIfChanged(join(dir, path), content);
  for (const [dataset, service, format] of SAVED_ANSWERS) {
    await save(
      `feeds/${dataset}/${service}.${format}`,
      answerOf(service, format, tables[service]),
    );
  }
  for (const [name, content] of Object.entries(referenceFiles(areas))) {
    await save(`reference/${name}`, content);
  }
  if (parcels) await save(PARCELS, parcelFile(areas));
  else await rm(join(dir, PARCELS), {force: true});

  const {drawPhotos} = await import('./photos');
  for (const [name, jpeg] of Object.entries(await drawPhotos())) {
    await save(`photos/${name}`, jpeg);
  }
}

/** A sync may be reading the same sample while another run writes it. */
async function saveIfChanged(path: string, content: string | Buffer) {
  const bytes = Buffer.from(content);
  if (existsSync(path) && bytes.equals(await readFile(path))) return;
  await mkdir(dirname(path), {recursive: true});
  await writeFileAtomic(path, bytes, {fsync: false});
}
