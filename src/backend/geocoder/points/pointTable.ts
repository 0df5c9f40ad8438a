import type {Point} from '../../../domain/geo';
import type {LotNumber} from '../../lotNumber';
import {metresApart} from './plane';

export type NumberedPoint = Point & {
  number: LotNumber;
  /** From the cadastre, so beyond doubt. */
  surveyed: boolean;
};

const FIELDS = 3;
const MICRO = 1e6;
const EMPTY = new Int32Array();

/**
 * The lots of one dong, or the buildings of one road, in order of number. A
 * province has millions, so each takes twelve bytes.
 */
export class PointTable {
  private count = 0;
  /** Number and source, latitude, longitude; the last two in microdegrees. */
  private cells = EMPTY;
  private pending?: (() => void)[];
  private sorted = true;
  private centre?: Point;
  private marked?: Uint8Array;

  get size(): number {
    this.ordered();
    return this.count;
  }

  /** A byte for each point, 0 at first, for a reader's verdicts. Add no more after. */
  get marks(): Uint8Array {
    return (this.marked ??= new Uint8Array(this.size));
  }

  /** `fill` adds its points when the table is first read. */
  addLater(fill: () => void): void {
    (this.pending ??= []).push(fill);
  }

  add(number: LotNumber, {lat, lng}: Point, surveyed = false): void {
    const at = this.count++ * FIELDS;
    if (at === this.cells.length) {
      const grown = new Int32Array(Math.ceil(this.count * 1.25 + 8) * FIELDS);
      grown.set(this.cells);
      this.cells = grown;
    }
    // Of two points for one lot, the surveyed one sorts first.
    const key = number * 2 + (surveyed ? 0 : 1);
    if (at > 0 && key < this.cells[at - FIELDS]!) this.sorted = false;
    this.cells[at] = key;
    this.cells[at + 1] = Math.round(lat * MICRO);
    this.cells[at + 2] = Math.round(lng * MICRO);
  }

  /** Undefined past either end. */
  at(index: number): NumberedPoint | undefined {
    const cells = this.ordered();
    if (index < 0 || index >= this.count) return undefined;
    const key = cells[index * FIELDS]!;
    return {
      number: key >> 1,
      surveyed: (key & 1) === 0,
      lat: cells[index * FIELDS + 1]! / MICRO,
      lng: cells[index * FIELDS + 2]! / MICRO,
    };
  }

  find(number: LotNumber): NumberedPoint | undefined {
    const point = this.at(this.search(number));
    return point?.number === number ? point : undefined;
  }

  /** True if the point before has the same number. */
  repeats(index: number): boolean {
    const cells = this.ordered();
    const at = index * FIELDS;
    return at > 0 && cells[at]! >> 1 === cells[at - FIELDS]! >> 1;
  }

  /** The index of the first point whose number is not below `number`. */
  search(number: LotNumber): number {
    const cells = this.ordered();
    let low = 0;
    let high = this.count;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (cells[middle * FIELDS]! >> 1 < number) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  /** The point closest to the middle of them all, which strays cannot move. */
  middle(): Point | undefined {
    if (this.centre || this.size === 0) return this.centre;
    const points = [...this];
    const median = (values: number[]) =>
      Float64Array.from(values).sort()[values.length >> 1]!;
    const target = {
      lat: median(points.map(point => point.lat)),
      lng: median(points.map(point => point.lng)),
    };
    const {lat, lng} = points.reduce((best, point) =>
      metresApart(point, target) < metresApart(best, target) ? point : best,
    );
    return (this.centre = {lat, lng});
  }

  *[Symbol.iterator](): Generator<NumberedPoint> {
    for (let index = 0; index < this.size; index++) yield this.at(index)!;
  }

  private ordered(): Int32Array {
    if (this.pending) this.fill(this.pending);
    if (!this.sorted) this.sort();
    return this.cells;
  }

  private fill(pending: (() => void)[]): void {
    this.pending = undefined;
    for (const fill of pending) fill();
  }

  private sort(): void {
    const {cells} = this;
    const order = Array.from({length: this.count}, (_, row) => row * FIELDS);
    order.sort((a, b) => cells[a]! - cells[b]!);
    this.cells = new Int32Array(this.count * FIELDS);
    for (let at = 0; at < this.cells.length; at++) {
      this.cells[at] = cells[order[Math.floor(at / FIELDS)]! + (at % FIELDS)]!;
    }
    this.sorted = true;
  }
}
