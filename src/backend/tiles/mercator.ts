import type {Ring} from '../parcels';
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

export type Box = {west: number; north: number; east: number; south: number};

export function boxOf(rings: Ring[]): Box {
  const box = {
    west: Infinity,
    north: Infinity,
    east: -Infinity,
    south: -Infinity,
  };
  for (const ring of rings) {
    for (let i = 0; i < ring.length; i += 2) {
      box.west = Math.min(box.west, ring[i]!);
      box.east = Math.max(box.east, ring[i]!);
      box.north = Math.min(box.north, ring[i + 1]!);
      box.south = Math.max(box.south, ring[i + 1]!);
    }
  }
  return box;
}

/** One number for a tile, up to zoom 20. Sorts by x, then y. */
export function tileKey(x: number, y: number): number {
  return x * 2 ** 20 + y;
}

export function tileOfKey(key: number): [number, number] {
  return [Math.floor(key / 2 ** 20), key % 2 ** 20];
}
