import type {Grid} from './header';
import {MEGABYTE} from './text';

const MAX_UNPACKED_BYTES = 100 * MEGABYTE;

export function isWorkbook(bytes: Buffer): boolean {
  return bytes.toString('latin1', 0, 4) === 'PK\x03\x04';
}

async function refuseOversized(bytes: Buffer): Promise<void> {
  const {unzipSync} = await import('fflate');
  let total = 0;
  unzipSync(bytes, {
    filter: ({originalSize}) => {
      total += originalSize;
      return false;
    },
  });
  if (total > MAX_UNPACKED_BYTES) {
    throw new Error(`it unpacks to over ${MAX_UNPACKED_BYTES / MEGABYTE} MB`);
  }
}

function cellText(cell: unknown): string {
  return cell instanceof Date
    ? cell.toISOString().slice(0, 10)
    : String(cell ?? '');
}

/** Every sheet of an .xlsx file, with dates as ISO text. */
export async function parseWorkbook(bytes: Buffer): Promise<Grid[]> {
  await refuseOversized(bytes);
  const {default: readSheets} = await import('read-excel-file/node');
  const sheets = await readSheets(bytes);
  return sheets.map(({data}) => data.map(row => row.map(cellText)));
}
