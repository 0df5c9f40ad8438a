import {useIntl} from 'react-intl';

import type {Criteria} from '../../domain/filter';
import type {Catalogue} from '../../domain/query/catalogue';
import {
  type EmptyCause,
  explainEmpty,
  uncoveredDistricts,
} from '../../domain/query/explainEmpty';
import {useServices} from '../contexts/ServicesContext';
import {defineMessages} from '../lib/defineMessages';
import {datasetLabel, districtLabel} from '../lib/labels';
import type {ToastAction} from '../lib/toast';
import {useDatasets} from './useDatasets';

type Cause = EmptyCause['cause'];

const titles = defineMessages<Cause>({
  no_datasets: {
    id: 'empty.no_datasets',
    description: 'Why there are no results',
    defaultMessage: 'No dataset is switched on',
  },
  finished: {
    id: 'empty.finished',
    description: 'Why there are no results',
    defaultMessage: 'Only finished works match, and they are hidden',
  },
  filters: {
    id: 'empty.filters',
    description: 'Why there are no results',
    defaultMessage: 'No project matches these filters',
  },
  other_datasets: {
    id: 'empty.other_datasets',
    description: 'Why there are no results',
    defaultMessage: 'The matches are in a dataset that is switched off',
  },
  search: {
    id: 'empty.search',
    description: 'Why there are no results',
    defaultMessage: 'Nothing found for “{query}”',
  },
  address: {
    id: 'empty.address',
    description: 'Why there are no results',
    defaultMessage: "Lots and road names aren't searched",
  },
  no_data: {
    id: 'empty.no_data',
    description: 'Why there are no results',
    defaultMessage: 'The data lists no projects',
  },
});

const m = defineMessages({
  showAll: {
    id: 'empty.showAll',
    description: 'Switches every dataset on',
    defaultMessage: 'Switch on all datasets ({count, number})',
  },
  showFinished: {
    id: 'empty.showFinished',
    description: 'Filters for finished works',
    defaultMessage: 'Show finished works ({count, number})',
  },
  clearFilters: {
    id: 'empty.clearFilters',
    description: 'Removes every filter',
    defaultMessage: 'Clear filters ({count, number})',
  },
  showPlace: {
    id: 'empty.showPlace',
    description: 'Searches for the place in a pasted address',
    defaultMessage: 'Show projects in {place} ({count, number})',
  },
  clearSearch: {
    id: 'empty.clearSearch',
    description: 'Removes the search',
    defaultMessage: 'Clear the search',
  },
  limits: {
    id: 'empty.limits',
    description: 'What the sources leave out',
    defaultMessage:
      "Seoul's data lists only designated zones, up to the start of construction. Gyeonggi's lists no new-town zones.",
  },
  notLoaded: {
    id: 'empty.notLoaded',
    description: 'The result may be incomplete',
    defaultMessage: '{dataset} has not loaded, so its projects are missing.',
  },
  uncovered: {
    id: 'empty.uncovered',
    description: 'A Gyeonggi city that has no rows',
    defaultMessage:
      "The province's data lists no renewal projects in {district}",
  },
});

const REMEDIES = {
  no_datasets: m.showAll,
  finished: m.showFinished,
  filters: m.clearFilters,
  other_datasets: m.showAll,
  search: m.clearSearch,
  address: m.showPlace,
  no_data: null,
};

export type ResultNotes = {
  /** A city that was asked for and has no rows, whatever else matched. */
  uncovered: string | null;
  empty: {title: string; text: string; action?: ToastAction} | null;
};

export function useResultNotes(
  catalogue: Catalogue,
  criteria: Criteria,
  matches: number[],
): ResultNotes {
  const intl = useIntl();
  const {filter} = useServices();
  const datasets = useDatasets();

  const district = uncoveredDistricts(catalogue, criteria)
    .map(({name}) => districtLabel(intl, name))
    .join(', ');
  const uncovered = district
    ? intl.formatMessage(m.uncovered, {district})
    : null;
  if (matches.length > 0) return {uncovered, empty: null};

  const {cause, remedy, count} = explainEmpty(catalogue, criteria);
  const query = criteria.query.trim();
  const label = REMEDIES[cause];
  const notes = [
    ...criteria.datasets
      .filter(dataset => !datasets[dataset].data)
      .map(dataset =>
        intl.formatMessage(m.notLoaded, {dataset: datasetLabel(intl, dataset)}),
      ),
    ...(query && cause !== 'address' ? [intl.formatMessage(m.limits)] : []),
  ];
  return {
    uncovered,
    empty: {
      title: uncovered ?? intl.formatMessage(titles[cause], {query}),
      text: notes.join('\n'),
      action: label
        ? {
            label: intl.formatMessage(label, {count, place: remedy.query}),
            onPress: () => filter.change(remedy),
          }
        : undefined,
    },
  };
}
