import {createStore, type StoreApi} from 'zustand';

import {type Dataset, WORKS_DATASET} from '../../../domain/dataset';
import {
  DEFAULT_FILTER,
  type FilterState,
  NO_FACETS,
} from '../../../domain/filter';
import {toggled} from '../toggled';

export type FilterStore = {
  state: StoreApi<FilterState>;
  change: (fields: Partial<FilterState>) => void;
  toggleDataset: (dataset: Dataset) => void;
  /** Where an alert leads: nothing else may hide that district's works. */
  showWorksIn: (district: string) => void;
};

/** Not stored: every launch starts with everything in view. */
export function createFilterStore(): FilterStore {
  const state = createStore(() => DEFAULT_FILTER);
  return {
    state,
    change: fields => state.setState(fields),
    toggleDataset: dataset =>
      state.setState(({datasets}) => ({datasets: toggled(datasets, dataset)})),
    showWorksIn: district =>
      state.setState({
        ...NO_FACETS,
        query: '',
        datasets: [WORKS_DATASET],
        districts: [district],
      }),
  };
}
