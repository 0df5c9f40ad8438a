import type {Sort} from '../filter';
import {metresBetween, type Point} from '../geo';
import {isPlaced, type Project} from '../project';
import {PHASES} from '../stage';
import type {Catalogue} from './catalogue';

/** A sort, worked out once: each position's rank, and the projects by rank. */
export type Ranking = {rankOf: Uint32Array; ranked: Project[]};

const PHASE_ORDER = new Map(PHASES.map((phase, order) => [phase, order]));

/** Above any score, and small enough to be packed with a position. */
const LAST = 2 ** 32;

function scoreFor(
  {projects, phases}: Catalogue,
  sort: Sort,
  origin: Point | null,
): (position: number) => number {
  if (sort === 'stage') return at => PHASE_ORDER.get(phases[at]!)!;
  if (sort === 'households')
    return at => LAST - (projects[at]!.households ?? 0);
  if (sort === 'name' || origin === null) return () => 0;
  return at => {
    const project = projects[at]!;
    return isPlaced(project)
      ? Math.round(metresBetween(origin, project) * 100)
      : LAST;
  };
}

/** Ties are in name order. */
export function rank(
  catalogue: Catalogue,
  sort: Sort,
  origin: Point | null,
): Ranking {
  const {projects} = catalogue;
  const size = projects.length;
  const score = scoreFor(catalogue, sort, origin);

  // Score and position in one number let the engine sort with no callback.
  const keys = new Float64Array(size);
  for (let at = 0; at < size; at++)
    keys[at] = Math.max(0, score(at)) * size + at;
  keys.sort();

  const rankOf = new Uint32Array(size);
  const ranked: Project[] = [];
  for (let place = 0; place < size; place++) {
    const at = keys[place]! % size;
    rankOf[at] = place;
    ranked.push(projects[at]!);
  }
  return {rankOf, ranked};
}

export function arrange(
  {rankOf, ranked}: Ranking,
  positions: number[],
): Project[] {
  const places = new Uint32Array(positions.map(at => rankOf[at]!)).sort();
  return positions.map((_, index) => ranked[places[index]!]!);
}
