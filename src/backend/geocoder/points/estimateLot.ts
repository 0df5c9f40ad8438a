import type {Point} from '../../../domain/geo';
import {type LotNumber, subOf} from '../../lotNumber';
import {type Fix, fixAt, gapBetween, type Neighbours} from './neighbours';
import {between, metresApart} from './plane';
import type {NumberedPoint} from './pointTable';

/** Past this many main numbers, a neighbour says little more than the dong. */
const MAX_GAP = 60;
/** Unless the neighbours on both sides lie close together. */
const MAX_HEMMED_GAP = 250;
const HEMMED_IN_M = 800;

/** A lot with no close neighbour is likelier towards the middle of its dong. */
const GAP_HALFWAY_TO_CENTRE = 600;
const ROUNDS = 4;

/**
 * A robust weighted centre of the lots numbered just below and above. The
 * constants were fitted by leave-one-out on half of the lot table's dongs.
 */
export function estimateLot(
  number: LotNumber,
  neighbours: Neighbours,
  centre?: Point,
): Fix | undefined {
  const [low] = neighbours.below;
  const [high] = neighbours.above;
  const gap = Math.min(
    low ? gapBetween(low.number, number) : Infinity,
    high ? gapBetween(high.number, number) : Infinity,
  );
  const isHemmedIn = low && high && metresApart(low, high) <= HEMMED_IN_M;
  if (gap > (isHemmedIn ? MAX_HEMMED_GAP : MAX_GAP)) return undefined;

  const row = neighbours.below.toReversed().concat(neighbours.above);
  const weights = weighVotes(number, row, neighbours.below.length, gap);
  const reach = 330 * Math.sqrt(1 + gap);
  let point = average(row, weights);
  for (let round = 0; round < ROUNDS; round++) {
    point = average(row, weights, point, reach);
  }
  if (centre)
    point = between(point, centre, gap / (gap + GAP_HALFWAY_TO_CENTRE));
  return fixAt(point, 'nearby', gap);
}

/** `row` is in order of number, and its first `below` lots precede `number`. */
function weighVotes(
  number: LotNumber,
  row: NumberedPoint[],
  below: number,
  gap: number,
): number[] {
  const fading = 1.8 + 0.45 * Math.log1p(gap);
  const weights: number[] = [];
  let before = Infinity;
  for (let at = 0; at < row.length; at++) {
    const lot = row[at]!;
    const rank = at < below ? below - at : at - below + 1;
    const after =
      at + 1 < row.length ? metresApart(lot, row[at + 1]!) : Infinity;
    // A lot far from those on both sides of it is a poor guide.
    const isolation = Math.min(before, after, 2000);
    weights.push(
      kinship(number, lot.number, row) /
        (rank ** fading * (20 + isolation) ** 0.3),
    );
    before = after;
  }
  return weights;
}

/** `whole ** exponent`, remembered: a power costs more than the rest of a vote. */
function powersOf(exponent: number): (whole: number) => number {
  const known = new Float64Array(10_001);
  return whole => (known[whole] ||= whole ** exponent);
}

const [bySubGap, byMainGap, byOwnSub, byOtherSub] = [
  powersOf(0.6),
  powersOf(0.75),
  powersOf(0.4),
  powersOf(0.1),
];

/** Sub-lots are cut from their main lot; main lots follow one another. */
function kinship(
  number: LotNumber,
  other: LotNumber,
  row: NumberedPoint[],
): number {
  const gap = gapBetween(number, other);
  if (gap === 0) return 3 / bySubGap(Math.abs(number - other));
  let pieces = 0;
  for (const lot of row) if (gapBetween(lot.number, other) === 0) pieces++;
  // A high sub number marks a large main lot, which reaches far from the next.
  const sprawl = byOwnSub(1 + subOf(number)) * byOtherSub(1 + subOf(other));
  return 1 / (byMainGap(gap) * Math.sqrt(pieces) * sprawl);
}

/** Numbering jumps across the dong now and then, so votes far `from` fade out. */
function average(
  row: Point[],
  weights: number[],
  from?: Point,
  reach = 1,
): Point {
  let lat = 0;
  let lng = 0;
  let total = 0;
  for (let at = 0; at < row.length; at++) {
    const lot = row[at]!;
    const away = from ? metresApart(lot, from) / reach : 0;
    const weight = weights[at]! / (1 + away * away);
    lat += lot.lat * weight;
    lng += lot.lng * weight;
    total += weight;
  }
  return {lat: lat / total, lng: lng / total};
}
