import type {ByteQueue} from './byteQueue';
import {decodeName} from './decodeName';
import {findLotFields, makeLot} from './lot';
import type {Lot} from './shape';

const DESCRIPTOR_BYTES = 32;
const END_OF_FIELDS = 0x0d;
const TEXT_TYPE = 0x43;
const DELETED = 0x2a;

type Field = {name: string; numeric: boolean; start: number; end: number};

export type LotTable = {
  rows: number;
  rowBytes: number;
  /** Null for a row marked as deleted. */
  lotOf(row: Buffer): Lot | null;
};

/** Reads a .dbf's header. */
export async function openLotTable(dbf: ByteQueue): Promise<LotTable> {
  const head = await dbf.take(DESCRIPTOR_BYTES);
  const descriptors = await dbf.take(
    Math.max(0, head.readUInt16LE(8) - DESCRIPTOR_BYTES),
  );
  const fields: Field[] = [];
  for (
    let at = 0, start = 1;
    at + DESCRIPTOR_BYTES <= descriptors.length &&
    descriptors[at] !== END_OF_FIELDS;
    at += DESCRIPTOR_BYTES
  ) {
    const name = descriptors.toString('latin1', at, at + 11).split('\0')[0]!;
    const numeric = descriptors[at + 11] !== TEXT_TYPE;
    fields.push({name, numeric, start, end: (start += descriptors[at + 16]!)});
  }
  const {pnu, dong, label} = findLotFields(fields, field => field.name);
  if (!pnu && !label) {
    throw new Error(
      'its .dbf has no PNU, A1 or JIBUN field: is it a cadastre?',
    );
  }

  if (pnu?.numeric && !label) {
    throw new Error(
      `its .dbf holds ${pnu.name} as a number, which rounds it; keep that field as text`,
    );
  }

  const textOf = (row: Buffer, field?: Field) =>
    field ? unpadded(decodeName(row.subarray(field.start, field.end))) : '';
  const asciiOf = (row: Buffer, field?: Field) =>
    field ? row.toString('latin1', field.start, field.end) : '';

  // Neighbouring rows share a dong, and decoding is the slowest step.
  let lastDong = {bytes: '', text: ''};
  return {
    rows: head.readUInt32LE(4),
    rowBytes: head.readUInt16LE(10),
    lotOf(row) {
      if (row[0] === DELETED) return null;
      const bytes = asciiOf(row, dong);
      if (bytes !== lastDong.bytes) lastDong = {bytes, text: textOf(row, dong)};
      const readLabel = () => textOf(row, label);
      const lot = makeLot(
        unpadded(asciiOf(row, pnu)),
        lastDong.text,
        readLabel,
      );
      if (!pnu?.numeric) return lot;
      // A number may have been rounded to another lot's PNU.
      const written = makeLot('', lastDong.text, readLabel);
      return written.label === lot.label ? lot : written;
    },
  };
}

function unpadded(text: string): string {
  const end = text.indexOf('\0');
  return (end < 0 ? text : text.slice(0, end)).trim();
}
