import {DATASETS} from '../dataset';
import type {Criteria} from '../filter';
import {searchProjects} from '../search/projectIndex';
import {parseTerms} from '../search/terms';
import {activeFacets} from './activeFacets';
import type {Catalogue} from './catalogue';

/** Null allows anything. */
function allowing(values: string[]): Set<string | null> | null {
  return values.length > 0 ? new Set(values) : null;
}

/** The positions that the datasets and facets let through. */
export function filterPositions(
  {projects, phases}: Catalogue,
  positions: number[],
  criteria: Omit<Criteria, 'query'>,
): number[] {
  const active = activeFacets(criteria);
  const types = allowing(active.types);
  const districts = allowing(active.districts);
  const authorities = allowing(active.authorities);
  const stages = allowing(active.stages);
  const datasets = DATASETS.every(one => criteria.datasets.includes(one))
    ? null
    : new Set(criteria.datasets);

  return positions.filter(at => {
    const project = projects[at]!;
    return (
      (authorities === null || authorities.has(project.orderingAuthority)) &&
      (districts === null || districts.has(project.district)) &&
      (types === null || types.has(project.type)) &&
      (datasets === null || datasets.has(project.dataset)) &&
      // Finished works show only when their status is picked.
      (stages === null ? phases[at] !== 'completed' : stages.has(phases[at]!))
    );
  });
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
