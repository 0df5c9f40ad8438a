import {DATASETS, type Dataset} from './dataset';
import type {Phase} from './stage';

export const SORTS = ['stage', 'households', 'name', 'distance'] as const;

export type Sort = (typeof SORTS)[number];

/** Values are OR within a facet and AND across facets. Empty means any. */
export type Facets = {
  types: string[];
  stages: Phase[];
  districts: string[];
  authorities: string[];
};

export const FACETS = ['types', 'stages', 'districts', 'authorities'] as const;

export type Criteria = Facets & {datasets: Dataset[]; query: string};

export type FilterState = Criteria & {sort: Sort};

export const NO_FACETS: Facets = {
  types: [],
  stages: [],
  districts: [],
  authorities: [],
};

export const DEFAULT_FILTER: FilterState = {
  ...NO_FACETS,
  datasets: [...DATASETS],
  query: '',
  sort: 'stage',
};
