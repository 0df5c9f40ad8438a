import {type Dataset, DATASETS, GYEONGGI_DATASET} from '../dataset';
import {type District, GYEONGGI_DISTRICTS} from '../districts';
import {type Criteria, NO_FACETS} from '../filter';
import {placeIn} from '../locality';
import {activeFacets} from './activeFacets';
import {type Catalogue, isHeld} from './catalogue';
import {searchPositions, select} from './select';

export type EmptyCause = {
  cause:
    | 'no_datasets'
    | 'finished'
    | 'filters'
    | 'other_datasets'
    | 'address'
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
  const datasets: Dataset[] = [...DATASETS];
  const active = activeFacets(catalogue, criteria);
  const found = searchPositions(catalogue, catalogue.positions, criteria.query);

  function attempt(cause: EmptyCause['cause'], remedy: Partial<Criteria>) {
    const changed = {...criteria, ...remedy};
    const hopeless = found.length === 0 && changed.query === criteria.query;
    return {
      cause,
      remedy,
      count: hopeless ? 0 : select(catalogue, changed).length,
    };
  }

  if (criteria.datasets.length === 0) return attempt('no_datasets', {datasets});

  const place = placeIn(criteria.query);
  const remedies: [EmptyCause['cause'], Partial<Criteria> | false][] = [
    ['finished', active.stages.length === 0 && {stages: ['completed']}],
    ['filters', NO_FACETS],
    ['other_datasets', {...active, datasets}],
    ['other_datasets', {...NO_FACETS, datasets}],
    ['finished', {...NO_FACETS, stages: ['completed'], datasets}],
    // Lots and roads aren't searched, but the dong that they lie in is.
    ['address', place !== '' && {query: place}],
  ];
  for (const [cause, remedy] of remedies) {
    const result = remedy && attempt(cause, remedy);
    if (result && result.count > 0) return result;
  }

  return criteria.query.trim() === ''
    ? attempt('no_data', {...NO_FACETS, datasets})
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
  const districts = criteria.datasets.includes(GYEONGGI_DATASET)
    ? criteria.districts
    : [];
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
    !catalogue.holders('datasets').has(GYEONGGI_DATASET)
  )
    return [];
  return asked.filter(
    ({name}) => !isHeld(catalogue, [GYEONGGI_DATASET], 'districts', name),
  );
}
