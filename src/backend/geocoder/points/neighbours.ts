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

/** How one kind of table is screened and bridged. */
export type Method<Place> = {
  isDoubtful(place: Place, point: NumberedPoint): boolean;
  estimate(
    place: Place,
    number: LotNumber,
    around: Neighbours,
  ): Fix | undefined;
};

type Numbered = {points: PointTable};
type Judge = {accepts(point: NumberedPoint): boolean};

/** A point is judged once, and only when an address comes near it. */
class Verdicts<Place> implements Judge {
  private readonly known = new Map<LotNumber, boolean>();

  constructor(
    private readonly place: Place,
    private readonly method: Method<Place>,
  ) {}

  accepts(point: NumberedPoint): boolean {
    if (point.surveyed) return true;
    let verdict = this.known.get(point.number);
    if (verdict === undefined) {
      verdict = !this.method.isDoubtful(this.place, point);
      this.known.set(point.number, verdict);
    }
    return verdict;
  }
}

const judges = new WeakMap<PointTable, Judge>();

/** The number's own point if it is sound, else one from sound neighbours. */
export function findFix<Place extends Numbered>(
  place: Place,
  number: LotNumber,
  method: Method<Place>,
): Fix | undefined {
  const {points} = place;
  let judge = judges.get(points);
  if (!judge) judges.set(points, (judge = new Verdicts(place, method)));
  const own = points.find(number);
  if (own && judge.accepts(own)) {
    const {lat, lng, surveyed} = own;
    return {lat, lng, surveyed, precision: 'exact', gap: 0};
  }
  return method.estimate(place, number, neighboursOf(points, number, judge));
}

export function neighboursOf(
  table: PointTable,
  number: LotNumber,
  judge?: Judge,
): Neighbours {
  const start = table.search(number);
  return {
    below: walk(table, number, start - 1, -1, judge),
    above: walk(table, number, start, 1, judge),
  };
}

function walk(
  table: PointTable,
  number: LotNumber,
  from: number,
  step: number,
  judge?: Judge,
): NumberedPoint[] {
  const side: NumberedPoint[] = [];
  for (let index = from; side.length < PER_SIDE; index += step) {
    const point = table.at(index);
    // 산 lots are numbered apart from the others.
    if (!point || isMountain(point.number) !== isMountain(number)) break;
    if (point.number === number || table.repeats(index)) continue;
    if (!judge || judge.accepts(point)) side.push(point);
  }
  return side;
}
