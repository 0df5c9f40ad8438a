import type {Point} from '../../../domain/geo';
import {type LotNumber, mainOf, subOf} from '../address/lotNumber';
import {type Fix, gapBetween, type Neighbours} from './neighbours';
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

type Vote = Point & {weight: number};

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

  const votes = castVotes(number, neighbours, gap);
  const reach = 330 * Math.sqrt(1 + gap);
  let point = average(votes, () => 1);
  // Numbering jumps across the dong now and then, so far votes fade out.
  for (let round = 0; round < ROUNDS; round++) {
    const from = point;
    point = average(
      votes,
      at => 1 / (1 + (metresApart(at, from) / reach) ** 2),
    );
  }
  if (centre)
    point = between(point, centre, gap / (gap + GAP_HALFWAY_TO_CENTRE));
  return {lat: point.lat, lng: point.lng, precision: 'nearby', gap};
}

function castVotes(
  number: LotNumber,
  {below, above}: Neighbours,
  gap: number,
): Vote[] {
  const row = below.toReversed().concat(above);
  const fading = 1.8 + 0.45 * Math.log1p(gap);
  return row.map((lot, at) => {
    const rank = at < below.length ? below.length - at : at - below.length + 1;
    // A lot far from those on both sides of it is a poor guide.
    const isolation = Math.min(
      row[at - 1] ? metresApart(lot, row[at - 1]!) : Infinity,
      row[at + 1] ? metresApart(lot, row[at + 1]!) : Infinity,
      2000,
    );
    const weight =
      kinship(number, lot.number, row) /
      (rank ** fading * (20 + isolation) ** 0.3);
    return {lat: lot.lat, lng: lot.lng, weight};
  });
}

/** Sub-lots are cut from their main lot; main lots follow one another. */
function kinship(
  number: LotNumber,
  other: LotNumber,
  row: NumberedPoint[],
): number {
  const gap = gapBetween(number, other);
  if (gap === 0) return 3 / Math.abs(number - other) ** 0.6;
  const pieces = row.filter(lot => mainOf(lot.number) === mainOf(other)).length;
  // A high sub number marks a large main lot, which reaches far from the next.
  const sprawl = (1 + subOf(number)) ** 0.4 * (1 + subOf(other)) ** 0.1;
  return 1 / (gap ** 0.75 * Math.sqrt(pieces) * sprawl);
}

function average(votes: Vote[], trust: (vote: Vote) => number): Point {
  let lat = 0;
  let lng = 0;
  let total = 0;
  for (const vote of votes) {
    const weight = vote.weight * trust(vote);
    lat += vote.lat * weight;
    lng += vote.lng * weight;
    total += weight;
  }
  return {lat: lat / total, lng: lng / total};
}
