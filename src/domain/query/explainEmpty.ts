import {type Dataset, DATASETS} from '../dataset';
import {type District, GYEONGGI_DISTRICTS} from '../districts';
import {type Criteria, NO_FACETS} from '../filter';
import {activeFacets} from './activeFacets';
import type {Catalogue} from './catalogue';
import {select} from './select';

export type EmptyCause = {
  cause:
    | 'no_datasets'
    | 'finished'
    | 'filters'
    | 'other_datasets'
    | 'search'
    | 'no_data';
  /** The change that brings results back, and how many it brings. */
  remedy: Partial<Criteria>;
  count: number;
};

/** Why nothing matches: the smallest change that would show something. */
export function explainEmpty(
  catalogue: Catalogue,
  criteria: Criteria,
): EmptyCause {
  const everything: Dataset[] = [...DATASETS];
  const active = activeFacets(criteria);
  const attempt = (cause: EmptyCause['cause'], remedy: Partial<Criteria>) => ({
    cause,
    remedy,
    count: select(catalogue, {...criteria, ...remedy}).length,
  });

  if (criteria.datasets.length === 0)
    return attempt('no_datasets', {datasets: everything});

  const found = [
    ...(active.stages.length === 0
      ? [attempt('finished', {stages: ['completed']})]
      : []),
    attempt('filters', NO_FACETS),
    attempt('other_datasets', {...active, datasets: everything}),
    attempt('other_datasets', {...NO_FACETS, datasets: everything}),
  ].find(({count}) => count > 0);
  if (found) return found;

  return criteria.query.trim() === ''
    ? attempt('no_data', {...NO_FACETS, datasets: everything})
    : attempt('search', {query: ''});
}

/** The Gyeonggi cities that were picked or typed, and that have no rows. */
export function uncoveredDistricts(
  catalogue: Catalogue,
  criteria: Criteria,
): District[] {
  const words = criteria.query
    .normalize('NFC')
    .toLowerCase()
    .split(/\s+/)
    .map(word => word.replace(/-?(si|gun)$/, ''));
  const {districts} = activeFacets(criteria);
  const asked = GYEONGGI_DISTRICTS.filter(
    ({name, english}) =>
      districts.includes(name) ||
      [name, name.slice(0, -1), english.toLowerCase()].some(form =>
        words.includes(form),
      ),
  );
  // With the province not loaded, nothing is known about its rows.
  if (
    asked.length === 0 ||
    !catalogue.projects.some(({dataset}) => dataset === 'gyeonggi_renewal')
  ) {
    return [];
  }
  return asked.filter(
    ({name}) => !catalogue.projects.some(({district}) => district === name),
  );
}
