import type {Ring} from '../files/geometry';
import {ByteQueue} from './byteQueue';
import {type LotTable, openLotTable} from './dbf';
import {projectionOf} from './projection';
import {
  BATCH_SIZE,
  CHUNK_BYTES,
  MAX_SHAPE_BYTES,
  type Shape,
  type ToLngLat,
} from './shape';

const FILE_CODE = 9994;
const HEADER_BYTES = 100;
const RECORD_HEADER_BYTES = 8;
/** Polygon, PolygonZ and PolygonM, which all begin alike. */
const POLYGON_TYPES = [5, 15, 25];
const MAX_PRJ_BYTES = 65_536;

/** One of the files that make up a shapefile. */
export type Part = {name: string; size: number; open(): AsyncIterable<Buffer>};

/** Reads every shapefile among `parts`, each by its own .prj. */
export async function* readShapefiles(parts: Part[]): AsyncIterable<Shape[]> {
  const shps = parts.filter(part => /\.shp$/i.test(part.name));
  if (shps.length === 0) {
    const nested = parts.some(part => /\.zip$/i.test(part.name));
    throw new Error(
      nested ? 'it holds other zips; unzip it once' : 'it holds no .shp file',
    );
  }
  for (const shp of shps) {
    const beside = (extension: string) => {
      const name = `${shp.name.slice(0, -3)}${extension}`.toLowerCase();
      return parts.find(part => part.name.toLowerCase() === name);
    };
    const [dbf, prj] = ['dbf', 'prj'].map(beside);
    if (!dbf) throw new Error(`${shp.name} has no .dbf beside it`);
    if (!prj) {
      throw new Error(
        `${shp.name} has no .prj beside it, so its position is unknown`,
      );
    }
    const toLngLat = projectionOf(await textOf(prj));

    const shapes = new ByteQueue(shp.open(), shp.name);
    const rows = new ByteQueue(dbf.open(), dbf.name);
    try {
      const table = await openLotTable(rows);
      yield* readRecords(shapes, rows, table, toLngLat);
      await Promise.all([shapes.drain(), rows.drain()]);
    } finally {
      await Promise.all([shapes.close(), rows.close()]);
    }
  }
}

/** A .shp and its .dbf hold the same parcels in the same order. */
async function* readRecords(
  shapes: ByteQueue,
  rows: ByteQueue,
  table: LotTable,
  toLngLat: ToLngLat,
): AsyncIterable<Shape[]> {
  const {name} = shapes;
  let left = recordBytesIn(await shapes.take(HEADER_BYTES), name);
  let batch: Shape[] = [];
  let count = 0;
  for (; left > 0 && count < table.rows; count++) {
    const head =
      shapes.takeNow(RECORD_HEADER_BYTES) ??
      (await shapes.take(RECORD_HEADER_BYTES));
    const length = head.readUInt32BE(4) * 2;
    if (length > MAX_SHAPE_BYTES) throw new Error(`${name} is damaged`);
    left -= RECORD_HEADER_BYTES + length;
    const record = shapes.takeNow(length) ?? (await shapes.take(length));
    const lot = table.lotOf(
      rows.takeNow(table.rowBytes) ?? (await rows.take(table.rowBytes)),
    );
    const rings = ringsOf(record, name);
    if (lot && rings.length > 0) batch.push({lot, rings, toLngLat});
    if (batch.length < BATCH_SIZE && length < CHUNK_BYTES) continue;
    yield batch;
    batch = [];
  }
  if (left > 0 || count < table.rows) {
    throw new Error(`${name} and its .dbf differ in length`);
  }
  yield batch;
}

async function textOf(part: Part): Promise<string> {
  if (part.size > MAX_PRJ_BYTES) throw new Error(`${part.name} is damaged`);
  const bytes = new ByteQueue(part.open(), part.name);
  const text = String(await bytes.take(part.size));
  await bytes.drain();
  return text;
}

function recordBytesIn(header: Buffer, name: string): number {
  if (header.readInt32BE(0) !== FILE_CODE) {
    throw new Error(`${name} is not a shapefile`);
  }
  if (!POLYGON_TYPES.includes(header.readInt32LE(32))) {
    throw new Error(`${name} holds points or lines, not parcels`);
  }
  return header.readUInt32BE(24) * 2 - HEADER_BYTES;
}

function ringsOf(record: Buffer, name: string): Ring[] {
  // A null shape holds only its type.
  if (record.length < 44 || record.readInt32LE(0) === 0) return [];
  const view = new DataView(record.buffer, record.byteOffset, record.length);
  const parts = view.getUint32(36, true);
  const points = view.getUint32(40, true);
  const first = 44 + parts * 4;
  if (first + points * 16 > record.length)
    throw new Error(`${name} is damaged`);

  const rings: Ring[] = [];
  for (let part = 1, point = 0; part <= parts; part++) {
    const end = part < parts ? view.getUint32(44 + part * 4, true) : points;
    if (end > points) throw new Error(`${name} is damaged`);
    const ring: Ring = [];
    for (; point < end; point++) {
      const at = first + point * 16;
      ring.push(view.getFloat64(at, true), view.getFloat64(at + 8, true));
    }
    if (ring.length >= 6) rings.push(ring);
  }
  return rings;
}
