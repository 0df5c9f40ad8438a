import type {Sort} from '../filter';
import {metresBetween, type Point} from '../geo';
import {isPlaced, type Project} from '../project';
import {PHASES} from '../stage';
import {type Catalogue, flagsOf} from './catalogue';

/** Above any count, and small enough to be packed with a position. */
const MOST_HOUSEHOLDS = 2 ** 32;

/** Positions by their score, which is a whole number; those with none last. */
function byScore(scores: (number | null)[]): number[] {
  const size = scores.length;
  const keys: number[] = [];
  const unscored: number[] = [];
  // Score and position in one number let the engine sort with no callback.
  for (let at = 0; at < size; at++) {
    const score = scores[at]!;
    if (score === null) unscored.push(at);
    else keys.push(score * size + at);
  }
  const sorted = new Float64Array(keys).sort();
  return keys.map((_, place) => (sorted[place]! % size) | 0).concat(unscored);
}

/** Every position, in a sort's order. Ties are in name order. */
export function rank(
  {projects, positions, holders}: Catalogue,
  sort: Sort,
  origin: Point | null,
): number[] {
  if (sort === 'stage') {
    const byPhase = holders('stages');
    // `flatMap` would copy them one by one.
    return ([] as number[]).concat(
      ...PHASES.map(phase => byPhase.get(phase) ?? []),
    );
  }
  if (sort === 'households') {
    return byScore(
      projects.map(
        ({households}) =>
          households && Math.max(0, MOST_HOUSEHOLDS - households),
      ),
    );
  }
  if (sort === 'name' || origin === null) return positions;
  return byScore(
    projects.map(project =>
      isPlaced(project)
        ? Math.round(metresBetween(origin, project) * 100)
        : null,
    ),
  );
}

/** The projects at these positions, in the order of a ranking. */
export function arrange(
  catalogue: Catalogue,
  ranking: number[],
  positions: number[],
): Project[] {
  const {projects} = catalogue;
  const wanted = flagsOf(catalogue, positions);
  // Filling an array of the right size is quicker than growing one.
  const arranged = projects.slice(0, positions.length);
  for (
    let place = 0, size = 0, count = arranged.length;
    size < count;
    place++
  ) {
    const at = ranking[place]!;
    if (wanted[at] === 1) arranged[size++] = projects[at]!;
  }
  return arranged;
}
