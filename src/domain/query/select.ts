import {DATASETS} from '../dataset';
import {type Criteria, FACETS} from '../filter';
import {searchProjects} from '../search/projectIndex';
import {parseTerms} from '../search/terms';
import {PHASES} from '../stage';
import {activeFacets} from './activeFacets';
import type {Catalogue} from './catalogue';
import type {Field} from './fields';

/** Finished works show only when their status is picked. */
const USUAL_PHASES = PHASES.filter(phase => phase !== 'completed');

/** The positions that the datasets and facets let through. */
export function filterPositions(
  catalogue: Catalogue,
  criteria: Omit<Criteria, 'query'>,
): number[] {
  // Judging each value once is far less work than judging each project.
  const kept: (number | null)[] = catalogue.positions.slice();
  function allowOnly(field: Field, values: readonly (string | null)[]) {
    const allowed = new Set(values);
    catalogue.holders(field).forEach((holders, value) => {
      if (allowed.has(value)) return;
      for (let index = holders.length; index-- > 0;)
        kept[holders[index]!] = null;
    });
  }

  const active = activeFacets(catalogue, criteria);
  if (active.stages.length === 0) active.stages = USUAL_PHASES;
  for (const facet of FACETS) {
    if (active[facet].length > 0) allowOnly(facet, active[facet]);
  }
  if (DATASETS.some(one => !criteria.datasets.includes(one))) {
    allowOnly('datasets', criteria.datasets);
  }
  // With a built-in as its test, the engine filters natively.
  return kept.filter(Number.isInteger) as number[];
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
    filterPositions(catalogue, criteria),
    criteria.query,
  );
}
