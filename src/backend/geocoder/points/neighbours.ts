import type {Point} from '../../../domain/geo';
import {isMountain, type LotNumber, mainOf} from '../../lotNumber';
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
  surveyed: boolean;
};

export function fixAt(
  {lat, lng}: Point,
  precision: Fix['precision'],
  gap: number,
  surveyed = false,
): Fix {
  return {lat, lng, precision, gap, surveyed};
}

const PER_SIDE = 4;

export const gapBetween = (a: LotNumber, b: LotNumber): number =>
  Math.abs(mainOf(a) - mainOf(b));

/** How one kind of table is screened and bridged. */
export type Method<Place> = {
  isDoubtful(place: Place, point: NumberedPoint, index: number): boolean;
  estimate(
    place: Place,
    number: LotNumber,
    around: Neighbours,
  ): Fix | undefined;
};

/** Whether the point at an index is to be believed. */
type Judge = (point: NumberedPoint, index: number) => boolean;

const SOUND = 1;
const DOUBTFUL = 2;

/** The number's own point if it is sound, else one from sound neighbours. */
export function findFix<Place extends {points: PointTable}>(
  place: Place,
  number: LotNumber,
  method: Method<Place>,
): Fix | undefined {
  const {points} = place;
  // A point is judged once, and only when an address comes near it.
  const isSound: Judge = (point, index) =>
    point.surveyed ||
    (points.marks[index] ||= method.isDoubtful(place, point, index)
      ? DOUBTFUL
      : SOUND) === SOUND;

  const index = points.search(number);
  const own = points.at(index);
  if (own?.number === number && isSound(own, index)) {
    return fixAt(own, 'exact', 0, own.surveyed);
  }
  return method.estimate(
    place,
    number,
    neighboursOf(points, number, index, isSound),
  );
}

/** `index` is where the number is in the table, or where it would be. */
export function neighboursOf(
  table: PointTable,
  number: LotNumber,
  index: number,
  isSound?: Judge,
): Neighbours {
  return {
    below: walk(table, number, index - 1, -1, isSound),
    above: walk(table, number, index, 1, isSound),
  };
}

function walk(
  table: PointTable,
  number: LotNumber,
  from: number,
  step: number,
  isSound?: Judge,
): NumberedPoint[] {
  const side: NumberedPoint[] = [];
  for (let index = from; side.length < PER_SIDE; index += step) {
    const point = table.at(index);
    // 산 lots are numbered apart from the others.
    if (!point || isMountain(point.number) !== isMountain(number)) break;
    if (point.number === number || table.repeats(index)) continue;
    if (!isSound || isSound(point, index)) side.push(point);
  }
  return side;
}
