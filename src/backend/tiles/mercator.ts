import type {Ring} from '../files/geometry';
import {MIN_ZOOM} from './style';

/**
 * Drawing works in blocks: a block is a tile of the lowest zoom, and a position
 * counts blocks east and south of the Web Mercator world's top left corner.
 */
const BLOCKS_ACROSS = 2 ** MIN_ZOOM;

/** Room for a line's width and half the longest lot number, in tiles. */
export const MARGIN = 0.08;

/** Turns `[lng, lat, …]` into positions, in place. */
export function toBlocks(ring: Ring): void {
  for (let i = 0; i < ring.length; i += 2) {
    const sin = Math.sin((ring[i + 1]! * Math.PI) / 180);
    ring[i] = (ring[i]! / 360 + 0.5) * BLOCKS_ACROSS;
    ring[i + 1] = (0.5 - Math.atanh(sin) / (2 * Math.PI)) * BLOCKS_ACROSS;
  }
}

/** One number for a tile, up to zoom 20. Sorts by x, then y. */
export function tileKey(x: number, y: number): number {
  return x * 2 ** 20 + y;
}

export function tileOfKey(key: number): [number, number] {
  return [Math.floor(key / 2 ** 20), key % 2 ** 20];
}
