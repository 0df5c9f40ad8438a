import {DATASETS} from '../dataset';
import type {Criteria} from '../filter';
import type {Project} from '../project';
import {searchProjects} from '../search/projectIndex';
import {parseTerms} from '../search/terms';
import {activeFacets} from './activeFacets';
import type {Catalogue} from './catalogue';

/** The positions that the datasets and facets let through. */
export function filterPositions(
  {projects, phases}: Catalogue,
  positions: number[],
  criteria: Omit<Criteria, 'query'>,
): number[] {
  const {types, stages, districts, authorities} = activeFacets(criteria);
  let kept = positions;

  function narrow<Field extends keyof Project>(
    field: Field,
    values: Project[Field][],
  ) {
    const allowed = new Set(values);
    kept = kept.filter(at => allowed.has(projects[at]![field]));
  }

  // The narrowest facets go first, and leave less for the others.
  if (authorities.length > 0) narrow('orderingAuthority', authorities);
  if (districts.length > 0) narrow('district', districts);
  if (types.length > 0) narrow('type', types);
  if (DATASETS.some(dataset => !criteria.datasets.includes(dataset))) {
    narrow('dataset', criteria.datasets);
  }

  // Finished works show only when their status is picked.
  const picked = new Set(stages);
  return picked.size > 0
    ? kept.filter(at => picked.has(phases[at]!))
    : kept.filter(at => phases[at] !== 'completed');
}

export function searchPositions(
  catalogue: Catalogue,
  positions: number[],
  query: string,
): number[] {
  const terms = parseTerms(query);
  return terms.length === 0
    ? positions
    : searchProjects(catalogue.searchIndex(), terms, positions);
}

/** The positions of the projects that match, in name order. */
export function select(catalogue: Catalogue, criteria: Criteria): number[] {
  return searchPositions(
    catalogue,
    filterPositions(catalogue, catalogue.positions, criteria),
    criteria.query,
  );
}
