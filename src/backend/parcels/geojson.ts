import type {Feature} from 'geojson';
import {createReadStream} from 'node:fs';

import {ringsOf} from '../files/geometry';
import {findLotFields, makeLot} from './lot';
import {alreadyLngLat, EPSG, projectionOf} from './projection';
import {
  CHUNK_BYTES,
  type Lot,
  MAX_SHAPE_BYTES,
  type Shape,
  type ToLngLat,
} from './shape';

/** The `crs` member that QGIS and GDAL write before the features. */
type NamedCrs = {type: 'name'; properties?: {name?: unknown}};

export async function* readGeoJson(file: string): AsyncIterable<Shape[]> {
  let toLngLat = alreadyLngLat;
  for await (const texts of secondLevelObjects(file)) {
    const batch: Shape[] = [];
    for (const text of texts) {
      const member: Feature | NamedCrs = JSON.parse(text);
      if (member.type === 'name') toLngLat = projectionNamed(member);
      if (!('geometry' in member)) continue;
      const rings = ringsOf(member.geometry);
      if (rings.length > 0) batch.push({lot: lotOf(member), rings, toLngLat});
    }
    yield batch;
  }
}

function lotOf({properties}: Feature): Lot {
  const {pnu, dong, label} = findLotFields(
    Object.entries(properties ?? {}),
    ([name]) => name,
  );
  // A PNU saved as a number has lost its last digits, and so its lot.
  return makeLot(
    typeof pnu?.[1] === 'string' ? pnu[1].trim() : '',
    String(dong?.[1] ?? '')
      .trim()
      .normalize(),
    () => String(label?.[1] ?? '').normalize(),
  );
}

function projectionNamed(crs: NamedCrs): ToLngLat {
  const name = String(crs.properties?.name);
  if (/(CRS84|:4326|:4737)$/.test(name)) return alreadyLngLat;
  const definition = EPSG[/\d+$/.exec(name)?.[0] ?? ''];
  if (!definition) throw new Error(`it uses ${name}; save it as EPSG:4326`);
  return projectionOf(definition);
}

/** Cuts out the features, since a province is too large to parse at once. */
async function* secondLevelObjects(file: string): AsyncIterable<string[]> {
  const utf8 = new TextDecoder('utf-8', {fatal: true});
  // A brace, a whole string, or the start of one that the next chunk ends.
  const token = /[{}]|"[^"\\]*(?:\\.[^"\\]*)*"|"/gs;
  let text = '';
  let scanned = 0;
  let start = 0;
  let depth = 0;
  for await (const chunk of createReadStream(file, {
    highWaterMark: CHUNK_BYTES,
  })) {
    const objects: string[] = [];
    text += utf8.decode(chunk, {stream: true});
    token.lastIndex = scanned;
    scanned = text.length;
    for (let match; (match = token.exec(text));) {
      if (match[0] === '"') {
        scanned = match.index;
        break;
      }
      if (match[0] === '{' && ++depth === 2) start = match.index;
      if (match[0] === '}' && depth-- === 2) {
        objects.push(text.slice(start, match.index + 1));
      }
    }
    yield objects;
    const done = depth >= 2 ? start : scanned;
    text = text.slice(done);
    scanned -= done;
    start = 0;
    if (text.length > MAX_SHAPE_BYTES) {
      throw new Error('one of its features is larger than 32 MB');
    }
  }
  if (depth !== 0 || text !== '') throw new Error('it is cut short');
}
