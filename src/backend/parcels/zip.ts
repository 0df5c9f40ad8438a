import {createReadStream} from 'node:fs';
import {pipeline} from 'node:stream';
import {crc32, createInflateRaw} from 'node:zlib';
import yauzl, {type Entry, type ZipFile} from 'yauzl';

import {LITTER} from '../files/litter';
import {decodeName} from './decodeName';
import {CHUNK_BYTES, type Shape} from './shape';
import {type Part, readShapefiles} from './shapefile';

const nameOf = (entry: Entry) => decodeName(entry.fileNameRaw);

export async function* readZip(file: string): AsyncIterable<Shape[]> {
  const zip = await yauzl.openPromise(file, {autoClose: false});
  try {
    const parts: Part[] = [];
    for await (const entry of zip.eachEntry()) {
      const name = nameOf(entry);
      if (LITTER.test(name)) continue;
      parts.push({
        name,
        size: entry.uncompressedSize,
        open: () => unpack(file, zip, entry),
      });
    }
    yield* readShapefiles(parts);
  } finally {
    zip.close();
  }
}

/** yauzl's own stream checks no CRC, and waits for each 16 KB. */
async function* unpack(file: string, zip: ZipFile, entry: Entry) {
  if (!entry.canDecodeFileData()) {
    throw new Error(
      `${nameOf(entry)} is locked, or packed in an unusual way; unzip it first`,
    );
  }
  if (entry.compressedSize === 0) return;
  const {fileDataStart: start} = await zip.readLocalFileHeaderPromise(entry, {
    minimal: true,
  });
  const end = start + entry.compressedSize - 1;
  const packed = createReadStream(file, {
    start,
    end,
    highWaterMark: CHUNK_BYTES,
  });
  // The loop below throws whatever the pipeline fails with.
  const chunks: AsyncIterable<Buffer> =
    entry.compressionMethod === 0
      ? packed
      : pipeline(packed, createInflateRaw({chunkSize: CHUNK_BYTES}), () => {});
  let crc = 0;
  for await (const chunk of chunks) {
    crc = crc32(chunk, crc);
    yield chunk;
  }
  if (crc !== entry.crc32) {
    throw new Error(`${nameOf(entry)} is damaged; download it again`);
  }
}
