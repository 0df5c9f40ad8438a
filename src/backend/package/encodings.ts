import {createHash} from 'node:crypto';
import {promisify} from 'node:util';
import {brotliCompress, constants, gzip} from 'node:zlib';

/** The ending that each encoding adds to a file's name, smallest first. */
export const SUFFIXES = {br: '.br', gzip: '.gz', identity: ''} as const;

export type Encoding = keyof typeof SUFFIXES;
export type Encoded = Record<Encoding, Buffer>;

export const ENCODINGS = Object.keys(SUFFIXES) as Encoding[];

/** Above this, brotli's two best settings would take most of a sync's time. */
const THOROUGH_UP_TO_BYTES = 1_000_000;

export function versionOf(content: Buffer | string): string {
  return createHash('sha256').update(content).digest('hex').slice(0, 16);
}

/** Compresses off the main thread. */
export async function encode(identity: Buffer): Promise<Encoded> {
  const thorough = identity.length <= THOROUGH_UP_TO_BYTES;
  const [br, gzipped] = await Promise.all([
    promisify(brotliCompress)(identity, {
      params: {
        [constants.BROTLI_PARAM_QUALITY]: thorough ? 10 : 6,
        [constants.BROTLI_PARAM_SIZE_HINT]: identity.length,
      },
    }),
    promisify(gzip)(identity, {level: thorough ? 9 : 6}),
  ]);
  return {br, gzip: gzipped, identity};
}
