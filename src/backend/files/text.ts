import {analyse} from 'chardet';
import iconv from 'iconv-lite';
import {readFile, stat} from 'node:fs/promises';

import {messageOf, OperatorError} from '../errors';

export const MEGABYTE = 1024 * 1024;

/** What Korean software writes. iconv-lite reads EUC-KR as its superset, CP949. */
const ENCODINGS = /^(UTF-|EUC-KR)/;

const SAMPLE_BYTES = 1024;

export function decodeText(bytes: Buffer): string {
  // ASCII reads alike in all of them, so the sample starts where it ends.
  const start = Math.max(
    0,
    bytes.findIndex(byte => byte > 0x7f),
  );
  const match = analyse(bytes.subarray(start, start + SAMPLE_BYTES)).find(
    ({name}) => ENCODINGS.test(name),
  );
  return iconv.decode(bytes, match?.name ?? 'utf8');
}

/** Refuses an oversized file before reading any of it. */
export async function readBytes(
  path: string,
  maxBytes = 256 * MEGABYTE,
): Promise<Buffer> {
  return namingFile(path, async () => {
    if ((await stat(path)).size > maxBytes) {
      throw new Error(`it is over the limit of ${maxBytes / MEGABYTE} MB`);
    }
    return readFile(path);
  });
}

export async function readText(
  path: string,
  maxBytes?: number,
): Promise<string> {
  return decodeText(await readBytes(path, maxBytes));
}

/** Runs `read`, and puts the file's name in front of whatever it throws. */
export async function namingFile<T>(
  path: string,
  read: () => T | Promise<T>,
): Promise<T> {
  try {
    return await read();
  } catch (error) {
    if (error instanceof OperatorError) throw error;
    throw new OperatorError(`Cannot read ${path}: ${messageOf(error)}.`);
  }
}
