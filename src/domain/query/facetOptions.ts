import {compareNames} from '../compareNames';
import {DISTRICTS} from '../districts';
import {type Criteria, type Facets, NO_FACETS} from '../filter';
import {RENEWAL_TYPES} from '../project';
import {PHASES} from '../stage';
import {appliesTo} from './activeFacets';
import {type Catalogue, flagsOf, isHeld} from './catalogue';
import {select} from './select';

export type FacetOption = {value: string; count: number};

/** The values that come first, in this order. Others follow by name. */
const FIXED = {
  types: RENEWAL_TYPES,
  stages: PHASES,
  districts: DISTRICTS.map(({name}) => name),
  authorities: [],
};

/**
 * The values that the switched-on data has for a facet, each with how many
 * projects it would give under the search and the other facets. A region's
 * districts are all offered, so that one with no rows can say so.
 */
export function facetOptions(
  catalogue: Catalogue,
  criteria: Criteria,
  facet: keyof Facets,
): FacetOption[] {
  const {datasets} = criteria;
  const others = {
    ...criteria,
    [facet]: facet === 'stages' ? [...PHASES] : NO_FACETS[facet],
  };
  const selected = flagsOf(catalogue, select(catalogue, others));
  const holders = catalogue.holders(facet);

  const fixed: readonly string[] = FIXED[facet];
  const chosen: string[] = criteria[facet];
  const rest = [...new Set([...holders.keys(), ...chosen])]
    .filter((value): value is string => !!value && !fixed.includes(value))
    .sort(compareNames);

  return [...fixed, ...rest]
    .filter(value => appliesTo(catalogue, datasets, facet, value))
    .filter(
      value =>
        (facet === 'districts' && fixed.includes(value)) ||
        chosen.includes(value) ||
        isHeld(catalogue, datasets, facet, value),
    )
    .map(value => ({
      value,
      count: (holders.get(value) ?? []).reduce(
        (sum, at) => sum + selected[at]!,
        0,
      ),
    }));
}
