import type {LotNumber} from '../../lotNumber';
import {estimateLot} from './estimateLot';
import {
  findFix,
  type Fix,
  gapBetween,
  type Method,
  neighboursOf,
} from './neighbours';
import {metresApart} from './plane';
import type {NumberedPoint, PointTable} from './pointTable';
import {BORDER_SLACK_M, type Shape} from './shape';

type Lots = {points: PointTable; shape?: Shape; border?: Shape};

/** Only lots this close in number can speak against a point. */
const WITNESS_GAP = 10;
/** A point this near any of its neighbours is believed. */
const STRAY_M = 200;
/** Witnesses agree if they are this many times nearer each other than it. */
const AGREEMENT = 2;

const METHOD: Method<Lots> = {
  isDoubtful: isStray,
  estimate: ({shape}, number, around) =>
    estimateLot(number, around, shape?.centre),
};

/** The lot's own point, else an estimate. None if no lot is close enough. */
export function findLot(lots: Lots, number: LotNumber): Fix | undefined {
  return findFix(lots, number, METHOD);
}

/** Outside its dong, or far from neighbours that agree with each other. */
function isStray(lots: Lots, lot: NumberedPoint, index: number): boolean {
  const {points, shape = lots.border} = lots;
  if (shape && !shape.reaches(lot, BORDER_SLACK_M)) return true;
  const {below, above} = neighboursOf(points, lot.number, index);
  let away = Infinity;
  for (const other of below) away = Math.min(away, metresApart(lot, other));
  for (const other of above) away = Math.min(away, metresApart(lot, other));
  if (away <= STRAY_M) return false;

  const isWitness = (other: NumberedPoint) =>
    gapBetween(other.number, lot.number) <= WITNESS_GAP;
  const [before, after] = [below.filter(isWitness), above.filter(isWitness)];
  const agree = (a: NumberedPoint, b?: NumberedPoint) =>
    !!b && metresApart(a, b) < away / AGREEMENT;
  if (before[0] && after[0]) {
    return agree(before[0], after[0]) || isOutvoted(lot, before, after);
  }
  // At the end of a run, the numbering may truly have moved on.
  const [first, second, third] = [...before, ...after];
  return (
    !!first &&
    agree(first, second) &&
    (gapBetween(second!.number, lot.number) === 0 ||
      (away > 1500 && agree(first, third)))
  );
}

/** Most witnesses lie together elsewhere, though the closest may be strays too. */
function isOutvoted(
  lot: NumberedPoint,
  before: NumberedPoint[],
  after: NumberedPoint[],
): boolean {
  return before.some(witness => {
    const reach = metresApart(lot, witness) / (2 * AGREEMENT);
    const [low = 0, high = 0] = [before, after].map(
      side => side.filter(other => metresApart(witness, other) < reach).length,
    );
    return (
      low >= 2 && high >= 2 && low + high > (before.length + after.length) / 2
    );
  });
}
