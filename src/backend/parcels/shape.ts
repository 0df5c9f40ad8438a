import type {Ring} from '../files/geometry';

/** What a parcel file says about a parcel, its outline aside. */
export type Lot = {
  /** The 19-digit parcel number, or null if the file has none. */
  pnu: string | null;
  /** As the file gives it: `후암동` or `경기도 김포시 구래동`. */
  dong: string | null;
  /** `301-7` or `산12`; empty if unknown. */
  label: string;
};

export type ToLngLat = (x: number, y: number) => [number, number];

/** A parcel in its file's own coordinates. Outer rings and holes are mixed. */
export type Shape = {lot: Lot; rings: Ring[]; toLngLat: ToLngLat};

/** How much of a file is read at a time. */
export const CHUNK_BYTES = 2 ** 18;

/** Readers hand over this many parcels at once, as an `await` costs more than one. */
export const BATCH_SIZE = 128;

/** The most that one parcel may take up in its file. */
export const MAX_SHAPE_BYTES = 32 * 2 ** 20;
