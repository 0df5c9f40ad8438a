import {type LotNumber, mainOf} from '../../lotNumber';
import {
  findFix,
  type Fix,
  fixAt,
  gapBetween,
  type Method,
  type Neighbours,
  neighboursOf,
} from './neighbours';
import {between, metresApart} from './plane';
import type {NumberedPoint, PointTable} from './pointTable';

/** Building numbers rise by two for every 20 m of road. */
const METRES_PER_NUMBER = 10;
/** A building can stand this far back from the road. */
const SETBACK_M = 300;
/** The most numbers that are bridged from one side, and between two. */
export const MAX_BUILDING_GAP = 30;
const MAX_SPAN = 200;

type Buildings = {points: PointTable};

const METHOD: Method<Buildings> = {
  isDoubtful: isOffRoad,
  estimate: (_, number, around) => interpolate(number, around),
};

/** The building's own point, else an estimate along the road. */
export function findBuilding(
  road: Buildings,
  number: LotNumber,
): Fix | undefined {
  return findFix(road, number, METHOD);
}

function canShareRoad(a: NumberedPoint, b: NumberedPoint): boolean {
  const along = gapBetween(a.number, b.number) * METRES_PER_NUMBER;
  return metresApart(a, b) <= along + SETBACK_M;
}

/** Too far from most of its neighbours for their numbers. */
function isOffRoad(
  {points}: Buildings,
  building: NumberedPoint,
  index: number,
): boolean {
  const {below, above} = neighboursOf(points, building.number, index);
  const all = [...below, ...above];
  const against = all.filter(other => !canShareRoad(building, other)).length;
  // The building has a vote too, so of two that disagree neither is believed.
  return against > 0 && against >= (all.length + 1) / 2;
}

function interpolate(
  number: LotNumber,
  neighbours: Neighbours,
): Fix | undefined {
  const [low] = neighbours.below;
  const [high] = neighbours.above;
  const down = low ? gapBetween(low.number, number) : Infinity;
  const up = high ? gapBetween(high.number, number) : Infinity;
  const gap = Math.min(down, up);
  if (low && high && down + up <= MAX_SPAN && canShareRoad(low, high)) {
    const span = mainOf(high.number) - mainOf(low.number);
    const point = between(low, high, span === 0 ? 0.5 : down / span);
    return fixAt(point, 'nearby', gap);
  }
  if (gap > MAX_BUILDING_GAP) return undefined;
  return fixAt((down <= up ? low : high)!, 'nearby', gap);
}
