import {join} from 'node:path';

import type {Ring} from '../files/geometry';
import type {LabelSpot} from './labelSpot';
import {MARGIN, tileKey, tileOfKey} from './mercator';
import {Spool} from './spool';

export type Label = LabelSpot & {text: string};

/** All that reaches into one block, placed relative to its top left corner. */
export type Block = {
  x: number;
  y: number;
  /** `[x0, y0, x1, y1, …]`. */
  edges: Float32Array;
  labels: Label[];
};

/** Sorts edges and labels by block, so that one block at a time is in memory. */
export class BlockSorter {
  private readonly edges: Spool;
  private readonly labels: Spool;

  constructor(scratchDir: string) {
    this.edges = new Spool(join(scratchDir, 'edges'));
    this.labels = new Spool(join(scratchDir, 'labels'));
  }

  addRing(ring: Ring): void {
    for (let i = 0, j = ring.length - 2; i < ring.length; j = i, i += 2) {
      // Two neighbours walk their border in opposite directions; agree on one.
      const order = ring[i]! - ring[j]! || ring[i + 1]! - ring[j + 1]!;
      if (order === 0) continue;
      const from = order < 0 ? i : j;
      const to = order < 0 ? j : i;
      const x0 = ring[from]!;
      const y0 = ring[from + 1]!;
      const x1 = ring[to]!;
      const y1 = ring[to + 1]!;
      forBlocksNear(x0, Math.min(y0, y1), x1, Math.max(y0, y1), (x, y) =>
        this.edges.add(tileKey(x, y), [x0 - x, y0 - y, x1 - x, y1 - y]),
      );
    }
  }

  addLabel(spot: LabelSpot, text: string): void {
    const codes = Array.from(text, character => character.charCodeAt(0));
    forBlocksNear(spot.x, spot.y, spot.x, spot.y, (x, y) =>
      this.labels.add(tileKey(x, y), [
        spot.x - x,
        spot.y - y,
        spot.fromZoom,
        codes.length,
        ...codes,
      ]),
    );
  }

  keys(): number[] {
    return [...new Set([...this.edges.keys(), ...this.labels.keys()])].sort(
      (a, b) => a - b,
    );
  }

  take(key: number): Block {
    const [x, y] = tileOfKey(key);
    return {
      x,
      y,
      edges: withoutRepeats(this.edges.take(key)),
      labels: unpackLabels(this.labels.take(key)),
    };
  }
}

function forBlocksNear(
  west: number,
  north: number,
  east: number,
  south: number,
  visit: (x: number, y: number) => void,
): void {
  for (let x = Math.floor(west - MARGIN); x <= east + MARGIN; x++) {
    for (let y = Math.floor(north - MARGIN); y <= south + MARGIN; y++)
      visit(x, y);
  }
}

function unpackLabels(values: Float32Array): Label[] {
  const labels: Label[] = [];
  for (let at = 0; at < values.length;) {
    const end = at + 4 + values[at + 3]!;
    const text = String.fromCharCode(...values.subarray(at + 4, end));
    labels.push({
      x: values[at]!,
      y: values[at + 1]!,
      fromZoom: values[at + 2]!,
      text,
    });
    at = end;
  }
  return labels;
}

/** Nearly every edge comes twice, once from the parcel on each side. */
function withoutRepeats(edges: Float32Array): Float32Array {
  const bits = new Int32Array(edges.buffer);
  const keptAt = new Map<number, number>();
  let length = 0;
  for (let at = 0; at < bits.length; at += 4) {
    const hash =
      (Math.imul(bits[at]! ^ (bits[at + 3]! << 7), 31) +
        (bits[at + 1]! ^ (bits[at + 2]! << 3))) &
      0x3fffffff;
    const twin = keptAt.get(hash);
    if (
      twin !== undefined &&
      [0, 1, 2, 3].every(i => bits[twin + i] === bits[at + i])
    )
      continue;
    keptAt.set(hash, length);
    for (let i = 0; i < 4; i++) bits[length++] = bits[at + i]!;
  }
  return edges.subarray(0, length);
}
