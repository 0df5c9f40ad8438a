import type {Point} from '../../../domain/geo';
import {isMountain, type LotNumber, mainOf} from '../address/lotNumber';
import type {NumberedPoint, PointTable} from './pointTable';

/** The known points around a number. Each side is in order of closeness. */
export type Neighbours = {
  below: NumberedPoint[];
  above: NumberedPoint[];
};

/** Where a number is, and on what evidence. */
export type Fix = Point & {
  precision: 'exact' | 'nearby';
  /** How many main numbers away the closest known point is. */
  gap: number;
  surveyed?: boolean;
};

const PER_SIDE = 4;

export const gapBetween = (a: LotNumber, b: LotNumber): number =>
  Math.abs(mainOf(a) - mainOf(b));

/** `isSound` leaves points out. 산 lots are numbered apart from the others. */
export function neighboursOf(
  table: PointTable,
  number: LotNumber,
  isSound: (point: NumberedPoint) => boolean = () => true,
): Neighbours {
  const start = table.search(number);
  const walk = (from: number, step: number) => {
    const side: NumberedPoint[] = [];
    for (let index = from; side.length < PER_SIDE; index += step) {
      const point = table.at(index);
      if (!point || isMountain(point.number) !== isMountain(number)) break;
      if (point.number === number || table.repeats(index)) continue;
      if (isSound(point)) side.push(point);
    }
    return side;
  };
  return {below: walk(start - 1, -1), above: walk(start, 1)};
}

type Doubt = (point: NumberedPoint) => boolean;
const verdicts = new WeakMap<PointTable, Map<LotNumber, boolean>>();

/**
 * The number's own point if it is sound, else `estimate` from its sound
 * neighbours. A point is judged once, and only when an address comes near it.
 */
export function findFix(
  table: PointTable,
  number: LotNumber,
  isDoubtful: Doubt,
  estimate: (neighbours: Neighbours) => Fix | undefined,
): Fix | undefined {
  const known = verdicts.get(table) ?? new Map<LotNumber, boolean>();
  verdicts.set(table, known);
  const isSound = (point: NumberedPoint) => {
    if (point.surveyed) return true;
    const verdict = known.get(point.number) ?? !isDoubtful(point);
    known.set(point.number, verdict);
    return verdict;
  };
  const own = table.find(number);
  if (own && isSound(own)) {
    const {lat, lng, surveyed} = own;
    return {lat, lng, surveyed, precision: 'exact', gap: 0};
  }
  return estimate(neighboursOf(table, number, isSound));
}
