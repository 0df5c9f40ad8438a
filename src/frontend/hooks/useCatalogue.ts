import {DATASETS} from '../../domain/dataset';
import {memoizeLast} from '../../domain/memoizeLast';
import type {Project} from '../../domain/project';
import {createQuery, type Query} from '../../domain/query';
import {type Catalogue, createCatalogue} from '../../domain/query/catalogue';
import {useDatasets} from './useDatasets';

const NOT_LOADED: Project[] = [];

// Shared by every screen, so Map and List read one and the same result.
const catalogueOf = memoizeLast(createCatalogue);
const queryOf = memoizeLast(createQuery);

export function useCatalogue(): Catalogue {
  const results = useDatasets();
  return catalogueOf(
    ...DATASETS.map(dataset => results[dataset].data?.projects ?? NOT_LOADED),
  );
}

export function useProjectQuery(): Query & {catalogue: Catalogue} {
  const catalogue = useCatalogue();
  return {...queryOf(catalogue), catalogue};
}
