import type {Dataset} from '../dataset';
import type {Criteria, Facets, Sort} from '../filter';
import type {Point} from '../geo';
import {memoizeLast} from '../memoizeLast';
import type {Project} from '../project';
import type {Catalogue} from './catalogue';
import {arrange, rank} from './ranking';
import {filterPositions, searchPositions} from './select';

export type Query = {
  /** What Map and List both show. The same array until the criteria change. */
  matches: (criteria: Criteria) => number[];
  sorted: (matches: number[], sort: Sort, origin: Point | null) => Project[];
  /** Builds the search index, so that the first keystroke need not. Free once built. */
  prepareSearch: () => void;
};

/** Redoes only what changed: a keystroke neither filters nor sorts again. */
export function createQuery(catalogue: Catalogue): Query {
  const filtered = memoizeLast(
    (
      datasets: Dataset[],
      types: string[],
      stages: Facets['stages'],
      districts: string[],
      authorities: string[],
    ) =>
      filterPositions(catalogue, {
        datasets,
        types,
        stages,
        districts,
        authorities,
      }),
  );
  const searched = memoizeLast(searchPositions);
  const arranged = memoizeLast(arrange);
  const rankings = {
    stage: memoizeLast(rank),
    households: memoizeLast(rank),
    name: memoizeLast(rank),
    distance: memoizeLast(rank),
  };

  return {
    matches: ({datasets, types, stages, districts, authorities, query}) =>
      searched(
        catalogue,
        filtered(datasets, types, stages, districts, authorities),
        query,
      ),
    sorted: (matches, sort, origin) =>
      arranged(
        catalogue,
        rankings[sort](catalogue, sort, sort === 'distance' ? origin : null),
        matches,
      ),
    prepareSearch: () => void catalogue.searchIndex(),
  };
}
