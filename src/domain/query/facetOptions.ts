import {compareNames} from '../compareNames';
import {DISTRICTS} from '../districts';
import {type Criteria, type Facets, NO_FACETS} from '../filter';
import {type Project, RENEWAL_TYPES} from '../project';
import {PHASES} from '../stage';
import {appliesTo} from './activeFacets';
import type {Catalogue} from './catalogue';
import {VALUE_OF} from './fields';
import {select} from './select';

export type FacetOption = {value: string; count: number};

function tally(projects: Project[], facet: keyof Facets): Map<string, number> {
  const counts = new Map<string, number>();
  for (const project of projects) {
    const value = VALUE_OF[facet](project);
    if (value) counts.set(value, (counts.get(value) ?? 0) + 1);
  }
  return counts;
}

/**
 * The values that the switched-on data has for a facet, each with how many
 * projects it would give under the search and the other facets. Districts are
 * all offered, so that one with no rows can say so.
 */
export function facetOptions(
  catalogue: Catalogue,
  criteria: Criteria,
  facet: keyof Facets,
): FacetOption[] {
  const {datasets} = criteria;
  const present = tally(
    catalogue.projects.filter(project => datasets.includes(project.dataset)),
    facet,
  );
  const others = {
    ...criteria,
    [facet]: facet === 'stages' ? [...PHASES] : NO_FACETS[facet],
  };
  const counts = tally(
    select(catalogue, others).map(at => catalogue.projects[at]!),
    facet,
  );

  const fixed: readonly string[] = {
    types: RENEWAL_TYPES,
    stages: PHASES,
    districts: DISTRICTS.map(({name}) => name),
    authorities: [],
  }[facet];
  const chosen: string[] = criteria[facet];
  const rest = [...new Set([...present.keys(), ...chosen])]
    .filter(value => !fixed.includes(value))
    .sort(compareNames);

  return [...fixed, ...rest]
    .filter(value => appliesTo(datasets, facet, value))
    .filter(
      value =>
        facet === 'districts' || present.has(value) || chosen.includes(value),
    )
    .map(value => ({value, count: counts.get(value) ?? 0}));
}
