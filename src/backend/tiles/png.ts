import {promisify} from 'node:util';
import {constants, crc32, deflate} from 'node:zlib';

import type {Bitmap} from './bitmap';
import {PALETTE} from './style';

const SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const INDEXED_COLOUR = 3;

const COLOURS = {2: paletteChunks(2), 4: paletteChunks(4)};
const END = chunk('IEND', Buffer.alloc(0));

/** Compresses off the main thread; leave `bitmap` alone until it is done. */
export async function encodePng({
  side,
  bits,
  scanlines,
}: Bitmap): Promise<Buffer> {
  const header = Buffer.alloc(13);
  header.writeUInt32BE(side, 0);
  header.writeUInt32BE(side, 4);
  header.set([bits, INDEXED_COLOUR], 8);
  // A tile is mostly empty, so looking only for runs is both quick and small.
  const pixels = await promisify(deflate)(scanlines, {
    strategy: constants.Z_RLE,
    chunkSize: 2 ** 15,
  });
  return Buffer.concat([
    SIGNATURE,
    chunk('IHDR', header),
    COLOURS[bits],
    chunk('IDAT', pixels),
    END,
  ]);
}

function paletteChunks(bits: number): Buffer {
  const colours = PALETTE.slice(0, 2 ** bits);
  return Buffer.concat([
    chunk('PLTE', Buffer.from(colours.flatMap(colour => colour.slice(0, 3)))),
    chunk('tRNS', Buffer.from(colours.map(colour => colour[3]))),
  ]);
}

function chunk(type: string, data: Buffer): Buffer {
  const bytes = Buffer.allocUnsafe(data.length + 12);
  bytes.writeUInt32BE(data.length);
  bytes.write(type, 4, 'latin1');
  bytes.set(data, 8);
  bytes.writeUInt32BE(crc32(bytes.subarray(4, -4)), bytes.length - 4);
  return bytes;
}
